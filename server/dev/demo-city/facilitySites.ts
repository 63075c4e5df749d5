import { getPlanarDistance, type Point } from '../../src/routing/planarGeometry.js';
import { DISTRIBUTED_KINDS, type FacilityKind, LANDMARKS, STATION } from './facilityKinds.js';
import { STATIONS } from './layout.js';
import { joinNames, type PlaceName } from './placeNames.js';
import { createRandom } from './random.js';
import { containsPoint } from './shapes.js';
import type { Block } from './streetGrid.js';
import type { Terrain } from './terrain.js';

const SEED = 97;
const CANDIDATE_COUNT = 5;
/** Browser tests and screenshots name the facilities around the city hall, so none is random. */
const LANDMARK_ONLY_RADIUS_M = 600;
const MAX_TSUNAMI_BUILDING_COAST_DISTANCE_M = 800;
/** Keeps schools, halls and parks out of the sediment zones along the foothills. */
const MAX_GROUNDS_ELEVATION_M = 7;
const BLOCK_AREA_RANGES_M2 = {
  school: [6500, 30_000],
  park: [4500, 30_000],
  hall: [2500, 16_000],
} as const;

export interface FacilitySite extends PlaceName {
  kind: FacilityKind;
  block: Block;
  point: Point;
  address: string;
  capacity: number | null;
}

export function createFacilitySites(
  terrain: Terrain,
  blocks: Block[],
  areaScale: number,
): FacilitySite[] {
  const random = createRandom(SEED);
  const getRandomInteger = (max: number): number => Math.floor(random.getNumber(0, max));
  const freeBlocks = new Set(
    blocks.filter((block) => block.isComplete && containsPoint(terrain.city, block.center)),
  );
  const findSuitableBlocks = (kind: FacilityKind): Block[] =>
    [...freeBlocks].filter((block) => isSuitable(terrain, block, kind));
  const sites: FacilitySite[] = [];

  function addSite(
    kind: FacilityKind,
    { name, nameKana }: PlaceName,
    block: Block,
    point = block.center,
  ): void {
    freeBlocks.delete(block);
    const lotNumber = [4, 20, 30].map((max) => getRandomInteger(max) + 1).join('-');
    const capacity = kind.typicalCapacity
      ? Math.round((kind.typicalCapacity * random.getNumber(0.7, 1.3)) / 10) * 10
      : null;
    sites.push({
      kind,
      name,
      nameKana,
      block,
      point,
      capacity,
      address: `みなも市${block.district.name}${lotNumber}`,
    });
  }

  function findNearestBlock(kind: FacilityKind, point: Point): Block {
    return findHighestScoringBlock(
      findSuitableBlocks(kind),
      (block) => -getPlanarDistance(block.center, point),
    );
  }

  for (const landmark of LANDMARKS) {
    addSite(landmark, landmark, findNearestBlock(landmark, terrain.scalePoint(landmark.center)));
  }
  for (const station of STATIONS) {
    const point = terrain.scalePoint(station.center);
    const kind = { ...STATION, ...joinNames(station, { name: '駅', nameKana: 'エキ' }) };
    if (containsPoint(terrain.city, point))
      addSite(kind, kind, findNearestBlock(kind, point), point);
  }

  for (const kind of DISTRIBUTED_KINDS) {
    let suitableBlocks = findSuitableBlocks(kind).filter(
      ({ center }) => Math.hypot(center.x, center.y) > LANDMARK_ONLY_RADIUS_M,
    );
    for (let count = 0; count < kind.count * areaScale && suitableBlocks.length > 0; count++) {
      // The most isolated of a few random blocks: sites spread out, yet follow the population.
      const candidates = Array.from(
        { length: CANDIDATE_COUNT },
        () => suitableBlocks[getRandomInteger(suitableBlocks.length)]!,
      );
      const similarSites = sites.filter((site) => site.kind.roles[0] === kind.roles[0]);
      const block = findHighestScoringBlock(candidates, ({ center }) =>
        Math.min(...similarSites.map((site) => getPlanarDistance(site.point, center))),
      );
      addSite(kind, joinNames(block.district, kind), block);
      // One site of a kind per district keeps the names distinct.
      suitableBlocks = suitableBlocks.filter((other) => other.district !== block.district);
    }
  }
  return sites;
}

function isSuitable(terrain: Terrain, block: Block, kind: FacilityKind): boolean {
  const isInland = terrain.getCoastDistance(block.center) > MAX_TSUNAMI_BUILDING_COAST_DISTANCE_M;
  if (isInland && kind.roles.includes('tsunami_building')) return false;
  if (!kind.grounds) return true;
  if (terrain.getElevation(block.center) > MAX_GROUNDS_ELEVATION_M) return false;
  const [minAreaM2, maxAreaM2] = BLOCK_AREA_RANGES_M2[kind.grounds];
  const areaM2 = block.widthM * block.depthM;
  return areaM2 >= minAreaM2 && areaM2 <= maxAreaM2;
}

function findHighestScoringBlock(blocks: Block[], getScore: (block: Block) => number): Block {
  return blocks.reduce((best, block) => (getScore(block) > getScore(best) ? block : best));
}
