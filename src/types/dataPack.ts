import type { FacilityIndex } from '@/domain/facilities/facilityIndex';

import type { DataPackManifest } from './api';
import type { HazardLayer, HazardReader } from './hazards';

/** An installed pack, loaded into memory. It holds indexes and functions, so it is not in Redux. */
export interface DataPack {
  /** A FileService path. */
  directoryPath: string;
  sizeBytes: number;
  manifest: DataPackManifest;
  facilityIndex: FacilityIndex;
  hazardLayers: HazardLayer[];
  hazardReader: HazardReader;
}

/** `damaged`: a pack is installed but cannot be loaded. */
export type DataPackStatus = 'loading' | 'missing' | 'damaged' | 'ready';

export type DataPackFailure = 'network' | 'storage' | 'corrupt' | 'unsupportedFormat';

export interface InstallProgress {
  stage: 'downloading' | 'unpacking';
  /** An integer from 0 to 100, within the stage. */
  percent: number;
}

export type DataPackUpdatePhase =
  InstallProgress['stage'] | 'waitingForWifi' | 'offline' | 'checking' | 'failed' | 'idle';
