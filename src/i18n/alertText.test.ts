import { createEvacuationOrder } from '../../test/factories/notice';
import { createTimestamp, TEST_TIME_MS } from '../../test/factories/time';
import { formatBannerSubject, formatNoticeAge, formatRequiredAction } from './alertText';

describe('formatNoticeAge', () => {
  it.each([
    [0, 'たった今'],
    [-59, '59分前'],
    [-60, '13:20'],
    [-900, '昨日 23:20'],
    [-2880, '7月7日'],
    [10, '14:30'],
  ])('formats an offset of %i minutes as %s', (offsetMinutes, expected) => {
    expect(formatNoticeAge(createTimestamp(offsetMinutes), 'ja', TEST_TIME_MS)).toBe(expected);
  });
});

describe('formatBannerSubject', () => {
  it.each([
    [3, '高齢者等避難'],
    [4, '避難指示'],
    [5, '緊急安全確保'],
  ])('names a level %i order %s', (alertLevel, expected) => {
    expect(formatBannerSubject(createEvacuationOrder({ alertLevel }), 'ja')).toBe(expected);
  });

  it('names the hazard of a tsunami order', () => {
    const order = createEvacuationOrder({ hazardTypes: ['tsunami'] });

    expect(formatBannerSubject(order, 'ja')).toBe('津波：避難指示');
  });
});

describe('formatRequiredAction', () => {
  it('tells everyone to leave in a level 3 tsunami order', () => {
    const order = createEvacuationOrder({ alertLevel: 3, hazardTypes: ['tsunami'] });

    expect(formatRequiredAction(order, 'ja')).toBe('今すぐ高台か津波避難ビルへ避難');
  });
});
