import { expect, it } from 'vitest';

import { createLegend } from './hazardClasses.js';

it.each([
  ['inundation', ['0.5-3'], ['0-0.5', '0.5-3', '3-5', '5-10', '10-20', '20+']],
  ['inundation', ['5+'], ['0-0.5', '0.5-3', '3-5', '5+']],
  ['inundation', ['5+', '10-20'], ['0-0.5', '0.5-3', '3-5', '5+', '10-20']],
  ['seismic_intensity', ['6-'], ['4', '5-', '5+', '6-', '6+', '7']],
])('gives %s data with the values %j the legend %j', (layerId, usedValues, expectedValues) => {
  expect(createLegend(layerId, new Set(usedValues)).map(({ value }) => value)).toEqual(
    expectedValues,
  );
});
