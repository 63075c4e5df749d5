import { computeSheetLayout } from './sheetLayout';

const MEASUREMENTS = {
  defaultHeight: 400,
  maxHeight: 500,
  adviceHeight: null,
  firstRowHeight: 300,
};

it.each([
  ['keeps the default height for short content', {}, 400],
  ['grows to show the first row', { firstRowHeight: 450 }, 450],
  ['stops growing at maxHeight', { firstRowHeight: 600 }, 500],
  ['grows to show the whole advice', { adviceHeight: 480 }, 480],
  ['ignores the rows below advice', { adviceHeight: 420, firstRowHeight: 490 }, 420],
  ['holds advice that fits the default height', { adviceHeight: 390, maxHeight: 350 }, 400],
])('the half-open sheet %s', (_name, overrides, expectedHeight) => {
  expect(computeSheetLayout({ ...MEASUREMENTS, ...overrides })).toEqual({
    halfHeight: expectedHeight,
    initialPosition: 'half',
  });
});

it('opens the sheet fully for advice that exceeds maxHeight', () => {
  expect(computeSheetLayout({ ...MEASUREMENTS, adviceHeight: 501 })).toEqual({
    halfHeight: 400,
    initialPosition: 'expanded',
  });
});
