import { findCoveredPlaces } from '@/domain/notices/coverage';
import { isEvacuationOrder } from '@/domain/notices/urgency';
import type { CoverageInputs, LocalAlert } from '@/types/alerts';
import type { HazardType, PublishedNotice } from '@/types/api';
import type { PositionFix } from '@/types/device';
import type { UserPlace } from '@/types/notices';

/** A fix from cell towers, or under the OS's approximate-location setting, is less accurate. */
const MAX_PRECISE_ACCURACY_M = 500;

export function isFixApproximate(fix: PositionFix | null): boolean {
  return (fix?.accuracyM ?? 0) > MAX_PRECISE_ACCURACY_M;
}

/** City news that only mentions tsunami, such as a new hazard map, is not an alert. */
export function isTsunamiAlert({ hazardTypes, category, level }: PublishedNotice): boolean {
  return hazardTypes.includes('tsunami') && !(category === 'general' && level === 'info');
}

/** Whether `notice` gets a banner and evacuation advice while it is active. */
export function isEvacuationAlert(notice: PublishedNotice): boolean {
  return (
    isEvacuationOrder(notice) || notice.category === 'sediment_alert' || isTsunamiAlert(notice)
  );
}

/** The distinct hazards of `notices`. A sediment alert need not name its own. */
export function listNoticeHazardTypes(notices: PublishedNotice[]): HazardType[] {
  const hazardTypes = notices.flatMap<HazardType>((notice) =>
    notice.category === 'sediment_alert' ? ['sediment', ...notice.hazardTypes] : notice.hazardTypes,
  );
  return [...new Set(hazardTypes)];
}

/** False without a known position, and for a city-wide notice without `cityBoundary`. */
export function isCoverageKnown(
  { areaGeo, meshCodes }: PublishedNotice,
  { cityBoundary, isPositionKnown }: CoverageInputs,
): boolean {
  const hasArea = areaGeo !== null || meshCodes.length > 0 || cityBoundary !== null;
  return hasArea && isPositionKnown;
}

/** The alerts that cover one of `places`, and the orders that might, in the order given. */
export function findLocalAlerts(
  activeNotices: PublishedNotice[],
  inputs: CoverageInputs,
): LocalAlert[] {
  const { places, cityBoundary } = inputs;
  return activeNotices
    .filter(isEvacuationAlert)
    .map((notice) => ({ notice, coveredPlaces: findCoveredPlaces(notice, places, cityBoundary) }))
    .filter(
      ({ notice, coveredPlaces }) =>
        coveredPlaces.length > 0 ||
        (notice.category !== 'sediment_alert' && !isCoverageKnown(notice, inputs)),
    );
}

/** Drills count only while `alerts` holds no real alert, so they never alter real advice. */
export function preferRealAlerts<Alert extends { notice: PublishedNotice }>(
  alerts: Alert[],
): Alert[] {
  const realAlerts = alerts.filter(({ notice }) => !notice.isDrill);
  return realAlerts.length > 0 ? realAlerts : alerts;
}

/** The place whose advice is pinned on the Map: the user's own, else that of the first alert. */
export function findPinnedPlace(alerts: LocalAlert[]): UserPlace | null {
  const coveringAlerts = alerts.filter(({ coveredPlaces }) => coveredPlaces.length > 0);
  const places = preferRealAlerts(coveringAlerts).flatMap(({ coveredPlaces }) => coveredPlaces);
  return places.find(({ useCurrent }) => useCurrent) ?? places[0] ?? null;
}
