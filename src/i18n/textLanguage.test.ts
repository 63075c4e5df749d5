import { detectTextLanguage } from './textLanguage';

it.each([
  ['Marked point', 'en', 'en'],
  ['東小学校', 'en', 'ja'],
  ['JAホール', 'en', 'ja'],
  ['AED', 'ja', 'ja'],
] as const)('detects "%s" in the %s app as %s', (text, appLanguage, expectedLanguage) => {
  expect(detectTextLanguage(text, appLanguage)).toBe(expectedLanguage);
});
