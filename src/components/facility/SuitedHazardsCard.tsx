import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { HAZARD_TYPES } from '@/domain/facilities/facilityFilter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing, TONE_COLORS } from '@/theme';
import type { Facility, HazardType } from '@/types/api';
import type { Language } from '@/types/device';

/** Fits the longest hazard name at 100% text: three columns in Japanese, two in English. */
const MIN_CELL_WIDTHS: Record<Language, number> = { ja: 78, en: 120 };

interface SuitedHazardsCardProps {
  facility: Facility;
}

export function SuitedHazardsCard({ facility }: SuitedHazardsCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const minWidth = MIN_CELL_WIDTHS[useLanguage()];
  // With large text, equal columns would hold one English name a row.
  const cellSize = useIsLargeText() ? null : { flexBasis: '30%' as const, minWidth };

  function renderHazard(hazardType: HazardType): ReactElement {
    const isListed = facility.hazards.includes(hazardType);
    const { foreground, background } = TONE_COLORS[isListed ? 'success' : 'neutral'];
    const hazard = t(`facility.hazardTypes.${hazardType}`);
    return (
      <View
        key={hazardType}
        accessible
        role="listitem"
        aria-label={t(
          isListed ? 'facility.detail.listedHazard' : 'facility.detail.unlistedHazard',
          { hazard },
        )}
        style={[styles.cell, cellSize, { backgroundColor: colors[background] }]}>
        <Icon name={isListed ? 'checkmark-circle' : 'close'} size={18} color={foreground} />
        <Typography color={foreground} isBold={isListed}>
          {hazard}
        </Typography>
      </View>
    );
  }

  return (
    <Card>
      <Typography role="heading" isBold>
        {t('facility.detail.hazardsTitle')}
      </Typography>
      {facility.hazards.length > 0 ? (
        <View role="list" style={styles.grid}>
          {HAZARD_TYPES.map(renderHazard)}
        </View>
      ) : (
        <Callout
          tone="neutral"
          title={t('facility.detail.notStated')}
          message={t('facility.detail.hazardsNotStated')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: {
    flexGrow: 1,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.control,
  },
});
