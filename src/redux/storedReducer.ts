import { createAction, type Reducer } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer } from 'redux-persist';

import type { SliceStorage } from '@/services/sliceStorage.service';

import {
  getStoredFieldNames,
  pickStoredFields,
  STORED_SLICE_SCHEMAS,
  type StoredSliceName,
} from './storedSlices';

/** Returns every stored slice to its initial state. */
export const resetUserState = createAction('app/resetUserState');

export function createStoredReducer<State>(
  slice: { name: StoredSliceName; reducer: Reducer<State> },
  sliceStorage: SliceStorage,
): Reducer<State> {
  const { name } = slice;
  // redux-persist supports `deserialize`, but its type declarations omit the option.
  const config: PersistConfig<State> & { deserialize: boolean } = {
    key: name,
    whitelist: getStoredFieldNames(name),
    // The default timeout replaces a slow read with the initial state.
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: () => sliceStorage.readSlice(name, STORED_SLICE_SCHEMAS[name]),
      // SliceStorage reports a failed write itself, to the store and to `waitForWrite`.
      setItem: (_key: string, state: object) =>
        sliceStorage.writeSlice(name, pickStoredFields(name, state)).catch(() => undefined),
      removeItem: () => sliceStorage.removeSlice(name),
    },
  };
  const resettableReducer: Reducer<State> = (state, action) =>
    slice.reducer(resetUserState.match(action) ? undefined : state, action);
  return persistReducer(config, resettableReducer) as Reducer<State>;
}
