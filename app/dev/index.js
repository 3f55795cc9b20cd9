import { registerRootComponent } from 'expo';

import App from '../App';
import { createServices } from '../src/services/createServices';
import { defineBackgroundTask } from '../src/services/device/backgroundTask';
import { keepSplashScreenVisible } from '../src/services/device/splashScreen';
import { selectUser } from '../src/store/selectors';
import { createDevDevice } from './devDevice';
import DevMenu from './menu/DevMenu';

keepSplashScreenVisible();

const device = createDevDevice({ getUserId: () => selectUser(services.store.getState()).id });
const services = createServices(device);

defineBackgroundTask(() => services.runBackgroundRefresh());

function Root() {
  return (
    <>
      <App services={services} />
      <DevMenu device={device} store={services.store} />
    </>
  );
}

registerRootComponent(Root);
