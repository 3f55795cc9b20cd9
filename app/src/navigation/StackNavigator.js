import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { FONTS } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import CodeEntryScreen from '../screens/CodeEntryScreen';
import CodeRequestScreen from '../screens/CodeRequestScreen';
import DeliveryDetailScreen from '../screens/DeliveryDetailScreen';
import DeliveryEditorScreen from '../screens/DeliveryEditorScreen';
import PasswordChangeScreen from '../screens/PasswordChangeScreen';
import PasswordConfirmationScreen from '../screens/PasswordConfirmationScreen';
import PaywallScreen from '../screens/PaywallScreen';
import ReadingHistoryScreen from '../screens/ReadingHistoryScreen';
import RejectionsScreen from '../screens/RejectionsScreen';
import SignInScreen from '../screens/SignInScreen';
import SignUpScreen from '../screens/SignUpScreen';
import EditButton from './EditButton';
import TabNavigator from './TabNavigator';

const HEADER_TITLE_STYLE = {
  fontFamily: FONTS.semiBold,
  fontSize: 17,
  // iOS picks the face of Inter by weight. On Android each face is a family of normal weight.
  fontWeight: Platform.select({ ios: '600', default: 'normal' }),
};

const Stack = createNativeStackNavigator();

const signedInScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Tabs"
      component={TabNavigator}
      options={{ headerShown: false, title: 'Tideover' }}
    />
    <Stack.Screen
      name="DeliveryDetail"
      component={DeliveryDetailScreen}
      options={({ route }) => ({
        title: 'Delivery',
        headerRight: () => <EditButton deliveryId={route.params.deliveryId} />,
      })}
    />
    <Stack.Screen
      name="DeliveryEditor"
      component={DeliveryEditorScreen}
      options={({ route }) => ({ title: route.params ? 'Edit delivery' : 'New delivery' })}
    />
    <Stack.Screen
      name="ReadingHistory"
      component={ReadingHistoryScreen}
      options={{ title: 'Readings' }}
    />
    <Stack.Screen name="Paywall" component={PaywallScreen} options={{ title: 'Tideover Pro' }} />
    <Stack.Screen
      name="PasswordChange"
      component={PasswordChangeScreen}
      options={{ title: 'Password' }}
    />
    <Stack.Screen
      name="Rejections"
      component={RejectionsScreen}
      options={{ title: 'Unsynced changes' }}
    />
  </Stack.Group>
);

const signedOutScreens = (
  <Stack.Group screenOptions={{ title: 'Tideover' }}>
    <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="CodeRequest" component={CodeRequestScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    <Stack.Screen name="PasswordConfirmation" component={PasswordConfirmationScreen} />
  </Stack.Group>
);

export default function StackNavigator({ isSignedIn }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        animation: isMotionReduced ? 'fade' : 'default',
        headerBackButtonDisplayMode: 'minimal',
        // The menu pops several screens at once, past a form's discard confirmation.
        headerBackButtonMenuEnabled: false,
        headerShadowVisible: false,
        headerStyle: { backgroundColor: colors.page },
        headerTitleAlign: 'center',
        headerTitleStyle: HEADER_TITLE_STYLE,
      }}
    >
      {isSignedIn ? signedInScreens : signedOutScreens}
    </Stack.Navigator>
  );
}
