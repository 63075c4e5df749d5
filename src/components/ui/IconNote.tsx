import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, spacing } from '@/theme';

import { FirstLineIcon } from './FirstLineIcon';
import type { IconName } from './Icon';
import { Typography } from './Typography';

interface IconNoteProps {
  icon: IconName;
  text: string;
  color?: ColorToken;
  isCentered?: boolean;
}

/** A caption with an icon, for a fact that needs less emphasis than a Callout. */
export function IconNote({
  icon,
  text,
  color = 'primary',
  isCentered = false,
}: IconNoteProps): ReactElement {
  return (
    <View style={[styles.note, isCentered && styles.centered]}>
      <FirstLineIcon name={icon} size={18} color={color} textVariant="caption" />
      <Typography variant="caption" color={color}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.xs },
  centered: { justifyContent: 'center' },
});
