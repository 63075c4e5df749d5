import { useMemo } from 'react';

import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useStoreSelector } from '@/redux/hooks';
import type { HazardLayerId } from '@/types/api';
import type { MapTileLayer } from '@/types/map';

/** Bottom first: layers that cover the whole city must not hide the small zones. */
const DRAWING_ORDER: HazardLayerId[] = [
  'seismic_intensity',
  'liquefaction',
  'inundation',
  'sediment_warning',
  'sediment_special',
  'active_fault',
];

/** The published layers that are switched on in the Layer Picker. */
export function useHazardTileLayers(): MapTileLayer[] {
  const pack = useDataPack();
  const visibleLayerIds = useStoreSelector((state) => state.hazardLayers.visibleLayerIds);
  const opacity = useStoreSelector((state) => state.hazardLayers.opacityPercent / 100);

  return useMemo(
    () =>
      (pack?.hazardLayers ?? [])
        .filter(({ id }) => visibleLayerIds.includes(id))
        .sort((first, second) => DRAWING_ORDER.indexOf(first.id) - DRAWING_ORDER.indexOf(second.id))
        .map(({ id, tileSource }) => ({ id, kind: 'overlay', directoryPath: tileSource, opacity })),
    [opacity, pack, visibleLayerIds],
  );
}
