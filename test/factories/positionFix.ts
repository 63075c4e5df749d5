import type { PositionFix } from '@/types/device';

import { TEST_POSITION } from './geo';

export function createPositionFix(overrides: Partial<PositionFix> = {}): PositionFix {
  return {
    ...TEST_POSITION,
    accuracyM: 8,
    courseDeg: null,
    speedMps: 0,
    timestampMs: Date.now(),
    ...overrides,
  };
}
