import type { MultiPolygon } from 'geojson';

import { expandBounds, getBounds } from '../../datapack/bounds.js';
import type { BoundingBox } from '../../geo/geo.schemas.js';
import { ACTIVE_FAULT_CLASS } from '../../hazards/hazardClasses.js';
import type { HazardFeature, HazardLayer } from '../../hazards/hazardLayer.js';
import type { HazardLayerId } from '../../hazards/hazards.schemas.js';
import type { HazardLayerConfig, HazardSource } from '../cityConfig.js';
import type { GisFeature } from '../gis/gdal.js';
import { readArea, readPolygons, touchesBounds } from '../gis/readArea.js';
import { readGisFeatures } from '../gis/readGisFeatures.js';
import { InputFileError } from '../inputFileError.js';
import { classifyAttributes } from './classifyAttributes.js';
import { isTwistedRing } from './isTwistedRing.js';
import { selectSourceFeatures } from './selectSourceFeatures.js';

// Sources often cover a prefecture or the country. Features beyond these margins are left out.
const ZONE_MARGIN_M = 1000;
const FAULT_MARGIN_M = 10_000;

async function readZones(
  layerId: HazardLayerId,
  source: HazardSource,
  coverageBounds: BoundingBox,
): Promise<HazardFeature[]> {
  const bounds = expandBounds(coverageBounds, ZONE_MARGIN_M);
  const polygons = await readPolygons(source, bounds);
  const nearbyPolygons = selectSourceFeatures(source, polygons).filter((polygon) =>
    touchesBounds(polygon, bounds),
  );
  if (nearbyPolygons.length === 0) {
    const reason = `no feature near the city matches the filter ${JSON.stringify(source.filter)}`;
    throw new InputFileError(source.file, reason);
  }
  return nearbyPolygons.flatMap(({ geometry, properties }): HazardFeature[] => {
    const twistedRing = geometry.coordinates.find(isTwistedRing);
    if (twistedRing) {
      const reason = `the ring at ${JSON.stringify(twistedRing[0])} crosses itself; correct its vertex order`;
      throw new InputFileError(source.file, reason);
    }
    const hazardClass = classifyAttributes(layerId, source, properties);
    if (hazardClass === null) return [];
    const { value, level } = hazardClass;
    return [{ type: 'Feature', geometry, properties: { value, level } }];
  });
}

function getFaultName(source: HazardSource, { properties }: GisFeature): string | undefined {
  const attribute = source.valueAttribute ? properties[source.valueAttribute] : source.value;
  if (typeof attribute !== 'string' && typeof attribute !== 'number') return undefined;
  const name = String(attribute).trim();
  if (name.includes('\uFFFD')) {
    throw new InputFileError(source.file, `the name "${name}" is not valid text; set "encoding"`);
  }
  return source.valueMap?.[name] ?? name;
}

async function readFaults(
  source: HazardSource,
  coverageBounds: BoundingBox,
): Promise<HazardFeature[]> {
  const bounds = expandBounds(coverageBounds, FAULT_MARGIN_M);
  const features = selectSourceFeatures(source, await readGisFeatures(source));
  const { value, level } = ACTIVE_FAULT_CLASS;
  return features.flatMap((feature): HazardFeature[] => {
    const { geometry } = feature;
    if (geometry.type !== 'LineString') {
      throw new InputFileError(source.file, `has a ${geometry.type} feature; expected only lines`);
    }
    if (!touchesBounds(feature, bounds)) return [];
    const name = getFaultName(source, feature);
    return [
      { type: 'Feature', geometry, properties: name ? { value, level, name } : { value, level } },
    ];
  });
}

/** Reads and classifies all sources of one layer of city.json. */
export async function readHazardLayer(
  id: HazardLayerId,
  { dataYear, attribution, coverageFile, sources }: HazardLayerConfig,
  boundary: MultiPolygon,
): Promise<HazardLayer> {
  const coverage = coverageFile ? await readArea(coverageFile, getBounds([boundary])) : boundary;
  const coverageBounds = getBounds([coverage]);
  const featureLists: HazardFeature[][] = [];
  for (const source of sources) {
    featureLists.push(
      id === 'active_fault'
        ? await readFaults(source, coverageBounds)
        : await readZones(id, source, coverageBounds),
    );
  }
  const features = featureLists
    .flat()
    .sort((first, second) => first.properties.level - second.properties.level);
  return { id, dataYear, attribution, coverage, features };
}
