import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPinnedPlace } from '@/domain/alerts/localAlerts';
import { useEvacuationAdvice } from '@/hooks/alerts/useEvacuationAdvice';
import { useLocalAlerts } from '@/hooks/alerts/useLocalAlerts';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { radius, spacing } from '@/theme';

import { NoticeBanner } from './NoticeBanner';
import { PinnedAdviceCard } from './PinnedAdviceCard';

interface PinnedEvacuationAdviceProps {
  isFullHeight: boolean;
  /** The other alerts are then listed with the card, most urgent first. */
  areBannersCovered: boolean;
  minHeight?: number;
  /** Excludes the other alerts, whose height would keep the sheet expanded. */
  onCardHeightChange?: (height: number) => void;
}

/** Empty unless an active alert covers the user's position or a saved place. */
export function PinnedEvacuationAdvice({
  isFullHeight,
  areBannersCovered,
  minHeight,
  onCardHeightChange,
}: PinnedEvacuationAdviceProps): ReactElement {
  const nowMs = useCurrentTime();
  const alerts = useLocalAlerts(nowMs);
  const advice = useEvacuationAdvice(alerts, findPinnedPlace(alerts), nowMs);
  const listedAlerts = advice && areBannersCovered ? alerts : [];
  const cardIndex = listedAlerts.findIndex(({ notice }) => notice.id === advice?.notice.id);
  const banners = listedAlerts.map((alert) => (
    <NoticeBanner key={alert.notice.id} {...alert} style={styles.banner} />
  ));

  return (
    <View style={[styles.list, advice && { minHeight }]}>
      {banners.slice(0, cardIndex)}
      <View onLayout={({ nativeEvent }) => onCardHeightChange?.(nativeEvent.layout.height)}>
        {advice && <PinnedAdviceCard advice={advice} isFullHeight={isFullHeight} />}
      </View>
      {banners.slice(cardIndex + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  banner: { borderRadius: radius.card },
});
