import { describe, expect, it } from 'vitest';

import { pruneOldData } from '../src/maintenance/pruning.js';
import { noticesTable } from '../src/notices/notices.table.js';
import { EVACUATION_FIELDS, getIds, MESH_A, publishNotices } from './support/noticeFactories.js';
import { connectWithToken, requestPushToken, subscribeToMesh } from './support/pushClient.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const EXPIRED = { expiresAt: '2027-01-02T00:00:00Z' };

function setDay(dayIndex: number) {
  server.setNow(new Date(Date.UTC(2027, 0, 1 + dayIndex)));
}

async function listStoredIds() {
  return getIds(
    await server.context.database.select().from(noticesTable).orderBy(noticesTable.sequence),
  );
}

describe('pruning notices', () => {
  it.each([
    [399, ['active', 'expired', 'lifted', 'lift', 'newest']],
    [401, ['active', 'newest']],
  ])('after %i days keeps %j', async (dayIndex, expectedIds) => {
    setDay(0);
    await publishNotices(
      server,
      { ...EVACUATION_FIELDS, id: 'active' },
      { ...EXPIRED, id: 'expired' },
      { ...EVACUATION_FIELDS, id: 'lifted' },
      { id: 'lift', supersededNoticeId: 'lifted', isCancellation: true },
      { ...EXPIRED, id: 'newest' },
    );
    setDay(dayIndex);

    await pruneOldData(server.context);

    expect(await listStoredIds()).toEqual(expectedIds);
  });

  it('deletes an old announcement that has no expiresAt', async () => {
    setDay(0);
    await publishNotices(server, { id: 'announcement' }, { id: 'newest' });
    setDay(401);

    await pruneOldData(server.context);

    expect(await listStoredIds()).toEqual(['newest']);
  });
});

describe('pruning push tokens', () => {
  it('deletes a token that was unused for more than 180 days', async () => {
    setDay(0);
    const token = await requestPushToken(server);
    await subscribeToMesh(server, token, MESH_A);
    setDay(181);

    await pruneOldData(server.context);

    expect((await subscribeToMesh(server, token, MESH_A)).status).toBe(401);
  });

  it('keeps an old token that has connected since', async () => {
    setDay(0);
    const token = await requestPushToken(server);
    setDay(2);
    await connectWithToken(server, token);
    setDay(181);

    await pruneOldData(server.context);

    expect((await subscribeToMesh(server, token, MESH_A)).status).toBe(204);
  });
});
