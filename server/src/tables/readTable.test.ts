import Encoding from 'encoding-japanese';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createWorkbook } from '../../test/fixtures/createWorkbook.js';
import { writeInputFile } from '../../test/fixtures/writeInputFile.js';
import { MAX_TABLE_FILE_BYTES, parseTable, readTable } from './readTable.js';

const COLUMNS = { name: ['名称', '施設名'], latitude: ['緯度', 'lat'] };
const CSV = '名称,緯度\n髙台ひろば①,34.42\n港ビル,34.41\n';
const TSV = CSV.replaceAll(',', '\t');

const parseContent = (content) => parseTable(Buffer.from(content), COLUMNS);

async function readValues(content) {
  const { rows, columnIndexes } = await parseContent(content);
  return rows.map(({ cells }) => [cells[columnIndexes.name], cells[columnIndexes.latitude]]);
}

describe('parseTable', () => {
  it.each([
    ['UTF-8', CSV],
    ['UTF-8 with a BOM', `\uFEFF${CSV}`],
    ['Shift_JIS', Encoding.convert(CSV, { from: 'UNICODE', to: 'SJIS', type: 'array' })],
    ['Unicode text from Excel', Buffer.from(`\uFEFF${TSV}`, 'utf16le')],
    ['tabs', TSV],
    ['tabs around empty cells', TSV.replaceAll('\t', '\t\t')],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['a sep= line', `sep=;\n${CSV.replaceAll(',', ';')}`],
    ['mixed line ends', CSV.replace('\n', '\r\n').replace('42\n', '42\r')],
    ['decomposed kana', CSV.normalize('NFD')],
    ['title rows', `避難所一覧\n\n作成日,令和8年4月1日\n${CSV}`],
    ['empty rows', `${CSV.replace('\n', '\n,\n　\n')},\n`],
    ['stray spaces', '名　称 , 緯度\n　髙台ひろば① , "34.42"\n港ビル,34.41 '],
    ['renamed and reordered columns', 'LAT,NO,施設名\n34.42,1,髙台ひろば①\n34.41,2,港ビル'],
    ['a unit in a header', CSV.replace('緯度', '"緯度\n（10進法）"')],
    [
      'xlsx',
      createWorkbook({
        一覧: [
          ['名称', '緯度'],
          ['髙台ひろば①', 34.42],
          ['港ビル', 34.41],
        ],
      }),
    ],
  ])('reads %s', async (_, content) => {
    expect(await readValues(content)).toEqual([
      ['髙台ひろば①', '34.42'],
      ['港ビル', '34.41'],
    ]);
  });

  it('reads tabs although the cells hold more commas', async () => {
    expect(await readValues('名称\t緯度\nA,B,C,D棟\t34.42')).toEqual([['A,B,C,D棟', '34.42']]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { rows } = await parseContent('一覧\n\n名称,緯度\n"本\n館",34\n\n別館,35');
    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it('counts the empty rows of a workbook', async () => {
    const workbook = createWorkbook({ 一覧: [[], ['名称', '緯度'], [], ['本館', 34]] });
    expect((await parseContent(workbook)).rows[0].rowNumber).toBe(4);
  });

  it.each(['#N/A', '#REF!', '#DIV/0!'])('reads the formula error %s as its text', async (error) => {
    const workbook = createWorkbook({
      一覧: [
        ['名称', '緯度'],
        ['本館', { attributes: ' t="e"', result: `<v>${error}</v>` }],
      ],
    });
    expect(await readValues(workbook)).toEqual([['本館', error]]);
  });

  it.each([
    { attributes: '', result: '' },
    { attributes: ' s="0"', result: '<v></v>' },
    { attributes: ' t="n"', result: '<v />' },
    { attributes: ' t="str"', result: '' },
    { attributes: ' cm="1"', result: '\n  <v/>\n' },
  ])('reads a formula with no saved result as #N/A: %j', async (formula) => {
    const workbook = createWorkbook({
      一覧: [
        ['名称', '緯度'],
        ['本館', formula],
      ],
    });
    expect(await readValues(workbook)).toEqual([['本館', '#N/A']]);
  });

  it('reads a formula whose result is empty text as empty', async () => {
    const workbook = createWorkbook({
      一覧: [
        ['名称', '緯度'],
        ['本館', { attributes: ' t="str"', result: '<v></v>' }],
      ],
    });
    expect(await readValues(workbook)).toEqual([['本館', '']]);
  });

  it('keeps workbook text that resembles the markup of an error cell', async () => {
    const workbook = createWorkbook({
      一覧: [
        ['名称', '緯度'],
        ['&lt;c t="e"&gt;', 34],
      ],
    });
    expect(await readValues(workbook)).toEqual([['<c t="e">', '34']]);
  });

  it('combines a header of two rows', async () => {
    const { headers } = await parseContent(
      '名称,位置,,災害種別,\n,緯度,経度,洪水,地震\n本館,34,138,1,',
    );
    expect(headers).toEqual(['名称', '緯度', '経度', '洪水', '地震']);
  });

  it('reads the first sheet with the required columns and reports the others', async () => {
    const workbook = createWorkbook({ 表紙: [['避難所']], 一覧: [['名称', '緯度']] });
    expect((await parseContent(workbook)).warnings).toEqual([
      'sheet "表紙" is not read; only "一覧" is',
    ]);
  });

  it('warns of a row with one field more than the others', async () => {
    const { warnings } = await parseContent('名称,緯度,人数,備考\n本館,34,80,\n別館,34,1,200,');
    expect(warnings).toEqual([
      'row 3: 5 fields where 4 are expected; check for an unquoted delimiter',
    ]);
  });

  it.each([
    [
      'a missing column',
      '一覧\n名称,住所\n本館,港1',
      'missing latitude column (a header such as "緯度"); headers found: "名称", "住所"',
    ],
    ['tied columns', '名称,緯度(度),緯度(分)\n本館,34,25', 'ambiguous latitude column'],
    ['an unclosed quote', '名称,緯度\n"本館,34\n"別館",35', /invalid CSV.*line 3/],
    ['an empty file', '', 'the file is empty'],
    ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'save it as .xlsx'],
    ['a truncated workbook', createWorkbook({ 一覧: [] }).subarray(0, 60), 'invalid xlsx'],
  ])('names the cause for %s', async (_, content, expectedMessage) => {
    await expect(parseContent(content)).rejects.toThrow(expectedMessage);
  });

  const workbook = createWorkbook({
    一覧: [
      ['名称', '緯度'],
      ['本館', 34],
    ],
  });
  const fragment = fc.constantFrom('名称', '緯度', ',', '\t', ';', '"', '\n', '\r', '\0', ' ', '3');

  it.each([
    ['random bytes', fc.uint8Array({ maxLength: 200 })],
    ['shuffled CSV syntax', fc.string({ unit: fragment, maxLength: 40, size: 'max' })],
    [
      'a workbook with a corrupt byte',
      fc
        .tuple(fc.nat(workbook.length - 1), fc.nat(255))
        .map(([index, byte]) => workbook.with(index, byte)),
    ],
  ])('returns a table or a TableError for %s', async (_, contentArbitrary) => {
    await fc.assert(
      fc.asyncProperty(contentArbitrary, async (content) => {
        const outcome = await parseContent(content).then(
          () => 'table',
          (error) => error.name,
        );
        expect(['table', 'TableError']).toContain(outcome);
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});

describe('readTable', () => {
  it('refuses a file over the size limit', async () => {
    const filePath = await writeInputFile('large.csv', Buffer.alloc(MAX_TABLE_FILE_BYTES + 1));
    await expect(readTable(filePath, COLUMNS)).rejects.toThrow('exceeds the limit of 20971520');
  });
});
