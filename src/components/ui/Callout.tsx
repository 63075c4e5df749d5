import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing, type Tone, TONE_COLORS } from '@/theme';

import { FirstLineIcon } from './FirstLineIcon';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

interface CalloutProps {
  tone: Tone;
  title?: string;
  message?: string;
  /** Reduces the vertical padding, for a short window. */
  isCompact?: boolean;
  /** Omitted with large text, where the message needs the width. */
  icon?: IconName;
  action?: { label: string; onPress: () => void; icon?: IconName };
  /** An icon at the end of the title's line, for a callout that must leave its screen the height. */
  titleAction?: { label: string; onPress: () => void; icon: IconName };
}

export function Callout({
  tone,
  message,
  title,
  isCompact = false,
  icon = TONE_ICONS[tone],
  action,
  titleAction,
}: CalloutProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View
      style={[
        styles.callout,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
      ]}>
      {!isLargeText && <FirstLineIcon name={icon} color={foreground} />}
      <View style={styles.texts}>
        {title ? (
          <View style={styles.titleRow}>
            <Typography color={foreground} isBold>
              {title}
            </Typography>
            {titleAction && (
              <View style={styles.titleAction}>
                <IconButton
                  icon={titleAction.icon}
                  color={foreground}
                  accessibilityLabel={titleAction.label}
                  onPress={titleAction.onPress}
                />
              </View>
            )}
          </View>
        ) : null}
        {message ? <Typography color={foreground}>{message}</Typography> : null}
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={() => action.onPress()}
            style={styles.action}>
            <Typography color={foreground} isBold>
              {action.label}
            </Typography>
            <Icon name={action.icon ?? 'chevron-forward'} size={16} color={foreground} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { paddingVertical: spacing.xxs },
  texts: { flex: 1 },
  titleRow: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
  // Only the glyph takes space; the target extends over the padding and the message.
  titleAction: { margin: -spacing.sm },
  // The target extends into the callout's bottom padding.
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
