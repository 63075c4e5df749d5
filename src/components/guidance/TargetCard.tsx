import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FacilityTypeIcon } from '@/components/facility/FacilityTypeIcon';
import { OpenStatusPill } from '@/components/facility/OpenStatusPill';
import { Typography } from '@/components/ui/Typography';
import { useTargetWarning } from '@/hooks/alerts/useTargetWarning';
import { useRomanizedName } from '@/hooks/facilities/useRomanizedName';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme';
import type { Facility } from '@/types/api';

import { isLongTargetName } from './targetName';

interface TargetCardProps {
  facility: Facility;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TargetCard({ facility, isCompact = false, style }: TargetCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const romanizedName = useRomanizedName(facility);
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const caption = romanizedName || (isCompact ? '' : t(`facility.types.${facility.type}`));
  const hasCaption = caption !== '' && !(isShortWindow && isLongTargetName(facility.name));
  const targetWarning = useTargetWarning(facility);
  // The warning reports closed and full, so the pill is omitted where it would take its own line.
  const hasStatusPill = targetWarning === null && !isLargeText && !(isShortWindow && hasCaption);

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface },
        isCompact && styles.compact,
        style,
      ]}>
      {!isLargeText && <FacilityTypeIcon type={facility.type} size={isCompact ? 26 : 42} />}
      <View style={styles.content}>
        <View style={styles.names}>
          <Typography
            role="heading"
            variant={isCompact ? 'body' : 'subheading'}
            isBold
            language="ja">
            {facility.name}
          </Typography>
          {hasCaption && (
            <Typography variant="caption" color="textSecondary">
              {caption}
            </Typography>
          )}
        </View>
        {hasStatusPill && <OpenStatusPill facility={facility} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
  },
  compact: { gap: spacing.xs, paddingVertical: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
  names: { maxWidth: '100%' },
});
