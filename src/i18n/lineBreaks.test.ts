import { joinJapanesePhrases, joinMeasurements } from './lineBreaks';

/** Shows a word joiner as "+" and a no-break space as "_". */
function revealJoiners(text: string) {
  return text.replaceAll('\u2060', '+').replaceAll('\u00a0', '_');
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

  it('joins only the ending of a phrase that is too long for a line', () => {
    expect(revealJoiners(joinJapanesePhrases('土砂災害特別警戒区域', 9))).toBe(
      '土砂災害特別警+戒+区+域',
    );
  });
});

describe('joinMeasurements', () => {
  it.each([
    ['Crosses 330 m of flood zone', 'Crosses 330_m of flood zone'],
    ['5.0–10.0 m', '5.0+–+10.0_m'],
    ['8:30〜17:15', '8:30+〜+17:15'],
    ['9:00～18:00', '9:00+～+18:00'],
    ['2 more', '2 more'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(revealJoiners(joinMeasurements(text))).toBe(expected);
  });
});
