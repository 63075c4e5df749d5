import type { DataPackUpdatePhase } from '@/types/dataPack';

import type { RootState } from '../rootReducer';
import { selectIsOnline } from '../slices/deviceSlice';

const NO_MESH_CODES: string[] = [];

/** The first download waits for the user's request; updates and repairs do not. */
export function selectIsDownloadPending({ dataPack, settings }: RootState): boolean {
  const { status, latestRelease, isDownloadRequested } = dataPack;
  const isOutdated = latestRelease !== null && latestRelease.version !== settings.dataPackVersion;
  return isDownloadRequested || status === 'damaged' || (status === 'ready' && isOutdated);
}

export function selectIsWaitingForWifi(state: RootState): boolean {
  const requiresWifi = state.settings.wifiOnly && !state.dataPack.isCellularAllowed;
  return requiresWifi && state.device.connectionType !== 'wifi' && selectIsDownloadPending(state);
}

export function selectUpdatePhase(state: RootState): DataPackUpdatePhase {
  const { progress, isUpdating, failure } = state.dataPack;
  if (progress !== null) return progress.stage;
  if (selectIsWaitingForWifi(state)) return 'waitingForWifi';
  if (!selectIsOnline(state)) return 'offline';
  if (isUpdating) return 'checking';
  return failure === null ? 'idle' : 'failed';
}

export function selectDownloadedMeshCodes({ dataPack, settings }: RootState): string[] {
  const { meshTiles } = dataPack;
  return meshTiles?.version === settings.dataPackVersion ? meshTiles.meshCodes : NO_MESH_CODES;
}
