import { translateAedHoursText } from './englishAedHours';

it.each([
  ['24時間', '24 hours'],
  ['毎日 24時間', 'Daily, 24 hours'],
  ['９：００〜１７：００', '9:00–17:00'],
  ['月～土 7:30～19:00', 'Mon–Sat 7:30–19:00'],
  ['月火水木金土', 'Mon–Sat'],
  ['月水木金土日 9:00～22:00', 'Mon, Wed–Sun 9:00–22:00'],
  ['月火木金', 'Mon, Tue, Thu, Fri'],
  ['日 9:00～12:00', 'Sun 9:00–12:00'],
  ['祝日・年末年始を除く', 'Except public holidays and New Year holidays'],
  ['祝日、12/29～1/3を除く', 'Except public holidays and 29\u00a0Dec–3\u00a0Jan'],
  ['休館日（土日、祝日）', 'Closed Sat, Sun and public holidays'],
  ['開所日のみ。土曜日は17:00まで。', 'Only on days when the facility is open. Sat until 17:00'],
  ['日曜日は9：00～17：00、1/1を除く', 'Sun 9:00–17:00. Except 1\u00a0Jan'],
  ['学校開校日に随時', 'On school days'],
])('translates %s', (publishedText, expectedText) => {
  expect(translateAedHoursText(publishedText)).toBe(expectedText);
});

it.each([
  '',
  '9時～日没',
  '友引、1/1を除く',
  '第１・第３火曜日を除く',
  '13/1を除く',
  '祝日を除く。４階と６階のものは終日利用可能。',
  '月曜が祝日の場合は翌平日が休館',
])('returns null for "%s", which is not wholly in the vocabulary', (publishedText) => {
  expect(translateAedHoursText(publishedText)).toBeNull();
});
