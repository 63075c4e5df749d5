import { type BaseMapCoverage, getBaseMapCoverage } from '@/domain/dataPack/baseMapCoverage';
import { useStoreSelector } from '@/redux/hooks';
import { selectDownloadedMeshCodes } from '@/redux/selectors/dataPackSelectors';
import type { Coordinate } from '@/types/api';

import { useDataPack } from './useDataPack';

/** Null without a pack. */
export function useBaseMapCoverage(point: Coordinate): BaseMapCoverage | null {
  const pack = useDataPack();
  const downloadedMeshCodes = useStoreSelector(selectDownloadedMeshCodes);
  return pack && getBaseMapCoverage(pack.manifest.baseMap, downloadedMeshCodes, point);
}
