import type { ReactElement } from 'react';

import { findPinnedPlace } from '@/domain/alerts/localAlerts';
import { useEvacuationAdvice } from '@/hooks/alerts/useEvacuationAdvice';
import { useLocalAlerts } from '@/hooks/alerts/useLocalAlerts';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { PinnedAdviceCard } from './PinnedAdviceCard';

interface PinnedEvacuationAdviceProps {
  isFullHeight: boolean;
}

/** Renders nothing unless an active alert covers the user's position or a saved place. */
export function PinnedEvacuationAdvice({
  isFullHeight,
}: PinnedEvacuationAdviceProps): ReactElement | null {
  const nowMs = useCurrentTime();
  const alerts = useLocalAlerts(nowMs);
  const advice = useEvacuationAdvice(alerts, findPinnedPlace(alerts), nowMs);
  return advice && <PinnedAdviceCard advice={advice} isFullHeight={isFullHeight} />;
}
