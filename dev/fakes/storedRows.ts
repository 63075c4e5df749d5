import type { z } from 'zod';

import type { STORED_SLICE_SCHEMAS, StoredSliceName } from '@/redux/storedSlices';
import { getNoticeKey } from '@/services/noticeStorage.service';
import { getSliceKeys, STORAGE_FORMAT_VERSION } from '@/services/sliceStorage.service';
import type { PublishedNotice } from '@/types/api';

/** A slice that is given needs every field for which its schema has no default, such as its lists. */
export type StoredState = {
  [Name in StoredSliceName]?: Partial<z.output<(typeof STORED_SLICE_SCHEMAS)[Name]>>;
};

export const ONBOARDED_SETTINGS: StoredState['settings'] = {
  hasCompletedOnboarding: true,
  hasSeenAlertSetup: true,
};

/** The storage rows that an earlier run of the app would have left, as `[key, value]` pairs. */
export function createStoredRows(
  storedState: StoredState,
  storedNotices: PublishedNotice[],
): [string, string][] {
  const sliceRows = Object.entries(storedState).flatMap(([sliceName, state]) =>
    Object.values(getSliceKeys(sliceName)).map((key): [string, string] => [
      key,
      JSON.stringify({ version: STORAGE_FORMAT_VERSION, state }),
    ]),
  );
  const noticeRows = storedNotices.map((notice): [string, string] => [
    getNoticeKey(notice.id),
    JSON.stringify(notice),
  ]);
  return [...sliceRows, ...noticeRows];
}
