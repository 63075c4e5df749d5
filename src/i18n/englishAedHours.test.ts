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
  ['利用不可', 'Not available'],
  ['月曜日を除く', 'Except Mon'],
  ['8/13～8/15、12/29～1/3を除く', 'Except 13\u00a0Aug–15\u00a0Aug and 29\u00a0Dec–3\u00a0Jan'],
  ['12/31 9:00～15:00', '31\u00a0Dec 9:00–15:00'],
  ['日・祝は17:00まで', 'Sun and public holidays until 17:00'],
  ['平日 9:00～12:00、13:00～17:00', 'Weekdays 9:00–12:00 and 13:00–17:00'],
  ['平日 9:00～17:00、土曜 9:00～12:00', 'Weekdays 9:00–17:00. Sat 9:00–12:00'],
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

it.each([
  '月～金、祝日を除く',
  '月～金・祝を除く',
  '平日、年末年始を除く',
  '毎日、12/29～1/3を除く',
  '土日、年末年始を除く',
  '7/1～8/31、月曜日を除く',
  '11/1～3/31、年末年始を除く',
  '祝日、月～金、年末年始を除く',
])('returns null for "%s", where a leading item can be the open days', (publishedText) => {
  expect(translateAedHoursText(publishedText)).toBeNull();
});

it.each(['月～金、土曜日は9:00～12:00', '毎日・日曜は17:00まで', '毎日、土曜 9:00～12:00'])(
  'returns null for "%s", where the time can apply to the last item only',
  (publishedText) => {
    expect(translateAedHoursText(publishedText)).toBeNull();
  },
);

it.each(['年末年始', '月曜日、年末年始', '12/29～1/3', '土日、祝日', '9:00～17:00、月曜日'])(
  'returns null for "%s", which can list the closed days',
  (publishedText) => {
    expect(translateAedHoursText(publishedText)).toBeNull();
  },
);

it.each(['12:00～13:00、利用不可', '土日。利用不可'])(
  'returns null for "%s", where the negation refers to the other sentence',
  (publishedText) => {
    expect(translateAedHoursText(publishedText)).toBeNull();
  },
);

it.each(['①9:00～12:00', '12/319:00～15:00'])(
  'returns null for "%s" rather than merge a digit into the hour',
  (publishedText) => {
    expect(translateAedHoursText(publishedText)).toBeNull();
  },
);

it.each(['2/31を除く', '1/0を除く', '25:99～3:00', '平日～土', '月～水～金', '月～1/3を除く'])(
  'returns null for the invalid date, time or range in "%s"',
  (publishedText) => {
    expect(translateAedHoursText(publishedText)).toBeNull();
  },
);
