import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { AppServices } from '@/services/appServices';
import { createSliceStorage } from '@/services/sliceStorage.service';

import { createPersistence, type Persistence } from './persistence';
import { createRootReducer, type RootState } from './rootReducer';
import { addResetSliceName } from './slices/resetSliceNamesSlice';
import { updateSettings } from './slices/settingsSlice';
import { setSliceFault } from './slices/storageFaultsSlice';

export interface ThunkServices extends AppServices {
  getPersistence(): Persistence;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  persistence: Persistence;
}

/** Creates the store and starts reading its stored slices. A process has one store. */
export function createAppStore(services: AppServices): AppStore {
  const sliceStorage = createSliceStorage(services.storage, {
    onFaultChange(sliceName, fault) {
      const previousFault = store.getState().storageFaults[sliceName] ?? null;
      if (fault !== previousFault) store.dispatch(setSliceFault({ sliceName, fault }));
    },
    onReset(sliceName) {
      store.dispatch(addResetSliceName(sliceName));
    },
  });
  const thunkServices: ThunkServices = { ...services, getPersistence: () => persistence };

  const store = configureStore({
    reducer: createRootReducer(sliceStorage),
    // Both development checks walk the whole state, notice polygons included, on every GPS fix.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkServices },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  // A stored language replaces this default during rehydration.
  store.dispatch(updateSettings({ language: services.system.getPreferredLanguage() }));

  const persistence = createPersistence(store, sliceStorage);
  return { ...store, persistence };
}
