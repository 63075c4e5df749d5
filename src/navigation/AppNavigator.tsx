import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { useStoreSelector } from '@/redux/hooks';
import { FacilityDetailScreen } from '@/screens/facility/FacilityDetailScreen';
import { ArScreen } from '@/screens/guidance/ArScreen';
import { CompassScreen } from '@/screens/guidance/CompassScreen';
import { RouteScreen } from '@/screens/guidance/RouteScreen';
import { HazardCheckScreen } from '@/screens/hazards/HazardCheckScreen';
import { FacilitySearchScreen } from '@/screens/map/FacilitySearchScreen';
import { NoticeDetailScreen } from '@/screens/notices/NoticeDetailScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { CheckLogFormScreen } from '@/screens/safety/CheckLogFormScreen';
import { ContactDetailScreen } from '@/screens/safety/ContactDetailScreen';
import { ContactFormScreen } from '@/screens/safety/ContactFormScreen';
import { StatusHistoryScreen } from '@/screens/safety/StatusHistoryScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { AlertSetupScreen } from '@/screens/watchAreas/AlertSetupScreen';
import { WatchPlaceFormScreen } from '@/screens/watchAreas/WatchPlaceFormScreen';
import type { NavigationRef, RootStackParamList } from '@/types/navigation';

import { TabNavigator } from './TabNavigator';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createStackNavigator<RootStackParamList>();

interface AppNavigatorProps {
  navigationRef?: NavigationRef;
}

export function AppNavigator({ navigationRef }: AppNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const screenOptions = useStackScreenOptions();
  const hasCompletedOnboarding = useStoreSelector((state) => state.settings.hasCompletedOnboarding);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={screenOptions}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="FacilitySearch" component={FacilitySearchScreen} />
            <Stack.Screen name="FacilityDetail" component={FacilityDetailScreen} />
            <Stack.Screen name="HazardCheck" component={HazardCheckScreen} />
            <Stack.Screen name="Route" component={RouteScreen} />
            <Stack.Screen name="Compass" component={CompassScreen} />
            <Stack.Screen name="Ar" component={ArScreen} />
            <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
            <Stack.Screen name="AlertSetup" component={AlertSetupScreen} />
            <Stack.Screen name="WatchPlaceForm" component={WatchPlaceFormScreen} />
            <Stack.Screen name="StatusHistory" component={StatusHistoryScreen} />
            <Stack.Screen name="ContactForm" component={ContactFormScreen} />
            <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
            <Stack.Screen name="CheckLogForm" component={CheckLogFormScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
