import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { services } from './services';
import { Simulator } from './simulator/Simulator';

registerRootComponent(() => (
  <Simulator>
    <App services={services} />
  </Simulator>
));
