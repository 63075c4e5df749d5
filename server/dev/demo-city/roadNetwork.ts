import { createDistricts, createPlain, type District } from './districts.js';
import { createHillRoads } from './hillRoads.js';
import { insertJunctions } from './junctions.js';
import { MAIN_ROADS } from './layout.js';
import type { MapWay, Tags } from './osmDocument.js';
import { createRandom } from './random.js';
import {
  bufferLines,
  bufferRegion,
  clipLines,
  closeRing,
  type Line,
  type Region,
  smoothLine,
} from './shapes.js';
import { type Block, createStreetGrid } from './streetGrid.js';
import type { Terrain } from './terrain.js';

const SEED = 41;
const BRIDGE_TAGS = { bridge: 'yes', layer: '1' };
const UNDERPASS_TAGS = { tunnel: 'yes', layer: '-1' };
const UNDERPASS_HALF_LENGTH_M = 40;

export interface RoadNetwork {
  ways: MapWay[];
  districts: District[];
  blocks: Block[];
}

export function createRoadNetwork(terrain: Terrain): RoadNetwork {
  const random = createRandom(SEED);
  const plain = createPlain(terrain);
  const mainRoads = MAIN_ROADS.map((plan) => ({
    ...plan,
    line: smoothLine(plan.points.map(terrain.scalePoint)),
  }));
  const { districts, collectorRoads } = createDistricts(
    terrain,
    plain,
    mainRoads.map((road) => road.line),
  );
  const grids = districts.map((district) => createStreetGrid(terrain, district, random));

  const bridgeRegion = bufferRegion(terrain.riverWater, 6);
  const underpassRegion = bufferLines([terrain.railway], UNDERPASS_HALF_LENGTH_M);
  const mainWays = mainRoads.flatMap(({ line, highway, name, hasUnderpass }) =>
    createWays(clipLines([line], terrain.land), { highway, name })
      .flatMap((way) => tagPartsInside(way, bridgeRegion, BRIDGE_TAGS))
      .flatMap((way) =>
        hasUnderpass ? tagPartsInside(way, underpassRegion, UNDERPASS_TAGS) : way,
      ),
  );
  const railways = createWays(clipLines([terrain.railway], terrain.land), {
    railway: 'rail',
    name: 'みなも線',
  }).flatMap((way) => tagPartsInside(way, bridgeRegion, BRIDGE_TAGS));

  // The plain's outline gives the roads along levees, the shore, the railway and the foothills.
  const outlineRoads = clipLines(plain.map(closeRing), bufferRegion(terrain.extract, -1));
  const levelWays = insertJunctions([
    ...mainWays.filter((way) => !way.tags.layer),
    ...createWays(collectorRoads, { highway: 'tertiary' }),
    ...createWays([...outlineRoads, ...createHillRoads(terrain, plain)], {
      highway: 'unclassified',
    }),
    ...createWays(
      grids.flatMap((grid) => grid.streets),
      { highway: 'residential' },
    ),
  ]);
  return {
    ways: [...levelWays, ...mainWays.filter((way) => way.tags.layer), ...railways],
    districts,
    blocks: grids.flatMap((grid) => grid.blocks),
  };
}

export function createWays(lines: Line[], tags: Tags): MapWay[] {
  return lines.map((points) => ({ points, tags }));
}

function tagPartsInside(way: MapWay, region: Region, tags: Tags): MapWay[] {
  return [
    ...createWays(clipLines([way.points], region, 'outside'), way.tags),
    ...createWays(clipLines([way.points], region, 'inside'), { ...way.tags, ...tags }),
  ];
}
