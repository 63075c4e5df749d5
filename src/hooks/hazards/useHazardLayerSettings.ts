import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { setLayerOpacity, setLayerVisible } from '@/redux/slices/hazardLayersSlice';
import type { HazardLayerId } from '@/types/api';

interface HazardLayerSettings {
  visibleLayerIds: HazardLayerId[];
  opacityPercent: number;
  setVisible: (layerId: HazardLayerId, isVisible: boolean) => void;
  setOpacity: (percent: number) => void;
}

export function useHazardLayerSettings(): HazardLayerSettings {
  const dispatch = useStoreDispatch();
  return {
    visibleLayerIds: useStoreSelector((state) => state.hazardLayers.visibleLayerIds),
    opacityPercent: useStoreSelector((state) => state.hazardLayers.opacityPercent),
    setVisible: (layerId, isVisible) => dispatch(setLayerVisible({ layerId, isVisible })),
    setOpacity: (percent) => dispatch(setLayerOpacity(percent)),
  };
}
