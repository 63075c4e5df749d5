import { beforeEach, describe, expect, it } from 'vitest';

import { cancelNotice } from '../src/notices/notices.service.js';
import { noticesTable } from '../src/notices/notices.table.js';
import { CLI_PUBLISHER } from '../src/publisher-tokens/publisher.js';
import { createJmaReport } from './fixtures/createJmaReport.js';
import { storeJmaAreaCodes } from './fixtures/storeJmaAreaCodes.js';
import { writeInputFile } from './fixtures/writeInputFile.js';
import { setUpTestServer } from './support/testServer.js';

const AREA_CODE = '0199900';
const OTHER_AREA_CODE = '0199800';

const server = setUpTestServer();

function postReport(options) {
  return server.requestAsPublisher(
    'POST',
    '/publisher/jma-reports',
    createJmaReport(options),
    'application/xml',
  );
}

/** Reports `kinds` for the city's area and returns the notices that this publishes. */
async function reportKinds(minute, kinds, options = {}) {
  const response = await postReport({
    minute,
    kindsByAreaCode: { [AREA_CODE]: kinds },
    ...options,
  });
  expect(response.status).toBe(200);
  return (await response.json()).notices;
}

const withdrawReport = (minute, options = {}) =>
  reportKinds(minute, [], { infoType: '取消', ...options });

beforeEach(() => storeJmaAreaCodes(server.context, [AREA_CODE]));

describe('POST /publisher/jma-reports', () => {
  it('publishes a city-wide weather notice in both languages', async () => {
    await reportKinds(0, [['03']]);
    expect(await server.listNotices()).toMatchObject([
      {
        category: 'weather',
        title: 'レベル３大雨警報',
        body: expect.stringContaining(
          'みなも市にレベル３大雨警報を発表しました（7月1日 9:00時点）',
        ),
        areaName: 'みなも市',
        translations: { en: { title: 'Level 3 Heavy Rain Warning', areaName: 'Minamo' } },
      },
    ]);
  });

  it('derives the id from the report, so that a replay after a restore repeats it', async () => {
    expect(await reportKinds(0, [['03']])).toMatchObject([
      { id: 'jma-0199900-heavy_rain-2026-07-01T00:00:00.000Z' },
    ]);
  });

  it.each([
    ['大雨', '10', 'レベル２大雨注意報', 'advisory', 2],
    ['大雨', '03', 'レベル３大雨警報', 'warning', 3],
    ['大雨', '43', 'レベル４大雨危険警報', 'emergency', 4],
    ['大雨', '33', 'レベル５大雨特別警報', 'emergency', 5],
    ['土砂', '29', 'レベル２土砂災害注意報', 'advisory', 2],
    ['土砂', '09', 'レベル３土砂災害警報', 'warning', 3],
    ['土砂', '49', 'レベル４土砂災害危険警報', 'emergency', 4],
    ['土砂', '39', 'レベル５土砂災害特別警報', 'emergency', 5],
    ['高潮', '19', 'レベル２高潮注意報', 'advisory', 2],
    ['高潮', '08', 'レベル３高潮警報', 'warning', 3],
    ['高潮', '48', 'レベル４高潮危険警報', 'emergency', 4],
    ['高潮', '38', 'レベル５高潮特別警報', 'emergency', 5],
    ['暴風', '15', '強風注意報', 'advisory', null],
    ['暴風', '05', '暴風警報', 'warning', null],
    ['暴風', '35', '暴風特別警報', 'emergency', null],
    ['暴風', '13', '風雪注意報', 'advisory', null],
    ['暴風', '02', '暴風雪警報', 'warning', null],
    ['暴風', '32', '暴風雪特別警報', 'emergency', null],
    ['波浪', '16', '波浪注意報', 'advisory', null],
    ['波浪', '07', '波浪警報', 'warning', null],
    ['波浪', '37', '波浪特別警報', 'emergency', null],
    ['大雪', '12', '大雪注意報', 'advisory', null],
    ['大雪', '06', '大雪警報', 'warning', null],
    ['大雪', '36', '大雪特別警報', 'emergency', null],
    ['その他注意報', '14', '雷注意報', 'advisory', null],
  ])('publishes %s code %s as %s', async (subject, code, title, level, alertLevel) => {
    expect(await reportKinds(0, [[code]], { subject })).toMatchObject([
      { title, level, alertLevel },
    ]);
  });

  it.each([
    ['an upgrade', [['43']], { title: 'レベル４大雨危険警報に切り替え', alertLevel: 4 }],
    ['a missed upgrade', [['33', '継続']], { alertLevel: 5 }],
    ['a downgrade', [['10', '警報から注意報']], { alertLevel: 2, isCancellation: false }],
    ['a lift', [['03', '解除']], { title: '【解除】レベル３大雨警報', isCancellation: true }],
    ['a missed lift', [], { isCancellation: true }],
  ])('supersedes a warning after %s', async (_, kinds, expectedFields) => {
    const [warning] = await reportKinds(0, [['03']]);
    expect(await reportKinds(10, kinds)).toMatchObject([
      { ...expectedFields, supersededNoticeId: warning.id },
    ]);
  });

  it.each([
    ['an unchanged level', 20, [['03', '発表']], {}],
    ['a repeated time', 10, [['33']], {}],
    ['an older report', 9, [['33']], {}],
    ['a drill', 20, [['33']], { status: '訓練' }],
    ['a test', 20, [['33']], { status: '試験' }],
    ['another area', 20, [], { kindsByAreaCode: { [OTHER_AREA_CODE]: [['33']] } }],
  ])('publishes nothing for %s', async (_, minute, kinds, options) => {
    await reportKinds(10, [['03']]);
    expect(await reportKinds(minute, kinds, options)).toEqual([]);
  });

  it('ignores a warning that arrives after its lift', async () => {
    await reportKinds(10, [['03', '解除']]);
    expect(await reportKinds(0, [['03']])).toEqual([]);
  });

  it('keeps the families of one report apart', async () => {
    const options = { subject: 'その他注意報' };
    await reportKinds(0, [['14'], ['20']], options);
    expect(await reportKinds(10, [['14', '継続']], options)).toMatchObject([
      { title: '【解除】濃霧注意報' },
    ]);
  });

  it('keeps report types with the same time apart', async () => {
    await reportKinds(0, [['03']]);
    expect(await reportKinds(0, [['09']], { subject: '土砂' })).toMatchObject([
      { title: 'レベル３土砂災害警報', supersededNoticeId: null },
    ]);
  });

  it("keeps a city's areas apart", async () => {
    await storeJmaAreaCodes(server.context, [AREA_CODE, OTHER_AREA_CODE]);
    await postReport({ kindsByAreaCode: { [AREA_CODE]: [['03']], [OTHER_AREA_CODE]: [['10']] } });
    expect(await server.listNotices()).toMatchObject([{ alertLevel: 3 }, { alertLevel: 2 }]);
  });

  it('refuses an unknown code instead of lifting the warning', async () => {
    await reportKinds(0, [['03']]);
    const response = await postReport({ minute: 10, kindsByAreaCode: { [AREA_CODE]: [['99']] } });
    expect((await response.json()).error.code).toBe('unknown_warning_code');
  });

  it('refuses a report from the future', async () => {
    server.setNow('2026-07-01T00:00:00Z');
    const response = await postReport({ minute: 11, kindsByAreaCode: { [AREA_CODE]: [] } });
    expect((await response.json()).error.code).toBe('time_in_future');
  });

  it('refuses reports while the city has no jmaAreaCodes', async () => {
    await storeJmaAreaCodes(server.context, []);
    const response = await postReport({ kindsByAreaCode: { [AREA_CODE]: [] } });
    expect((await response.json()).error.code).toBe('no_area_codes');
  });
});

