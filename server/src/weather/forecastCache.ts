import type { ServerContext } from '../context.js';
import { createQueryCache } from '../db/queryCache.js';
import type { Coordinate } from '../geo/geo.schemas.js';
import { getForecast } from './weather.service.js';

/** Bounds how late a replica shows another process's upload. */
const MAX_AGE_MS = 5000;
const MAX_SIZE_BYTES = 4 * 1024 * 1024;

export interface ForecastCache {
  getResponseBody: (position: Coordinate) => Promise<Buffer<ArrayBuffer>>;
  invalidate: () => void;
}

/** The app asks for the centre of its mesh, so the residents of a mesh share one query. */
export function createForecastCache(context: ServerContext): ForecastCache {
  const getBody = createQueryCache<Buffer<ArrayBuffer>>(MAX_SIZE_BYTES, ({ length }) => length);
  let generation = 0;

  return {
    getResponseBody: (position) => {
      const periodIndex = Math.floor(context.getNow().getTime() / MAX_AGE_MS);
      return getBody(`${generation} ${periodIndex} ${position.lat} ${position.lon}`, async () =>
        Buffer.from(JSON.stringify(await getForecast(context, position))),
      );
    },
    invalidate: () => {
      generation += 1;
    },
  };
}
