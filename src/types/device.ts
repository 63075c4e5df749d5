import type { Coordinate } from './api';

export type Unsubscribe = () => void;

export type Language = 'ja' | 'en';

export type ConnectionType = 'wifi' | 'cellular' | 'none';

export type PermissionKind = 'location' | 'backgroundLocation' | 'camera' | 'notifications';

/** `undetermined` means that the OS will still show its prompt; `denied` needs system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PositionFix extends Coordinate {
  accuracyM: number | null;
  /** Direction of travel, clockwise from true north. */
  courseDeg: number | null;
  speedMps: number | null;
  timestampMs: number;
}

export interface HeadingSample {
  /** Clockwise from magnetic north, without declination. */
  magneticHeadingDeg: number;
  /** The OS's calibration grade, from 0 (none) to 3 (high). */
  accuracyGrade: number;
}

/** Device axes: x to the right, y to the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface MotionSample {
  /** Points toward the ground. */
  gravity: Vector3;
  magneticField: Vector3;
}
