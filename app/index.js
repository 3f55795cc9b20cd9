import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { registerRootComponent } from 'expo';

import App from './App';
import { createServices } from './src/services/createServices';
import { createDeviceServices } from './src/services/device';
import { defineBackgroundTask } from './src/services/device/backgroundTask';
import NativeDatePicker from './src/services/device/NativeDatePicker';
import { keepSplashScreenVisible } from './src/services/device/splashScreen';
import { unavailableBilling } from './src/services/device/unavailableBilling';

keepSplashScreenVisible();

const services = createServices({
  ...createDeviceServices(),
  // app.config.js validates the variable at build time.
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  billing: unavailableBilling,
  DatePicker: NativeDatePicker,
  SheetTextInput: BottomSheetTextInput,
});

defineBackgroundTask(() => services.runBackgroundRefresh());

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
