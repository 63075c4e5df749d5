import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

interface TitleRowProps {
  title: string;
  variant: 'title' | 'heading' | 'subheading';
  accessory?: ReactNode;
}

/** The heading of a tab, sheet or card, with an optional caption or action at its end. */
export function TitleRow({ title, variant, accessory }: TitleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Typography variant={variant} role="heading">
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
