import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

interface LabelValueLayoutProps {
  children: ReactNode;
}

/** Fills a row with a label and a value at opposite ends. A value that does not fit wraps below. */
export function LabelValueLayout({ children }: LabelValueLayoutProps): ReactElement {
  return <View style={styles.texts}>{children}</View>;
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
