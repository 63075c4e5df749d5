import { z } from '@hono/zod-openapi';

import { meshCodeSchema } from '../geo/mesh.js';
import { timestampSchema } from '../http/timestamp.schemas.js';

/** Enough for Hokkaido, the largest prefecture, at about 83,000 km². */
export const MAX_SEDIMENT_CELL_COUNT = 100_000;

export const sedimentCellSchema = z
  .object({ meshCode: meshCodeSchema, alertLevel: z.int().min(0).max(5) })
  .openapi('SedimentRiskCell');

export const sedimentRiskUploadSchema = z
  .object({
    observedAt: timestampSchema,
    cells: z.array(sedimentCellSchema).max(MAX_SEDIMENT_CELL_COUNT),
  })
  .openapi('SedimentRiskUpload');

export const sedimentRiskResultSchema = z
  .object({
    noticeIds: z.array(z.string()).openapi({ description: 'The alerts and lifts published.' }),
    ignoredCellCount: z
      .int()
      .openapi({ description: 'Cells whose mesh already has a reading as new as `observedAt`.' }),
  })
  .openapi('SedimentRiskResult');

export type SedimentCell = z.infer<typeof sedimentCellSchema>;
export type SedimentRiskUpload = z.infer<typeof sedimentRiskUploadSchema>;
