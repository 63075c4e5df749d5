import { z } from '@hono/zod-openapi';

import { latitudeSchema, longitudeSchema } from '../geo/geo.schemas.js';
import { timestampSchema } from '../http/timestamp.schemas.js';

const MAX_FORECAST_POINT_COUNT = 2000;
const MAX_FORECAST_HOUR_COUNT = 72;

export const weatherSymbolSchema = z
  .enum([
    'clear',
    'partly_cloudy',
    'cloudy',
    'fog',
    'rain',
    'heavy_rain',
    'thunder',
    'sleet',
    'snow',
  ])
  .openapi('WeatherSymbol');

export const forecastHourSchema = z
  .object({
    time: timestampSchema.openapi({ description: 'The start of the hour.' }),
    tempC: z.number().min(-60).max(60),
    precipMm: z.number().min(0).max(500),
    windMs: z.number().min(0).max(150),
    symbol: weatherSymbolSchema,
  })
  .openapi('ForecastHour');

export const forecastSchema = z
  .object({ expires: z.iso.datetime(), hours: z.array(forecastHourSchema) })
  .openapi('Forecast');

const forecastPointSchema = z
  .object({
    lat: latitudeSchema,
    lon: longitudeSchema,
    hours: z
      .array(forecastHourSchema)
      .min(1)
      .max(MAX_FORECAST_HOUR_COUNT)
      .refine(
        (hours) => new Set(hours.map(({ time }) => Date.parse(time))).size === hours.length,
        'each time must occur once per point',
      ),
  })
  .openapi('ForecastPoint');

export const forecastUploadSchema = z
  .object({
    expires: timestampSchema,
    points: z.array(forecastPointSchema).min(1).max(MAX_FORECAST_POINT_COUNT),
  })
  .openapi('ForecastUpload');

export const forecastUploadResultSchema = z
  .object({ pointCount: z.int(), expires: z.iso.datetime() })
  .openapi('ForecastUploadResult');

/** `z.coerce.number()` would read `?lat=` as 0. */
function createQueryDegreesSchema(rangeSchema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .regex(/^-?\d+(\.\d+)?$/, 'must be a decimal number')
    .transform(Number)
    .pipe(rangeSchema)
    .openapi({ type: 'number' });
}

export const forecastQuerySchema = z.object({
  lat: createQueryDegreesSchema(latitudeSchema),
  lon: createQueryDegreesSchema(longitudeSchema),
});

export type WeatherSymbol = z.infer<typeof weatherSymbolSchema>;
export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
export type ForecastUpload = z.infer<typeof forecastUploadSchema>;
export type ForecastUploadResult = z.infer<typeof forecastUploadResultSchema>;
