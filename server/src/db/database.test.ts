import { describe, expect, it, onTestFinished } from 'vitest';

import { closeDatabase, createDatabase } from './database.js';

describe('createDatabase', () => {
  it.each([
    [true, '127.0.0.1/shirube'],
    [true, 'localhost:3306/shirube'],
    [false, 'database.example/shirube'],
    [true, 'database.example/shirube?allowPublicKeyRetrieval=true'],
  ])('sets allowPublicKeyRetrieval to %s for %s', (expected, address) => {
    // A pool opens no connection until its first query.
    const database = createDatabase({
      databaseUrl: `mysql://shirube:secret@${address}`,
      databaseTimeoutMs: 1000,
    });
    onTestFinished(() => closeDatabase(database));

    expect(database.$client.config).toMatchObject({
      connectionConfig: { allowPublicKeyRetrieval: expected },
    });
  });
});
