import { z } from 'zod';

import { MAX_MESSAGE_LENGTH, SAFETY_STATUS_KINDS } from '@/constants/safety';
import type { SafetyStatus } from '@/types/safety';

import { createChoiceSchema, createTextSchema } from './form.schemas';
import { createRecordListSchema } from './storage.schemas';

/** Form limits are not repeated here, so that lowering one never drops a stored record. */
export const storedSafetyStatusesSchema = z.object({
  records: createRecordListSchema<SafetyStatus>(
    z.object({
      id: z.string(),
      status: z.enum(SAFETY_STATUS_KINDS),
      facilityId: z.string().nullable(),
      facilityName: z.string().nullable().catch(null),
      message: z.string(),
      createdAt: z.iso.datetime(),
      sharedAt: z.iso.datetime().nullable().catch(null),
    }),
  ),
});

export const statusFormSchema = z
  .object({
    status: createChoiceSchema(SAFETY_STATUS_KINDS, 'common.formErrors.statusRequired'),
    facility: z.object({ id: z.string(), name: z.string() }).nullable(),
    message: createTextSchema(MAX_MESSAGE_LENGTH),
  })
  .transform(({ status, facility, message }) => {
    const shelter = status === 'evacuated' ? facility : null;
    return {
      status,
      message,
      facilityId: shelter?.id ?? null,
      facilityName: shelter?.name ?? null,
    };
  });

export type StatusFormInput = z.input<typeof statusFormSchema>;
export type StatusFormValues = z.output<typeof statusFormSchema>;
