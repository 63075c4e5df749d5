import type { Point } from '../../src/routing/planarGeometry.js';
import type { FacilitySite } from './facilitySites.js';
import { createAreas } from './landscape.js';
import type { MapArea, Tags } from './osmDocument.js';
import { createRandom, type Random } from './random.js';
import { containsPoint, intersectRegions } from './shapes.js';
import type { Block } from './streetGrid.js';

const SEED = 53;
const SETBACK_M = 5;
const MAX_LOT_DEPTH_M = 26;
const MAX_PLAYGROUND_AREA_M2 = 4500;
const MAX_FARMLAND_DENSITY = 0.3;

/** Fills each block with its facility's grounds, or with houses, shops or fields. */
export function createBlockAreas(blocks: Block[], sites: FacilitySite[]): MapArea[] {
  const random = createRandom(SEED);
  const sitesByBlock = new Map(sites.map((site) => [site.block, site]));
  return blocks.flatMap((block) => {
    const site = sitesByBlock.get(block);
    if (!site) return createOrdinaryBlock(block, random);
    switch (site.kind.grounds) {
      case 'park':
        return createGrounds(block, { leisure: 'park', name: site.name });
      case 'school':
        return createSchool(block, site.name);
      case 'hall':
        return [createHall(site)];
      default:
        return createHouses(block, random);
    }
  });
}

function createGrounds(block: Block, tags: Tags): MapArea[] {
  const lot = block.createLot(
    SETBACK_M,
    SETBACK_M,
    block.widthM - SETBACK_M,
    block.depthM - SETBACK_M,
  );
  return createAreas(intersectRegions([lot], block.buildableRegion), tags);
}

function createSchool(block: Block, name: string): MapArea[] {
  return [
    ...createGrounds(block, { amenity: 'school', name }),
    ...createBuilding(block, createRelativeLot(block, 0.1, 0.64, 0.62, 0.84)),
    ...createBuilding(block, createRelativeLot(block, 0.68, 0.42, 0.9, 0.84)),
    { polygon: [createRelativeLot(block, 0.1, 0.16, 0.62, 0.56)], tags: { leisure: 'pitch' } },
  ];
}

function createHall({ block, name, kind: { amenity } }: FacilitySite): MapArea {
  return {
    polygon: [createRelativeLot(block, 0.22, 0.22, 0.78, 0.78)],
    tags: { building: 'public', ...(amenity && { amenity, name }) },
  };
}

function createOrdinaryBlock(block: Block, random: Random): MapArea[] {
  if (block.density < MAX_FARMLAND_DENSITY && random.getBoolean(0.78)) {
    return createGrounds(block, { landuse: 'farmland' });
  }
  if (block.widthM * block.depthM < MAX_PLAYGROUND_AREA_M2 && random.getBoolean(0.07)) {
    return createGrounds(block, { leisure: 'park' });
  }
  return createHouses(block, random);
}

function createHouses(block: Block, random: Random): MapArea[] {
  const usableDepthM = block.depthM - 2 * SETBACK_M;
  const rowCount = Math.max(2, Math.round(usableDepthM / MAX_LOT_DEPTH_M));
  const rowDepthM = usableDepthM / rowCount;
  const isCommercial = random.getBoolean(
    block.density > 0.85 || block.district.setting === 'coast' ? 0.35 : 0.08,
  );
  const houses: MapArea[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const isOnStreet = rowIndex === 0 || rowIndex === rowCount - 1;
    const occupancy = Math.min(0.95, isOnStreet ? 0.3 + block.density * 0.8 : block.density);
    const minY = SETBACK_M + rowIndex * rowDepthM;
    let minX = SETBACK_M;
    while (minX < block.widthM - SETBACK_M - 8) {
      const frontageM = isCommercial ? random.getNumber(14, 38) : random.getNumber(9, 17);
      const maxX = Math.min(minX + frontageM, block.widthM - SETBACK_M);
      const depthM =
        rowDepthM * (isCommercial ? random.getNumber(0.75, 0.92) : random.getNumber(0.5, 0.85));
      const frontY = rowIndex === 0 ? minY : minY + rowDepthM - depthM;
      if (random.getBoolean(occupancy)) {
        houses.push(...createBuilding(block, block.createLot(minX, frontY, maxX, frontY + depthM)));
      }
      minX = maxX + random.getNumber(2, 4.5);
    }
  }
  return houses;
}

/** Takes fractions of the block's width and depth. */
function createRelativeLot(
  block: Block,
  minX: number,
  minY: number,
  maxX: number,
  maxY: number,
): Point[] {
  const { widthM, depthM } = block;
  return block.createLot(minX * widthM, minY * depthM, maxX * widthM, maxY * depthM);
}

function createBuilding(block: Block, outline: Point[]): MapArea[] {
  const isClearOfRoads =
    block.isComplete || outline.every((corner) => containsPoint(block.buildableRegion, corner));
  return isClearOfRoads ? [{ polygon: [outline], tags: { building: 'yes' } }] : [];
}
