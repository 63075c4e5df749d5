import { createEvacuationOrder, createNotice } from '../../../test/factories/notice';
import { getColorLevel } from './appearance';

describe('getColorLevel', () => {
  it.each([
    ['a level 4 order', 4, createEvacuationOrder()],
    ['its cancellation', null, createEvacuationOrder({ isCancellation: true })],
    [
      'a weather advisory without a level',
      2,
      createNotice({ category: 'weather', level: 'advisory' }),
    ],
    [
      'a weather warning without a level',
      3,
      createNotice({ category: 'weather', level: 'warning' }),
    ],
    ['urgent city news', null, createNotice({ level: 'emergency' })],
  ])('for %s is %s', (_name, expected, notice) => {
    expect(getColorLevel(notice)).toBe(expected);
  });
});
