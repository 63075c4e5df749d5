import { z } from 'zod';

const timestampSchema = z.iso.datetime({ offset: true });

export const forecastSchema = z.object({
  expires: timestampSchema,
  hours: z.array(
    z.object({
      time: timestampSchema,
      tempC: z.number(),
      precipMm: z.number(),
      windMs: z.number(),
      symbol: z.enum([
        'clear',
        'partly_cloudy',
        'cloudy',
        'fog',
        'rain',
        'heavy_rain',
        'thunder',
        'sleet',
        'snow',
      ]),
    }),
  ),
});

export const storedWeatherSchema = z.object({
  cache: forecastSchema
    .extend({ lat: z.number(), lon: z.number(), fetchedAt: timestampSchema })
    .nullable()
    .catch(null),
});
