import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

interface TitleRowProps {
  title: string;
  variant: 'title' | 'heading' | 'subheading';
  accessory?: ReactNode;
}

/** The heading of a tab, sheet or card, with an optional caption or action at its end. */
export function TitleRow({ title, variant, accessory }: TitleRowProps): ReactElement {
  // With large text, a full-size title would push the accessory onto a second line.
  const isReduced = useIsLargeText() && variant === 'title';

  return (
    <View style={styles.row}>
      <Typography variant={isReduced ? 'heading' : variant} role="heading">
        {title}
      </Typography>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
