import { japanmesh } from 'japanmesh';
import { describe, expect, it } from 'vitest';

import { listNotices } from '../src/notices/notices.repository.js';
import { cancelNotice } from '../src/notices/notices.service.js';
import { noticesTable } from '../src/notices/notices.table.js';
import { CLI_PUBLISHER } from '../src/publisher-tokens/publisher.js';
import { writeInputFile } from './fixtures/writeInputFile.js';
import { setUpTestServer } from './support/testServer.js';

const MESH_CODE = '52382235';
const OTHER_MESH_CODE = '52382236';

const server = setUpTestServer();

function putCells(minute, cells) {
  const observedAt = new Date(Date.UTC(2026, 6, 1, 0, minute)).toISOString();
  return server.requestAsPublisher('PUT', '/publisher/sediment-risk', { observedAt, cells });
}

async function putLevel(minute, alertLevel, meshCode = MESH_CODE) {
  const response = await putCells(minute, [{ meshCode, alertLevel }]);
  expect(response.status).toBe(200);
  return response.json();
}

async function putLowerLevelForAnHour(alertLevel, meshCode = MESH_CODE) {
  await putLevel(10, alertLevel, meshCode);
  return putLevel(70, alertLevel, meshCode);
}

const listMeshNotices = () => server.listNotices([MESH_CODE]);
const getLastNotice = async () => (await listMeshNotices()).at(-1);

async function raiseAlert(alertLevel = 4) {
  await putLevel(0, alertLevel);
  return getLastNotice();
}

describe('PUT /publisher/sediment-risk', () => {
  it('publishes an alert in both languages to the mesh only', async () => {
    expect(await raiseAlert()).toMatchObject({
      category: 'sediment_alert',
      level: 'emergency',
      alertLevel: 4,
      hazardTypes: ['sediment'],
      meshCodes: [MESH_CODE],
      title: '土砂災害の危険（レベル4相当）',
      translations: { en: { title: 'Landslide danger (equivalent to Level 4)' } },
    });
  });

  it('derives the id from the reading, so that a replay after a restore repeats it', async () => {
    expect((await raiseAlert()).id).toBe('sediment-52382235-2026-07-01T00:00:00.000Z');
  });

  it('uses the cell as the area', async () => {
    const [southWest, , northEast] = (await raiseAlert()).areaGeo.coordinates[0];
    expect([...southWest, ...northEast].map((value) => value.toFixed(4))).toEqual([
      '138.3125',
      '34.8583',
      '138.3250',
      '34.8667',
    ]);
  });

  it("supersedes the mesh's previous alert when the level rises", async () => {
    const alert = await raiseAlert(3);
    await putLevel(10, 5);
    expect(await getLastNotice()).toMatchObject({ alertLevel: 5, supersededNoticeId: alert.id });
  });

  it('alerts once while the level oscillates for hours', async () => {
    for (const [index, alertLevel] of [4, 4, 3, 2, 4, 3, 4, 0, 4].entries()) {
      await putLevel(index * 30, alertLevel);
    }
    expect(await listMeshNotices()).toHaveLength(1);
  });

  it.each([
    [3, { alertLevel: 3, level: 'warning', isCancellation: false }],
    [2, { alertLevel: null, level: 'info', isCancellation: true }],
  ])('supersedes the alert after 60 minutes at level %i', async (alertLevel, expectedFields) => {
    const alert = await raiseAlert();
    await putLowerLevelForAnHour(alertLevel);
    expect(await getLastNotice()).toMatchObject({
      ...expectedFields,
      supersededNoticeId: alert.id,
    });
  });

  it('starts a new chain after a lift', async () => {
    await raiseAlert();
    await putLowerLevelForAnHour(0);
    await putLevel(80, 3);
    expect(await getLastNotice()).toMatchObject({ alertLevel: 3, supersededNoticeId: null });
  });

  it('leaves an absent mesh unchanged', async () => {
    const alert = await raiseAlert();
    await putLowerLevelForAnHour(0, OTHER_MESH_CODE);
    expect(await listMeshNotices()).toEqual([alert]);
  });

  it('ignores an older reading only for the mesh that has a newer one', async () => {
    await putLevel(10, 0);
    const response = await putCells(
      0,
      [MESH_CODE, OTHER_MESH_CODE].map((meshCode) => ({ meshCode, alertLevel: 4 })),
    );
    expect(await response.json()).toEqual({
      noticeIds: [expect.stringContaining(OTHER_MESH_CODE)],
      ignoredCellCount: 1,
    });
  });

  it('publishes one alert for concurrent uploads of one observation', async () => {
    await Promise.all(Array.from({ length: 8 }, () => putLevel(0, 4)));
    expect(await listMeshNotices()).toHaveLength(1);
  });

  it.each([
    [10, 200],
    [11, 422],
  ])('answers an observedAt %i minutes ahead with %i', async (minute, expectedStatus) => {
    server.setNow('2026-07-01T00:00:00Z');
    const response = await putCells(minute, [{ meshCode: MESH_CODE, alertLevel: 4 }]);
    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    { meshCode: MESH_CODE, alertLevel: 2 },
    { meshCode: '5238223', alertLevel: 4 },
    { meshCode: OTHER_MESH_CODE, alertLevel: 6 },
  ])('refuses the whole upload when it also holds %j', async (cell) => {
    expect((await putCells(0, [{ meshCode: MESH_CODE, alertLevel: 4 }, cell])).status).toBe(422);
    expect(await listMeshNotices()).toEqual([]);
  });

  it('records the publisher token', async () => {
    await raiseAlert();
    const notices = await listNotices(server.context.database, {
      now: new Date(),
      isActiveOnly: true,
    });
    expect(notices).toMatchObject([{ publisherName: 'test-publisher' }]);
  });

  it('alerts all 6,400 meshes of a prefecture-sized upload', async () => {
    const meshCodes = japanmesh.getCodes('5238', 1000);
    const response = await putCells(
      0,
      meshCodes.map((meshCode) => ({ meshCode, alertLevel: 3 })),
    );
    expect((await response.json()).noticeIds).toHaveLength(6400);
  });
});

