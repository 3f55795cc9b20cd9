import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import FailureView from '../components/FailureView';
import OverlayProvider from '../components/overlays/OverlayProvider';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import StackNavigator from './StackNavigator';

function toNavigationTheme({ isDark, colors, tones }) {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: tones.brand.text,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: tones.brand.shape,
    },
  };
}

export default function RootNavigator({ sessionStatus }) {
  const services = useServices();
  const theme = useTheme();

  if (sessionStatus === 'loadFailed') {
    return (
      <FailureView
        title="Can’t open your data"
        hint="Tideover couldn’t read what is saved on this phone, and has left it untouched. If this goes on, restart the phone and update the app."
        onRetry={services.start}
      />
    );
  }
  // The key closes every screen, sheet and dialog when the session starts or ends.
  return (
    <NavigationContainer key={sessionStatus} theme={toNavigationTheme(theme)}>
      <OverlayProvider>
        <StackNavigator isSignedIn={sessionStatus === 'signedIn'} />
      </OverlayProvider>
    </NavigationContainer>
  );
}
