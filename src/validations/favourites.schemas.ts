import { z } from 'zod';

import { createRecordListSchema } from './storage.schemas';

const favouriteSchema = z.object({
  facilityId: z.string(),
  addedAt: z.string(),
  /** Identifies the favourite to the user after a newer pack has dropped the facility. */
  facilityName: z.string().catch(''),
});

export const storedFavouritesSchema = z.object({
  records: createRecordListSchema(favouriteSchema),
});

export type Favourite = z.infer<typeof favouriteSchema>;
