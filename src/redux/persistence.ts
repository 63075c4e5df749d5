import type { Store, UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { type Persistor, persistStore, REHYDRATE } from 'redux-persist';

import type { SliceStorage } from '@/services/sliceStorage.service';

import type { RootState } from './rootReducer';
import { clearResetSliceNames } from './slices/resetSliceNamesSlice';
import { updateSettings } from './slices/settingsSlice';
import { resetUserState } from './storedReducer';
import {
  pickStoredFields,
  STORED_SLICE_NAMES,
  STORED_SLICE_SCHEMAS,
  type StoredSliceName,
} from './storedSlices';

export interface Persistence {
  /** Resolves when the read of every stored slice has succeeded or failed. */
  waitForRehydration(): Promise<void>;
  /** Writes pending changes now. A failure is recorded in `storageFaults`, not thrown. */
  flushWrites(): Promise<void>;
  /** Dispatches `action` and resolves once it is stored. A failed write undoes it and rejects. */
  saveChange(sliceName: StoredSliceName, action: UnknownAction): Promise<void>;
  /** Repeats the failed read or write of each slice in `storageFaults`. */
  retryFailedSlices(): Promise<void>;
  /** Empties `resetSliceNames`. After a failed write, the next launch reports them again. */
  acknowledgeResets(): Promise<void>;
  /** Resets and removes every slice, keeping only the language. Rejects after trying them all. */
  deleteAllSlices(): Promise<void>;
}

function waitForBootstrap(persistor: Persistor): Promise<void> {
  return new Promise((resolve) => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve();
    });
  });
}

export function createPersistence(
  store: Store<RootState>,
  sliceStorage: SliceStorage,
): Persistence {
  const persistor = persistStore(store);
  const rehydration = waitForBootstrap(persistor);
  const mutex = new Mutex();

  function getStoredFields(sliceName: StoredSliceName): object {
    return pickStoredFields(sliceName, store.getState()[sliceName]);
  }

  function restoreFields(sliceName: StoredSliceName, fields: object | undefined): void {
    store.dispatch({ type: REHYDRATE, key: sliceName, payload: fields });
  }

  async function flushWrites(): Promise<void> {
    await persistor.flush();
  }

  async function writeOrRollBack(sliceName: StoredSliceName, action: UnknownAction): Promise<void> {
    const previousFields = getStoredFields(sliceName);
    store.dispatch(action);
    try {
      await flushWrites();
      await sliceStorage.waitForWrite(sliceName);
    } catch (error) {
      restoreFields(sliceName, previousFields);
      throw error;
    }
  }

  async function retrySlice(sliceName: StoredSliceName): Promise<void> {
    const fault = store.getState().storageFaults[sliceName];
    if (fault === 'read') {
      restoreFields(
        sliceName,
        await sliceStorage.readSlice(sliceName, STORED_SLICE_SCHEMAS[sliceName]),
      );
    } else if (fault === 'write') {
      await sliceStorage.writeSlice(sliceName, getStoredFields(sliceName));
    }
  }

  async function retrySlices(): Promise<void> {
    await Promise.allSettled(STORED_SLICE_NAMES.map(retrySlice));
  }

  async function acknowledgeResets(): Promise<void> {
    const { resetSliceNames } = store.getState();
    store.dispatch(clearResetSliceNames());
    await Promise.allSettled(resetSliceNames.map(sliceStorage.acknowledgeReset));
  }

  async function resetAndRemoveSlices(): Promise<void> {
    const { language } = store.getState().settings;
    store.dispatch(resetUserState());
    store.dispatch(clearResetSliceNames());
    store.dispatch(updateSettings({ language }));
    // Without this flush, redux-persist would recreate the rows after their removal.
    await flushWrites();

    const operations = [
      ...STORED_SLICE_NAMES.map((sliceName) => sliceStorage.removeSlice(sliceName)),
      sliceStorage.writeSlice('settings', getStoredFields('settings')),
    ];
    await Promise.allSettled(operations);
    await Promise.all(operations);
  }

  /** Operations run one at a time, so that no rollback or retry undoes a later save or deletion. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(() => rehydration.then(operation));
  }

  return {
    acknowledgeResets,
    flushWrites,

    waitForRehydration: () => rehydration,

    saveChange: (sliceName, action) => enqueueOperation(() => writeOrRollBack(sliceName, action)),

    retryFailedSlices: () => enqueueOperation(retrySlices),

    deleteAllSlices: () => enqueueOperation(resetAndRemoveSlices),
  };
}
