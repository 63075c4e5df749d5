import { formatPhoneNumber } from './phoneNumber';

it.each([
  ['09012345678', '090-1234-5678'],
  ['05012345678', '050-1234-5678'],
  ['0541234567', '0541234567'],
])('formats %s as %s', (digits, expectedText) => {
  expect(formatPhoneNumber(digits)).toBe(expectedText);
});
