import { type FacilityIndex, findNearestFacilities } from '@/domain/facilities/facilityIndex';
import { isWarningOrAbove } from '@/domain/notices/urgency';
import type { AdviceStep, EvacuationAdvice, LocalAlert, UnavailableStatuses } from '@/types/alerts';
import type { PublishedNotice } from '@/types/api';
import type { UserPlace } from '@/types/notices';

import { isTsunamiAlert, listNoticeHazardTypes, preferRealAlerts } from './localAlerts';

/** About half an hour's walk: the furthest that a less urgent notice can move the destination. */
const MAX_COMBINED_DISTANCE_M = 2_000;

export interface AdviceQuery {
  place: UserPlace;
  /** Most urgent first. Their `coveredPlaces` are compared with `place` by identity. */
  alerts: LocalAlert[];
  /** Null without a data pack. */
  facilityIndex: FacilityIndex | null;
  unavailableStatuses: UnavailableStatuses;
}

/** A tsunami can destroy a house, so its advice never offers an upper floor. */
export function listAdviceSteps(notice: PublishedNotice): AdviceStep[] {
  if (isTsunamiAlert(notice)) return ['highGround', 'facility'];
  if (notice.alertLevel === 5) return ['upperFloorNow', 'facility'];
  return isWarningOrAbove(notice) ? ['facility', 'upperFloor'] : ['facility'];
}

function findDestination(
  { place, facilityIndex, unavailableStatuses }: AdviceQuery,
  notices: PublishedNotice[],
  maxDistanceM = Infinity,
): Pick<EvacuationAdvice, 'hazardTypes' | 'destination'> {
  const hazardTypes = listNoticeHazardTypes(notices);
  if (facilityIndex === null) return { hazardTypes, destination: null };

  const [destination = null] = findNearestFacilities(facilityIndex, place, {
    // A site can be both a shelter and an emergency site; with both records their order is defined.
    limit: 2,
    maxDistanceM,
    predicate: ({ id, type, isRestricted, hazards }) =>
      type !== 'aed' &&
      !isRestricted &&
      !unavailableStatuses.has(id) &&
      hazardTypes.every((hazardType) => hazards.includes(hazardType)),
  });
  return { hazardTypes, destination };
}

/**
 * One answer for a place, however many alerts cover it; null when none does. A facility that suits
 * them all is preferred, except in a tsunami, which leaves no time for a longer walk.
 */
export function createEvacuationAdvice(query: AdviceQuery): EvacuationAdvice | null {
  const { place, alerts } = query;
  const coveringAlerts = alerts.filter(({ coveredPlaces }) => coveredPlaces.includes(place));
  const notices = preferRealAlerts(coveringAlerts).map((alert) => alert.notice);
  const notice = notices.find(isTsunamiAlert) ?? notices[0];
  if (notice === undefined) return null;

  const combined = isTsunamiAlert(notice)
    ? null
    : findDestination(query, notices, MAX_COMBINED_DISTANCE_M);
  const result = combined?.destination ? combined : findDestination(query, [notice]);
  return { place, notice, steps: listAdviceSteps(notice), ...result };
}
