import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createWorkbook } from '../../test/fixtures/createWorkbook.js';
import {
  createSource,
  HEADER,
  importLines,
  importRow,
  ROW,
} from '../../test/fixtures/importFacilityList.js';
import { writeInputFile } from '../../test/fixtures/writeInputFile.js';
import { facilitySchema } from './facilities.schemas.js';
import { readFacilitySources } from './readFacilitySources.js';

describe('facility fields', () => {
  it.each([
    [{ 名称_カナ: 'ﾀﾞｲｲﾁ' }, { nameKana: 'ダイイチ' }],
    [{ 住所: '本町1-1', 方書: '北校舎' }, { address: '本町1-1 北校舎' }],
    [{ 所在地_連結表記: '', 所在地_町字: '本町', 所在地_番地以下: '1' }, { address: '本町1' }],
    [{ 想定収容人数: '1,200人' }, { capacity: 1200, notes: '' }],
    [{ 収容人数: '0', '収容人数（一時）': '40' }, { capacity: 40 }],
    [{ 収容人数: '屋内20人\n屋外90人' }, { capacity: null, notes: '収容人数：屋内20人 屋外90人' }],
    [{ 備考: 'ペット可\n駐車場なし', 電話番号: '-' }, { notes: 'ペット可\n駐車場なし' }],
    [{ 備考: '避難ビル（３階会議\n室）' }, { notes: '避難ビル（３階会議室）' }],
    [{ '備考（設置台数）': '2' }, { notes: '設置台数：2' }],
    [{ 受入対象者: '妊産婦' }, { isRestricted: true, conditions: '受入対象者：妊産婦' }],
    [{ 受入対象者: '制限なし' }, { isRestricted: false, conditions: '' }],
    [{ 避難種別: '福祉避難所' }, { isRestricted: true }],
    [{ 種別: '二次避難所（福祉 避難所）' }, { isRestricted: true }],
    [{ 種別: '福祉' }, { isRestricted: true }],
    [{ 種別: '福祉避難所', 受入対象者: '特になし' }, { isRestricted: true }],
    [{ 種別: '指定避難所・福祉避難所' }, { isRestricted: false }],
    [{ 施設種別: '社会福祉施設' }, { isRestricted: false }],
    [{ 受入対象者: '0' }, { isRestricted: false }],
  ])('reads %j as %j', async (cells, expectedFields) => {
    expect(await importRow(cells)).toMatchObject(expectedFields);
  });

  it('reads the days and hours of an AED', async () => {
    const cells = { 利用可能曜日: '土日', 開始時間: '9:00', 終了時間: '17:00' };
    expect((await importRow(cells, { type: 'aed' })).aedHours).toBe('土日 9:00～17:00');
  });

  it('produces a valid facility from any text in the optional columns', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.string({ unit: fc.constantFrom(...'19,.人(）○㎡階以上:\n') }),
    );
    const cells = fc.record({
      洪水: text,
      災害区分: text,
      収容人数: text,
      開始時間: text,
      備考: text,
    });
    const importedSchema = facilitySchema.omit({ id: true, openStatus: true, updatedAt: true });
    await fc.assert(
      fc.asyncProperty(cells, async (cellsByHeader) => {
        expect(
          importedSchema.safeParse(await importRow(cellsByHeader, { type: 'aed' })).error,
        ).toBeUndefined();
      }),
      { seed: 7 },
    );
  });
});

describe('rejected rows', () => {
  it.each([
    [',34.42,138.03', 'name is missing'],
    ['港,,138.03', '港: latitude is missing'],
    ['港,138.03,34.42', '港: latitude 138.03 and longitude 34.42 are swapped'],
    ['港,0,0', '港: latitude 0 is out of range (20 to 46)'],
    ['港,34.42,1380.3', '港: longitude 1380.3 is out of range (122 to 154)'],
    [
      '港,34度25分,138',
      '港: latitude "34度25分" is not a number in decimal degrees with a decimal point',
    ],
    [
      '港,34,138,03',
      '港: the row has 4 fields but the header has 3; quote any value that contains the delimiter',
    ],
  ])('rejects %s by row number', async (line, reason) => {
    const { rejectedRows } = await importLines([HEADER, ROW, line]);
    expect(rejectedRows).toEqual([{ fileName: 'list.csv', rowNumber: 3, reason }]);
  });

  it('accepts full-width coordinates', async () => {
    const { facilities } = await importLines([HEADER, '港,３４．４２,１３８．０３']);
    expect(facilities).toMatchObject([{ lat: 34.42, lon: 138.03 }]);
  });

  it('accepts a distant facility with a warning', async () => {
    expect(await importLines([HEADER, ROW, ROW, '山の家,36.42,138.03'])).toMatchObject({
      acceptedRowCount: 3,
      warnings: [expect.stringContaining('row 4: 山の家: 222 km')],
    });
  });

  it('fails for a file with no usable row', async () => {
    await expect(importLines([HEADER, '港,,'])).rejects.toThrow(
      'list.csv: the file has no usable row; row 2',
    );
  });
});

