import './global.css';
import { preventAutoHideAsync } from 'expo-splash-screen';

// The splash stays until the fonts and the stored records are in.
void preventAutoHideAsync();

export { AppRoot as App } from './AppRoot';
