import { describe, expect, it, onTestFinished } from 'vitest';

import { closeDatabase, createDatabase } from './database.js';

describe('createDatabase', () => {
  it("may request the RSA key that MySQL 8 needs for a user's first password login", () => {
    const database = createDatabase({
      databaseUrl: 'mysql://shirube:secret@127.0.0.1/shirube',
      databaseTimeoutMs: 1000,
    });
    onTestFinished(() => closeDatabase(database));

    expect(database.$client.config).toMatchObject({
      connectionConfig: { allowPublicKeyRetrieval: true },
    });
  });
});
