import type { Fault } from '@/types/api';

import { createPoint } from './geo';

/** An east-west line that passes `distanceM` north of `TEST_POSITION`, with distant vertices. */
export function createFault(distanceM: number, name: string | null = null): Fault {
  const { lat, lon } = createPoint(distanceM);
  return {
    name,
    geometry: {
      type: 'LineString',
      coordinates: [
        [lon - 0.05, lat],
        [lon + 0.05, lat],
      ],
    },
  };
}
