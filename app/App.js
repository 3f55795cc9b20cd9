import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import FailureView from './src/components/FailureView';
import { FONT_ASSETS } from './src/constants/fonts';
import { ServicesContext } from './src/hooks/useServices';
import RootNavigator from './src/navigation/RootNavigator';
import { selectSessionStatus } from './src/store/selectors';

function RenderFailure({ resetErrorBoundary }) {
  return (
    <FailureView
      title="Something went wrong"
      hint="Your deliveries and readings are safe."
      onRetry={resetErrorBoundary}
    />
  );
}

/** `services` comes from `createServices`, which each entry point calls with its own device. */
export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const sessionStatus = useStore(services.store, selectSessionStatus);
  const isReady = (areFontsLoaded || Boolean(fontError)) && sessionStatus !== 'loading';

  useEffect(() => {
    services.start();
    return services.stop;
  }, [services]);

  useEffect(() => {
    if (isReady) services.device.splashScreen.hide();
  }, [services, isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ErrorBoundary FallbackComponent={RenderFailure}>
            <RootNavigator sessionStatus={sessionStatus} />
          </ErrorBoundary>
        </ServicesContext>
      </SafeAreaProvider>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}
