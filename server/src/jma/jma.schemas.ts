import { z } from '@hono/zod-openapi';

import { noticeSchema } from '../notices/notices.schemas.js';

export const jmaReportResultSchema = z
  .object({
    outcome: z.enum(['applied', 'not_newer', 'other_areas', 'drill_or_test']),
    notices: z.array(noticeSchema).openapi({ description: 'Empty when no warning changed.' }),
  })
  .openapi('JmaReportResult');

export type JmaReportResult = z.infer<typeof jmaReportResultSchema>;
