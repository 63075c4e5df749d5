import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { ONBOARDING_STEPS, type OnboardingStep } from '@/constants/onboardingSteps';
import { useOnboarding } from '@/hooks/onboarding/useOnboarding';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';

interface OnboardingHeaderProps {
  step: OnboardingStep;
}

/** The step bar and the language switch. */
export function OnboardingHeader({ step }: OnboardingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { otherLanguage, switchLanguage } = useOnboarding();
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;
  const stepCount = ONBOARDING_STEPS.length;

  return (
    <View style={styles.header}>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', { stepNumber, stepCount })}
        aria-valuemin={0}
        aria-valuemax={stepCount}
        aria-valuenow={stepNumber}
        style={styles.stepBar}>
        {ONBOARDING_STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              { backgroundColor: index < stepNumber ? colors.primary : colors.controlBorder },
            ]}
          />
        ))}
      </View>
      <Touchable
        accessibilityLabel={t('onboarding.otherLanguage')}
        accessibilityLanguage={otherLanguage}
        onPress={switchLanguage}
        style={styles.languageButton}>
        <Icon name="globe-outline" />
        <Typography color="primary" isBold language={otherLanguage}>
          {t('onboarding.otherLanguage')}
        </Typography>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stepBar: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 5, borderRadius: radius.full },
  languageButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
