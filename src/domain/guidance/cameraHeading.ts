import { convertToDegrees, convertToRadians, normalizeAngle } from '@/domain/geo/angles';
import type { MotionSample, Vector3 } from '@/types/device';

/** Closer to the vertical, a small tilt swings the camera's heading widely. */
const MAX_CAMERA_PITCH_DEG = 70;
// The Earth's field is 25 to 65 µT. A reading far from that is a magnet or a sensor offset.
const MIN_FIELD_UT = 20;
const MAX_FIELD_UT = 75;

function computeLength({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

function scaleVector({ x, y, z }: Vector3, factor: number): Vector3 {
  return { x: x * factor, y: y * factor, z: z * factor };
}

function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/**
 * The tilt-compensated true heading of the rear camera, which looks along the device's -z axis.
 * Null when the camera faces the ground or the sky, or when either vector is zero.
 */
export function computeCameraHeadingDeg(
  { gravity, magneticField }: MotionSample,
  declinationDeg: number,
): number | null {
  const gravityLength = computeLength(gravity);
  if (gravityLength === 0) return null;

  const up = scaleVector(gravity, -1 / gravityLength);
  const east = computeCrossProduct(magneticField, up);
  const north = computeCrossProduct(up, east);
  const isTooSteep = Math.abs(up.z) > Math.sin(convertToRadians(MAX_CAMERA_PITCH_DEG));
  if (isTooSteep || computeLength(east) === 0) return null;

  return normalizeAngle(convertToDegrees(Math.atan2(-east.z, -north.z)) + declinationDeg);
}

export function isFieldDisturbed({ magneticField }: MotionSample): boolean {
  const strengthUt = computeLength(magneticField);
  return strengthUt < MIN_FIELD_UT || strengthUt > MAX_FIELD_UT;
}
