import { mkdir, mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { prunePacks } from './prunePacks.js';

const NOW = new Date('2027-06-01T00:00:00Z');

let dataDirectory: string;

beforeEach(async () => {
  dataDirectory = await mkdtemp(path.join(tmpdir(), 'shirube-test-'));
});
afterEach(() => rm(dataDirectory, { recursive: true }));

/** Publishes a pack for each day in turn, so the last one is in service. */
async function publishPacks(...days: string[]) {
  for (const day of days) {
    const version = `${day.replaceAll('-', '')}-00000000`;
    const json = JSON.stringify({ version, sizeBytes: 0, date: `${day}T00:00:00Z`, sha256: '' });
    await mkdir(path.join(dataDirectory, 'packs', version), { recursive: true });
    await writeFile(path.join(dataDirectory, 'packs', version, 'version.json'), json);
    await writeFile(path.join(dataDirectory, 'current.json'), json);
  }
}

it('deletes only the packs that were replaced more than 30 days ago', async () => {
  await publishPacks('2027-01-01', '2027-02-01', '2027-05-20');

  await prunePacks(dataDirectory, NOW);

  expect(await readdir(path.join(dataDirectory, 'packs'))).toEqual([
    '20270201-00000000',
    '20270520-00000000',
  ]);
});

it('keeps the pack in service when another has a later date', async () => {
  await publishPacks('2027-02-01', '2027-01-01');

  expect(await prunePacks(dataDirectory, NOW)).toBe(0);
});

it.each([
  ['2027-05-30T00:00:00Z', []],
  ['2027-05-31T23:00:00Z', ['build']],
])('leaves of a build last written at %s: %j', async (modifiedAt, expectedNames) => {
  const stagingDirectory = path.join(dataDirectory, 'staging', 'build');
  await mkdir(stagingDirectory, { recursive: true });
  await utimes(stagingDirectory, new Date(modifiedAt), new Date(modifiedAt));

  await prunePacks(dataDirectory, NOW);

  expect(await readdir(path.dirname(stagingDirectory))).toEqual(expectedNames);
});

it('deletes nothing before the first build', async () => {
  expect(await prunePacks(dataDirectory, NOW)).toBe(0);
});
