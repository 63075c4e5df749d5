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
}

/** Renders nothing unless an active alert covers the user's position or a saved place. */
export function PinnedEvacuationAdvice({
  isFullHeight,
  areBannersCovered,
}: PinnedEvacuationAdviceProps): ReactElement | null {
  const nowMs = useCurrentTime();
  const alerts = useLocalAlerts(nowMs);
  const advice = useEvacuationAdvice(alerts, findPinnedPlace(alerts), nowMs);
  if (!advice) return null;

  return (
    <View style={styles.list}>
      {alerts.map((alert) =>
        alert.notice.id === advice.notice.id ? (
          <PinnedAdviceCard key="advice" advice={advice} isFullHeight={isFullHeight} />
        ) : (
          areBannersCovered && (
            <NoticeBanner key={alert.notice.id} {...alert} style={styles.banner} />
          )
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  banner: { borderRadius: radius.card },
});
