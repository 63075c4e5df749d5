import { z } from 'zod';

import { createRecordListSchema } from './storage.schemas';

export const storedDataPackSchema = z.object({
  /** True from the user's request until a pack is installed, so that a relaunch resumes it. */
  isDownloadRequested: z.boolean().catch(false),
  /** The meshes whose base-map tiles were added to the directory of pack `version`. */
  meshTiles: z
    .object({ version: z.string(), meshCodes: createRecordListSchema(z.string().regex(/^\d{8}$/)) })
    .nullable()
    .catch(null),
});

export type StoredDataPack = z.infer<typeof storedDataPackSchema>;