describe('an alert that is no longer the head of its chain', () => {
  async function supersedeAlert(alert, fields) {
    const notice = { ...alert, id: 'by-officer', supersededNoticeId: alert.id, ...fields };
    expect((await server.requestAsPublisher('POST', '/publisher/notices', notice)).status).toBe(
      201,
    );
  }

  describe.each([
    ['cancelled', ({ id }) => cancelNotice(server.context, id, { publisher: CLI_PUBLISHER })],
    ['pruned', () => server.context.database.delete(noticesTable)],
  ])('when it was %s', (_, endAlert) => {
    it('is followed by a new chain when the level rises', async () => {
      await endAlert(await raiseAlert());
      await putLevel(10, 5);
      expect(await getLastNotice()).toMatchObject({ alertLevel: 5, supersededNoticeId: null });
    });

    it('is not lifted again', async () => {
      await endAlert(await raiseAlert());
      expect((await putLowerLevelForAnHour(0)).noticeIds).toEqual([]);
    });
  });

  it("is lifted through an officer's correction", async () => {
    await supersedeAlert(await raiseAlert(), { areaName: '山手町' });
    await putLowerLevelForAnHour(0);
    expect(await getLastNotice()).toMatchObject({
      isCancellation: true,
      supersededNoticeId: 'by-officer',
    });
  });

  it.each([{ category: 'evacuation' }, { meshCodes: [MESH_CODE, OTHER_MESH_CODE] }])(
    "does not lift an officer's successor with %j",
    async (fields) => {
      await supersedeAlert(await raiseAlert(), fields);
      expect((await putLowerLevelForAnHour(0)).noticeIds).toEqual([]);
    },
  );
});

describe('publish sediment-risk', () => {
  const CSV = `メッシュコード,警戒レベル\r\n${MESH_CODE},4\r\n`;

  async function publishFile(fileName, content, ...options) {
    return server.runCli([
      'publish',
      'sediment-risk',
      await writeInputFile(fileName, content),
      ...options,
    ]);
  }

  it.each([
    ['risk.csv', CSV],
    [
      'risk.json',
      JSON.stringify({
        observedAt: '2026-07-01T09:00:00+09:00',
        cells: [{ meshCode: MESH_CODE, alertLevel: 4 }],
      }),
    ],
  ])('publishes %s', async (fileName, content) => {
    await publishFile(fileName, content);
    expect(await listMeshNotices()).toMatchObject([{ alertLevel: 4 }]);
  });

  it('takes the observation time from --observed-at', async () => {
    await putLevel(10, 0);
    const { stdout } = await publishFile('risk.csv', CSV, '--observed-at', '2026/7/1 9:10');
    expect(stdout).toContain('1 ignored as not newer');
  });

  it('prints the alert and keeps the mesh state with --dry-run', async () => {
    const { stdout } = await publishFile('risk.csv', CSV, '--dry-run');
    expect(stdout).toContain('土砂災害の危険（レベル4相当）');
    expect(await raiseAlert(3)).toMatchObject({ alertLevel: 3, supersededNoticeId: null });
  });
});
