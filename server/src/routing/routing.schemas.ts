import { z } from '@hono/zod-openapi';

import { coordinateSchema } from '../geo/geo.schemas.js';
import { hazardLayerIdSchema } from '../hazards/hazards.schemas.js';

const COORDINATE_PATTERN = /^-?\d{1,3}(\.\d{1,20})?, ?-?\d{1,3}(\.\d{1,20})?$/;

const coordinateParameterSchema = z
  .string()
  .regex(COORDINATE_PATTERN, 'expected "lat,lon" in decimal degrees')
  .transform((text) => {
    const [lat, lon] = text.split(',');
    return { lat: Number(lat), lon: Number(lon) };
  })
  .pipe(coordinateSchema)
  .openapi({ description: '`lat,lon` in decimal degrees.', example: '34.42,138.03' });

export const avoidableHazardTypeSchema = z.enum(['flood', 'sediment']);

export const routeQuerySchema = z.object({
  from: coordinateParameterSchema,
  to: coordinateParameterSchema,
  avoidHazardType: avoidableHazardTypeSchema.optional(),
});

export const hazardSegmentSchema = z
  .object({
    layerId: hazardLayerIdSchema,
    startIndex: z.int().openapi({ description: 'Index in `path` where the zone is entered.' }),
    endIndex: z.int().openapi({ description: 'Index in `path` where it is left, inclusive.' }),
    distanceM: z.number(),
  })
  .openapi('HazardSegment');

export const walkingRouteSchema = z
  .object({
    distanceM: z.number().openapi({ description: 'Includes both connectors to the street.' }),
    durationS: z.number(),
    path: z.array(coordinateSchema).openapi({ description: 'Starts at `from` and ends at `to`.' }),
    hazardSegments: z.array(hazardSegmentSchema).openapi({
      description: 'Ordered by `startIndex`. Segments of different layers can overlap.',
    }),
  })
  .openapi('WalkingRoute');

export type AvoidableHazardType = z.infer<typeof avoidableHazardTypeSchema>;
export type RouteQuery = z.infer<typeof routeQuerySchema>;
export type HazardSegment = z.infer<typeof hazardSegmentSchema>;
export type WalkingRoute = z.infer<typeof walkingRouteSchema>;
