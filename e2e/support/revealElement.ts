import type { Locator } from '@playwright/test';

import type { CaptureOptions } from './captureScene';
import { scrollToElement } from './scrolling';

/** Runs in the page. The bottom edge is the first part that a footer or the tab bar covers. */
export function isBottomEdgeVisible(element: Element): boolean {
  const { left, width, bottom } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(left + width / 2, bottom - 1));
}

/**
 * Starts the picture at the first of `anchors` that leaves `target` in view, or else at the last.
 * Scrolling to a `target` near the end of a page stops short and cuts whatever is above it.
 */
export function createRevealOptions(target: Locator, anchors: Locator[]): Required<CaptureOptions> {
  return {
    async prepareVariant() {
      for (const anchor of anchors) {
        await scrollToElement(anchor);
        if (await target.evaluate(isBottomEdgeVisible)) return;
      }
    },
  };
}
