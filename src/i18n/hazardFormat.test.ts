import { createManifest } from '../../test/factories';
import { createZoneResult } from '../../test/factories/hazardResult';
import { formatHazardClass, formatHazardSummary, formatHazardZone } from './hazardFormat';
import { getTranslator } from './index';

const t = getTranslator('en');

it.each([
  ['en', 'inundation', '0.5-3', 'Inundation 0.5–3.0 m'],
  ['en', 'inundation', '5+', 'Inundation 5.0 m or more'],
  ['en', 'seismic_intensity', '5+', 'Seismic intensity 5 upper'],
  ['en', 'liquefaction', 'high', 'Liquefaction risk: high'],
  ['en', 'active_fault', 'active_fault', 'Active fault within 500 m'],
  ['ja', 'inundation', '0.5-3', '浸水 0.5〜3.0 m'],
  ['ja', 'seismic_intensity', '6+', '震度6強'],
])('formats in %s the zone %s %s', (language, layerId, value, expected) => {
  expect(formatHazardZone(getTranslator(language), createZoneResult(layerId, value))).toBe(
    expected,
  );
});

it.each(['en', 'ja'])('translates every standard class into %s', (language) => {
  const labels = createManifest().layers.flatMap(({ id, legend }) =>
    legend.map((entry) =>
      formatHazardClass(getTranslator(language), id, { ...entry, label: 'fallback' }),
    ),
  );

  expect(labels).not.toContain('fallback');
});

it('uses the pack’s label for an unknown class', () => {
  expect(formatHazardZone(t, createZoneResult('inundation', '0.5-1', '0.5〜1.0 m'))).toBe(
    'Inundation 0.5〜1.0 m',
  );
});

it('counts the zones beyond maxZoneCount', () => {
  const report = [
    createZoneResult('seismic_intensity', '7'),
    createZoneResult('inundation', '3-5'),
  ];

  expect(formatHazardSummary(t, { status: 'ready', report }, 1)).toBe(
    'Inundation 3.0–5.0 m +1 more',
  );
});

it('leaves the warning area out of the summary of a special warning area', () => {
  const report = [
    createZoneResult('sediment_warning', 'landslide'),
    createZoneResult('sediment_special', 'landslide'),
  ];

  expect(formatHazardSummary(t, { status: 'ready', report })).toBe(
    'Landslide special warning area',
  );
});

it.each([
  ['outsideZone', 'Outside the mapped zones'],
  ['noData', 'No data for this location'],
])('summarises a report whose only result is %s', (status, expected) => {
  const report = [{ layerId: 'inundation', status }];

  expect(formatHazardSummary(t, { status: 'ready', report })).toBe(expected);
});

it.each([
  [['inundation'], 'Flood: no data'],
  [['sediment_warning'], 'Landslide: no data'],
  [['inundation', 'sediment_warning'], 'Flood, Landslide: no data'],
])('does not call a point outside the zones when %j have no data', (layerIds, expected) => {
  const report = [
    ...layerIds.map((layerId) => ({ layerId, status: 'noData' })),
    { layerId: 'active_fault', status: 'outsideZone' },
  ];

  expect(formatHazardSummary(t, { status: 'ready', report })).toBe(expected);
});
