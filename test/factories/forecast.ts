import type { Forecast } from '@/types/api';

import { createTimestamp } from './time';

const MINUTES_PAST_THE_HOUR = 20;

/** By default 24 hours of rain from 14:00, valid for one more hour. */
export function createForecast(overrides: Partial<Forecast> = {}): Forecast {
  return {
    expires: createTimestamp(60),
    hours: Array.from({ length: 24 }, (_, index) => ({
      time: createTimestamp(index * 60 - MINUTES_PAST_THE_HOUR),
      tempC: 24,
      precipMm: 5,
      windMs: 3,
      symbol: 'rain',
    })),
    ...overrides,
  };
}
