export interface DepthRange {
  minM: number;
  /** Null for a class with no upper bound. */
  maxM: number | null;
}

/** Reads an inundation value such as `0.5-3` or `20+`. */
export function parseDepthRange(value: string): DepthRange {
  const [minM = 0, maxM = null] = value.split('-').map(Number.parseFloat);
  return { minM, maxM };
}

export type DepthReach =
  'belowFloor' | 'groundFloor' | 'upperFloor' | 'roof' | 'apartmentBlock' | 'highRise';

/** The highest part of a building that water of this class can reach. */
export function getDepthReach({ minM }: DepthRange): DepthReach {
  if (minM >= 20) return 'highRise';
  if (minM >= 10) return 'apartmentBlock';
  if (minM >= 5) return 'roof';
  if (minM >= 3) return 'upperFloor';
  return minM >= 0.5 ? 'groundFloor' : 'belowFloor';
}
