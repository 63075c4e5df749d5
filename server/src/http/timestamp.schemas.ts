import { z } from '@hono/zod-openapi';

const MAX_TIME_MS = Date.UTC(3000, 0);

/** Rewrites the unambiguous variants that scripts emit: a space for `T`, `+0900`, no seconds. */
function normalizeTimestamp(text: string): string {
  return text
    .replace(' ', 'T')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00');
}

/** An ISO 8601 time from a publisher, with `Z` or an offset, that fits a DATETIME column. */
export const timestampSchema = z
  .string()
  .trim()
  .overwrite(normalizeTimestamp)
  .check(
    z.iso.datetime({
      offset: true,
      abort: true,
      error: 'must be an ISO 8601 time with an offset, such as 2027-07-01T18:00:00+09:00',
    }),
  )
  .refine(
    (value) => Date.parse(value) >= 0 && Date.parse(value) < MAX_TIME_MS,
    'must be between the years 1970 and 2999',
  )
  .openapi({ format: 'date-time' });
