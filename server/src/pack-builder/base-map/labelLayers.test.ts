import { expect, it } from 'vitest';

import { createLine, createRectangle } from '../../../test/datapack/gisFixtures.js';
import { groupLabels } from './labelLayers.js';

const POINT = { type: 'Point', coordinates: [138.5, 34.5] };

it.each([
  [{ railway: 'station', name: '本町' }, 'station', '本町駅'],
  [{ railway: 'station', name: '本町駅' }, 'station', '本町駅'],
  [{ place: 'quarter', name: '栄町 (Sakae-chō)' }, 'district', '栄町'],
  [{ place: 'city', name: 'Shiken', 'name:ja': '試験市' }, 'city', '試験市'],
])('labels %j as the %s %s', (properties, labelClass, name) => {
  expect(groupLabels([{ geometry: POINT, properties }])).toMatchObject({
    [labelClass]: [{ properties: { name } }],
  });
});

it('labels an area at its centroid', () => {
  const school = createRectangle([138, 34, 139, 35], { amenity: 'school', name: '東小学校' });

  expect(groupLabels([school]).landmark[0].geometry).toEqual(POINT);
});

it.each([
  ['without a name', { highway: 'primary' }],
  ['in a tunnel', { highway: 'primary', name: '本町通り', tunnel: 'yes' }],
])('does not label a road %s', (_, tags) => {
  expect(
    groupLabels([
      createLine(
        [
          [138, 34],
          [139, 35],
        ],
        tags,
      ),
    ]),
  ).toEqual({});
});
