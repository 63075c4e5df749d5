import {
  formatAedHoursDetail,
  formatAedHoursSummary,
  formatSpokenAedHours,
} from './aedHoursFormat';

it.each([
  ['毎日 8:00～21:00', 'ja', '毎日 8:00～21:00'],
  ['毎日 8:00～21:00', 'en', 'Daily 8:00–21:00'],
  ['平日 8:30～17:15（祝日・年末年始を除く）', 'ja', '平日 8:30～17:15※'],
  ['平日 8:30～17:15（祝日・年末年始を除く）', 'en', 'Weekdays 8:30–17:15*'],
  ['月～土 9:00～21:00（友引を除く）', 'en', 'Mon–Sat 9:00–21:00*'],
  ['休館日（毎週火曜日）', 'ja', '休館日（毎週火曜日）'],
  ['休館日（毎週火曜日）', 'en', 'Closed Tue'],
  ['9時～日没', 'ja', '9時～日没'],
  ['9時～日没', 'en', 'See details for hours'],
] as const)('summarises %s in %s', (aedHours, language, expectedText) => {
  expect(formatAedHoursSummary(aedHours, language)).toBe(expectedText);
});

it.each([
  ['毎日 24時間（祝日を除く）', 'en', ['Daily, 24 hours', 'Except public holidays', null]],
  ['毎日 24時間（友引を除く）', 'en', ['Daily, 24 hours', null, '友引を除く']],
  ['9時～日没（祝日を除く）', 'en', [null, null, '9時～日没（祝日を除く）']],
  ['毎日 24時間（祝日を除く）', 'ja', [null, null, '毎日 24時間（祝日を除く）']],
] as const)('details %s in %s', (aedHours, language, expectedParts) => {
  const [translatedSchedule, translatedRemark, publishedText] = expectedParts;

  expect(formatAedHoursDetail(aedHours, language)).toEqual({
    translatedSchedule,
    translatedRemark,
    publishedText,
  });
});

it('gives a screen reader the remark in place of the footnote mark', () => {
  expect(formatSpokenAedHours('平日 9:00～17:00（祝日を除く）', 'en')).toBe(
    'Weekdays 9:00–17:00, Except public holidays',
  );
});
