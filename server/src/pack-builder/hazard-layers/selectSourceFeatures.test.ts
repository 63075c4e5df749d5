import { expect, it } from 'vitest';

import { selectSourceFeatures } from './selectSourceFeatures.js';

function selectKinds(filter) {
  const features = [1, 2, 3].map((kind) => ({ properties: { kind } }));
  return selectSourceFeatures({ file: 'zones.shp', filter }, features).map(
    ({ properties }) => properties.kind,
  );
}

it('keeps the features that match the filter', () => {
  expect(selectKinds({ attribute: 'kind', values: ['1', '3'] })).toEqual([1, 3]);
});

it.each([
  [{ attribute: 'KIND', values: ['1'] }, 'zones.shp: no feature has the attribute "KIND"'],
  [{ attribute: 'kind', values: ['4'] }, 'zones.shp: no feature matches the filter'],
])('refuses the filter %j', (filter, expectedMessage) => {
  expect(() => selectKinds(filter)).toThrow(expectedMessage);
});
