import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import { Typography } from '@/components/ui/Typography';
import { useScreenReaderAnnouncement } from '@/hooks/useScreenReaderAnnouncement';
import { spacing } from '@/theme';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useScreenReaderAnnouncement(message);

  if (!message) return null;
  return (
    <View style={styles.row}>
      <FirstLineIcon name="alert-circle" size={18} color="danger" textVariant="caption" />
      <Typography role="alert" variant="caption" color="danger" isBold>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxs },
});
