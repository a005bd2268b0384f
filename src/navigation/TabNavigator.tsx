import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CalendarScreen } from '../screens/CalendarScreen';
import { NowScreen } from '../screens/NowScreen';
import { PlacesScreen } from '../screens/PlacesScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { useNotificationTaps } from './useNotificationTaps';
import { useTimeZoneReload } from './useTimeZoneReload';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  useNotificationTaps();
  useTimeZoneReload();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Now" component={NowScreen} />
      <Tabs.Screen name="Plan" component={PlanScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Places" component={PlacesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
