import { parseFloorCondition } from './floorCondition';

it.each([
  ['洪水：2階以上', 'flood', 2],
  ['津波：３Ｆ以上', 'tsunami', 3],
  ['土砂災害：2階以上のみ可', 'sediment', 2],
  ['内水氾濫：10階以上', 'inland_flood', 10],
])('parses %s', (condition, hazardType, minFloor) => {
  expect(parseFloorCondition(condition)).toEqual({ hazardType, minFloor });
});

it.each(['津波：屋上', '洪水：2階以上不可', '洪水：校舎の2階以上', 'ペット：2階以上', '2階以上'])(
  'does not guess the meaning of %s',
  (condition) => {
    expect(parseFloorCondition(condition)).toBeNull();
  },
);
