import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { type ColorToken, radius } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** Draws the square surface of a control that lies over the map or the camera. */
  isFloating?: boolean;
  /** Makes the button a switch with this state. */
  isChecked?: boolean;
  color?: ColorToken;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isFloating = false,
  isChecked,
  color = isFloating ? 'primary' : 'text',
}: IconButtonProps): ReactElement {
  const { colors, shadows } = useTheme();

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFloating && { backgroundColor: colors.surface, boxShadow: shadows.floating },
      ]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
