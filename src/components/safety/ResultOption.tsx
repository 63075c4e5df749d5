import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing, TONE_COLORS } from '@/theme';
import type { CheckResult } from '@/types/safety';

import { RESULT_APPEARANCE } from './resultAppearance';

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
  const isLargeText = useIsLargeText();
  const { icon, tone } = RESULT_APPEARANCE[result];
  const { foreground, background } = TONE_COLORS[tone];
  // The neutral tone is grey, which would make the selected option look disabled.
  const labelColor = isSelected && tone !== 'neutral' ? foreground : 'text';

  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.option,
        { backgroundColor: colors.surface, borderColor: colors.controlBorder },
        isSelected && styles.selected,
        isLargeText && styles.labelOnly,
        isLargeText && isSelected && styles.selectedLabelOnly,
        isSelected && { backgroundColor: colors[background], borderColor: colors[foreground] },
      ]}>
      {!isLargeText && <Icon name={icon} color={isSelected ? foreground : 'textSecondary'} />}
      <Typography isBold color={labelColor}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    // Wider than any label at the default text size, so that the two columns are equal.
    minWidth: 122,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  // The thicker border marks the choice without colour, and takes its width from the padding.
  selected: { borderWidth: 3, padding: spacing.xs - 2 },
  labelOnly: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  selectedLabelOnly: { paddingHorizontal: spacing.sm - 2 },
});
