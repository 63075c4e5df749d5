import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';

interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Typography role="heading" variant="caption" color="textSecondary" isBold style={styles.text}>
        {title}
      </Typography>
      {children}
      {footnote ? (
        <Typography variant="caption" color="textSecondary" style={styles.text}>
          {footnote}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.xs },
  text: { paddingHorizontal: spacing.xxs },
});
