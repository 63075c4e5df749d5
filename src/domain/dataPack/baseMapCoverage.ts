import { findMeshCode, getMeshBounds } from '@/domain/geo/mesh';
import type { BoundingBox, Coordinate, DataPackManifest } from '@/types/api';

type BaseMap = DataPackManifest['baseMap'];

/** `coarse`: only the tiles up to zoom 14, which the pack has for the whole extract. */
export type BaseMapCoverage = 'detailed' | 'coarse' | 'none';

function isInBounds({ lat, lon }: Coordinate, { west, south, east, north }: BoundingBox): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** A tile archive covers its mesh and the 8 neighbours. */
function getArchiveBounds(meshCode: string): BoundingBox {
  const { west, south, east, north } = getMeshBounds(meshCode);
  const width = east - west;
  const height = north - south;
  return { west: west - width, south: south - height, east: east + width, north: north + height };
}

/** The mesh at `point` if the server has tiles for it that the pack lacks; otherwise null. */
export function findDownloadableMeshCode(baseMap: BaseMap, point: Coordinate): string | null {
  const meshCode = isInBounds(point, baseMap.bounds) ? findMeshCode(point) : null;
  return meshCode === null || baseMap.detailedMeshCodes.includes(meshCode) ? null : meshCode;
}

export function getBaseMapCoverage(
  baseMap: BaseMap,
  downloadedMeshCodes: string[],
  point: Coordinate,
): BaseMapCoverage {
  if (!isInBounds(point, baseMap.bounds)) return 'none';
  const isDetailed =
    findDownloadableMeshCode(baseMap, point) === null ||
    downloadedMeshCodes.some((meshCode) => isInBounds(point, getArchiveBounds(meshCode)));
  return isDetailed ? 'detailed' : 'coarse';
}
