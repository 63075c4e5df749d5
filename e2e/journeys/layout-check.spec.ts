import { expect, test } from '@playwright/test';

import { findLayoutFaults } from '../support/findLayoutFaults';
import { findWrappingFaults } from '../support/findWrappingFaults';

const WIDE_TEXT = '<div dir="auto" style="width: 400px">Name</div>';

const CASES: [description: string, html: string, expectedFaults: unknown[]][] = [
  [
    'reports a small target',
    '<button style="width: 48px; height: 40px">Save</button>',
    ['control "Save" is 48×40'],
  ],
  [
    'reports a control that shows only an icon',
    '<button style="width: 48px; height: 48px">&#xf101;</button>',
    [expect.stringContaining('control has no name')],
  ],
  ['reports text that leaves the screen', WIDE_TEXT, ['"Name" leaves the screen by 80 px']],
  [
    'accepts wide text in a horizontal scroller',
    `<div style="overflow: auto hidden">${WIDE_TEXT}</div>`,
    [],
  ],
];

test.use({ viewport: { width: 320, height: 568 } });

for (const [description, html, expectedFaults] of CASES) {
  test(`the screenshots' layout check ${description}`, async ({ page }) => {
    await page.setContent(`<body style="margin: 0">${html}</body>`);

    expect(await page.evaluate(findLayoutFaults, 48)).toEqual(expectedFaults);
  });
}

const WRAPPING_CASES: [description: string, text: string, expectedFaults: unknown[]][] = [
  ['reports a stranded letter', '安全確保', ['text wraps badly: 安全確 / 保']],
  ['reports a split word', 'Evacuation', [expect.stringContaining('text wraps badly: Eva')]],
  ['accepts a break between words', 'Go up now', []],
];

for (const [description, text, expectedFaults] of WRAPPING_CASES) {
  test(`the screenshots' wrapping check ${description}`, async ({ page }) => {
    await page.setContent(
      `<div dir="auto" style="width: 3em; overflow-wrap: anywhere">${text}</div>`,
    );

    expect(await page.evaluate(findWrappingFaults)).toEqual(expectedFaults);
  });
}
