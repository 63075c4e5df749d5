import geomagnetism from 'geomagnetism';

import {
  DATA_PACK_FORMAT_VERSION,
  type Fault,
  type Manifest,
} from '../datapack/manifest.schemas.js';
import type { Tile } from '../datapack/tileGrid.js';
import type { Coordinate } from '../geo/geo.schemas.js';
import { createLegend } from '../hazards/hazardClasses.js';
import type { HazardLayer } from '../hazards/hazardLayer.js';
import { listDetailedMeshCodes } from './base-map/selectPackTiles.js';
import type { City } from './readCity.js';

/** Returns the World Magnetic Model's declination in degrees, east positive. */
export function getMagneticDeclination({ lat, lon }: Coordinate, date: Date): number {
  // The model expires every five years. Extrapolating it is better than refusing to build.
  const model = geomagnetism.model(date, { allowOutOfBoundsModel: true });
  return Number(model.point([lat, lon]).decl.toFixed(2));
}

export function createManifest(
  { config, boundary, hazardLayers, baseMap }: City,
  { version, date }: { version: string; date: Date },
  baseTiles: Tile[],
): Manifest {
  return {
    formatVersion: DATA_PACK_FORMAT_VERSION,
    version,
    date: date.toISOString(),
    cityName: config.name,
    cityHall: config.cityHall,
    boundary,
    isSampleData: config.isSampleData,
    magneticDeclinationDeg: getMagneticDeclination(config.cityHall, date),
    attributions: {
      baseMap: config.baseMap.attribution,
      facilities: [
        ...new Set(config.facilitySources.flatMap(({ attribution }) => attribution ?? [])),
      ],
    },
    baseMap: { bounds: baseMap.bounds, detailedMeshCodes: listDetailedMeshCodes(baseTiles) },
    layers: hazardLayers.map(({ id, features, dataYear, attribution, coverage }) => ({
      id,
      legend: createLegend(id, new Set(features.map(({ properties }) => properties.value))),
      dataYear,
      attribution,
      coverage: coverage === boundary ? 'boundary' : coverage,
    })),
  };
}

export function listFaults(hazardLayers: HazardLayer[]): Fault[] {
  const features = hazardLayers.find(({ id }) => id === 'active_fault')?.features ?? [];
  return features.flatMap(({ geometry, properties }) =>
    geometry.type === 'LineString' ? [{ name: properties.name ?? null, geometry }] : [],
  );
}
