import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { countCodePoints } from '@/domain/text/codePoints';

/** The message of every issue that a form schema raises. */
export type FormErrorKey = Extract<ParseKeys, `common.formErrors.${string}`>;
export type ChoiceErrorKey = Extract<FormErrorKey, `${string}Required`>;

/** The length is checked before trimming, so that the error agrees with the field's counter. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => countCodePoints(text) <= maxLength, 'common.formErrors.tooLong')
    .trim();
}

/** A required choice whose field starts as null. */
export function createChoiceSchema<Choice extends string>(
  choices: readonly Choice[],
  errorKey: ChoiceErrorKey,
): z.ZodType<Choice, Choice | null> {
  return z.literal(choices).nullable().pipe(z.literal(choices, errorKey));
}
