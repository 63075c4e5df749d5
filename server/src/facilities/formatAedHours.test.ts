import { describe, expect, it } from 'vitest';

import { formatAedHours } from './formatAedHours.js';

const EMPTY_CELLS = { days: '', startTime: '', endTime: '', timeRange: '', remark: '' };

describe('formatAedHours', () => {
  it.each([
    [{}, null],
    [{ days: '月火水', startTime: '08:30:00', endTime: '１７：１５' }, '月火水 8:30～17:15'],
    [{ startTime: '1899-12-30T08:29:59.999Z', endTime: '0.75' }, '8:30～18:00'],
    [{ days: '月火水木金', startTime: '9:00', endTime: '17:00' }, '平日 9:00～17:00'],
    [{ days: '月火水木金土', startTime: '9:00', endTime: '17:00' }, '月～土 9:00～17:00'],
    [{ days: '月火水木金土日', startTime: '0:00', endTime: '23:59' }, '毎日 24時間'],
    [{ startTime: '6:00', endTime: '1899-12-31T00:00:00.000Z' }, '6:00～24:00'],
    [{ startTime: '9時', endTime: '日没' }, '9時～日没'],
    [{ timeRange: '開館時間内', remark: '祝日を除く' }, '開館時間内（祝日を除く）'],
    [{ remark: '開校日のみ' }, '開校日のみ'],
  ])('formats %j as %s', (cells, expectedText) => {
    expect(formatAedHours({ ...EMPTY_CELLS, ...cells })).toBe(expectedText);
  });
});
