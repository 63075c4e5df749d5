import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { writeInputFile } from './fixtures/writeInputFile.js';
import {
  createNoticeInput,
  EVACUATION_FIELDS,
  MESH_A,
  MESH_B,
  publishNotices,
} from './support/noticeFactories.js';
import { runCli } from './support/processes.js';
import { collectPushedIds, connectDevice } from './support/pushClient.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function publishFile(content: string | Buffer, ...options: string[]) {
  const filePath = await writeInputFile('notice.json', content);
  return server.runCli(['publish', 'notice', filePath, ...options]);
}

describe('publish notice', () => {
  it('pushes a file with a BOM to the clients of a running server', async () => {
    const device = await connectDevice(server);

    await publishFile(`\uFEFF${JSON.stringify(createNoticeInput())}`);

    expect(await collectPushedIds(server, device)).toEqual(['notice-1']);
  });

  it('with --dry-run prints the text, level, area and subscriber count, and stores nothing', async () => {
    await connectDevice(server, [MESH_A]);
    await connectDevice(server, [MESH_B]);
    const input = createNoticeInput({
      ...EVACUATION_FIELDS,
      title: '避難指示',
      body: '全員避難',
      areaName: '本町',
      meshCodes: [MESH_A],
    });

    const { stdout } = await publishFile(JSON.stringify(input), '--dry-run');

    expect(stdout.split('\n')).toEqual(
      expect.arrayContaining([
        'Level:       emergency (alert level 4)',
        'Title:       避難指示',
        'Body:        全員避難',
        'Area:        本町',
        'Meshes:      52382235',
        'Subscribers: 1',
        'Dry run: 1 notice would be published.',
      ]),
    );
    expect(await server.listNotices([MESH_A])).toEqual([]);
  });

  it('warns when expiresAt has already passed', async () => {
    const input = createNoticeInput({ expiresAt: '2020-01-01T09:00:00+09:00' });

    const { stderr } = await publishFile(JSON.stringify(input), '--dry-run');

    expect(stderr).toContain('warning: expiresAt 2020-01-01T00:00:00.000Z has passed');
  });

  it('resolves a relative path against the directory where npm was run', async () => {
    const { dataDirectory } = server.context.config;
    await writeFile(join(dataDirectory, 'notice.json'), JSON.stringify(createNoticeInput()));

    await runCli(['publish', 'notice', 'notice.json'], {
      ...server.getEnvironment(),
      INIT_CWD: dataDirectory,
    });

    expect(await server.listNotices()).toMatchObject([{ id: 'notice-1' }]);
  });

  it.each([
    ['notice.json: level: Invalid option', JSON.stringify(createNoticeInput({ level: 'high' }))],
    ['notice.json is not valid UTF-8 JSON', Buffer.from([0x22, 0x94, 0xf0, 0x93, 0xef, 0x22])],
  ])('fails with "%s"', async (expectedMessage, content) => {
    expect(await publishFile(content)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});

describe('notices list', () => {
  async function publishEachState() {
    server.setNow('2020-01-01T00:00:00Z');
    await publishNotices(
      server,
      { id: 'a', title: 'A' },
      { id: 'b', title: 'B', expiresAt: '2020-01-02T00:00:00Z' },
      { id: 'c', title: 'C' },
      { id: 'd', title: 'D', supersededNoticeId: 'c', isCancellation: true },
    );
  }

  it('shows the state of each notice and the token that published it', async () => {
    await publishEachState();

    const { stdout } = await server.runCli(['notices', 'list']);

    expect(stdout.trim().split('\n').slice(1)).toEqual([
      'a\t2020-01-01T00:00:00.000Z\tactive\tgeneral\tinfo\ttest-publisher\tA',
      'b\t2020-01-01T00:00:00.000Z\texpired\tgeneral\tinfo\ttest-publisher\tB',
      'c\t2020-01-01T00:00:00.000Z\tsuperseded\tgeneral\tinfo\ttest-publisher\tC',
      'd\t2020-01-01T00:00:00.000Z\tcancellation\tgeneral\tinfo\ttest-publisher\tD',
    ]);
  });

  it('with --active shows only active notices', async () => {
    await publishEachState();

    const { stdout } = await server.runCli(['notices', 'list', '--active']);

    expect(stdout.match(/^\w+/gm)).toEqual(['id', 'a']);
  });
});

describe('notices cancel', () => {
  it('publishes a bilingual cancellation to the same meshes', async () => {
    await publishNotices(server, {
      ...EVACUATION_FIELDS,
      title: '避難指示',
      meshCodes: [MESH_A],
      isDrill: true,
      translations: {
        en: { title: 'Evacuation Instruction', body: 'Evacuate.', areaName: 'Honmachi' },
      },
    });

    await server.runCli(['notices', 'cancel', 'notice-1']);

    expect((await server.listNotices([MESH_A]))[1]).toMatchObject({
      category: 'evacuation',
      title: '【解除】避難指示',
      meshCodes: [MESH_A],
      alertLevel: null,
      supersededNoticeId: 'notice-1',
      isCancellation: true,
      isDrill: true,
      translations: { en: { title: 'Lifted: Evacuation Instruction' } },
    });
  });

  it('fails for an unknown id', async () => {
    expect(await server.runCli(['notices', 'cancel', 'unknown'])).toMatchObject({
      exitCode: 1,
      stderr: 'error: Notice "unknown" does not exist\n',
    });
  });
});
