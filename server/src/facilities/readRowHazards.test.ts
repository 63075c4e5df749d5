import { expect, it } from 'vitest';

import { HEADER, importLines, importRow, ROW } from '../../test/fixtures/importFacilityList.js';

it.each([
  [
    { 災害種別_洪水: '1', '災害種別_崖崩れ、土石流及び地滑り': '○', 災害種別_地震: '' },
    ['flood', 'sediment'],
  ],
  [{ '災害種別（津波）': '可', 大規模な火事: '不可' }, ['tsunami']],
  [
    { 災害区分: '地震　崖崩れ・土石流及び地滑り、内水氾濫' },
    ['sediment', 'earthquake', 'inland_flood'],
  ],
  [{ 災害区分: '洪水（不可）、津波※1、地震' }, ['earthquake']],
  [{ '洪水（計画規模）': '○', '洪水（想定最大規模）': '×' }, []],
  [{ 洪水浸水想定区域: '○' }, []],
  [{ '洪水（浸水想定区域）': '○', '津波（浸水深）': '1' }, []],
  [{ '洪水（ｍ）': '1.0', '土砂（リスク）': '有' }, []],
  [{ 災害区分: '洪水・土砂災害を除く' }, []],
  [{ 災害区分: '洪水、津波以外' }, []],
  [{ 災害区分: '地震 ○ 洪水 ×' }, []],
  [{ 災害区分: '洪水 △' }, []],
  [{ 災害区分: '地震、洪水・津波（不可）' }, ['earthquake']],
  [{ 災害区分: '地震、風水害' }, ['earthquake']],
])('reads %j as %j', async (cells, expectedHazards) => {
  expect((await importRow(cells)).hazards).toEqual(expectedHazards);
});

it('names the hazard that a floor condition applies to', async () => {
  expect(await importRow({ 洪水: '２Ｆ以上', 地震: '可' })).toMatchObject({
    hazards: ['flood', 'earthquake'],
    conditions: '洪水：２Ｆ以上',
  });
});

it('applies a floor condition to each hazard that ・ joins to it', async () => {
  expect((await importRow({ 災害区分: '地震、洪水・津波（2階以上）' })).conditions).toBe(
    '洪水：2階以上\n津波：2階以上',
  );
});

it('reports a list of excepted hazards', async () => {
  expect((await importRow({ 災害区分: '洪水、津波以外' })).warnings).toEqual([
    expect.stringContaining('unrecognised value "洪水、津波以外"'),
  ]);
});

it('does not read the marks under a merged header about exposure as designations', async () => {
  const { facilities } = await importLines([
    `${HEADER},想定区域内,,対象災害,`,
    ',,,洪水,津波,地震,津波',
    `${ROW},○,,○,○`,
  ]);
  expect(facilities[0].hazards).toEqual(['earthquake', 'tsunami']);
});

it('reports a mark without a legend and does not count it', async () => {
  expect(await importRow({ 洪水: '△' })).toMatchObject({
    hazards: [],
    warnings: [
      'list.csv row 2: 第1小学校: unrecognised value "△" in column "洪水" is not counted as yes',
    ],
  });
});

it('reports a flag column that it cannot assign', async () => {
  expect((await importRow({ 風水害: '○' })).warnings).toEqual([
    expect.stringContaining('column "風水害" is not read'),
  ]);
});

it('keeps a storm surge designation in notes', async () => {
  expect((await importRow({ 高潮: '1' })).notes).toBe('その他の対応災害：高潮');
});

it('adds hazardColumns and hazards to the standard columns', async () => {
  const options = { hazardColumns: { flood: '風水害' }, hazards: ['tsunami'] };
  expect((await importRow({ 風水害: '○', 地震: '○' }, options)).hazards).toEqual([
    'flood',
    'earthquake',
    'tsunami',
  ]);
});

it('labels a conditionColumns value with its header', async () => {
  const facility = await importRow({ 浸水時: '屋上へ避難' }, { conditionColumns: ['浸水時'] });
  expect(facility.conditions).toBe('浸水時：屋上へ避難');
});

it.each([
  { hazardColumns: { flood: '水害' } },
  { conditionColumns: ['水害'] },
  { hazardExclusions: { flood: { column: '水害', substrings: ['不可'] } } },
])('fails when the file lacks the column of %j', async (options) => {
  await expect(importRow({}, options)).rejects.toThrow('names the column "水害"');
});
