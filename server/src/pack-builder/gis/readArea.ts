import type { Feature, MultiPolygon, Polygon } from 'geojson';

import { getBounds, intersectBounds } from '../../datapack/bounds.js';
import type { BoundingBox } from '../../geo/geo.schemas.js';
import { InputFileError } from '../inputFileError.js';
import type { GisFeature } from './gdal.js';
import { readGisFeatures, type GisSource } from './readGisFeatures.js';

export type PolygonFeature = Feature<Polygon, Record<string, unknown>>;

export function touchesBounds({ geometry }: GisFeature, bounds: BoundingBox): boolean {
  return intersectBounds(getBounds([geometry]), bounds) !== undefined;
}

function formatBounds({ west, south, east, north }: BoundingBox): string {
  return `longitude ${west.toFixed(3)} to ${east.toFixed(3)}, latitude ${south.toFixed(3)} to ${north.toFixed(3)}`;
}

/** Reads all polygons of a file, at least one of which must touch `cityBounds`. */
export async function readPolygons(
  source: GisSource,
  cityBounds: BoundingBox,
): Promise<PolygonFeature[]> {
  const features = await readGisFeatures(source);
  if (features.length === 0) throw new InputFileError(source.file, 'has no features');

  const otherFeature = features.find(({ geometry }) => geometry.type !== 'Polygon');
  if (otherFeature) {
    const reason = `has a ${otherFeature.geometry.type} feature; expected only polygons`;
    throw new InputFileError(source.file, reason);
  }
  if (!features.some((feature) => touchesBounds(feature, cityBounds))) {
    const fileBounds = getBounds(features.map(({ geometry }) => geometry));
    throw new InputFileError(
      source.file,
      `has no feature near the city (${formatBounds(cityBounds)}). Its features span ` +
        `${formatBounds(fileBounds)}; check its coordinate reference system (CRS)`,
    );
  }
  return features as PolygonFeature[];
}

/** Reads all polygons of a file as one area, without simplification. */
export async function readArea(file: string, cityBounds: BoundingBox): Promise<MultiPolygon> {
  const polygons = await readPolygons({ file }, cityBounds);
  return {
    type: 'MultiPolygon',
    coordinates: polygons.map(({ geometry }) => geometry.coordinates),
  };
}
