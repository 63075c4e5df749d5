import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import type { AdviceInstruction } from '@/types/alerts';

interface InstructionTextProps {
  instruction: AdviceInstruction;
}

/** Renders nothing for `highGround`, which is the heading of the coloured card above it. */
export function InstructionText({ instruction }: InstructionTextProps): ReactElement | null {
  const { t } = useTranslation();
  if (instruction === 'highGround') return null;

  return (
    <View style={styles.row}>
      <Icon name="business" color="text" style={styles.icon} />
      <Typography variant={instruction === 'upperFloorNow' ? 'subheading' : 'body'}>
        {t(`alerts.advice.instructions.${instruction}`)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 2 },
});
