import type { HazardLayerId } from '@/types/api';
import type { HazardZone } from '@/types/hazards';

import { getHazardLevel } from './manifest';

/** The result of a query for a point inside a zone. */
export function createZoneResult(layerId: HazardLayerId, value: string, label = value): HazardZone {
  const classes = [{ value, label, colour: '#000000' }];
  return { status: 'inZone', layerId, classes, level: getHazardLevel(layerId, value) };
}
