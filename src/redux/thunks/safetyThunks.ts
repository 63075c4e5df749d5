import { strToU8 } from 'fflate';

import { composeSafetyLog } from '@/i18n/safetyText';
import type { SafetyStatus } from '@/types/safety';

import { removeStatus, upsertStatus } from '../slices/safetyStatusesSlice';
import type { AppThunk } from '../store';

export const EXPORTS_DIRECTORY = 'exports';
const SAFETY_LOG_PATH = `${EXPORTS_DIRECTORY}/shirube-safety-log.txt`;

export function saveStatus(record: SafetyStatus): AppThunk {
  return (_dispatch, _getState, { getPersistence }) =>
    getPersistence().saveChange('safetyStatuses', upsertStatus(record));
}

export function deleteStatus(statusId: string): AppThunk {
  return (_dispatch, _getState, { getPersistence }) =>
    getPersistence().saveChange('safetyStatuses', removeStatus(statusId));
}

/** The file outlives the share sheet, because on Android the receiving app can read it later. */
export function exportSafetyLog(): AppThunk {
  return async (_dispatch, getState, { files, share }) => {
    const { family, safetyStatuses, settings } = getState();
    const safetyLog = { ...family, statuses: safetyStatuses.records };
    const text = composeSafetyLog(safetyLog, settings.language, Date.now());
    await files.writeBytes(SAFETY_LOG_PATH, strToU8(text));
    await share.shareTextFile(SAFETY_LOG_PATH);
  };
}
