import { z } from 'zod';

import { HAZARD_LAYER_IDS } from '@/constants/hazardLayers';
import type { DataPackManifest, DataPackVersion, Facility, Fault } from '@/types/api';

export const SUPPORTED_FORMAT_VERSION = 1;

/** One file or directory name. It cannot be `..` or hold a separator or a URL escape. */
export const PATH_SEGMENT_PATTERN = /^[\w-][\w.-]*$/;

const coordinateShape = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };
const positionsSchema = z.array(z.array(z.number()).min(2));
const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(positionsSchema.min(4))),
});

export const dataPackVersionSchema: z.ZodType<DataPackVersion> = z.object({
  version: z.string().regex(PATH_SEGMENT_PATTERN),
  sizeBytes: z.int().positive(),
  date: z.iso.datetime({ offset: true }),
  sha256: z.string(),
});

export const formatVersionSchema = z.object({ formatVersion: z.number() });

export const manifestSchema: z.ZodType<DataPackManifest> = formatVersionSchema.extend({
  version: z.string(),
  date: z.iso.datetime({ offset: true }),
  cityName: z.object({ ja: z.string(), en: z.string() }),
  cityHall: z.object(coordinateShape),
  boundary: multiPolygonSchema,
  isSampleData: z.boolean(),
  magneticDeclinationDeg: z.number(),
  attributions: z.object({ baseMap: z.string(), facilities: z.array(z.string()) }),
  baseMap: z.object({
    bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
    detailedMeshCodes: z.array(z.string()),
  }),
  layers: z.array(
    z.object({
      id: z.enum(HAZARD_LAYER_IDS),
      legend: z.array(z.object({ value: z.string(), colour: z.string(), label: z.string() })),
      dataYear: z.int(),
      attribution: z.string(),
      coverage: z.union([z.literal('boundary'), multiPolygonSchema]),
    }),
  ),
});

export const facilitiesSchema: z.ZodType<Facility[]> = z.array(
  z.object({
    ...coordinateShape,
    id: z.string(),
    type: z.enum(['shelter', 'emergency_shelter', 'aed']),
    name: z.string(),
    nameKana: z.string(),
    address: z.string(),
    capacity: z.int().nullable(),
    hazards: z.array(
      z.enum(['flood', 'sediment', 'earthquake', 'tsunami', 'fire', 'inland_flood']),
    ),
    openStatus: z.enum(['unknown', 'open', 'closed', 'full']),
    aedHours: z.string().nullable(),
    notes: z.string(),
    conditions: z.string(),
    isRestricted: z.boolean(),
    updatedAt: z.iso.datetime({ offset: true }),
  }),
);

export const faultsSchema: z.ZodType<Fault[]> = z.array(
  z.object({
    name: z.string().nullable(),
    geometry: z.object({ type: z.literal('LineString'), coordinates: positionsSchema.min(2) }),
  }),
);
