import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius, spacing, type Tone, TONE_COLORS } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export interface PillColors {
  foreground: string;
  background: string;
  border?: string;
}

interface PillProps {
  label: string;
  tone?: Tone;
  /** Replaces `tone` where the colour is prescribed, as for alert levels and facility types. */
  fixedColors?: PillColors;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', fixedColors, icon }: PillProps): ReactElement {
  const { colors } = useTheme();
  const color = fixedColors?.foreground ?? colors[TONE_COLORS[tone].foreground];
  const backgroundColor = fixedColors?.background ?? colors[TONE_COLORS[tone].background];
  const borderColor = fixedColors?.border ?? backgroundColor;

  return (
    <View style={[styles.pill, { backgroundColor, borderColor }]}>
      {icon && <Icon name={icon} size={14} style={{ color }} />}
      <Typography variant="label" isBold style={{ color }}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
