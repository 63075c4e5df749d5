import { z } from '@hono/zod-openapi';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const coordinateSchema = z
  .object({ lat: latitudeSchema, lon: longitudeSchema })
  .openapi('Coordinate');

export const boundingBoxSchema = z
  .object({
    west: longitudeSchema,
    south: latitudeSchema,
    east: longitudeSchema,
    north: latitudeSchema,
  })
  .openapi('BoundingBox');

/** A GeoJSON position: `[longitude, latitude]`. */
const positionSchema = z.array(z.number()).min(2).max(3);

const ringsSchema = z.array(z.array(positionSchema).min(4)).min(1);

const polygonSchema = z
  .object({ type: z.literal('Polygon'), coordinates: ringsSchema })
  .openapi('Polygon');

export const multiPolygonSchema = z
  .object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) })
  .openapi('MultiPolygon');

export const areaGeometrySchema = z.discriminatedUnion('type', [polygonSchema, multiPolygonSchema]);

export const lineStringSchema = z
  .object({ type: z.literal('LineString'), coordinates: z.array(positionSchema).min(2) })
  .openapi('LineString');

export type Coordinate = z.infer<typeof coordinateSchema>;
export type BoundingBox = z.infer<typeof boundingBoxSchema>;
export type AreaGeometry = z.infer<typeof areaGeometrySchema>;