describe('spreadsheet error values', () => {
  it.each([
    '#N/A',
    '#REF!',
    '#VALUE!',
    '#DIV/0!',
    '#NAME?',
    '#SPILL!',
    '＃Ｎ／Ａ',
    '####',
    'Err:502',
  ])('rejects the name %s', async (name) => {
    const { rejectedRows } = await importLines([HEADER, ROW, `${name},34.5,138.03`]);
    expect(rejectedRows).toMatchObject([
      { rowNumber: 3, reason: `name "${name}" is a spreadsheet error value` },
    ]);
  });

  it.each(['住所', 'フリガナ', '備考', '収容人数', '利用条件', '洪水'])(
    'reads one under %s as empty, with a warning',
    async (header) => {
      expect(await importRow({ [header]: '#N/A' })).toEqual({
        ...(await importRow({ [header]: '' })),
        warnings: [
          `list.csv row 2: 第1小学校: "#N/A" in column "${header}" is a spreadsheet error value; it is read as empty`,
        ],
      });
    },
  );

  it.each([
    ['受入対象者', {}],
    ['福祉避難所', {}],
    ['種別', {}],
    ['浸水時', { hazardExclusions: { flood: { column: '浸水時', substrings: ['使用不可'] } } }],
  ])('rejects a row with one in the restriction column %s', async (header, options) => {
    const { rejectedRows } = await importLines(
      [`${HEADER},${header}`, `${ROW},`, '第2小学校,34.5,138.03,#N/A'],
      options,
    );
    expect(rejectedRows).toMatchObject([
      {
        rowNumber: 3,
        reason: `第2小学校: "#N/A" in column "${header}" is a spreadsheet error value`,
      },
    ]);
  });

  it.each(['受入対象者', '福祉避難所', '洪水', '住所'])(
    'gives the same result for xlsx as for CSV with one under %s',
    async (header) => {
      const workbook = createWorkbook({
        一覧: [
          ['名称', '緯度', '経度', header],
          ['第1小学校', 34.42, 138.03, ''],
          ['第2小学校', 34.5, 138.03, { attributes: ' t="e"', result: '<v>#N/A</v>' }],
        ],
      });
      // The content decides the format, and the same file name keeps the messages comparable.
      const file = await writeInputFile('list.csv', workbook);

      expect(await readFacilitySources([{ file, type: 'shelter' }])).toEqual(
        await importLines([`${HEADER},${header}`, `${ROW},`, '第2小学校,34.5,138.03,#N/A']),
      );
    },
  );

  it('ignores one in a column that is not read', async () => {
    expect((await importRow({ 管理番号: '#REF!' })).warnings).toEqual([]);
  });

  it('accepts a name that only starts with #', async () => {
    const { facilities } = await importLines([HEADER, '#1倉庫,34.42,138.03']);
    expect(facilities).toMatchObject([{ name: '#1倉庫' }]);
  });
});

