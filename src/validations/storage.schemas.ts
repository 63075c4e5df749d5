import { z } from 'zod';

/** A stored array in which an invalid record is left out and the other records are kept. */
export function createRecordListSchema<Item>(recordSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((records) =>
    records.flatMap((record) => {
      const result = recordSchema.safeParse(record);
      return result.success ? [result.data] : [];
    }),
  );
}
