export const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the same direction in [0, 360). The directive lets animations call it on the UI thread. */
export function normalizeAngle(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** The shortest rotation from `fromDeg` to `toDeg`, in [-180, 180); clockwise is positive. */
export function computeAngleDifference(fromDeg: number, toDeg: number): number {
  'worklet';
  return normalizeAngle(toDeg - fromDeg + 180) - 180;
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  const sectorDeg = 360 / COMPASS_POINTS.length;
  // A bearing just west of north rounds to the index after the last one.
  return COMPASS_POINTS[Math.round(normalizeAngle(bearingDeg) / sectorDeg)] ?? 'n';
}
