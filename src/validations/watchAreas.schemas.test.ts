import { TEST_POSITION } from '../../test/factories';
import { createWatchPlace } from '../../test/factories/watchArea';
import { storedWatchAreasSchema, watchPlaceFormSchema } from './watchAreas.schemas';

describe('watchPlaceFormSchema', () => {
  it('trims the label and adds the mesh code', () => {
    expect(watchPlaceFormSchema.parse({ label: '　自宅 ', point: TEST_POSITION })).toEqual({
      label: '自宅',
      point: { lat: 34.421, lon: 138.031, meshCode: '51385002' },
    });
  });

  it('counts the length of a label in code points', () => {
    expect(
      watchPlaceFormSchema.safeParse({ label: '𠮷'.repeat(20), point: TEST_POSITION }).success,
    ).toBe(true);
  });

  it.each([
    ['nameRequired', { label: '　' }],
    ['tooLong', { label: 'あ'.repeat(21) }],
    ['pointRequired', { point: null }],
    ['pointOutsideJapan', { point: { lat: 51.5, lon: -0.12 } }],
  ])('reports %s', (expectedKey, overrides) => {
    const { error } = watchPlaceFormSchema.safeParse({
      label: '自宅',
      point: TEST_POSITION,
      ...overrides,
    });

    expect(error?.issues.map(({ message }) => message)).toEqual([
      `common.formErrors.${expectedKey}`,
    ]);
  });
});

describe('storedWatchAreasSchema', () => {
  it('omits a place with an invalid mesh code and keeps the others', () => {
    const places = [createWatchPlace({ id: 'invalid', meshCode: '0' }), createWatchPlace()];

    expect(storedWatchAreasSchema.parse({ places }).places).toEqual([createWatchPlace()]);
  });
});
