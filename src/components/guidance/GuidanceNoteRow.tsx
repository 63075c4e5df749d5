import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { type ColorToken, spacing } from '@/theme';

export interface GuidanceNote {
  /** Omitted with large text, where the text needs the width. */
  icon: IconName;
  isWarning: boolean;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

interface GuidanceNoteRowProps {
  note: GuidanceNote;
  color: ColorToken;
}

export function GuidanceNoteRow({
  note: { icon, title, message, action },
  color,
}: GuidanceNoteRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const messageVariant = useIsShortWindow() ? 'caption' : 'body';

  return (
    <View style={styles.row}>
      {!isLargeText && (
        <FirstLineIcon name={icon} color={color} textVariant={title ? 'body' : messageVariant} />
      )}
      <View style={styles.texts}>
        {title !== undefined && (
          <Typography color={color} isBold>
            {title}
          </Typography>
        )}
        {message !== undefined && (
          <Typography variant={messageVariant} color={color}>
            {message}
          </Typography>
        )}
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={() => action.onPress()}
            style={styles.action}>
            <Icon name="refresh" size={18} color="primary" />
            <Typography color="primary" isBold>
              {action.label}
            </Typography>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  texts: { flex: 1 },
  // The target extends into the gap below the row.
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginBottom: -spacing.xxs,
  },
});
