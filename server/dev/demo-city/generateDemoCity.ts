import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createBlockAreas } from './buildings.js';
import { DEMO_CITY_CONFIGURATION, DEMO_FILES } from './cityConfiguration.js';
import { createEarthquakeFeatures } from './earthquakeLayers.js';
import { formatFacilityLists } from './facilityLists.js';
import { createFacilitySites } from './facilitySites.js';
import { createFloodDepthField, createFloodFeatures } from './floodLayer.js';
import { createPolygonFeatures, formatGeoJsonDocument } from './geoJsonDocument.js';
import { createLandscape } from './landscape.js';
import { formatOsmDocument } from './osmDocument.js';
import { createRoadNetwork } from './roadNetwork.js';
import { createSedimentFeatures } from './sedimentLayers.js';
import { createTerrain } from './terrain.js';

type DocumentName = keyof typeof DEMO_FILES;

export interface DemoCityOptions {
  outputDirectory: string;
  /** Multiplies the area, and with it the number of streets, buildings and facilities. */
  areaScale?: number;
}

/** Writes the source files of the fictional city Minamo, and returns the path of its `city.json`. */
export async function generateDemoCity({
  outputDirectory,
  areaScale = 1,
}: DemoCityOptions): Promise<string> {
  for (const [name, content] of Object.entries(createDocuments(areaScale))) {
    const filePath = path.join(outputDirectory, DEMO_FILES[name as DocumentName]);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  return path.join(outputDirectory, DEMO_FILES.configuration);
}

function createDocuments(areaScale: number): Record<DocumentName, string> {
  const terrain = createTerrain(areaScale);
  const { ways, districts, blocks } = createRoadNetwork(terrain);
  const sites = createFacilitySites(terrain, blocks, areaScale);
  const landscape = createLandscape(terrain, districts);
  const getFloodDepth = createFloodDepthField(terrain);
  const sediment = createSedimentFeatures(terrain);
  const earthquake = createEarthquakeFeatures(terrain);
  return {
    boundary: formatGeoJsonDocument(createPolygonFeatures(terrain.city)),
    sea: formatGeoJsonDocument(createPolygonFeatures(terrain.sea)),
    streets: formatOsmDocument({
      nodes: landscape.nodes,
      ways: [...ways, ...landscape.ways],
      areas: [...landscape.areas, ...createBlockAreas(blocks, sites)],
    }),
    ...formatFacilityLists(sites, terrain, getFloodDepth),
    flood: formatGeoJsonDocument(createFloodFeatures(terrain, getFloodDepth)),
    sedimentWarning: formatGeoJsonDocument(sediment.warning),
    sedimentSpecial: formatGeoJsonDocument(sediment.special),
    earthquake: formatGeoJsonDocument(earthquake.cells),
    faults: formatGeoJsonDocument(earthquake.faults),
    // Written last, so that its presence means that the other files are complete.
    configuration: JSON.stringify(DEMO_CITY_CONFIGURATION, null, 2),
  };
}
