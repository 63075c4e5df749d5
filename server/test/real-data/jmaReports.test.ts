import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { storeJmaAreaCodes } from '../fixtures/storeJmaAreaCodes.js';
import { setUpTestServer } from '../support/testServer.js';
import { REAL_DATA_DIRECTORY } from './realDataDirectory.js';

const server = setUpTestServer();

const readReportFile = (fileName) =>
  readFileSync(join(REAL_DATA_DIRECTORY, 'jma-reports', fileName), 'utf8');

const expectedReports = JSON.parse(readReportFile('expected.json')).files;
const isSupported = ({ type }) => type >= 'VPWW55' && type <= 'VPWW61';

const postReport = ({ file }) =>
  server.requestAsPublisher(
    'POST',
    '/publisher/jma-reports',
    readReportFile(file),
    'application/xml',
  );

it.each(expectedReports.filter(isSupported))(
  'publishes each warning in force in $file under its own name',
  async (report) => {
    await storeJmaAreaCodes(
      server.context,
      report.kinds.map((kind) => kind.first_area),
    );
    const { outcome, notices } = await (await postReport(report)).json();
    expect(outcome).toBe('applied');
    expect(notices.map(({ title }) => title)).toEqual(
      report.kinds.filter(({ code, status }) => code && status !== '解除').map(({ name }) => name),
    );
  },
);

it.each(expectedReports.filter((report) => !isSupported(report)))(
  'refuses $type by name',
  async (report) => {
    const response = await postReport(report);
    expect(response.status).toBe(422);
    expect((await response.json()).error.message).toContain(report.control_title);
  },
);

describe('the Fukui reports', () => {
  const reports = expectedReports.filter(({ file }) => file.includes('fukui'));

  async function postReports(indexes) {
    await storeJmaAreaCodes(server.context, ['1820100']);
    for (const index of indexes) expect((await postReport(reports[index])).status).toBe(200);
    return server.listNotices();
  }

  it('give level 5, level 4 and a lift, each superseding the last', async () => {
    const notices = await postReports([0, 1, 2]);
    expect(notices).toMatchObject([
      { alertLevel: 5, supersededNoticeId: null },
      { alertLevel: 4, supersededNoticeId: notices[0].id },
      { isCancellation: true, supersededNoticeId: notices[1].id },
    ]);
  });

  it.each([
    [0, 1, 2],
    [0, 2, 1],
    [1, 0, 2],
    [1, 2, 0],
    [2, 0, 1],
    [2, 1, 0],
  ])('add nothing when replayed in the order %i, %i, %i', async (...indexes) => {
    expect(await postReports([0, 1, 2, ...indexes])).toHaveLength(3);
  });
});
