import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { hasHazardData, isWarningZone, listZonesWorstFirst } from '@/domain/hazards/hazardReport';
import { useHazardReport } from '@/hooks/hazards/useHazardReport';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { formatHazardSummary, listSummaryItems } from '@/i18n/hazardFormat';
import { type ColorToken, spacing } from '@/theme';
import type { Coordinate } from '@/types/api';
import type { HazardReportState } from '@/types/hazards';

/** Below this window width, in units of text size, the banner names only the worst zone. */
const TWO_ZONE_MIN_WIDTH = 360;

interface BannerAppearance {
  icon: IconName;
  iconColor: ColorToken;
  background: ColorToken;
}

function getAppearance(state: HazardReportState): BannerAppearance {
  if (state.status === 'error') {
    return { icon: 'alert-circle', iconColor: 'danger', background: 'surface' };
  }
  if (state.status !== 'ready' || !hasHazardData(state.report)) {
    return { icon: 'help-circle-outline', iconColor: 'textSecondary', background: 'surface' };
  }
  return listZonesWorstFirst(state.report).some(isWarningZone)
    ? { icon: 'warning', iconColor: 'caution', background: 'cautionTint' }
    : { icon: 'information-circle-outline', iconColor: 'primary', background: 'surface' };
}

interface HazardBannerProps {
  point: Coordinate;
  source: 'currentPosition' | 'stalePosition' | 'markedPoint' | 'cityHall';
}

/** A row of the Map's status card. It names the zones at `point` and opens Hazard Check. */
export function HazardBanner({ point, source }: HazardBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const state = useHazardReport(point);
  if (state.status === 'noPack') return null;

  const { icon, iconColor, background } = getAppearance(state);
  const caption = t(`hazards.bannerCaptions.${source}`);
  const items = listSummaryItems(t, state);
  const shownItems = items.slice(0, width / fontScale >= TWO_ZONE_MIN_WIDTH ? 2 : 1);
  const zoneCount = items.length - shownItems.length;
  // With large text, the count of the other zones would take a line of its own.
  const hasCountInCaption = isLargeText && zoneCount > 0;

  return (
    <Touchable
      accessibilityLabel={`${caption}, ${formatHazardSummary(t, state)}`}
      onPress={() =>
        navigation.navigate('HazardCheck', {
          point: { lat: point.lat, lon: point.lon },
          pointLabel: t(`hazards.pointLabels.${source}`),
        })
      }
      style={[styles.banner, { backgroundColor: colors[background] }]}>
      {!isLargeText && <Icon name={icon} size={24} color={iconColor} />}
      <View style={styles.texts}>
        <Typography variant="caption" color="textSecondary">
          {hasCountInCaption ? `${caption}\u00a0(${items.length})` : caption}
        </Typography>
        {/* Separate texts wrap between zones; one Japanese text would wrap inside a value. */}
        <View style={styles.items}>
          {shownItems.map((item) => (
            <Typography key={item} isBold>
              {item}
            </Typography>
          ))}
          {zoneCount > 0 && !hasCountInCaption && (
            <Typography variant="caption" color="textSecondary">
              {t('hazards.summary.moreZones', { zoneCount })}
            </Typography>
          )}
        </View>
      </View>
      <Icon name="chevron-forward" color="textSecondary" style={styles.chevron} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  // The glyph fills only the middle of its box.
  chevron: { marginHorizontal: -spacing.xxs },
  items: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
