import type { Feature, MultiPolygon } from 'geojson';

import { expandBounds, getBounds, intersectBounds } from '../../datapack/bounds.js';
import type { BoundingBox } from '../../geo/geo.schemas.js';
import type { CityConfig } from '../cityConfig.js';
import { readPolygons, touchesBounds } from '../gis/readArea.js';
import { readOsmFeatures, selectHighways, type OsmFeature } from '../gis/readOsmFeatures.js';
import { InputFileError } from '../inputFileError.js';

export interface BaseMapSource {
  osmFeatures: OsmFeature[];
  sea: Feature[];
  /** The extent of the streets and the city boundary together. */
  bounds: BoundingBox;
}

/** A regional extract is used only up to this distance from the city's bounding box. */
const MAX_MARGIN_M = 10_000;

export async function readBaseMapSource(
  { osmFile, seaFile }: CityConfig['baseMap'],
  boundary: MultiPolygon,
): Promise<BaseMapSource> {
  const cityBounds = getBounds([boundary]);
  const maxBounds = expandBounds(cityBounds, MAX_MARGIN_M);
  const osmFeatures = await readOsmFeatures(osmFile, maxBounds);
  const highways = selectHighways(osmFeatures);
  if (!highways.some((highway) => touchesBounds(highway, cityBounds))) {
    throw new InputFileError(osmFile, 'has no way with a "highway" tag in the city');
  }
  const extractBounds = getBounds([boundary, ...highways.map(({ geometry }) => geometry)]);
  return {
    osmFeatures,
    sea: seaFile ? await readPolygons({ file: seaFile }, maxBounds) : [],
    bounds: intersectBounds(extractBounds, maxBounds) ?? cityBounds,
  };
}
