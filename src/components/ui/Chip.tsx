import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  /** `radio` when exactly one chip of the group is selected. */
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** Narrows the padding, for a row that must show more chips in a narrow window. */
  isCompact?: boolean;
}

export function Chip({
  label,
  role,
  isSelected,
  onPress,
  icon,
  isCompact = false,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'primary' : 'text';

  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          isCompact && styles.compact,
          {
            backgroundColor: isSelected ? colors.primaryTint : colors.surface,
            borderColor: isSelected ? colors.primary : colors.controlBorder,
          },
        ]}>
        {icon && <Icon name={icon} size={17} color={foreground} />}
        <Typography color={foreground} isBold={isSelected}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: spacing.xxs },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  compact: { paddingHorizontal: spacing.xs },
});
