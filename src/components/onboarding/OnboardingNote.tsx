import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import type { IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';

interface OnboardingNoteProps {
  icon: IconName;
  text: string;
}

export function OnboardingNote({ icon, text }: OnboardingNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <FirstLineIcon name={icon} size={18} textVariant="caption" />
      <Typography variant="caption" color="primary">
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.xs },
});
