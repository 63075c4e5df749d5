import { getContactInitial } from './contactInitial';

it.each([
  ['山田 花子', '花'],
  ['山田\u3000太郎', '太'],
  ['𠮷田', '𠮷'],
  ['ken Yamada', 'K'],
])('gives %s the initial %s', (name, expectedInitial) => {
  expect(getContactInitial(name)).toBe(expectedInitial);
});
