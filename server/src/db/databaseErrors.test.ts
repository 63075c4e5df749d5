import { describe, expect, it } from 'vitest';

import { isDatabaseUnavailable } from './databaseErrors.js';

describe('isDatabaseUnavailable', () => {
  it.each([
    [true, 'ER_ACCESS_DENIED_ERROR'],
    [true, 'ER_PLUGIN_IS_NOT_LOADED'],
    [false, 'ER_DUP_ENTRY'],
  ])('is %s for a query that failed with %s', (expected, code) => {
    const error = new Error('Failed query', { cause: Object.assign(new Error(), { code }) });

    expect(isDatabaseUnavailable(error)).toBe(expected);
  });
});
