import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing, type Tone, TONE_COLORS } from '@/theme';

import { FirstLineIcon } from './FirstLineIcon';
import { Icon, type IconName } from './Icon';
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
  message: string;
  title?: string;
  /** Omitted with large text, where the message needs the width. */
  icon?: IconName;
  action?: { label: string; onPress: () => void; icon?: IconName };
}

export function Callout({
  tone,
  message,
  title,
  icon = TONE_ICONS[tone],
  action,
}: CalloutProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.callout, { backgroundColor: colors[background] }]}>
      {!isLargeText && <FirstLineIcon name={icon} color={foreground} />}
      <View style={styles.texts}>
        {title ? (
          <Typography color={foreground} isBold>
            {title}
          </Typography>
        ) : null}
        <Typography color={foreground}>{message}</Typography>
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
  texts: { flex: 1 },
  // The target extends into the callout's bottom padding.
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
