import { useEffect } from 'react';

import { findDownloadableMeshCode } from '@/domain/dataPack/baseMapCoverage';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectDownloadedMeshCodes } from '@/redux/selectors/dataPackSelectors';
import { selectCoarsePosition } from '@/redux/slices/locationSlice';
import { fetchMeshTiles } from '@/redux/thunks/dataPackThunks';

import { useDataPack } from './useDataPack';

const RETRY_DELAY_MS = 120_000;

/** Outside the pack's detailed area, downloads the base-map tiles around the last position. */
export function useMeshTileSync(isEnabled: boolean): void {
  const dispatch = useStoreDispatch();
  const manifest = useDataPack()?.manifest;
  const position = useStoreSelector(selectCoarsePosition);
  const downloadedMeshCodes = useStoreSelector(selectDownloadedMeshCodes);
  const version = manifest?.version;
  const meshCode = manifest && position && findDownloadableMeshCode(manifest.baseMap, position);
  const missingMeshCode = meshCode && !downloadedMeshCodes.includes(meshCode) ? meshCode : null;

  useEffect(() => {
    if (!isEnabled || version === undefined || missingMeshCode === null) return undefined;
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const requestTiles = (): void => {
      dispatch(fetchMeshTiles(version, missingMeshCode)).catch(() => {
        if (isCurrent) retryTimer = setTimeout(requestTiles, RETRY_DELAY_MS);
      });
    };
    requestTiles();

    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [dispatch, isEnabled, missingMeshCode, version]);
}
