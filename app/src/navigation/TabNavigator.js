import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { TEXT_STYLES } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import LedgerScreen from '../screens/LedgerScreen';
import SettingsScreen from '../screens/SettingsScreen';
import ShelfScreen from '../screens/ShelfScreen';
import TodayScreen from '../screens/TodayScreen';
import { useNotificationResponses } from './useNotificationResponses';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator();

function createTabOptions(icon) {
  return {
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

export default function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useNotificationResponses();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        sceneStyle: { paddingTop: insets.top },
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: TEXT_STYLES.footnote,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      <Tab.Screen name="Today" component={TodayScreen} options={createTabOptions('today')} />
      <Tab.Screen name="Shelf" component={ShelfScreen} options={createTabOptions('cube')} />
      <Tab.Screen name="Ledger" component={LedgerScreen} options={createTabOptions('receipt')} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('settings')}
      />
    </Tab.Navigator>
  );
}
