import type { TFunction } from 'i18next';

import type { GuidanceNote } from '@/components/guidance/GuidanceNoteRow';
import { sumExposureByLayer } from '@/domain/guidance/routeExposure';
import type { WalkingRouteState } from '@/hooks/guidance/useWalkingRoute';
import { formatDistance } from '@/i18n/numberFormat';
import type { HazardSegment } from '@/types/api';

interface RouteNotesInput {
  state: WalkingRouteState;
  hazardSegments: HazardSegment[];
  hasUncheckedPart: boolean;
  isCheckingZones: boolean;
  positionNotes: GuidanceNote[];
}

function listExposureNotes(t: TFunction, segments: HazardSegment[]): GuidanceNote[] {
  return sumExposureByLayer(segments).map(({ layerId, distanceM }) => ({
    icon: 'warning',
    isWarning: true,
    title: t(`guidance.route.exposure.${layerId}`, { distance: formatDistance(distanceM) }),
  }));
}

/** Says what the map shows in place of the requested route. */
function describeFallback(t: TFunction, { route, isOffRoute }: WalkingRouteState): string {
  if (route === null) return t('guidance.route.straightLineWarning');
  if (isOffRoute) return t('guidance.route.offRoute');
  return t('guidance.route.previousRoute', { option: t(`guidance.route.options.${route.option}`) });
}

function listFailureNotes(t: TFunction, state: WalkingRouteState): GuidanceNote[] {
  const { failure, retryRequest } = state;
  if (failure === null) return [];
  const retryAction = { label: t('common.retry'), onPress: retryRequest };

  return [
    {
      icon: failure === 'offline' ? 'cloud-offline' : 'alert-circle',
      isWarning: true,
      title: t(`guidance.route.failures.${failure}`),
      message: describeFallback(t, state),
      action: failure === 'requestFailed' ? retryAction : undefined,
    },
  ];
}

/** The hazard zones come first, so that they are never the part that scrolls out of view. */
export function listRouteNotes(
  t: TFunction,
  { state, hazardSegments, hasUncheckedPart, isCheckingZones, positionNotes }: RouteNotesInput,
): GuidanceNote[] {
  if (state.isLoading && state.failure === null) {
    return [
      { icon: 'hourglass-outline', isWarning: false, title: t('guidance.route.loading') },
      ...positionNotes,
    ];
  }

  const remarks = [
    isCheckingZones && t('guidance.route.checkingZones'),
    hasUncheckedPart && t('guidance.route.uncheckedPart'),
    state.route !== null && hazardSegments.length === 0 && t('guidance.route.actualConditions'),
  ].filter((message) => message !== false);

  return [
    ...listExposureNotes(t, hazardSegments),
    ...listFailureNotes(t, state),
    ...positionNotes,
    ...remarks.map(
      (message) => ({ icon: 'information-circle', isWarning: false, message }) as const,
    ),
  ];
}
