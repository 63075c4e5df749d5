import { updateDeviceState } from '../slices/deviceSlice';
import type { AppThunk } from '../store';
import { deleteNoticeData } from './deleteNoticeData';
import { EXPORTS_DIRECTORY } from './safetyThunks';

/**
 * Returns the app to its first launch, in the same language. A failed step does not stop the later
 * ones. Resolves to whether every step succeeded.
 */
export function deleteAllData(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { dataPack, files, getPersistence }) => {
    dispatch(updateDeviceState({ isDeletingData: true }));

    // The slices go last: the first two steps close the socket and abort every request and
    // download, so that no response can refill the store.
    const cleanupResults = await Promise.allSettled([
      dispatch(deleteNoticeData()),
      dataPack.deleteAllFiles(),
      files.deletePath(EXPORTS_DIRECTORY),
    ]);
    const sliceResults = await Promise.allSettled([getPersistence().deleteAllSlices()]);

    dispatch(updateDeviceState({ isDeletingData: false }));
    return [...cleanupResults, ...sliceResults].every(({ status }) => status === 'fulfilled');
  };
}
