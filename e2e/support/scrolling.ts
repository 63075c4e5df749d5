import type { Locator } from '@playwright/test';

import type { CaptureOptions } from './captureScene';

/** Runs in the page, so it can use nothing from outside its own body. */
function scrollBetweenLines(target: Element, overlayBottom: number): void {
  const MARGIN_PX = 12;
  /** Keeps the first line below the dense part of the edge's fade. */
  const FADE_PX = 4;
  /** The share of a line's box, at its top and at its bottom, that glyphs leave empty. */
  const LEADING_RATIO = 0.15;

  function findScroller(element: Element | null): Element | null {
    if (element === null) return null;
    const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
    return isScroller ? element : findScroller(element.parentElement);
  }

  function listLineRects(root: Element): DOMRect[] {
    const range = document.createRange();
    return [...root.querySelectorAll('[dir="auto"]')].flatMap((element) => {
      if (element.matches('input, textarea')) return [element.getBoundingClientRect()];
      range.selectNodeContents(element);
      return [...range.getClientRects()];
    });
  }

  const scroller = findScroller(target.parentElement);
  if (scroller === null) return;
  const viewport = scroller.getBoundingClientRect();
  const visibleTop = Math.max(viewport.top, overlayBottom);
  scroller.scrollTop += target.getBoundingClientRect().top - visibleTop - MARGIN_PX;

  const lineRects = listLineRects(scroller);
  const slicesLine = (edgeY: number): boolean =>
    lineRects.some(
      ({ top, bottom, height }) =>
        top + height * LEADING_RATIO - FADE_PX < edgeY && edgeY < bottom - height * LEADING_RATIO,
    );

  // Scrolling back moves the target down; the tab bar covers the bottom of a tab's scroll view.
  const tabBar = document.querySelector('[role="tablist"]:not([aria-hidden="true"] *)');
  const visibleBottom = Math.min(viewport.bottom, tabBar?.getBoundingClientRect().top || Infinity);
  const maxOffset = Math.min(
    scroller.scrollTop,
    visibleBottom - target.getBoundingClientRect().bottom,
  );
  for (let offset = 0; offset <= maxOffset; offset++) {
    if (slicesLine(visibleTop - offset)) continue;
    scroller.scrollTop -= offset;
    return;
  }
}

/**
 * Scrolls `locator` to the top of its scroll view, then back until the top edge slices no line of
 * text, provided that `locator` stays whole. No other ancestor is scrolled. `overlay` is a toolbar
 * that covers the top of the scroll view.
 */
export async function scrollToElement(locator: Locator, overlay?: Locator): Promise<void> {
  const overlayBottom = await overlay?.evaluate(
    (element) => element.getBoundingClientRect().bottom,
  );
  await locator.evaluate(scrollBetweenLines, overlayBottom ?? 0);
}

/** Captures the scene after `scrollToElement` in each variant. */
export function createScrollOptions(locator: Locator, overlay?: Locator): CaptureOptions {
  return { prepareVariant: () => scrollToElement(locator, overlay) };
}
