import { z } from '@hono/zod-openapi';

import { latitudeSchema, longitudeSchema } from '../geo/geo.schemas.js';
import { hazardTypeSchema } from '../hazards/hazards.schemas.js';

export const facilityTypeSchema = z
  .enum(['shelter', 'emergency_shelter', 'aed'])
  .openapi('FacilityType');

export const openStatusSchema = z.enum(['unknown', 'open', 'closed', 'full']).openapi('OpenStatus');

/** One element of the data pack's `facilities.json` array. */
export const facilitySchema = z
  .object({
    id: z.string(),
    type: facilityTypeSchema,
    name: z.string(),
    nameKana: z.string(),
    lat: latitudeSchema,
    lon: longitudeSchema,
    address: z.string(),
    capacity: z.int().nullable(),
    hazards: z.array(hazardTypeSchema).openapi({ description: 'Empty means not stated.' }),
    openStatus: openStatusSchema,
    aedHours: z.string().nullable(),
    notes: z.string(),
    conditions: z
      .string()
      .openapi({ description: 'Conditions of use, one per line. Empty when there are none.' }),
    isRestricted: z.boolean().openapi({ description: 'Accepts only certain people.' }),
    updatedAt: z.iso.datetime(),
  })
  .openapi('Facility');

export type FacilityType = z.infer<typeof facilityTypeSchema>;
export type OpenStatus = z.infer<typeof openStatusSchema>;
export type Facility = z.infer<typeof facilitySchema>;
