import { computeAngleDifference } from '@/domain/geo/angles';

/** `ahead` is the narrowest sector, because someone who cannot see the arrow walks by that word. */
const SECTORS = [
  { direction: 'ahead', centerDeg: 0, halfWidthDeg: 15 },
  { direction: 'aheadRight', centerDeg: 40, halfWidthDeg: 25 },
  { direction: 'right', centerDeg: 90, halfWidthDeg: 25 },
  { direction: 'behindRight', centerDeg: 135, halfWidthDeg: 20 },
  { direction: 'behind', centerDeg: 180, halfWidthDeg: 25 },
  { direction: 'behindLeft', centerDeg: -135, halfWidthDeg: 20 },
  { direction: 'left', centerDeg: -90, halfWidthDeg: 25 },
  { direction: 'aheadLeft', centerDeg: -40, halfWidthDeg: 25 },
] as const;

const HYSTERESIS_DEG = 5;

export type RelativeDirection = (typeof SECTORS)[number]['direction'];

/** `previousDirection` is kept slightly past its border, so that sensor noise does not flip it. */
export function getRelativeDirection(
  relativeBearingDeg: number,
  previousDirection: RelativeDirection | null,
): RelativeDirection {
  function isInSector(sector: (typeof SECTORS)[number], marginDeg: number): boolean {
    const offsetDeg = computeAngleDifference(sector.centerDeg, relativeBearingDeg);
    return Math.abs(offsetDeg) <= sector.halfWidthDeg + marginDeg;
  }

  const previousSector = SECTORS.find(({ direction }) => direction === previousDirection);
  if (previousSector && isInSector(previousSector, HYSTERESIS_DEG)) return previousSector.direction;
  return SECTORS.find((sector) => isInSector(sector, 0))?.direction ?? 'behind';
}
