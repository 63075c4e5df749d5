import { describe, expect, it } from 'vitest';

import { timestampSchema } from './timestamp.schemas.js';

describe('timestampSchema', () => {
  it.each([
    '2027-07-01T18:00:00+09:00',
    '2027-07-01 18:00:00+09:00',
    '2027-07-01T18:00:00+0900',
    '2027-07-01T18:00+09:00',
  ])('accepts %s', (text) => {
    expect(timestampSchema.parse(text)).toBe('2027-07-01T18:00:00+09:00');
  });

  it.each(['2027-07-01 18:00:00', '2027-07-01', '2027-02-30T18:00:00Z'])('rejects %s', (text) => {
    expect(timestampSchema.safeParse(text).error?.issues).toMatchObject([
      { message: expect.stringContaining('must be an ISO 8601 time with an offset') },
    ]);
  });
});
