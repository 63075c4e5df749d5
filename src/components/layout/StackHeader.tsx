import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Typography } from '@/components/ui/Typography';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { BackButton } from './BackButton';

interface StackHeaderProps {
  title: string;
  action?: ReactNode;
}

export function StackHeader({ title, action }: StackHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <BackButton />
      <Typography variant="subheading" role="heading" style={styles.title}>
        {title}
      </Typography>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xxs },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: MIN_TOUCH_SIZE },
});
