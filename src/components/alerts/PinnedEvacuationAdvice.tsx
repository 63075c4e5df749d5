import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LostNoticeCallout } from '@/components/common/LostNoticeCallout';
import { radius, spacing } from '@/theme';
import type { EvacuationAdvice, LocalAlert } from '@/types/alerts';

import { NoticeBanner } from './NoticeBanner';
import { PinnedAdviceCard } from './PinnedAdviceCard';

interface PinnedEvacuationAdviceProps {
  advice: EvacuationAdvice | null;
  /** The alerts whose banners the sheet covers, most urgent first. The card replaces its own alert's banner. */
  coveredAlerts: LocalAlert[];
  isFullHeight: boolean;
  minHeight?: number;
  /** Includes the callout above the card, but not the banners, whose height would keep the sheet expanded. */
  onCardHeightChange?: (height: number) => void;
}

/** The advice card and the covered alerts, above the list's title. */
export function PinnedEvacuationAdvice({
  advice,
  coveredAlerts,
  isFullHeight,
  minHeight,
  onCardHeightChange,
}: PinnedEvacuationAdviceProps): ReactElement {
  const cardIndex = advice
    ? coveredAlerts.findIndex(({ notice }) => notice.id === advice.notice.id)
    : coveredAlerts.length;
  const banners = coveredAlerts.map((alert) => (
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
