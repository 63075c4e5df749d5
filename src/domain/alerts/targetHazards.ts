import { NEARBY_RADIUS_M } from '@/domain/facilities/nearby';
import { computeDistanceM } from '@/domain/geo/geodesy';
import type { AreaGeometry, Facility, HazardType, PublishedNotice } from '@/types/api';
import type { UserPlace } from '@/types/notices';

import { findLocalAlerts, listNoticeHazardTypes, preferRealAlerts } from './localAlerts';

export interface UnlistedHazards {
  hazardTypes: HazardType[];
  isDrill: boolean;
}

/**
 * The active hazards that `facility` is not listed for, or null. A hazard is active when its alert
 * concerns the user's position, the facility itself, or a saved place that the facility is near.
 */
export function findUnlistedHazards(
  facility: Facility,
  activeNotices: PublishedNotice[],
  places: UserPlace[],
  cityBoundary: AreaGeometry | null,
): UnlistedHazards | null {
  const { type, name, lat, lon, hazards } = facility;
  if (type === 'aed') return null;

  const relevantPlaces = [
    ...places.filter(
      (place) => place.useCurrent || computeDistanceM(place, facility) <= NEARBY_RADIUS_M,
    ),
    { label: name, lat, lon, useCurrent: false },
  ];
  // Any fix is precise enough here, because the facility's own point is also tested.
  const isPositionKnown = places.some(({ useCurrent }) => useCurrent);
  const alerts = preferRealAlerts(
    findLocalAlerts(activeNotices, { places: relevantPlaces, cityBoundary, isPositionKnown }),
  );
  const notices = alerts.map(({ notice }) => notice);
  const hazardTypes = listNoticeHazardTypes(notices).filter(
    (hazardType) => !hazards.includes(hazardType),
  );
  if (hazardTypes.length === 0) return null;
  return { hazardTypes, isDrill: notices.every(({ isDrill }) => isDrill) };
}
