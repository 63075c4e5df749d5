import CheapRuler from 'cheap-ruler';

import type { Coordinate, Fault, ManifestLayer } from '@/types/api';
import type { HazardZone } from '@/types/hazards';

const FAULT_RADIUS_M = 500;
const FAULT_LEVEL = 3;

/** The nearest fault within 500 m of `point`, or null. */
export function findFaultZone(
  faults: Fault[],
  { id: layerId, legend }: ManifestLayer,
  point: Coordinate,
): HazardZone | null {
  const ruler = new CheapRuler(point.lat, 'meters');
  const position: [number, number] = [point.lon, point.lat];

  const [fault] = faults
    .map(({ name, geometry }) => ({
      name,
      distanceM: ruler.pointOnLine(geometry.coordinates as [number, number][], position).dist,
    }))
    .filter(({ distanceM }) => distanceM <= FAULT_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM);

  return fault ? { status: 'inZone', layerId, classes: legend, level: FAULT_LEVEL, fault } : null;
}
