import type { ServerContext } from '../src/context.js';
import type { Coordinate } from '../src/geo/geo.schemas.js';
import { listNotices } from '../src/notices/notices.repository.js';
import { publishNotice } from '../src/notices/notices.service.js';
import { CLI_PUBLISHER } from '../src/publisher-tokens/publisher.js';
import { HOUR_MS, subtractDays } from '../src/time.js';
import type { ForecastHour, WeatherSymbol } from '../src/weather/weather.schemas.js';
import { publishForecasts } from '../src/weather/weather.service.js';
import { DEMO_NOTICES } from './demoNotices.js';
import { publishNearestStatuses } from './shelterStatuses.js';

const PUBLISH_OPTIONS = { publisher: CLI_PUBLISHER };
/** The app drops a notice after this time, so it is then published again. */
const NOTICE_VISIBILITY_DAYS = 90;

const FORECAST_CYCLE: [symbol: WeatherSymbol, tempC: number, precipMm: number, windMs: number][] = [
  ['partly_cloudy', 24, 0, 3],
  ['cloudy', 23, 0, 4],
  ['rain', 22, 2, 5],
  ['rain', 22, 8, 6],
  ['heavy_rain', 21, 24, 8],
  ['thunder', 20, 42, 11],
  ['heavy_rain', 20, 31, 9],
  ['rain', 20, 12, 7],
  ['rain', 21, 3, 5],
  ['cloudy', 21, 0, 4],
  ['partly_cloudy', 22, 0, 3],
  ['clear', 23, 0, 2],
];

async function seedNotices(context: ServerContext): Promise<void> {
  const now = context.getNow();
  const visibleIds = (await listNotices(context.database, { now, isActiveOnly: false }))
    .filter(({ notice }) => new Date(notice.issuedAt) > subtractDays(now, NOTICE_VISIBILITY_DAYS))
    .map(({ notice }) => notice.id);
  const missingNotices = DEMO_NOTICES.filter(
    ({ input }) => !visibleIds.some((id) => id.startsWith(input.id)),
  );

  for (const { input, ageHours, validHours } of missingNotices) {
    const issuedAtMs = now.getTime() - ageHours * HOUR_MS;
    const expiresAt = validHours ? new Date(issuedAtMs + validHours * HOUR_MS).toISOString() : null;
    await publishNotice(
      { ...context, getNow: () => new Date(issuedAtMs) },
      { ...input, id: `${input.id}-${issuedAtMs}`, expiresAt },
      PUBLISH_OPTIONS,
    );
  }
}

async function seedForecast(context: ServerContext, cityHall: Coordinate): Promise<void> {
  const currentHourMs = Math.floor(context.getNow().getTime() / HOUR_MS) * HOUR_MS;
  const getHourTime = (index: number): string =>
    new Date(currentHourMs + index * HOUR_MS).toISOString();
  const hours = [...FORECAST_CYCLE, ...FORECAST_CYCLE, ...FORECAST_CYCLE].map(
    ([symbol, tempC, precipMm, windMs], index): ForecastHour => ({
      time: getHourTime(index),
      symbol,
      tempC,
      precipMm,
      windMs,
    }),
  );
  await publishForecasts(
    context,
    { expires: getHourTime(24), points: [{ ...cityHall, hours }] },
    PUBLISH_OPTIONS,
  );
}

/** Safe to run at every start: notices are published once, statuses and the forecast replaced. */
export async function seedDemoCity(context: ServerContext, cityHall: Coordinate): Promise<void> {
  await seedNotices(context);
  await publishNearestStatuses(context, cityHall, [
    'open',
    'closed',
    'open',
    'full',
    'closed',
    'open',
  ]);
  await seedForecast(context, cityHall);
}
