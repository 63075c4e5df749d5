import type { MultiPolygon } from 'geojson';

import { expandBounds } from '../datapack/bounds.js';
import { formatImportReport } from '../facilities/formatImportReport.js';
import { readFacilitySources, type FacilityImport } from '../facilities/readFacilitySources.js';
import type { HazardLayer } from '../hazards/hazardLayer.js';
import { hazardLayerIdSchema } from '../hazards/hazards.schemas.js';
import { readBaseMapSource, type BaseMapSource } from './base-map/readBaseMapSource.js';
import type { CityConfig } from './cityConfig.js';
import { readArea } from './gis/readArea.js';
import { readHazardLayer } from './hazard-layers/readHazardLayer.js';

export type ProgressReporter = (line: string) => void;

/** The validated content of all of a city's files. */
export interface City {
  config: CityConfig;
  facilityImport: FacilityImport;
  boundary: MultiPolygon;
  hazardLayers: HazardLayer[];
  baseMap: BaseMapSource;
}

/** A city hall can stand outside the boundary, as the mainland office of an island village does. */
const MAX_CITY_HALL_DISTANCE_M = 200_000;

export function readBoundary({
  boundaryFile,
  cityHall: { lat, lon },
}: CityConfig): Promise<MultiPolygon> {
  const cityHallBounds = { west: lon, south: lat, east: lon, north: lat };
  return readArea(boundaryFile, expandBounds(cityHallBounds, MAX_CITY_HALL_DISTANCE_M));
}

/** Reads every input file, so that a fault in any of them shows before tiles are rendered. */
export async function readCity(
  config: CityConfig,
  reportProgress: ProgressReporter,
): Promise<City> {
  reportProgress('Reading the facility lists');
  const facilityImport = await readFacilitySources(config.facilitySources);
  reportProgress(formatImportReport(facilityImport));

  const boundary = await readBoundary(config);
  const hazardLayers: HazardLayer[] = [];
  for (const layerId of hazardLayerIdSchema.options) {
    const layerConfig = config.hazardLayers[layerId];
    if (layerConfig === undefined) continue;
    reportProgress(`Reading the ${layerId} layer`);
    hazardLayers.push(await readHazardLayer(layerId, layerConfig, boundary));
  }

  reportProgress('Reading the OSM extract');
  const baseMap = await readBaseMapSource(config.baseMap, boundary);
  return { config, facilityImport, boundary, hazardLayers, baseMap };
}
