import { z } from '@hono/zod-openapi';

import { hazardTypeSchema } from '../hazards/hazards.schemas.js';
import { facilityTypeSchema } from './facilities.schemas.js';

const nonEmptyTextSchema = z.string().trim().min(1);

/** One element of `facilitySources` in city.json. */
export const facilitySourceSchema = z.strictObject({
  file: nonEmptyTextSchema,
  type: facilityTypeSchema,
  /** The header of each hazard's flag column, where it is not a standard header. */
  hazardColumns: z.partialRecord(hazardTypeSchema, nonEmptyTextSchema).optional(),
  /** Hazards that every row of the file is designated for. */
  hazards: z.array(hazardTypeSchema).optional(),
  /** Removes a hazard from the merged facility when `column` contains one of `substrings`. */
  hazardExclusions: z
    .partialRecord(
      hazardTypeSchema,
      z.strictObject({
        column: nonEmptyTextSchema,
        substrings: z.array(nonEmptyTextSchema).min(1),
      }),
    )
    .optional(),
  /** Headers of the columns whose text is shown as a condition of use. */
  conditionColumns: z.array(nonEmptyTextSchema).optional(),
  attribution: nonEmptyTextSchema.optional(),
});

export type FacilitySource = z.infer<typeof facilitySourceSchema>;
