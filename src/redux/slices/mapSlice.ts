import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_FACILITY_FILTER,
  FACILITY_TYPES,
  type FacilityFilter,
} from '@/domain/facilities/facilityFilter';
import { computeBounds, type MapCamera, NEIGHBOURHOOD_ZOOM } from '@/domain/map/camera';
import { listPolygonRings } from '@/domain/map/rings';
import { resetUserState } from '@/redux/storedReducer';
import type { AreaGeometry, Coordinate, FacilityType, HazardType } from '@/types/api';

export interface HighlightedArea {
  name: string;
  geometry: AreaGeometry;
}

/** What the sheet lists. A `site` is the facilities under one pin. */
export type SheetView = { kind: 'nearby' | 'favourites' } | { kind: 'site'; facilityIds: string[] };

interface MapState {
  filter: FacilityFilter;
  sheetView: SheetView;
  /** Replaces the user's position in the hazard banner and as the origin of Nearby. */
  markedPoint: Coordinate | null;
  highlightedArea: HighlightedArea | null;
  /** Null follows the user's position. */
  camera: MapCamera | null;
  /** Increases with each request, so that repeating one also undoes the user's panning. */
  cameraRequestId: number;
}

const initialState: MapState = {
  filter: DEFAULT_FACILITY_FILTER,
  sheetView: { kind: 'nearby' },
  markedPoint: null,
  highlightedArea: null,
  camera: null,
  cameraRequestId: 0,
};

function requestCamera(state: MapState, camera: MapCamera | null): void {
  state.camera = camera;
  state.cameraRequestId += 1;
}

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    toggleFacilityType({ filter }, { payload: toggledType }: PayloadAction<FacilityType>) {
      filter.types = FACILITY_TYPES.filter((type) =>
        type === toggledType ? !filter.types.includes(type) : filter.types.includes(type),
      );
    },
    toggleHazardType({ filter }, { payload: hazardType }: PayloadAction<HazardType>) {
      filter.hazardType = filter.hazardType === hazardType ? null : hazardType;
    },
    resetFacilityFilter(state) {
      state.filter = DEFAULT_FACILITY_FILTER;
    },
    setSheetView(state, action: PayloadAction<SheetView>) {
      state.sheetView = action.payload;
    },
    markPoint(state, action: PayloadAction<Coordinate>) {
      state.markedPoint = action.payload;
    },
    moveCamera(state, action: PayloadAction<MapCamera>) {
      requestCamera(state, action.payload);
    },
    recenterMap(state) {
      state.markedPoint = null;
      requestCamera(state, null);
    },
    /** A null `point` measures from the user's position. */
    showFacilitiesForHazard(
      state,
      {
        payload: { hazardType, point },
      }: PayloadAction<{ hazardType: HazardType | null; point: Coordinate | null }>,
    ) {
      state.filter = { ...DEFAULT_FACILITY_FILTER, hazardType };
      state.sheetView = { kind: 'nearby' };
      state.markedPoint = point;
      requestCamera(state, point && { center: point, zoom: NEIGHBOURHOOD_ZOOM });
    },
    highlightArea(state, { payload: area }: PayloadAction<HighlightedArea>) {
      state.highlightedArea = area;
      const vertices = listPolygonRings(area.geometry).flatMap(({ outerRing }) => outerRing);
      if (vertices.length > 0) requestCamera(state, { bounds: computeBounds(vertices) });
    },
    clearHighlightedArea(state) {
      state.highlightedArea = null;
      requestCamera(state, null);
    },
  },
  extraReducers(builder) {
    builder.addCase(resetUserState, () => initialState);
  },
  selectors: {
    selectFacilityFilter: (state) => state.filter,
    selectSheetView: (state) => state.sheetView,
    selectMarkedPoint: (state) => state.markedPoint,
    selectHighlightedArea: (state) => state.highlightedArea,
    selectIsCameraOnArea: (state) => state.camera !== null && 'bounds' in state.camera,
    selectCameraRequestId: (state) => state.cameraRequestId,
  },
});

export const {
  toggleFacilityType,
  toggleHazardType,
  resetFacilityFilter,
  setSheetView,
  markPoint,
  moveCamera,
  recenterMap,
  showFacilitiesForHazard,
  highlightArea,
  clearHighlightedArea,
} = mapSlice.actions;
export const {
  selectFacilityFilter,
  selectSheetView,
  selectMarkedPoint,
  selectHighlightedArea,
  selectIsCameraOnArea,
  selectCameraRequestId,
} = mapSlice.selectors;
