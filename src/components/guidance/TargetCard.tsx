import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FacilityTypeIcon } from '@/components/facility/FacilityTypeIcon';
import { OpenStatusPill } from '@/components/facility/OpenStatusPill';
import { Typography } from '@/components/ui/Typography';
import { useRomanizedName } from '@/hooks/facilities/useRomanizedName';
import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme';
import type { Facility } from '@/types/api';

interface TargetCardProps {
  facility: Facility;
  /** The smaller card that lies over the map. */
  isFloating?: boolean;
}

export function TargetCard({ facility, isFloating = false }: TargetCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const romanizedName = useRomanizedName(facility);

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface },
        isFloating && [styles.floating, { boxShadow: shadows.floating }],
      ]}>
      <FacilityTypeIcon type={facility.type} size={isFloating ? 30 : 42} />
      <View style={styles.content}>
        <View style={styles.names}>
          <Typography
            role="heading"
            variant={isFloating ? 'body' : 'subheading'}
            isBold
            language="ja"
            numberOfLines={2}>
            {facility.name}
          </Typography>
          {!isFloating && (
            <Typography variant="caption" color="textSecondary" numberOfLines={1}>
              {romanizedName || t(`facility.types.${facility.type}`)}
            </Typography>
          )}
        </View>
        <OpenStatusPill facility={facility} />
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
  floating: { flex: 1, gap: spacing.xs, paddingVertical: spacing.xs },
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
