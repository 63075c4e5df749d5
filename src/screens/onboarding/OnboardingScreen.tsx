import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { DownloadStep } from '@/components/onboarding/DownloadStep';
import { PermissionStep } from '@/components/onboarding/PermissionStep';
import { ONBOARDING_PERMISSIONS, type OnboardingStep } from '@/constants/onboardingSteps';
import { useStackScreenOptions } from '@/navigation/useStackScreenOptions';

const Stack = createStackNavigator<Record<OnboardingStep, undefined>>();

/** Each step is a route, so that Android's back button and the iOS swipe return to the last one. */
export function OnboardingScreen(): ReactElement {
  const screenOptions = useStackScreenOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {ONBOARDING_PERMISSIONS.map((permission, index) => (
        <Stack.Screen key={permission} name={permission}>
          {({ navigation }) => (
            <PermissionStep
              permission={permission}
              onNext={() => navigation.navigate(ONBOARDING_PERMISSIONS[index + 1] ?? 'download')}
            />
          )}
        </Stack.Screen>
      ))}
      <Stack.Screen name="download" component={DownloadStep} />
    </Stack.Navigator>
  );
}
