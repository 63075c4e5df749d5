import { realpath } from 'node:fs/promises';

import type { Feature, LineString } from 'geojson';

import type { BoundingBox } from '../../geo/geo.schemas.js';
import { attributeErrorsToFile } from '../inputFileError.js';
import { convertToFeatures, type GisFeature, type SimpleGeometry } from './gdal.js';

export type OsmTags = Partial<Record<string, string>>;
export type OsmFeature = Feature<SimpleGeometry, OsmTags>;
export type OsmWay = Feature<LineString, OsmTags>;

const OSM_LAYER_NAMES = ['points', 'lines', 'multipolygons'];

/** GDAL gives common tags a field each and nests the rest in `other_tags`. */
function flattenTags({ geometry, properties }: GisFeature): OsmFeature {
  const tags = { ...(properties.other_tags as OsmTags | undefined) };
  for (const [key, value] of Object.entries(properties)) {
    if (typeof value === 'string') tags[key] = value;
  }
  return { type: 'Feature', geometry, properties: tags };
}

/** Reads the tagged nodes, ways and areas of an .osm or .osm.pbf file that touch `bounds`. */
export function readOsmFeatures(file: string, bounds?: BoundingBox): Promise<OsmFeature[]> {
  const spatialFilter = bounds
    ? ['-spat', ...[bounds.west, bounds.south, bounds.east, bounds.north].map(String)]
    : [];
  return attributeErrorsToFile(file, async () => {
    // GDAL sees only the file's own directory, so it cannot follow a symbolic link.
    const features = await convertToFeatures(await realpath(file), {
      openOptions: ['TAGS_FORMAT=JSON'],
      ogr2ogrArguments: [...spatialFilter, ...OSM_LAYER_NAMES],
    });
    return features.map(flattenTags);
  });
}

export function selectHighways(features: OsmFeature[]): OsmWay[] {
  return features.filter(
    (feature): feature is OsmWay =>
      feature.geometry.type === 'LineString' && feature.properties.highway !== undefined,
  );
}
