import { romanizeReading } from './romanization';

describe('romanizeReading', () => {
  it.each([
    ['ヒガシショウガッコウ', 'Higashi Shogakko'],
    ['ちゅうおうこうえん', 'Chuo Koen'],
    ['ﾅｶﾐﾅﾄﾀﾜｰ', 'Nakaminato Tawa'],
    ['サンクコミュニティボウサイセンター', 'Sanku Komyuniti Bosai Senta'],
    ['ファミリーマート　エキマエテン', 'Famirimato Ekimaeten'],
    ['ＪＡオオイガワ', 'JA Oigawa'],
    ['ダイ５ブンダン', 'Dai 5 Bundan'],
    ['ヴィラ', 'Vira'],
    ['スポ-ツセンタ－', 'Supotsu Senta'],
    ['', ''],
  ])('spells %j as %j', (nameKana, expectedRomaji) => {
    expect(romanizeReading(nameKana)).toBe(expectedRomaji);
  });
});
