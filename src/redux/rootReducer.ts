import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import type { SliceStorage } from '@/services/sliceStorage.service';

import { dataPackSlice } from './slices/dataPackSlice';
import { deviceSlice } from './slices/deviceSlice';
import { facilityStatusesSlice } from './slices/facilityStatusesSlice';
import { familySlice } from './slices/familySlice';
import { favouritesSlice } from './slices/favouritesSlice';
import { hazardLayersSlice } from './slices/hazardLayersSlice';
import { locationSlice } from './slices/locationSlice';
import { mapSlice } from './slices/mapSlice';
import { noticesSlice } from './slices/noticesSlice';
import { pushSlice } from './slices/pushSlice';
import { resetSliceNamesSlice } from './slices/resetSliceNamesSlice';
import { safetyStatusesSlice } from './slices/safetyStatusesSlice';
import { settingsSlice } from './slices/settingsSlice';
import { storageFaultsSlice } from './slices/storageFaultsSlice';
import { watchAreasSlice } from './slices/watchAreasSlice';
import { weatherSlice } from './slices/weatherSlice';
import { createStoredReducer } from './storedReducer';

type AppSlice =
  | typeof dataPackSlice
  | typeof deviceSlice
  | typeof facilityStatusesSlice
  | typeof familySlice
  | typeof favouritesSlice
  | typeof hazardLayersSlice
  | typeof locationSlice
  | typeof mapSlice
  | typeof noticesSlice
  | typeof pushSlice
  | typeof resetSliceNamesSlice
  | typeof safetyStatusesSlice
  | typeof settingsSlice
  | typeof storageFaultsSlice
  | typeof watchAreasSlice
  | typeof weatherSlice;

export type RootState = { [Slice in AppSlice as Slice['name']]: ReturnType<Slice['reducer']> };

export function createRootReducer(sliceStorage: SliceStorage): Reducer<RootState> {
  return combineReducers({
    device: deviceSlice.reducer,
    location: locationSlice.reducer,
    map: mapSlice.reducer,
    resetSliceNames: resetSliceNamesSlice.reducer,
    storageFaults: storageFaultsSlice.reducer,

    dataPack: createStoredReducer(dataPackSlice, sliceStorage),
    facilityStatuses: createStoredReducer(facilityStatusesSlice, sliceStorage),
    family: createStoredReducer(familySlice, sliceStorage),
    favourites: createStoredReducer(favouritesSlice, sliceStorage),
    hazardLayers: createStoredReducer(hazardLayersSlice, sliceStorage),
    notices: createStoredReducer(noticesSlice, sliceStorage),
    push: createStoredReducer(pushSlice, sliceStorage),
    safetyStatuses: createStoredReducer(safetyStatusesSlice, sliceStorage),
    settings: createStoredReducer(settingsSlice, sliceStorage),
    watchAreas: createStoredReducer(watchAreasSlice, sliceStorage),
    weather: createStoredReducer(weatherSlice, sliceStorage),
  });
}
