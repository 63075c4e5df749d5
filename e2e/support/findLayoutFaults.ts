/**
 * Lists the controls that have no name or a small target, and the content that leaves the screen
 * sideways. It runs in the page, so it can use nothing from outside its own body.
 */
export function findLayoutFaults(minTargetSize: number): string[] {
  const TOLERANCE_PX = 1;
  const controlSelector = [
    'button, a[href], input, textarea',
    ...['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'slider', 'menuitem'].map(
      (role) => `[role="${role}"]`,
    ),
  ].join();
  const ignoredSelector = '[aria-hidden="true"], [inert], .preview-map, .system-layer';

  function listVisibleElements(selector: string): HTMLElement[] {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) =>
        !element.closest(ignoredSelector) &&
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    );
  }

  function getName(element: HTMLElement): string {
    const labelElement = document.getElementById(element.getAttribute('aria-labelledby') ?? '');
    const name = element.ariaLabel ?? (labelElement ?? element).innerText;
    // Icon glyphs are private-use characters, which a screen reader cannot speak.
    return name.replace(/\p{Co}/gu, '').trim();
  }

  function isInHorizontalScroller(element: HTMLElement | null): boolean {
    if (element === null) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    const isScroller = ['auto', 'scroll'].includes(overflowX) && overflowY === 'hidden';
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  const faults: string[] = [];
  for (const control of listVisibleElements(controlSelector)) {
    const { offsetWidth, offsetHeight } = control;
    if (!getName(control)) faults.push(`control has no name: ${control.outerHTML.slice(0, 120)}`);
    if (Math.min(offsetWidth, offsetHeight) < minTargetSize) {
      faults.push(`control "${getName(control)}" is ${offsetWidth}×${offsetHeight}`);
    }
  }
  for (const element of listVisibleElements(`[dir="auto"], ${controlSelector}`)) {
    const { left, right } = element.getBoundingClientRect();
    const overflowPx = Math.max(-left, right - document.documentElement.clientWidth);
    if (overflowPx > TOLERANCE_PX && !isInHorizontalScroller(element)) {
      faults.push(`"${getName(element)}" leaves the screen by ${Math.round(overflowPx)} px`);
    }
  }
  return faults;
}