describe('a withdrawal', () => {
  it.each([
    ['names the area', {}],
    ['has no Body', { kindsByAreaCode: {} }],
  ])('that %s supersedes the warning without lifting it', async (_, options) => {
    const [warning] = await reportKinds(0, [['43']]);
    expect(await withdrawReport(10, options)).toMatchObject([
      {
        title: '【発表取消】レベル４大雨危険警報',
        isCancellation: false,
        alertLevel: null,
        supersededNoticeId: warning.id,
      },
    ]);
  });

  it('from another office changes nothing', async () => {
    await reportKinds(0, [['43']]);
    expect(await withdrawReport(10, { office: '別の気象台', kindsByAreaCode: {} })).toEqual([]);
  });

  it('is published once', async () => {
    await reportKinds(0, [['43']]);
    await withdrawReport(10);
    expect(await withdrawReport(20)).toEqual([]);
  });

  it.each([
    [[['43', '継続']], { alertLevel: 4 }],
    [[], { isCancellation: true }],
  ])('is superseded by a next report of %j', async (kinds, expectedFields) => {
    await reportKinds(0, [['43']]);
    const [withdrawal] = await withdrawReport(10);
    expect(await reportKinds(20, kinds)).toMatchObject([
      { ...expectedFields, supersededNoticeId: withdrawal.id },
    ]);
  });
});

describe.each([
  [
    'cancelled by an officer',
    ({ id }) => cancelNotice(server.context, id, { publisher: CLI_PUBLISHER }),
  ],
  ['pruned', () => server.context.database.delete(noticesTable)],
])('a warning whose notice was %s', (_, endNotice) => {
  it.each([
    ['stays silent at the same level', [['03']], []],
    ['is not lifted again', [['03', '解除']], []],
    ['starts a new chain at an upgrade', [['43']], [{ alertLevel: 4, supersededNoticeId: null }]],
  ])('%s', async (_, kinds, expectedNotices) => {
    const [warning] = await reportKinds(0, [['03']]);
    await endNotice(warning);
    expect(await reportKinds(10, kinds)).toMatchObject(expectedNotices);
  });
});

describe('publish jma-report', () => {
  it.each([
    [[], 1],
    [['--dry-run'], 0],
  ])('with options %j prints the warning and stores %i notices', async (options, expectedCount) => {
    const xml = createJmaReport({ kindsByAreaCode: { [AREA_CODE]: [['03']] } });
    const filePath = await writeInputFile('report.xml', xml);
    const { stdout } = await server.runCli(['publish', 'jma-report', filePath, ...options]);
    expect(stdout).toContain('レベル３大雨警報');
    expect(await server.listNotices()).toHaveLength(expectedCount);
  });
});
