import { describe, expect, it } from 'vitest';

import { facilityStatusesTable } from '../src/facility-status/facilityStatus.table.js';
import { publisherTokensTable } from '../src/publisher-tokens/publisherTokens.table.js';
import { storeFacilities } from './fixtures/storeFacilities.js';
import { writeInputFile } from './fixtures/writeInputFile.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const storeList = async (...overrides) => (await storeFacilities(server.context, overrides)).ids;

const putStatus = (id, openStatus) =>
  server.requestAsPublisher('PUT', `/publisher/facilities/${id}/status`, { openStatus });

async function getStatuses(client = server) {
  return (await (await client.request('/facilities/status')).json()).statuses;
}

async function publishFile(json, ...options) {
  const filePath = await writeInputFile('status.json', JSON.stringify(json));
  return server.runCli(['publish', 'facility-status', filePath, ...options]);
}

describe('PUT /publisher/facilities/{id}/status', () => {
  it('shows at once on the replica that took the write', async () => {
    server.setNow('2026-07-01T09:00:00Z');
    const [facilityId] = await storeList({});
    await putStatus(facilityId, 'open');
    await getStatuses();
    await putStatus(facilityId, 'full');
    expect(await getStatuses()).toEqual([
      { facilityId, openStatus: 'full', updatedAt: '2026-07-01T09:00:00.000Z' },
    ]);
  });

  it('reaches another replica', async () => {
    const [facilityId] = await storeList({});
    const replica = await server.startReplica();
    await getStatuses(replica);
    await putStatus(facilityId, 'open');
    await expect.poll(() => getStatuses(replica)).toMatchObject([{ openStatus: 'open' }]);
  });

  it.each([0, 1])('applies to both shelter records of a site through record %i', async (index) => {
    const ids = await storeList(
      { type: 'shelter' },
      { type: 'emergency_shelter', name: '第１小学校', lat: 34.4205 },
      { type: 'aed' },
      { type: 'emergency_shelter', name: '隣の公園' },
      { type: 'emergency_shelter', lat: 34.43 },
    );
    await putStatus(ids[index], 'full');
    const statuses = await getStatuses();
    expect(statuses.map(({ facilityId }) => facilityId)).toEqual(ids.slice(0, 2).sort());
  });

  it('survives a pack build unless the facility is removed', async () => {
    const ids = await storeList({}, { name: '旧庁舎' });
    await Promise.all(ids.map((id) => putStatus(id, 'open')));
    await storeList({ capacity: 80 });
    expect(await getStatuses()).toMatchObject([{ facilityId: ids[0], openStatus: 'open' }]);
  });

  it('records the publisher token', async () => {
    const { database } = server.context;
    const [facilityId] = await storeList({});
    const [token] = await database.select().from(publisherTokensTable);
    await putStatus(facilityId, 'open');
    expect(await database.select().from(facilityStatusesTable)).toMatchObject([
      { publisherTokenId: token.id },
    ]);
  });

  it('answers 404 for an unknown id', async () => {
    expect((await putStatus('f_0', 'open')).status).toBe(404);
  });

  it('answers 422 for an unknown status', async () => {
    const [facilityId] = await storeList({});
    expect((await putStatus(facilityId, 'busy')).status).toBe(422);
  });
});

describe('publish facility-status', () => {
  it('publishes a single change', async () => {
    const [facilityId] = await storeList({});
    await publishFile({ facilityId, openStatus: 'closed' });
    expect(await getStatuses()).toMatchObject([{ facilityId, openStatus: 'closed' }]);
  });

  it('prints the facility and stores nothing with --dry-run', async () => {
    const [facilityId] = await storeList({});
    const { stdout } = await publishFile(
      { statuses: [{ facilityId, openStatus: 'open' }] },
      '--dry-run',
    );
    expect(stdout).toContain('shelter\topen\t第1小学校');
    expect(await getStatuses()).toEqual([]);
  });

  it('stores nothing when the file gives one site two statuses', async () => {
    const [shelterId, siteId] = await storeList({}, { type: 'emergency_shelter' });
    const { stderr } = await publishFile([
      { facilityId: shelterId, openStatus: 'open' },
      { facilityId: siteId, openStatus: 'closed' },
    ]);
    expect(stderr).toContain('both openStatus "open" and "closed"');
    expect(await getStatuses()).toEqual([]);
  });
});
