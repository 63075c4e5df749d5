import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** The width of the longest hazard name in bold at 100% text. */
const MAX_NAME_WIDTHS: Record<Language, number> = { ja: 30, en: 90 };

interface SuitedHazardsCardProps {
  facility: Facility;
}

export function SuitedHazardsCard({ facility }: SuitedHazardsCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const iconSize = isLargeText ? 26 : 18;
  // Every cell fits the longest name, so the six cells form three, two or one equal columns.
  const minWidth = iconSize + 3 * spacing.xxs + MAX_NAME_WIDTHS[useLanguage()] * fontScale;
  // With large text only the first cells are in view, so the listed hazards come first.
  const hazardTypes = isLargeText
    ? [
        ...HAZARD_TYPES.filter((hazardType) => facility.hazards.includes(hazardType)),
        ...HAZARD_TYPES.filter((hazardType) => !facility.hazards.includes(hazardType)),
      ]
    : HAZARD_TYPES;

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
        style={[styles.cell, { minWidth, backgroundColor: colors[background] }]}>
        <Icon name={isListed ? 'checkmark-circle' : 'close'} size={iconSize} color={foreground} />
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
          {hazardTypes.map(renderHazard)}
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
    flexBasis: '30%',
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
