import { useMemo } from 'react';

import { useStoreSelector } from '@/redux/hooks';
import { selectDownloadedMeshCodes } from '@/redux/selectors/dataPackSelectors';
import { BASE_TILES_DIRECTORY } from '@/services/dataPack/packLayout';
import type { MapTileLayer } from '@/types/map';

import { useDataPack } from './useDataPack';

export function useBaseTileLayer(): MapTileLayer | null {
  const pack = useDataPack();
  const revision = useStoreSelector((state) => selectDownloadedMeshCodes(state).length);

  return useMemo(() => {
    if (pack === null) return null;
    const directoryPath = `${pack.directoryPath}/${BASE_TILES_DIRECTORY}`;
    return { id: 'base', kind: 'base', directoryPath, opacity: 1, revision };
  }, [pack, revision]);
}
