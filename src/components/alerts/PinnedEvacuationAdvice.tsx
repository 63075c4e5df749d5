import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LostNoticeCallout } from '@/components/common/LostNoticeCallout';
import { findPinnedPlace } from '@/domain/alerts/localAlerts';
import { useEvacuationAdvice } from '@/hooks/alerts/useEvacuationAdvice';
import { useLocalAlerts } from '@/hooks/alerts/useLocalAlerts';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { radius, spacing } from '@/theme';

import { NoticeBanner } from './NoticeBanner';
import { PinnedAdviceCard } from './PinnedAdviceCard';

interface PinnedEvacuationAdviceProps {
  isFullHeight: boolean;
  /** Every alert is then listed, as the card or as a banner, most urgent first. */
  areBannersCovered: boolean;
  minHeight?: number;
  /** Includes the callout above the card, but not the banners, whose height would keep the sheet expanded. */
  onCardHeightChange?: (height: number) => void;
}

/** Has a card only while an active alert covers the user's position or a saved place. */
export function PinnedEvacuationAdvice({
  isFullHeight,
  areBannersCovered,
  minHeight,
  onCardHeightChange,
}: PinnedEvacuationAdviceProps): ReactElement {
  const nowMs = useCurrentTime();
  const alerts = useLocalAlerts(nowMs);
  const advice = useEvacuationAdvice(alerts, findPinnedPlace(alerts), nowMs);
  const listedAlerts = areBannersCovered ? alerts : [];
  const cardIndex = advice
    ? listedAlerts.findIndex(({ notice }) => notice.id === advice.notice.id)
    : listedAlerts.length;
  const banners = listedAlerts.map((alert) => (
    <NoticeBanner key={alert.notice.id} {...alert} style={styles.banner} />
  ));

  return (
    <View style={[styles.list, advice && { minHeight }]}>
      {banners.slice(0, cardIndex)}
      <View
        style={styles.card}
        onLayout={({ nativeEvent }) => onCardHeightChange?.(nativeEvent.layout.height)}>
        {advice && <LostNoticeCallout />}
        {advice && <PinnedAdviceCard advice={advice} isFullHeight={isFullHeight} />}
      </View>
      {banners.slice(cardIndex + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  card: { gap: spacing.xxs },
  banner: { borderRadius: radius.card },
});
