import { formatAedHoursSummary } from './aedHoursFormat';

it.each([
  ['毎日 8:00～21:00', 'ja', '毎日 8:00\u2060～\u206021:00'],
  ['毎日 8:00～21:00', 'en', 'Daily 8:00–21:00'],
  ['平日 8:30～17:15（祝日・年末年始を除く）', 'ja', '平日 8:30\u2060～\u206017:15※'],
  ['平日 8:30～17:15（祝日・年末年始を除く）', 'en', 'Weekdays 8:30–17:15*'],
  ['開館時間内（月曜休館）', 'en', '開館時間内（月曜休館）'],
] as const)('summarises %s in %s', (aedHours, language, expectedText) => {
  expect(formatAedHoursSummary(aedHours, language)).toBe(expectedText);
});
