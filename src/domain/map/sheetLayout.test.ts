import { computeAdviceGap, computeSheetLayout } from './sheetLayout';

const MEASUREMENTS = {
  defaultHeight: 400,
  minHeight: 250,
  maxHeight: 500,
  adviceHeight: null,
  addedTitleHeight: 50,
  firstRowHeight: 300,
};

it.each([
  ['keeps the default height for short content', {}, 400],
  ['grows to show the first row', { firstRowHeight: 450 }, 450],
  ['stops growing at maxHeight', { firstRowHeight: 600 }, 500],
  ['grows to show the whole advice', { adviceHeight: 480 }, 480],
  ['ignores the rows below advice', { adviceHeight: 420, firstRowHeight: 490 }, 420],
  ['shrinks under tall banners', { maxHeight: 350 }, 350],
  ['stops shrinking at minHeight', { maxHeight: 100 }, 250],
  ['ends below advice when the title would be cut', { adviceHeight: 380 }, 380],
  ['ends below the title when it fits under advice', { adviceHeight: 320 }, 370],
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

it.each([
  ['moves a cut title behind the tab bar', 30, 30],
  ['moves a cut row of chips behind the tab bar', 120, 20],
  ['is 0 when the whole header is visible', 170, 0],
  ['is 0 when the card passes under the tab bar', -30, 0],
])('the gap below advice %s', (_name, visibleHeight, expectedGap) => {
  expect(computeAdviceGap({ visibleHeight, rowCount: 3, rowHeight: 50 })).toBe(expectedGap);
});
