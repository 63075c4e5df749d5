import { getBoundsPathsD } from 'clipper2-ts';
import type { Feature } from 'geojson';

import { createDistanceField, getFalloff } from './fields.js';
import { createLineFeature, createPolygonFeatures } from './geoJsonDocument.js';
import { FAULTS } from './layout.js';
import { createRandom } from './random.js';
import { createRectangle, intersectRegions, smoothLine } from './shapes.js';
import { FOOTHILL_ELEVATION_M, type Terrain } from './terrain.js';

const SEED = 83;
const CELL_SIZE_M = 250;

/** Each cell has an instrumental `intensity` and a liquefaction index `pl`, null in the hills. */
export function createEarthquakeFeatures(terrain: Terrain): {
  cells: Feature[];
  faults: Feature[];
} {
  const getSoilNoise = createRandom(SEED).createNoise(700);
  const faults = FAULTS.map(({ name, points }) => ({
    name,
    line: smoothLine(points.map(terrain.scalePoint), 2),
  }));
  const getFaultDistance = createDistanceField(faults.map((fault) => fault.line));
  const { left, top, right, bottom } = getBoundsPathsD(terrain.city);

  const cells: Feature[] = [];
  for (let y = top; y < bottom; y += CELL_SIZE_M) {
    for (let x = left; x < right; x += CELL_SIZE_M) {
      const center = { x: x + CELL_SIZE_M / 2, y: y + CELL_SIZE_M / 2 };
      const elevationM = terrain.getElevation(center);
      const softness =
        Math.max(
          getFalloff(terrain.getCoastDistance(center), 800),
          0.7 * getFalloff(terrain.getMainRiverDistance(center), 750),
        ) +
        0.2 * getSoilNoise(center);
      const intensity =
        5.85 +
        0.65 * softness +
        0.5 * getFalloff(getFaultDistance(center), 500) -
        Math.min(0.7, elevationM / 150);
      const cell = [createRectangle(x, y, x + CELL_SIZE_M, y + CELL_SIZE_M)];
      cells.push(
        ...createPolygonFeatures(intersectRegions(cell, terrain.city), {
          intensity: Number(intensity.toFixed(2)),
          pl:
            elevationM > FOOTHILL_ELEVATION_M
              ? null
              : Number(Math.max(0, 22 * softness - 1).toFixed(1)),
        }),
      );
    }
  }
  return { cells, faults: faults.map(({ name, line }) => createLineFeature(line, { name })) };
}
