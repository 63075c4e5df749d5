import type { ServerContext } from '../context.js';
import { getDistanceM } from '../geo/distance.js';
import type { Coordinate } from '../geo/geo.schemas.js';
import { ApiError } from '../http/errors.js';
import { runNoticeTransaction, type PublishOptions } from '../notices/noticeTransaction.js';
import { HOUR_MS } from '../time.js';
import { findNearestForecast, replaceForecasts } from './weather.repository.js';
import type {
  Forecast,
  ForecastHour,
  ForecastUpload,
  ForecastUploadResult,
} from './weather.schemas.js';

const MAX_FORECAST_DISTANCE_M = 30_000;

function normalizeHours(hours: ForecastHour[]): ForecastHour[] {
  return hours
    .map((hour) => ({ ...hour, time: new Date(hour.time).toISOString() }))
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}

/** Replaces all stored forecasts with `upload`. */
export async function publishForecasts(
  context: ServerContext,
  upload: ForecastUpload,
  options: PublishOptions,
): Promise<ForecastUploadResult> {
  const now = context.getNow();
  const expires = new Date(upload.expires);
  if (expires <= now) {
    throw new ApiError(
      422,
      'forecast_expired',
      `expires ${upload.expires} is not after the server time ${now.toISOString()}`,
    );
  }

  const rows = upload.points.map(({ lat, lon, hours }, pointIndex) => ({
    pointIndex,
    lat,
    lon,
    hours: normalizeHours(hours),
    expires,
    publishedAt: now,
    publisherTokenId: options.publisher.tokenId,
  }));
  await runNoticeTransaction(context, options, ({ transaction }) =>
    replaceForecasts(transaction, rows),
  );
  return { pointCount: rows.length, expires: expires.toISOString() };
}

/** Returns the nearest point's forecast from the current hour on. */
export async function getForecast(context: ServerContext, position: Coordinate): Promise<Forecast> {
  const now = context.getNow();
  const row = await findNearestForecast(context.residentDatabase, position);
  const hours = row?.hours.filter(({ time }) => Date.parse(time) + HOUR_MS > now.getTime()) ?? [];
  if (
    !row ||
    row.expires <= now ||
    hours.length === 0 ||
    getDistanceM(position, row) > MAX_FORECAST_DISTANCE_M
  ) {
    throw new ApiError(
      404,
      'not_found',
      `No current forecast within ${MAX_FORECAST_DISTANCE_M} m of lat and lon`,
    );
  }
  return { expires: row.expires.toISOString(), hours };
}
