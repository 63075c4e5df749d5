import type { Coordinate } from '@/types/api';
import type {
  ConnectionType,
  Language,
  PermissionKind,
  PermissionStatus,
  Unsubscribe,
} from '@/types/device';

import { createEmitter } from './emitter';

/** The simulated phone's hardware and OS settings. Every fake service reads from it. */
export interface FakeDeviceState {
  /** Null while the receiver has no fix. */
  position: Coordinate | null;
  accuracyM: number | null;
  courseDeg: number | null;
  speedMps: number | null;
  /** How old each reported fix is. */
  fixAgeMs: number;
  /** The OS's location switch, which is separate from the app's permission. */
  isPositioningEnabled: boolean;
  magneticHeadingDeg: number;
  /** From 0 (uncalibrated) to 3. */
  headingAccuracyGrade: number;
  hasMagnetometer: boolean;
  hasCamera: boolean;
  connectionType: ConnectionType;
  permissions: Record<PermissionKind, PermissionStatus>;
  /** The user's answer to every permission prompt. */
  promptResult: PermissionStatus;
  isForeground: boolean;
  isScreenReaderEnabled: boolean;
  preferredLanguage: Language;
  /** False for a device with no phone, SMS or browser app. */
  canOpenLinks: boolean;
  /** Writing a larger file fails. */
  freeBytes: number;
}

export interface FakeDeviceChanges extends Partial<Omit<FakeDeviceState, 'permissions'>> {
  permissions?: Partial<FakeDeviceState['permissions']>;
}

export interface FakeDevice {
  getState(): FakeDeviceState;
  updateState(changes: FakeDeviceChanges): void;
  subscribe(listener: () => void): Unsubscribe;
  /** Calls `listener` after each update that sets one of `fieldNames`, even to the same value. */
  watchFields(fieldNames: (keyof FakeDeviceState)[], listener: () => void): Unsubscribe;
}

/** The permissions of a user who pressed Allow at each onboarding step. */
export const ONBOARDED_PERMISSIONS: FakeDeviceState['permissions'] = {
  location: 'granted',
  backgroundLocation: 'undetermined',
  camera: 'granted',
  notifications: 'granted',
};

const NEW_DEVICE_STATE: FakeDeviceState = {
  position: null,
  accuracyM: 8,
  courseDeg: null,
  speedMps: 0,
  fixAgeMs: 0,
  isPositioningEnabled: true,
  magneticHeadingDeg: 0,
  headingAccuracyGrade: 3,
  hasMagnetometer: true,
  hasCamera: true,
  connectionType: 'wifi',
  permissions: {
    location: 'undetermined',
    backgroundLocation: 'undetermined',
    camera: 'undetermined',
    notifications: 'undetermined',
  },
  promptResult: 'granted',
  isForeground: true,
  isScreenReaderEnabled: false,
  preferredLanguage: 'ja',
  canOpenLinks: true,
  freeBytes: 8_000_000_000,
};

function applyChanges(state: FakeDeviceState, changes: FakeDeviceChanges): FakeDeviceState {
  return { ...state, ...changes, permissions: { ...state.permissions, ...changes.permissions } };
}

export function createFakeDevice(initialChanges: FakeDeviceChanges = {}): FakeDevice {
  let state = applyChanges(NEW_DEVICE_STATE, initialChanges);
  const updates = createEmitter<FakeDeviceChanges>();

  return {
    getState: () => state,
    updateState(changes) {
      state = applyChanges(state, changes);
      updates.emit(changes);
    },
    subscribe: updates.subscribe,
    watchFields: (fieldNames, listener) =>
      updates.subscribe((changes) => {
        if (fieldNames.some((fieldName) => fieldName in changes)) listener();
      }),
  };
}
