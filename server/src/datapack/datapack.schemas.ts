import { z } from '@hono/zod-openapi';

export const dataPackVersionSchema = z
  .object({
    version: z.string().openapi({ example: '20270109-3fa9c2d1' }),
    sizeBytes: z.int(),
    date: z.iso.datetime(),
    sha256: z.string().openapi({ description: 'The SHA-256 digest of the zip, in lowercase hex.' }),
  })
  .openapi('DataPackVersion');

export type DataPackVersion = z.infer<typeof dataPackVersionSchema>;
