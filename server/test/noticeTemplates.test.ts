import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

it("accepts the templates of the publisher's guide in order", async () => {
  server.setNow('2027-07-01T09:00:00+09:00');
  for (const name of ['level-3', 'level-4', 'level-5', 'lift', 'drill']) {
    const json = await readFile(
      new URL(`../../docs/notice-templates/${name}.json`, import.meta.url),
    );
    const response = await server.requestAsPublisher('POST', '/publisher/notices', json);
    expect(response.status, name).toBe(201);
  }
});
