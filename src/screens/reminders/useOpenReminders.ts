import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { TabRoutes } from '../navigation/routes';

export function useOpenReminders() {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  return (filter: TabRoutes['Reminders']) => navigation.navigate('Reminders', filter);
}
