import type { Feature, LineString, MultiPolygon, Polygon } from 'geojson';

import type { HazardLayerId } from './hazards.schemas.js';

/** A zone, or a line in the active fault layer. Only a fault has a `name`. */
export type HazardFeature = Feature<
  Polygon | LineString,
  { value: string; level: number; name?: string }
>;

/** A published layer in WGS 84, with its features in ascending level order. */
export interface HazardLayer {
  id: HazardLayerId;
  dataYear: number;
  attribution: string;
  coverage: MultiPolygon;
  features: HazardFeature[];
}
