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
  '24時間（現在故障中・祝日を除く）',
  '24時間（撤去済、祝日を除く）',
  '24時間（使用中止、祝日を除く）',
  '24時間（休館日（故障中、月曜））',
  '24時間（夜間を除く）',
  '24時間（月・火・水・木・金を除く）',
  '24時間（平日 8:30～17:15）',
  '24時間（祝日 9:00～12:00）',
  '24時間（9:00～17:00、祝日を除く）',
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

it.each([
  '友引、1/1を除く',
  '第３水曜を除く',
  '土日、祝日、年末年始を除く',
  '12/29～1/3及び臨時休業日を除く。',
  '休館日（毎月第１・第３火曜日、年末年始、祝日）',
  '休場日（偶数月第３木曜日、年末年始）',
])('replaces the closed days %s with a footnote mark', (remark) => {
  expect(formatAedHoursSummary(`24時間（${remark}）`, 'en')).toBe('24 hours*');
});

describe.each([
  ['24時間（開館時間内）', '24 hours (during opening hours)'],
  ['毎日 24時間（学校開校時使用可）', 'Daily, 24 hours (while the school is open)'],
  ['毎日（体育館使用時使用可）', 'Daily (while the gym is in use)'],
  ['毎日 24時間（土曜日は17:00まで）', 'Daily, 24 hours (Sat until 17:00)'],
  ['24時間（平日を除く）', '24 hours (except weekdays)'],
  ['24時間（月～金を除く）', '24 hours (except Mon–Fri)'],
  ['24時間（4/1～11/30を除く）', '24 hours (except 1\u00a0Apr–30\u00a0Nov)'],
])('%s, whose remark restricts more than single days', (aedHours, expectedText) => {
  it('stays whole in a Japanese row', () => {
    expect(formatAedHoursSummary(aedHours, 'ja')).toBe(aedHours);
  });

  it('is translated whole in an English row', () => {
    expect(formatAedHoursSummary(aedHours, 'en')).toBe(expectedText);
  });
});

it.each([
  ['ja', '利用時間は詳細を参照'],
  ['en', 'See details for hours'],
] as const)(
  'refers to the details for a text over 30 characters in %s',
  (language, expectedText) => {
    const aedHours = '月～土 7:30～19:00（祝日、12/29～1/3を除く。土曜日は17:00まで。）';

    expect(formatAedHoursSummary(aedHours, language)).toBe(expectedText);
  },
);

it.each([
  ['毎日 24時間', 'Daily, 24 hours'],
  ['毎日 24時間（祝日を除く）', 'Daily, 24 hours (except public holidays)'],
  ['毎日 24時間（友引を除く）', 'Daily, 24 hours (with exceptions: see the Japanese text)'],
  [
    '月～土 7:30～19:00（祝日を除く。土曜日は17:00まで。）',
    'Mon–Sat 7:30–19:00 (except public holidays; Sat until 17:00)',
  ],
])('translates %s', (aedHours, expectedText) => {
  expect(translateAedHours(aedHours, 'en')).toBe(expectedText);
});

it('has no translation in Japanese', () => {
  expect(translateAedHours('毎日 24時間（祝日を除く）', 'ja')).toBeNull();
});

it.each([
  ['平日 9:00～17:00（祝日を除く）', 'Weekdays 9:00–17:00 (except public holidays)'],
  ['毎日 24時間（友引を除く）', 'Daily, 24 hours (友引を除く)'],
  ['24時間（故障中）', '24時間（故障中）'],
])('gives a screen reader the remark of %s', (aedHours, expectedText) => {
  expect(formatSpokenAedHours(aedHours, 'en')).toBe(expectedText);
});
