import { getAvoidableHazardType } from '@/domain/facilities/facilityFilter';
import { listHazardTypes, listUnmappedHazardTypes } from '@/domain/hazards/hazardReport';
import type { AvoidableHazardType, HazardType } from '@/types/api';
import type { HazardReport } from '@/types/hazards';

/**
 * The first of these that is not empty: the zones of `report` that belong to `hazardTypes`, the
 * layers of `hazardTypes` that have no data, and all of `report`.
 */
export function narrowHazardReport(report: HazardReport, hazardTypes: HazardType[]): HazardReport {
  const isRelevant = (hazardType: HazardType): boolean => hazardTypes.includes(hazardType);
  const zones = report.filter((result) => listHazardTypes([result]).some(isRelevant));
  if (zones.length > 0) return zones;
  const unmappedLayers = report.filter((result) =>
    listUnmappedHazardTypes([result]).some(isRelevant),
  );
  return unmappedLayers.length > 0 ? unmappedLayers : report;
}

/**
 * A route avoids one hazard, so one whose zone contains the start, by `report`, is preferred.
 * Undefined means the shortest route, which a tsunami always takes.
 */
export function chooseAvoidedHazardType(
  hazardTypes: HazardType[],
  report: HazardReport,
): AvoidableHazardType | undefined {
  if (hazardTypes.includes('tsunami')) return undefined;
  const avoidableTypes = hazardTypes.flatMap(
    // Inland flooding has no layer, and collects on the same low ground as a river flood.
    (hazardType) =>
      getAvoidableHazardType(hazardType === 'inland_flood' ? 'flood' : hazardType) ?? [],
  );
  const typesAtStart = listHazardTypes(report);
  return (
    avoidableTypes.find((hazardType) => typesAtStart.includes(hazardType)) ?? avoidableTypes[0]
  );
}
