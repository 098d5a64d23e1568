import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import House from 'lucide-react-native/icons/house';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../stores/useStores';
import { Icon } from '../../ui/Icon';
import { useColors } from '../../ui/theme';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { PropertiesScreen } from '../properties/PropertiesScreen';
import { RemindersScreen } from '../reminders/RemindersScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { CrashBoundary } from '../shared/CrashBoundary';
import type { TabRoutes } from './routes';
import { useArrivals } from './useArrivals';

const Tab = createBottomTabNavigator<TabRoutes>();
const ICONS = { Dashboard: LayoutDashboard, Properties: House, Reminders: Bell, Settings };
const TAB_BAR_HEIGHT = 56;

export function Tabs() {
  const { runQueriesAgain } = useStores();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useArrivals();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface },
        tabBarIcon: ({ focused }) => (
          <Icon glyph={ICONS[route.name]} color={focused ? 'accent' : 'muted'} size={24} />
        ),
      })}
      screenLayout={({ children }) => (
        <CrashBoundary onRetry={runQueriesAgain}>{children}</CrashBoundary>
      )}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Properties" component={PropertiesScreen} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
