import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { FloatingTabBar } from '@/components/layout/FloatingTabBar';
import { useNotificationTaps } from '@/hooks/notices/useNotificationTaps';
import { useAlertSetupOffer } from '@/hooks/watchAreas/useAlertSetupOffer';
import { MapScreen } from '@/screens/map/MapScreen';
import { NoticesScreen } from '@/screens/notices/NoticesScreen';
import { SafetyScreen } from '@/screens/safety/SafetyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { TabParamList } from '@/types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useAlertSetupOffer();
  useNotificationTaps();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Notices" component={NoticesScreen} />
      <Tab.Screen name="Safety" component={SafetyScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
