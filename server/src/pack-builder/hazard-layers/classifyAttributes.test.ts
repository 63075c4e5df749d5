import { describe, expect, it } from 'vitest';

import { classifyAttributes } from './classifyAttributes.js';

function classifyValue(layerId, attribute, valueMap?) {
  const source = { file: 'zones.shp', valueAttribute: 'code', valueMap };
  return classifyAttributes(layerId, source, { code: attribute })?.value ?? null;
}

describe('measurements', () => {
  it.each([
    [3.49, null],
    [3.5, '4'],
    [4.49, '4'],
    [4.5, '5-'],
    [5, '5+'],
    [5.5, '6-'],
    [6, '6+'],
    [6.49, '6+'],
    [6.5, '7'],
    ['５．７ ', '6-'],
    ['6-', '6-'],
    [null, null],
    ['', null],
  ])('classifies instrumental intensity %j as %s', (attribute, expectedValue) => {
    expect(classifyValue('seismic_intensity', attribute)).toBe(expectedValue);
  });

  it.each([
    [0, 'very_low'],
    [0.01, 'low'],
    [5, 'low'],
    [5.01, 'high'],
    [15, 'high'],
    [15.01, 'very_high'],
    [-9999, null],
    [null, null],
    [' ', null],
  ])('classifies PL %j as %s', (attribute, expectedValue) => {
    expect(classifyValue('liquefaction', attribute)).toBe(expectedValue);
  });

  it.each([
    ['seismic_intensity', '6弱'],
    ['seismic_intensity', 55],
    ['liquefaction', 9999],
  ])('refuses the %s value %j', (layerId, attribute) => {
    expect(() => classifyValue(layerId, attribute)).toThrow(
      `zones.shp: attribute "code" has the value "${attribute}"`,
    );
  });
});

describe('codes', () => {
  it.each([2, '2', ' ２'])('maps the code %j', (attribute) => {
    expect(classifyValue('inundation', attribute, { 2: '0.5-3' })).toBe('0.5-3');
  });

  it('takes a class value without a valueMap', () => {
    expect(classifyValue('sediment_warning', 'landslide')).toBe('landslide');
  });

  it.each([
    [7, '7'],
    [null, ''],
    ['constructor', 'constructor'],
  ])('refuses the unmapped code %j', (attribute, expectedText) => {
    expect(() => classifyValue('inundation', attribute, { 1: '0-0.5', 2: '0.5-3' })).toThrow(
      `zones.shp: attribute "code" has the value "${expectedText}"; expected a code in valueMap (1, 2)`,
    );
  });

  it('refuses a code when the source has no valueMap', () => {
    expect(() => classifyValue('inundation', 2)).toThrow(/has the value "2".*or a valueMap/);
  });
});
