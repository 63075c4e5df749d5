import type { ServerContext } from '../context.js';
import { coalesceQuery } from '../db/coalesceQuery.js';
import { createQueryCache } from '../db/queryCache.js';
import type { Coordinate } from '../geo/geo.schemas.js';
import { findUploadTimes } from './weather.repository.js';
import { getForecast } from './weather.service.js';

/** Bounds how long a cached body lists an hour that has ended. */
const MAX_AGE_MS = 5000;
const MAX_SIZE_BYTES = 4 * 1024 * 1024;

export interface ForecastCache {
  getResponseBody: (position: Coordinate) => Promise<Buffer<ArrayBuffer>>;
  /** Separates two uploads with the same `publishedAt`. */
  invalidate: () => void;
}

/**
 * The app asks for the centre of its mesh, so the residents of a mesh share one query. Every call
 * reads the upload's times from MySQL, so the cache hides no upload, expiry or database outage.
 */
export function createForecastCache(context: ServerContext): ForecastCache {
  const getBody = createQueryCache<Buffer<ArrayBuffer>>(MAX_SIZE_BYTES, ({ length }) => length);
  const getUploadTimes = coalesceQuery(() => findUploadTimes(context.database));
  let generation = 0;

  return {
    getResponseBody: async (position) => {
      const upload = await getUploadTimes();
      const now = context.getNow();
      const uploadKey = upload && upload.expires > now ? upload.publishedAt.getTime() : 'none';
      const periodIndex = Math.floor(now.getTime() / MAX_AGE_MS);
      const key = `${generation} ${uploadKey} ${periodIndex} ${position.lat} ${position.lon}`;
      return getBody(key, async () =>
        Buffer.from(JSON.stringify(await getForecast(context, position))),
      );
    },
    invalidate: () => {
      generation += 1;
    },
  };
}
