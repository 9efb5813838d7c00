import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Lamplit API.');

const services = createDeviceServices(apiUrl);

registerRootComponent(() => <App services={services} />);
