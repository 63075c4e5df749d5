import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing, TONE_COLORS } from '@/theme';
import type { CheckResult } from '@/types/safety';

import { RESULT_APPEARANCE } from './resultAppearance';

/** Two options share a row of a 320-point screen; with large text each takes a row. */
const BASE_WIDTH = 120;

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
  const { fontScale } = useWindowDimensions();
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
        { flexBasis: BASE_WIDTH * Math.max(fontScale, 1), borderColor: colors.controlBorder },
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
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 6,
    padding: spacing.xs + 2,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  // The thicker border marks the choice without colour, and takes its width from the padding.
  selected: { borderWidth: 3, padding: spacing.xs },
});
