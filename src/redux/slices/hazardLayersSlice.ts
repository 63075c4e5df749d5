import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { HazardLayerId } from '@/types/api';
import { storedHazardLayersSchema } from '@/validations/hazardLayers.schemas';

export const hazardLayersSlice = createSlice({
  name: 'hazardLayers',
  initialState: storedHazardLayersSchema.parse({}),
  reducers: {
    setLayerVisible(state, action: PayloadAction<{ layerId: HazardLayerId; isVisible: boolean }>) {
      const { layerId, isVisible } = action.payload;
      state.visibleLayerIds = state.visibleLayerIds.filter((id) => id !== layerId);
      if (isVisible) state.visibleLayerIds.push(layerId);
    },
    setLayerOpacity(state, { payload: percent }: PayloadAction<number>) {
      state.opacityPercent = Math.min(100, Math.max(0, Math.round(percent)));
    },
  },
});

export const { setLayerVisible, setLayerOpacity } = hazardLayersSlice.actions;
