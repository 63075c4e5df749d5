import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { spacing } from '@/theme';
import type { AdviceInstruction } from '@/types/alerts';

interface InstructionTextProps {
  instruction: AdviceInstruction;
}

/** Renders nothing for `highGround`, which is the heading of the coloured card above it. */
export function InstructionText({ instruction }: InstructionTextProps): ReactElement | null {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  if (instruction === 'highGround') return null;

  const isUrgent = instruction === 'upperFloorNow';
  const variant = isUrgent && !isShortWindow ? 'subheading' : 'body';
  return (
    <View style={styles.row}>
      {!isLargeText && <FirstLineIcon name="business" color="text" textVariant={variant} />}
      <Typography variant={variant} isBold={isUrgent}>
        {t(`alerts.advice.instructions.${instruction}`)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
});
