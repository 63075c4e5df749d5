import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { ServerContext } from '../context.js';
import { readBaseTiles } from '../datapack/baseTiles.js';
import { getNextPackSequence } from '../datapack/datapack.repository.js';
import { createArchive, type PackEntry } from '../datapack/packArchive.js';
import {
  createPackVersion,
  STAGING_DIRECTORY_NAME,
  type StoredPack,
} from '../datapack/packStore.js';
import { planFacilityUpdate } from '../facilities/facilities.service.js';
import { buildWalkingGraph } from '../routing/buildWalkingGraph.js';
import { renderBaseMap } from './base-map/renderBaseMap.js';
import { selectPackTiles } from './base-map/selectPackTiles.js';
import { readCityConfig } from './cityConfig.js';
import { createManifest, listFaults } from './createManifest.js';
import { selectHighways } from './gis/readOsmFeatures.js';
import { createVectorTiles } from './hazard-layers/createVectorTiles.js';
import { renderHazardTiles } from './hazard-layers/renderHazardTiles.js';
import { publishPack, type PackBuild } from './publishPack.js';
import { readCity, type City, type ProgressReporter } from './readCity.js';

function createJsonEntry(entryPath: string, content: unknown): PackEntry {
  return { path: entryPath, bytes: Buffer.from(JSON.stringify(content)) };
}

/** Writes the files that stay on the server, and returns the zip's entries except the facilities. */
async function buildMapEntries(
  city: City,
  build: PackBuild,
  reportProgress: ProgressReporter,
): Promise<PackEntry[]> {
  const { boundary, baseMap, hazardLayers } = city;

  reportProgress('Slicing the hazard layers into vector tiles');
  const vectorTiles = createVectorTiles(hazardLayers);

  reportProgress('Building the walking graph');
  const ways = selectHighways(baseMap.osmFeatures);
  await buildWalkingGraph({ ways, hazardLayers, outputDirectory: build.stagingDirectory });

  reportProgress('Rendering the base map');
  await renderBaseMap(baseMap, build.stagingDirectory);
  const baseTiles = selectPackTiles(boundary, baseMap.bounds);

  const rasterTileLists: PackEntry[][] = [];
  for (const layer of hazardLayers) {
    reportProgress(`Rendering the ${layer.id} layer (features: ${layer.features.length})`);
    rasterTileLists.push(await renderHazardTiles(layer));
  }

  return [
    createJsonEntry('manifest.json', createManifest(city, build, baseTiles)),
    createJsonEntry('faults.json', listFaults(hazardLayers)),
    ...vectorTiles,
    ...(await readBaseTiles(build.stagingDirectory, baseTiles)),
    ...rasterTileLists.flat(),
  ];
}

/** Builds the pack that `cityConfigFile` describes, and puts it and its facilities in service. */
export async function buildDataPack(
  context: ServerContext,
  cityConfigFile: string,
  reportProgress: ProgressReporter,
): Promise<StoredPack> {
  const config = await readCityConfig(cityConfigFile);
  const sequence = await getNextPackSequence(context.database);
  const date = context.getNow();
  const version = createPackVersion(date);
  const stagingDirectory = path.join(context.config.dataDirectory, STAGING_DIRECTORY_NAME, version);
  const build: PackBuild = { config, sequence, version, date, stagingDirectory };

  reportProgress(`Building data pack ${version} for ${config.name.ja} (${config.name.en})`);
  await mkdir(stagingDirectory, { recursive: true });
  try {
    const city = await readCity(config, reportProgress);
    const mapEntries = await buildMapEntries(city, build, reportProgress);
    const { facilities, addedCount, changedCount, removedCount } = await planFacilityUpdate(
      context.database,
      city.facilityImport.facilities,
      date,
    );
    const archive = createArchive([...mapEntries, createJsonEntry('facilities.json', facilities)]);
    const pack = await publishPack(context, build, archive, facilities);
    reportProgress(
      `Facilities: ${addedCount} added, ${changedCount} changed, ${removedCount} removed`,
    );
    reportProgress(`Published data pack ${version} (${(pack.sizeBytes / 1e6).toFixed(1)} MB)`);
    return pack;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
