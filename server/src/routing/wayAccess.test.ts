import { expect, it } from 'vitest';

import { isWalkable } from './wayAccess.js';

it.each([
  { highway: 'residential' },
  { highway: 'trunk_link' },
  { highway: 'steps' },
  { highway: 'cycleway' },
  { highway: 'service', access: 'destination' },
  { highway: 'service', access: 'private', foot: 'yes' },
  { highway: 'trunk', motorroad: 'yes', foot: 'designated' },
  { highway: 'busway', foot: 'permissive' },
])('allows walking on %o', (tags) => {
  expect(isWalkable(tags)).toBe(true);
});

it.each([
  { highway: 'motorway' },
  { highway: 'motorway_link', foot: 'yes' },
  { highway: 'construction', foot: 'designated' },
  { highway: 'raceway' },
  { highway: 'trunk', motorroad: 'yes' },
  { highway: 'primary', foot: 'no' },
  { highway: 'primary', foot: 'use_sidepath' },
  { highway: 'path', access: 'yes', foot: 'private' },
  { highway: 'service', access: 'private' },
  { highway: 'footway', access: 'no' },
])('forbids walking on %o', (tags) => {
  expect(isWalkable(tags)).toBe(false);
});
