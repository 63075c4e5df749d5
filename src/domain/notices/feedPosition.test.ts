import { createCatchUpQuery, isCursorValid } from './feedPosition';

const position = { cursor: 'cursor-7', meshCodes: ['51385002', '51385003'] };

describe('isCursorValid', () => {
  it.each([
    [true, 'is unchanged', ['51385002', '51385003']],
    [true, 'has lost a mesh', ['51385002']],
    [false, 'has gained a mesh', ['51385002', '51385022']],
  ])('returns %s when the mesh set %s', (expected, _description, meshCodes) => {
    expect(isCursorValid(position, meshCodes)).toBe(expected);
  });

  it('returns false before the first fetch', () => {
    expect(isCursorValid(null, [])).toBe(false);
  });
});

describe('createCatchUpQuery', () => {
  it('uses the cursor only for the meshes that were stored with it', () => {
    expect(createCatchUpQuery(position, ['51385002', '51385022'])).toEqual({
      since: 'cursor-7',
      meshCodes: ['51385002'],
    });
  });
});
