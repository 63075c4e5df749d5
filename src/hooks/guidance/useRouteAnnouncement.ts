import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { formatSpokenDistance } from '@/i18n/guidanceFormat';

import { useIsScreenActive } from './useIsScreenActive';
import type { WalkingRouteState } from './useWalkingRoute';

/** Tells a screen reader of each new route, each failure and the arrival. */
export function useRouteAnnouncement(
  { route, failure }: WalkingRouteState,
  hasArrived: boolean,
): void {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const isActive = useIsScreenActive();

  function composeText(): string | null {
    if (hasArrived) return t('guidance.arrived');
    if (failure) return t(`guidance.route.failures.${failure}`);
    if (route === null) return null;
    return t('guidance.route.walkingDistance', {
      distance: formatSpokenDistance(t, route.distanceM),
    });
  }

  const text = isActive ? composeText() : null;
  useEffect(() => {
    if (text !== null) feedback.announceToScreenReader(text);
  }, [feedback, text]);
}