describe('ditto marks', () => {
  it.each(['〃', '同上', '（同上）', '″', '”', '上に同じ'])(
    'reads %s as the value above',
    async (mark) => {
      const header = `${HEADER},住所,洪水,設置位置`;
      const fullRow = `${ROW},本町1,○`;
      const dittoRow = Array(5).fill(mark).join(',');
      const importRows = (row: string) =>
        importLines([header, `${fullRow},1階`, `${row},2階`, `${row},3階`], { type: 'aed' });
      expect(await importRows(dittoRow)).toEqual(await importRows(fullRow));
    },
  );

  it.each([
    ['in the first row', ['〃,34.5,138.03', ROW], 2],
    ['below an empty row', [ROW, '', '〃,34.5,138.03'], 4],
    ['below an empty cell', [ROW, ',34.5,138.03', '〃,34.5,138.03'], 4],
    ['below a shifted row', [ROW, '港,北,34.5,138.03', '〃,34.5,138.03'], 4],
    ['with more text', [ROW, '〃 体育館,34.5,138.03'], 3],
    ['with a remark', [ROW, '同上（体育館）,34.5,138.03'], 3],
  ])('rejects a name that is a ditto mark %s', async (_, lines, rowNumber) => {
    const { rejectedRows } = await importLines([HEADER, ...lines]);
    expect(rejectedRows).toContainEqual({
      fileName: 'list.csv',
      rowNumber,
      reason: expect.stringMatching(/^name ".+" has an ambiguous ditto mark/),
    });
  });

  it('warns of an ambiguous ditto mark in an address', async () => {
    expect((await importRow({ 住所: '〃 2-3' })).warnings).toEqual([
      'list.csv row 2: 第1小学校: "〃 2-3" in column "住所" has an ambiguous ditto mark; write the value in full',
    ]);
  });

  it('accepts a name that contains 同上 inside a word', async () => {
    const { facilities } = await importLines([HEADER, '協同上町会館,34.42,138.03']);
    expect(facilities).toMatchObject([{ name: '協同上町会館' }]);
  });
});

describe('merging', () => {
  it.each([
    ['a name that differs in width and spacing', '第１　小学校,34.42,138.03', 1],
    ['the same name 99 m away', '第1小学校,34.42089,138.03', 1],
    ['the same name 101 m away', '第1小学校,34.42091,138.03', 2],
    ['another name at the same point', '第2小学校,34.42,138.03', 2],
  ])('counts the facilities for %s', async (_, line, expectedCount) => {
    expect((await importLines([HEADER, ROW, line])).facilities).toHaveLength(expectedCount);
  });

  it('keeps the types of one site apart', async () => {
    const source = await createSource([HEADER, ROW]);
    const { facilities } = await readFacilitySources([source, { ...source, type: 'aed' }]);
    expect(facilities.map(({ type }) => type)).toEqual(['shelter', 'aed']);
  });

  it('unites hazards and notes, and takes the first non-empty value of other fields', async () => {
    const { facilities } = await importLines([
      `${HEADER},洪水,地震,備考,住所,定員`,
      `${ROW},1,,体育館,,80`,
      `${ROW},,1,校庭,本町1,90`,
    ]);
    expect(facilities).toMatchObject([
      { hazards: ['flood', 'earthquake'], notes: '体育館\n校庭', address: '本町1', capacity: 80 },
    ]);
  });

  it('lists each AED location once', async () => {
    const lines = [`${HEADER},設置位置`, `${ROW},１階`, `${ROW},体育館`, `${ROW},1階`];
    expect((await importLines(lines, { type: 'aed' })).facilities[0].notes).toBe(
      '設置場所：１階、体育館',
    );
  });

  it('gives each AED location its hours where they differ', async () => {
    const lines = [`${HEADER},設置位置,利用可能時間`, `${ROW},職員室,平日`, `${ROW},正門,24時間`];
    expect((await importLines(lines, { type: 'aed' })).facilities[0].notes).toBe(
      '設置場所：職員室［平日］、正門［24時間］',
    );
  });

  it('shows which AED location the only stated hours belong to', async () => {
    const lines = [`${HEADER},設置位置,利用可能時間`, `${ROW},職員室,`, `${ROW},正門,24時間`];
    expect((await importLines(lines, { type: 'aed' })).facilities[0].notes).toBe(
      '設置場所：職員室、正門［24時間］',
    );
  });

  it('applies hazardExclusions to a hazard from another file', async () => {
    const hazardExclusions = { flood: { column: '浸水時', substrings: ['使えません'] } };
    const { facilities } = await readFacilitySources([
      await createSource([`${HEADER},浸水時`, `${ROW},浸水すると使えません`], { hazardExclusions }),
      await createSource([`${HEADER},洪水,地震`, `${ROW},1,1`]),
    ]);
    expect(facilities[0].hazards).toEqual(['earthquake']);
  });
});
