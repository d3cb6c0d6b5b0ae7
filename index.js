import { registerRootComponent } from 'expo';

import App from './App';
import { createDeviceServices } from './src/services';
import { keepSplashScreenVisible } from './src/services/systemUi';

keepSplashScreenVisible();

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
