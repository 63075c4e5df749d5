import { describe, expect, it } from 'vitest';

import { parseFlag } from './parseFlag.js';

describe('parseFlag', () => {
  it.each(['1', '１', '1.0', '○', '〇', '◯', '可', 'あり', '有', 'TRUE'])(
    'reads %s as yes',
    (text) => {
      expect(parseFlag(text)).toEqual({ value: 'yes' });
    },
  );

  it.each(['', '0', '×', '不可', '-', '−', '－', '―', 'ー', 'なし', 'FALSE'])(
    'reads "%s" as no',
    (text) => {
      expect(parseFlag(text)).toEqual({ value: 'no' });
    },
  );

  it.each([
    ['２Ｆ以上', '２Ｆ以上'],
    ['○（3階以上）', '3階以上'],
    ['1(2階以上)', '2階以上'],
    ['10階以上', '10階以上'],
  ])('reads %s as yes with the condition %s', (text, condition) => {
    expect(parseFlag(text)).toEqual({ value: 'yes', condition });
  });

  it.each(['△', '※1', '○※', '2', '2階以上不可'])('does not guess the meaning of %s', (text) => {
    expect(parseFlag(text)).toEqual({ value: 'unknown' });
  });
});
