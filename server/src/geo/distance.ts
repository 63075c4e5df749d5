import { distance } from '@turf/distance';

import type { Coordinate } from './geo.schemas.js';

export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}
