import { describe, expect, it } from 'vitest';

import { parseCapacity } from './parseCapacity.js';

describe('parseCapacity', () => {
  it.each([
    ['350', 350],
    ['1,200人', 1200],
    ['１，２００名', 1200],
    ['約500人', 500],
    ['420.6', 420],
    ['600人（敷地面積：1,200㎡÷2）', 600],
    ['150（2㎡あたり1人）', 150],
    ['９０人 （算定基準）３㎡あたり１人', 90],
  ])('reads %s as %i', (text, expectedCapacity) => {
    expect(parseCapacity(text)).toBe(expectedCapacity);
  });

  it.each([
    '未定',
    '屋内120人 屋外800人',
    '100～200',
    '100 200',
    '300（うち屋内100）',
    '1.200人',
    '500㎡',
    '50世帯',
    '-5',
    '99999999999',
  ])('returns null for %s', (text) => {
    expect(parseCapacity(text)).toBeNull();
  });
});
