import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing, TONE_COLORS } from '@/theme';
import type { CheckResult } from '@/types/safety';

import { RESULT_APPEARANCE } from './resultAppearance';

/** Below this window width, two options share a row only with the icon above the label. */
const MIN_INLINE_WINDOW_WIDTH = 360;
/** Multiplied by the font scale, so that with large text each option takes a row. */
const BASE_WIDTHS = { inline: 140, stacked: 112 };

interface ResultOptionProps {
  result: CheckResult;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ResultOption({
  result,
  label,
  isSelected,
  onPress,
}: ResultOptionProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const layout = width < MIN_INLINE_WINDOW_WIDTH ? 'stacked' : 'inline';
  const { icon, tone } = RESULT_APPEARANCE[result];
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.option,
        styles[layout],
        { flexBasis: BASE_WIDTHS[layout] * Math.max(fontScale, 1) },
        { backgroundColor: colors.surface, borderColor: colors.controlBorder },
        isSelected && styles.selected,
        isSelected && { backgroundColor: colors[background], borderColor: colors[foreground] },
      ]}>
      <Icon name={icon} size={22} color={isSelected ? foreground : 'textSecondary'} />
      <Typography isBold color={isSelected ? foreground : 'text'}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 56,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    padding: spacing.xs + 2,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  inline: { flexDirection: 'row', gap: 6 },
  stacked: { justifyContent: 'center' },
  // The thicker border marks the choice without colour, and takes its width from the padding.
  selected: { borderWidth: 3, padding: spacing.xs },
});
