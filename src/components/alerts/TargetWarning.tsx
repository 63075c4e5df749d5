import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import { Typography } from '@/components/ui/Typography';
import { useTargetWarning } from '@/hooks/alerts/useTargetWarning';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useScreenReaderAnnouncement } from '@/hooks/useScreenReaderAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';
import type { Facility } from '@/types/api';

interface TargetWarningProps {
  facility: Facility;
  style?: StyleProp<ViewStyle>;
}

/** Warns when `facility` is closed, full or not listed for an active hazard. */
export function TargetWarning({ facility, style }: TargetWarningProps): ReactElement | null {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const paddingVertical = useIsShortWindow() ? spacing.xxs : spacing.sm;
  const warning = useTargetWarning(facility);
  const isFocused = useIsFocused();
  useScreenReaderAnnouncement(isFocused ? warning : null);
  if (warning === null) return null;

  return (
    <View
      accessible
      role="alert"
      style={[styles.warning, { backgroundColor: colors.dangerTint, paddingVertical }, style]}>
      {!isLargeText && <FirstLineIcon name="alert-circle" color="danger" />}
      <Typography color="danger" isBold>
        {warning}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
});
