import { joinJapanesePhrases, joinLastWords, joinMeasurements } from './lineBreaks';

/** Shows a word joiner as "+" and a no-break space as "_". */
function revealJoiners(text: string) {
  return text.replaceAll('\u2060', '+').replaceAll('\u00a0', '_');
}

/** Shows "|" between two letters that no word joiner connects. */
function revealBreaks(text: string) {
  return text.replace(/(?<=[\p{L}\d])(?=[\p{L}\d])/gu, '|').replaceAll('\u2060', '');
}

describe('joinJapanesePhrases', () => {
  it.each([
    ['joins the letters of each phrase', '直ちに安全確保！', '直+ち+に安+全+確+保！'],
    ['joins a number to its counter', '2階へ', '2+階+へ'],
    ['allows a break at a middle dot', '本町・栄町', '本+町・栄+町'],
    ['leaves Latin text alone', 'AED 8:30', 'AED 8:30'],
    ['keeps a surrogate pair whole', '𠮷田', '𠮷田'],
    ['keeps a variation selector beside its letter', '葛\u{e0100}飾', '葛\u{e0100}飾'],
    ['accepts an empty string', '', ''],
  ])('%s', (_name, text, expected) => {
    expect(revealJoiners(joinJapanesePhrases(text, 10))).toBe(expected);
  });

  it.each([
    ['指定されて|いません。', 9],
    ['保存|できません|でした。', 9],
    ['保存できませんでした。', 18],
    ['オフライン|データを', 8],
    ['土砂|災害|特別|警戒|区域', 9],
    ['土砂災害特別警戒区域', 18],
    ['家屋倒壊等|氾濫想定区域', 9],
    ['ほか2件', 9],
    ['本町一丁目から|六丁目', 9],
    ['支援複合センター「うみかぜプラザ」多目的ホール', 18],
    ['危険な|場所から|全員避難', 9],
    ['みなも市立|第一小学校|体育館', 18],
    ['みなも市|青葉台|三丁目|2番3号', 9],
    ['みなも市立|総合福祉会館ふれあい|交流|センター|多目的|ホール', 18],
  ])('allows the breaks %s on a line of %i letters', (expected, lineLength) => {
    const text = expected.replaceAll('|', '');

    expect(revealBreaks(joinJapanesePhrases(text, lineLength))).toBe(expected);
  });

  it('joins only the ending of a word that is too long for a line', () => {
    expect(revealJoiners(joinJapanesePhrases('インフォメーション', 8))).toBe(
      'インフォメー+シ+ョ+ン',
    );
  });
});

describe('joinMeasurements', () => {
  it.each([
    ['Crosses 330 m of flood zone', 'Crosses 330_m of flood zone'],
    ['5.0–10.0 m', '5.0+–+10.0_m'],
    ['8:30〜17:15', '8:30+〜+17:15'],
    ['9:00～18:00', '9:00+～+18:00'],
    ['Seismic intensity 6 lower', 'Seismic intensity 6_lower'],
    ['2 more', '2 more'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(revealJoiners(joinMeasurements(text))).toBe(expected);
  });
});

describe('joinLastWords', () => {
  it.each([
    ['Leave the area now', 'Leave the area_now'],
    ['Evacuate', 'Evacuate'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(revealJoiners(joinLastWords(text))).toBe(expected);
  });
});
