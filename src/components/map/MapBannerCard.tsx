import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActiveNoticeBanners } from '@/components/alerts/ActiveNoticeBanners';
import { findPinnedPlace } from '@/domain/alerts/localAlerts';
import { useLocalAlerts } from '@/hooks/alerts/useLocalAlerts';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTheme } from '@/hooks/useTheme';
import { useStoreSelector } from '@/redux/hooks';
import { selectHighlightedArea, selectMarkedPoint } from '@/redux/slices/mapSlice';
import { radius } from '@/theme';

import { HighlightedAreaRow } from './HighlightedAreaRow';
import { OriginHazardBanner } from './OriginHazardBanner';

interface MapBannerCardProps {
  /** Many active orders, or large text, scroll within this height. */
  maxHeight?: number;
  /** The hazard banner yields its row to notices if the advice card states the same hazard. */
  isRowCountLimited?: boolean;
  onExpandedChange?: (isExpanded: boolean) => void;
}

export function MapBannerCard({
  maxHeight,
  isRowCountLimited = false,
  onExpandedChange,
}: MapBannerCardProps): ReactElement {
  const { colors, shadows } = useTheme();
  const alerts = useLocalAlerts(useCurrentTime());
  const area = useStoreSelector(selectHighlightedArea);
  const maxRowCount = useIsShortWindow() ? 1 : 2;
  const [isToggledOn, setIsToggledOn] = useState(false);
  const isExpanded = isToggledOn && alerts.length > maxRowCount;
  const noticeRowCount = alerts.length + (area ? 1 : 0);
  const hasMarkedPoint = useStoreSelector(selectMarkedPoint) !== null;
  const isHazardInAdvice = !hasMarkedPoint && findPinnedPlace(alerts)?.useCurrent === true;
  const isHazardRowOmitted = isRowCountLimited && noticeRowCount >= maxRowCount && isHazardInAdvice;

  useEffect(() => {
    onExpandedChange?.(isExpanded);
  }, [isExpanded, onExpandedChange]);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface, boxShadow: shadows.floating }]}>
      <ScrollView alwaysBounceVertical={false} persistentScrollbar style={{ maxHeight }}>
        <ActiveNoticeBanners
          alerts={alerts}
          collapsedCount={maxRowCount}
          isExpanded={isExpanded}
          onToggle={() => setIsToggledOn(!isExpanded)}
        />
        {!isHazardRowOmitted && <OriginHazardBanner />}
        <HighlightedAreaRow />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
});
