// Prints the avoidance figures of docs/routing.md for the current pack of a data directory.

import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { strFromU8, unzipSync } from 'fflate';

import { getBounds } from '../src/datapack/bounds.js';
import type { Manifest } from '../src/datapack/manifest.schemas.js';
import { ARCHIVE_FILE_NAME, readCurrentPack } from '../src/datapack/packStore.js';
import type { Facility } from '../src/facilities/facilities.schemas.js';
import type { Coordinate } from '../src/geo/geo.schemas.js';
import { type RouteStep, sumStepCosts } from '../src/routing/edgeTraversal.js';
import {
  ANY_FLOOD_FLAG,
  HAZARD_FLAG,
  type HazardFlags,
  NO_DATA_FLAG,
} from '../src/routing/hazardWeights.js';
import { createLocalProjection, getPlanarDistance } from '../src/routing/planarGeometry.js';
import {
  type AvoidableHazardType,
  avoidableHazardTypeSchema,
} from '../src/routing/routing.schemas.js';
import { readWalkingGraph } from '../src/routing/walkingGraph.js';
import { createWalkingRouter } from '../src/routing/walkingRouter.js';

const GRID_SPACING_M = 200;

const MEASURED_ZONES: Record<AvoidableHazardType, Record<string, HazardFlags>> = {
  flood: {
    'any flood zone': ANY_FLOOD_FLAG,
    '0.5 m or deeper': ANY_FLOOD_FLAG & ~HAZARD_FLAG.floodBelow50Cm,
    '3 m or deeper': HAZARD_FLAG.floodBelow5M | HAZARD_FLAG.floodFrom5M,
    underpass: HAZARD_FLAG.underpass,
  },
  sediment: {
    'any sediment zone': HAZARD_FLAG.sedimentWarning | HAZARD_FLAG.sedimentSpecial,
    'special warning zone': HAZARD_FLAG.sedimentSpecial,
  },
};

const pack = await readCurrentPack(process.argv[2] ?? '');
if (!pack) throw new Error('Usage: measureAvoidance.ts <data directory with a built pack>');

const entries = unzipSync(await readFile(path.join(pack.directory, ARCHIVE_FILE_NAME)));
const { boundary } = JSON.parse(strFromU8(entries['manifest.json']!)) as Manifest;
const facilities = JSON.parse(strFromU8(entries['facilities.json']!)) as Facility[];
const graph = await readWalkingGraph(pack.directory);
const router = createWalkingRouter(graph);
const { projectCoordinate, unprojectPoint } = createLocalProjection(graph.origin);

function listStartPoints(): Coordinate[] {
  const { west, south, east, north } = getBounds([boundary]);
  const min = projectCoordinate({ lat: south, lon: west });
  const max = projectCoordinate({ lat: north, lon: east });
  const points: Coordinate[] = [];
  for (let y = min.y; y <= max.y; y += GRID_SPACING_M) {
    for (let x = min.x; x <= max.x; x += GRID_SPACING_M) points.push(unprojectPoint({ x, y }));
  }
  return points.filter(({ lat, lon }) => booleanPointInPolygon([lon, lat], boundary));
}

function findNearestFacility(
  from: Coordinate,
  hazardType: AvoidableHazardType,
): Facility | undefined {
  const getDistance = (facility: Facility): number =>
    getPlanarDistance(projectCoordinate(from), projectCoordinate(facility));
  return facilities
    .filter((facility) => facility.hazards.includes(hazardType) && !facility.isRestricted)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

function sumKilometers(steps: RouteStep[], mask?: HazardFlags): number {
  const countedSteps = steps.filter((step) => mask === undefined || (step.flags & mask) !== 0);
  return sumStepCosts(countedSteps, 'shortest') / 1000;
}

function printComparison(avoidHazardType: AvoidableHazardType): void {
  const zones = MEASURED_ZONES[avoidHazardType];
  const walks = listStartPoints().flatMap((from) => {
    const to = findNearestFacility(from, avoidHazardType);
    const shortest = to && router.findSteps({ from, to });
    const avoiding = to && router.findSteps({ from, to, avoidHazardType });
    return shortest && avoiding ? { shortest, avoiding } : [];
  });
  const exposedWalks = walks.filter((walk) =>
    Object.values(zones).some((mask) => sumKilometers(walk.shortest, mask) > 0),
  );

  console.log(`${avoidHazardType}: ${exposedWalks.length} of ${walks.length} walks are exposed`);
  const masks = { total: undefined, ...zones, 'no data': NO_DATA_FLAG[avoidHazardType] };
  console.table(
    Object.entries(masks).map(([zone, mask]) => {
      const shortestKm = sumKilometers(
        exposedWalks.flatMap((walk) => walk.shortest),
        mask,
      );
      const avoidingKm = sumKilometers(
        exposedWalks.flatMap((walk) => walk.avoiding),
        mask,
      );
      const change = shortestKm > 0 ? `${Math.round((avoidingKm / shortestKm - 1) * 100)}%` : '';
      return { zone, shortestKm: shortestKm.toFixed(1), avoidingKm: avoidingKm.toFixed(1), change };
    }),
  );
}

avoidableHazardTypeSchema.options.forEach(printComparison);
