import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconNote } from '@/components/ui/IconNote';
import type { OnboardingPermission } from '@/constants/onboardingSteps';
import { useOnboarding } from '@/hooks/onboarding/useOnboarding';

import { OnboardingLayout } from './OnboardingLayout';

interface PermissionStepProps {
  permission: OnboardingPermission;
  onNext: () => void;
}

export function PermissionStep({ permission, onNext }: PermissionStepProps): ReactElement {
  const { t } = useTranslation();
  const { promptForPermission } = useOnboarding();

  return (
    <OnboardingLayout
      step={permission}
      illustration={permission}
      title={t(`onboarding.${permission}.title`)}
      message={t(`onboarding.${permission}.message`)}
      actions={
        <>
          <Button
            label={t(`onboarding.${permission}.allow`)}
            onPress={() => void promptForPermission(permission).then(onNext)}
          />
          <Button variant="text" isCompact label={t('onboarding.skip')} onPress={onNext} />
        </>
      }>
      <IconNote
        icon={permission === 'notifications' ? 'time' : 'lock-closed'}
        text={t(`onboarding.${permission}.note`)}
      />
    </OnboardingLayout>
  );
}
