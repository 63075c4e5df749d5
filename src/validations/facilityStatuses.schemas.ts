import { z } from 'zod';

import type { FacilityStatus } from '@/types/api';

import { createRecordListSchema } from './storage.schemas';

const timestampSchema = z.iso.datetime({ offset: true });

export const facilityStatusListSchema = createRecordListSchema<FacilityStatus>(
  z.object({
    facilityId: z.string(),
    openStatus: z.enum(['unknown', 'open', 'closed', 'full']),
    updatedAt: timestampSchema,
  }),
);

export const storedFacilityStatusesSchema = z.object({
  statuses: facilityStatusListSchema,
  fetchedAt: timestampSchema.nullable().catch(null),
});

export type StoredFacilityStatuses = z.infer<typeof storedFacilityStatusesSchema>;
