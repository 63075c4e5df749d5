import { createFacility } from '../../../test/factories/facility';
import { createPoint, TEST_POSITION } from '../../../test/factories/geo';
import { createFacilityIndex } from './facilityIndex';
import { searchFacilities } from './facilitySearch';
import { romanizeReading } from './romanization';

function searchIds(facilities, query) {
  return searchFacilities(createFacilityIndex(facilities), TEST_POSITION, query).map(
    ({ facility }) => facility.id,
  );
}

function isFound(fields, query) {
  return (
    searchIds([createFacility({ name: '施設', nameKana: '', address: '', ...fields })], query)
      .length === 1
  );
}

describe('searchFacilities', () => {
  it.each([
    ['焼津東小学校', '東小'],
    ['第５コミュニティ防災センター', '第5'],
    ['第5コミュニティ防災センター', '第５'],
    ['防災センター', 'せんたー'],
    ['防災センター', 'ｾﾝﾀｰ'],
    ['ＪＡ大井川', 'ja'],
    ['市役所　本館', '市役所本館'],
    ['緑ケ丘公園', '緑ヶ丘'],
    ['県立中央高等学校', '中央高校'],
    ['県立中央高等学校', '中央高等'],
    ['防災センタ－前', 'センター前'],
  ])('finds the name %s by %s', (name, query) => {
    expect(isFound({ name }, query)).toBe(true);
  });

  it.each([
    ['ヒガシショウガッコウ', 'ひがし'],
    ['ひがししょうがっこう', 'ヒガシ'],
    ['ﾋｶﾞｼｼﾖｳｶﾞﾂｺｳ', 'しょうがっこう'],
    ['ヒガシショウガッコウ', 'Higashi Shogakko'],
    ['ヒガシショウガッコウ', 'shougakkou'],
    ['ヒガシショウガッコウ', 'shōgakkō'],
    ['ヒガシショウガッコウ', 'higasisyôgakkô'],
    ['ヒガシショウガッコウ', 'ｈｉｇａｓｈｉ'],
    ['ヒガシショウガッコウ', 'higash'],
    ['オオシマタイイクカン', 'ohshima'],
    ['オオシマタイイクカン', 'ooshima'],
    ['ホンマチ', 'hommachi'],
    ['ホンマチ', 'hon-machi'],
    ['ハッチョウ', 'hatcho'],
    ['ヤイヅ', 'yaizu'],
    ['ヤイヅ', 'やいず'],
    ['モミジダイ', 'もみぢ'],
    ['キタコウトウガッコウ', 'きたこうこう'],
    ['キタコウトウガッコウ', 'kita koko'],
    ['シンエイ', 'shinei'],
    ['シンエイ', 'shin’ei'],
    ['サンノミヤ', 'sannomiya'],
    ['ミナミ', 'min'],
    ['タイイクカン', 'ikukan'],
    ['ミナモオオハシ', 'ohashi'],
  ])('finds the reading %s by %s', (nameKana, query) => {
    expect(isFound({ nameKana }, query)).toBe(true);
  });

  it.each([
    'ニクコミュニティボウサイセンター',
    'チュウオウコウエン',
    'シンヤチョウコウカイドウ',
    'ディスカバリーパーク',
    'ウェルシップヤイヅ',
    'ファミリーマート　エキマエテン',
    'ダイ５ブンダン',
    'シミンユウビンキョク',
    'コウエンイリグチ',
    'ＪＡオオイガワ',
  ])('finds %s by its displayed romanisation', (nameKana) => {
    expect(isFound({ nameKana }, romanizeReading(nameKana))).toBe(true);
  });

  it.each([
    ['本町2-16-32', '本町'],
    ['本町2-16-32', '本町２－１６'],
    ['本町2-16-32', '本町２ー１６'],
    ['本町2-16-32', '本町二丁目16番32号'],
    ['本町二丁目16番32号', '本町2-16-32'],
  ])('finds the address %s by %s', (address, query) => {
    expect(isFound({ address }, query)).toBe(true);
  });

  it('finds an AED by its type', () => {
    expect(isFound({ type: 'aed' }, 'AED')).toBe(true);
  });

  it.each(['', ' 　', '西', 'nishi', 'x', '.*', '東 公園'])('finds nothing for %j', (query) => {
    expect(searchIds([createFacility()], query)).toEqual([]);
  });

  it('matches one word in the name and another in the address', () => {
    expect(isFound({ name: '東小学校', address: '栄町5' }, '栄町　小学校')).toBe(true);
  });

  it('ranks a name match above a nearer address match', () => {
    const facilities = [
      createFacility({ id: 'address', address: '本町1', ...createPoint(100) }),
      createFacility({ id: 'name', name: '本町会館', ...createPoint(900) }),
    ];

    expect(searchIds(facilities, '本町')).toEqual(['name', 'address']);
  });

  it('returns at most 50 results', () => {
    const facilities = Array.from({ length: 51 }, (_, index) => createFacility({ id: `${index}` }));

    expect(searchIds(facilities, '小学校')).toHaveLength(50);
  });
});
