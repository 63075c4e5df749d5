import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getBaseTilePath } from '../../datapack/packArchive.js';
import { listTilesInBounds } from '../../datapack/tileGrid.js';
import type { MapStyle } from '../rendering/mapStyle.js';
import { renderTiles } from '../rendering/renderTiles.js';
import { groupShapes } from './classifyFeatures.js';
import { COLOURS, createPalette } from './colours.js';
import { createLabelLayers } from './labelLayers.js';
import type { BaseMapSource } from './readBaseMapSource.js';
import { createShapeLayers } from './shapeLayers.js';

/** Writes every base-map tile of the extract into `outputDirectory`, under its pack entry path. */
export async function renderBaseMap(
  { osmFeatures, sea, bounds }: BaseMapSource,
  outputDirectory: string,
): Promise<void> {
  const style: MapStyle = {
    backgroundColour: COLOURS.land,
    layers: [
      ...createShapeLayers(groupShapes(osmFeatures), sea),
      ...createLabelLayers(osmFeatures),
    ],
    palette: createPalette(),
  };
  for await (const { tile, png } of renderTiles(style, listTilesInBounds(bounds))) {
    const file = path.join(outputDirectory, getBaseTilePath(tile));
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, png);
  }
}
