import { describe, expect, it } from 'vitest';

import { storeFacilities } from './fixtures/storeFacilities.js';
import { writeInputFile } from './fixtures/writeInputFile.js';
import { runCli } from './support/processes.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const storeList = (...overrides) => storeFacilities(server.context, overrides);

describe('facility ids', () => {
  it.each([
    ['a move of 490 m', { lat: 34.4244 }, true],
    ['full-width digits in the name', { name: '第１小学校' }, true],
    ['a move of 510 m', { lat: 34.4246 }, false],
    ['another name', { name: '第2小学校' }, false],
    ['another type', { type: 'aed' }, false],
  ])('after %s (%j), keeping the id is %s', async (_, change, isIdKept) => {
    const before = await storeList({});
    const after = await storeList(change);
    expect(after.ids[0] === before.ids[0]).toBe(isIdKept);
  });

  it('gives a stored id only to the nearer of two namesakes', async () => {
    const before = await storeList({});
    const after = await storeList({ lat: 34.423 }, { lat: 34.4201 });
    expect(after.ids.map((id) => id === before.ids[0])).toEqual([false, true]);
  });

  it('does not reuse the id of a removed facility', async () => {
    const before = await storeList({});
    await storeList();
    expect((await storeList({})).ids).not.toEqual(before.ids);
  });
});

describe('facility changes', () => {
  it('counts added, changed and removed facilities', async () => {
    await storeList({}, { name: '公民館' }, { name: '旧庁舎' });
    const update = await storeList(
      {},
      { name: '公民館', capacity: 80 },
      { name: '東館' },
      { name: '西館' },
    );
    expect(update).toMatchObject({ addedCount: 2, changedCount: 1, removedCount: 1 });
  });

  it('advances updatedAt only for a changed facility', async () => {
    server.setNow('2026-04-01T00:00:00Z');
    await storeList({}, { name: '公民館' });
    server.setNow('2026-05-01T00:00:00Z');
    const { facilities } = await storeList({}, { name: '公民館', hazards: [] });
    expect(facilities.map(({ updatedAt }) => updatedAt)).toEqual([
      '2026-04-01T00:00:00.000Z',
      '2026-05-01T00:00:00.000Z',
    ]);
  });
});

describe('facilities list', () => {
  it('prints each facility with its id', async () => {
    const { ids } = await storeList({});
    const { stdout } = await server.runCli(['facilities', 'list']);
    expect(stdout).toContain(`${ids[0]}\tshelter\tunknown\t第1小学校\t本町1-1`);
  });
});

describe('facilities validate, without a database', () => {
  const CSV = '名称,緯度,経度,標高\n港,34.4,138,2\n港,34.4,138,2\n丘,,138,30';

  async function validateContent(content, ...options) {
    const filePath = await writeInputFile('list.csv', content);
    return runCli(['facilities', 'validate', filePath, '--type', 'aed', ...options], {
      NODE_ENV: 'production',
    });
  }

  it('prints a readable report', async () => {
    expect((await validateContent(CSV)).stdout.trim().split('\n')).toEqual([
      'Accepted rows: 2',
      'Facilities after merging: 1',
      'Rejected rows: 1',
      '  row 4: 丘: latitude is missing',
      'Warnings: 0',
      'Columns not read: "標高"',
    ]);
  });

  it('prints JSON with --json', async () => {
    expect(JSON.parse((await validateContent(CSV, '--json')).stdout)).toEqual({
      acceptedRowCount: 2,
      facilities: [expect.objectContaining({ type: 'aed', name: '港' })],
      rejectedRows: [{ rowNumber: 4, reason: '丘: latitude is missing' }],
      warnings: [],
    });
  });

  it.each([
    ['名称,緯度\n港,34.4', /missing longitude column.*"名称", "緯度"/],
    ['名称,緯度,経度', /no usable row/],
  ])('fails for %j', async (content, expectedMessage) => {
    expect(await validateContent(content)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(expectedMessage),
    });
  });
});
