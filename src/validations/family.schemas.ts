import { z } from 'zod';

import {
  CHECK_RESULTS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_RELATION_LENGTH,
} from '@/constants/safety';
import { isValidPhoneNumber, normalizePhoneNumber } from '@/domain/safety/phoneNumber';
import type { CheckLog, FamilyContact } from '@/types/safety';

import { createChoiceSchema, createTextSchema } from './form.schemas';
import { createRecordListSchema } from './storage.schemas';

/** Form limits are not repeated here, so that lowering one never drops a stored record. */
export const storedFamilySchema = z.object({
  contacts: createRecordListSchema<FamilyContact>(
    z.object({
      id: z.string(),
      name: z.string(),
      relation: z.string().catch(''),
      phone: z.string(),
    }),
  ),
  checkLogs: createRecordListSchema<CheckLog>(
    z.object({
      id: z.string(),
      contactId: z.string(),
      result: z.enum(CHECK_RESULTS),
      note: z.string().catch(''),
      checkedAt: z.iso.datetime(),
    }),
  ),
});

export const contactFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'common.formErrors.nameRequired'),
  relation: createTextSchema(MAX_RELATION_LENGTH),
  phone: z
    .string()
    .overwrite(normalizePhoneNumber)
    .refine(isValidPhoneNumber, 'common.formErrors.phoneInvalid'),
});

export const checkLogFormSchema = z.object({
  result: createChoiceSchema(CHECK_RESULTS, 'common.formErrors.resultRequired'),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

export type ContactFormValues = z.infer<typeof contactFormSchema>;
export type CheckLogFormInput = z.input<typeof checkLogFormSchema>;
export type CheckLogFormValues = z.output<typeof checkLogFormSchema>;
