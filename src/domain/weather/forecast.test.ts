import { getMeshCenter } from '@/domain/geo/mesh';

import { createForecast } from '../../../test/factories/forecast';
import { TEST_CITY_HALL, TEST_POSITION } from '../../../test/factories/geo';
import { createTimestamp, TEST_TIME_MS } from '../../../test/factories/time';
import { findForecastPoint, listUpcomingHours } from './forecast';

describe('findForecastPoint', () => {
  it.each([
    ['with a position', TEST_POSITION, 'position', '51385002'],
    ['without a position', null, 'cityHall', '51385013'],
    ['outside Japan', { lat: 51.5, lon: -0.12 }, 'cityHall', '51385013'],
  ])('is a mesh centre %s', (_name, position, source, meshCode) => {
    expect(findForecastPoint(position, TEST_CITY_HALL)).toEqual({
      source,
      meshCenter: getMeshCenter(meshCode),
    });
  });

  it('is null without a position or a city hall', () => {
    expect(findForecastPoint(null, null)).toBeNull();
  });
});

describe('listUpcomingHours', () => {
  it('lists 12 hours', () => {
    expect(listUpcomingHours(createForecast(), TEST_TIME_MS)).toHaveLength(12);
  });

  it.each([
    [39, '2027-07-09T05:00:00.000Z'],
    [40, '2027-07-09T06:00:00.000Z'],
  ])('starts with the current hour %i minutes after 14:20', (offsetMinutes, expectedTime) => {
    expect(
      listUpcomingHours(createForecast(), Date.parse(createTimestamp(offsetMinutes)))[0].time,
    ).toBe(expectedTime);
  });
});
