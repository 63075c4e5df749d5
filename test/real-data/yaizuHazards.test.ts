import { installRealPack, readRealData } from './realCities';

const IS_IN_ZONE = { inZone: true, outsideZone: false, noData: 'noData' };

it('matches the independently computed hazards at all 1,000 points in Yaizu', async () => {
  const { hazardReader } = await installRealPack('yaizu');
  const expectedResults = readRealData('yaizu/expected-hazards.json');

  const results = [];
  for (const { lat, lon } of expectedResults) {
    const [inundation, warning, special] = await hazardReader.queryPoint({ lat, lon });
    results.push({
      lat,
      lon,
      inundation: inundation.status === 'outsideZone' ? null : inundation.classes?.[0].value,
      sediment_warning: IS_IN_ZONE[warning.status],
      sediment_special: IS_IN_ZONE[special.status],
    });
  }

  expect(results).toHaveLength(1_000);
  expect(results).toEqual(expectedResults);
});
