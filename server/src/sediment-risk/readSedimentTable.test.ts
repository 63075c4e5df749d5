import { describe, expect, it } from 'vitest';

import { writeInputFile } from '../../test/fixtures/writeInputFile.js';
import { readSedimentTable } from './readSedimentTable.js';

const readContent = async (content) => readSedimentTable(await writeInputFile('risk.csv', content));

describe('readSedimentTable', () => {
  it.each([
    'meshCode,alertLevel\n52382235,4',
    'mesh,level\n5.2382235E+07,4',
    'Level;Mesh Code\n4.0;52382235.0',
    '危険度一覧\n\n３次メッシュコード,警戒レベル\n５２３８－２２－３５,レベル４相当',
  ])('reads %j', async (content) => {
    expect((await readContent(content)).cells).toEqual([{ meshCode: '52382235', alertLevel: 4 }]);
  });

  it.each([
    '2026/7/1 9:00',
    '2026-07-01T09:00:00',
    '2026-07-01 09:00:00+09:00',
    '2026-07-01T00:00:00Z',
  ])('reads the time %s', async (text) => {
    const { observedAt } = await readContent(`mesh,level,観測日時\n52382235,4,${text}`);
    expect(observedAt).toBe('2026-07-01T00:00:00.000Z');
  });

  it.each([
    ['52382235,', 'row 2: alertLevel "" is not an integer from 0 to 5'],
    ['52382235,6', 'row 2: alertLevel "6"'],
    ['5.24E+07,4', 'row 2: meshCode "5.24E+07"'],
    ['52382235,4,01/07/2026 9:00', 'observedAt "01/07/2026 9:00" is not a time'],
    ['52382235,4,2026/7/1 9:00\n52382236,4,2026/7/1 9:10', 'a file holds one observation'],
    ['52382235,4,', 'column "日時" has no observedAt value'],
    ['', 'the file has 0 data rows'],
  ])('names the cause for the rows %j', async (rows, expectedMessage) => {
    await expect(readContent(`mesh,level,日時\n${rows}`)).rejects.toThrow(expectedMessage);
  });
});
