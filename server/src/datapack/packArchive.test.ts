import { expect, it } from 'vitest';

import { createArchive } from './packArchive.js';

it('refuses more entries than a zip can list', () => {
  const entries = Array.from({ length: 65_536 }, (_, index) => ({
    path: `tiles/${index}`,
    bytes: new Uint8Array(),
  }));

  expect(() => createArchive(entries)).toThrow('65536 entries; the limit is 65535');
});
