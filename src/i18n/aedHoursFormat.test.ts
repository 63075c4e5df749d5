import { formatAedHoursSummary, formatSpokenAedHours, translateAedHours } from './aedHoursFormat';

it.each([
  ['毎日 8:00～21:00', 'ja', '毎日 8:00～21:00'],
  ['毎日 8:00～21:00', 'en', 'Daily 8:00–21:00'],
  ['平日 8:30～17:15（祝日・年末年始を除く）', 'ja', '平日 8:30～17:15※'],
  ['平日 8:30～17:15（祝日・年末年始を除く）', 'en', 'Weekdays 8:30–17:15*'],
  ['月～土 9:00～21:00（友引を除く）', 'en', 'Mon–Sat 9:00–21:00*'],
  ['毎日（休館日（第３土曜日、年末年始））', 'en', 'Daily*'],
  ['休館日（毎週火曜日）', 'ja', '休館日（毎週火曜日）'],
  ['休館日（毎週火曜日）', 'en', 'Closed Tue'],
  ['9時～日没', 'ja', '9時～日没'],
  ['9時～日没', 'en', 'See details for hours'],
] as const)('summarises %s in %s', (aedHours, language, expectedText) => {
  expect(formatAedHoursSummary(aedHours, language)).toBe(expectedText);
});

describe.each([
  '土日（利用不可）',
  '月曜日（休館日）',
  '12:00～13:00（昼休み）',
  '毎日 8:30～21:30（利用不可）',
  '24時間（故障中）',
  '24時間（工事のため撤去、催事を除く）',
  '毎日 24時間（休館日（当面の間））',
  '毎日 9:00～17:00（毎週月曜日）',
  '平日 8:30～17:15（12:00～13:00）',
  '平日（改修工事のため閉鎖）',
  '12:00～13:00（除く）',
  '24時間（現在休止中。祝日を除く）',
  '9:00～17:00（月～金、祝日を除く）',
  '平日（祝日を除く）、土曜（第２を除く）',
])('%s, whose remark can change the meaning of the schedule', (aedHours) => {
  it('stays whole in a Japanese row', () => {
    expect(formatAedHoursSummary(aedHours, 'ja')).toBe(aedHours);
  });

  it('gives no hours in an English row', () => {
    expect(formatAedHoursSummary(aedHours, 'en')).toBe('See details for hours');
  });

  it('has no translation', () => {
    expect(translateAedHours(aedHours, 'en')).toBeNull();
  });
});

it('refers to the details when the whole text is too long for a Japanese row', () => {
  const aedHours = '毎日 8:30～17:15（ナイター時は～21：00。競輪非開催日は利用できない場合あり。）';

  expect(formatAedHoursSummary(aedHours, 'ja')).toBe('利用時間は詳細を参照');
});

it.each([
  ['毎日 24時間', null],
  ['毎日 24時間（祝日を除く）', 'Except public holidays'],
  ['毎日 24時間（友引を除く）', 'Exceptions apply: see the Japanese text'],
])('translates %s', (aedHours, remark) => {
  expect(translateAedHours(aedHours, 'en')).toEqual({ schedule: 'Daily, 24 hours', remark });
});

it('has no translation in Japanese', () => {
  expect(translateAedHours('毎日 24時間（祝日を除く）', 'ja')).toBeNull();
});

it('gives a screen reader the remark in place of the footnote mark', () => {
  expect(formatSpokenAedHours('平日 9:00～17:00（祝日を除く）', 'en')).toBe(
    'Weekdays 9:00–17:00, Except public holidays',
  );
});
