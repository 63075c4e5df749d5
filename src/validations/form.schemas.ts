import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { countCodePoints } from '@/domain/text/codePoints';

/** The message of every issue that the Safety forms raise. */
export type FormErrorKey = Extract<ParseKeys, `safety.errors.${string}`>;
export type ChoiceErrorKey = Extract<FormErrorKey, `${string}Required`>;

/** The length is checked before trimming, so that the error agrees with the field's counter. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => countCodePoints(text) <= maxLength, 'safety.errors.tooLong')
    .trim();
}

/** A required choice whose field starts as null. */
export function createChoiceSchema<Choice extends string>(
  choices: readonly Choice[],
  errorKey: ChoiceErrorKey,
): z.ZodType<Choice, Choice | null> {
  return z.literal(choices).nullable().pipe(z.literal(choices, errorKey));
}
