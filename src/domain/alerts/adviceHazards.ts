import { getAvoidableHazardType } from '@/domain/facilities/facilityFilter';
import { listHazardTypes } from '@/domain/hazards/hazardReport';
import type { AvoidableHazardType, HazardType } from '@/types/api';
import type { HazardReport } from '@/types/hazards';

/** The zones of `report` that belong to `hazardTypes`, or all of `report` when there are none. */
export function narrowHazardReport(report: HazardReport, hazardTypes: HazardType[]): HazardReport {
  const zones = report.filter((result) =>
    listHazardTypes([result]).some((hazardType) => hazardTypes.includes(hazardType)),
  );
  return zones.length > 0 ? zones : report;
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
