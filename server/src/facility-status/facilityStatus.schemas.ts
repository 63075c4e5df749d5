import { z } from '@hono/zod-openapi';

import { openStatusSchema } from '../facilities/facilities.schemas.js';

export const facilityIdSchema = z.string().min(1).max(64);

export const facilityStatusSchema = z
  .object({ facilityId: z.string(), openStatus: openStatusSchema, updatedAt: z.iso.datetime() })
  .openapi('FacilityStatus');

export const facilityStatusListSchema = z
  .object({ statuses: z.array(facilityStatusSchema) })
  .openapi('FacilityStatusList');

export const facilityStatusInputSchema = z
  .object({ openStatus: openStatusSchema })
  .openapi('FacilityStatusInput');

export const facilityStatusChangeSchema = z.object({
  facilityId: facilityIdSchema,
  openStatus: openStatusSchema,
});

export type FacilityStatus = z.infer<typeof facilityStatusSchema>;
export type FacilityStatusChange = z.infer<typeof facilityStatusChangeSchema>;
