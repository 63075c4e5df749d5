import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import { mapColors } from '@/theme/mapColors';

/** Small text on an opaque background, legible over any tile or pin. */
export function MapLabel(props: Omit<ComponentProps<typeof Typography>, 'style'>): ReactElement {
  return <Typography variant="label" {...props} style={styles.label} />;
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.xxs,
    borderRadius: spacing.xxs,
    overflow: 'hidden',
    color: mapColors.labelText,
    backgroundColor: mapColors.labelBackground,
  },
});
