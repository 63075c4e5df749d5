/**
 * Resolves when no tile, image or font is loading and the DOM has stopped changing. A screen that
 * animates for ever resolves after a limited number of frames. It runs in the page.
 */
export async function waitForStableLayout(): Promise<void> {
  const STABLE_FRAME_COUNT = 8;
  const MAX_FRAME_COUNT = 120;
  const loadingTileSelector = '.leaflet-tile:not(.leaflet-tile-loaded)';
  let stableFrameCount = 0;
  let frameCount = 0;

  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  await document.fonts.ready;

  while (stableFrameCount < STABLE_FRAME_COUNT && frameCount < MAX_FRAME_COUNT) {
    await new Promise(requestAnimationFrame);
    const isLoading =
      document.querySelector(loadingTileSelector) !== null ||
      [...document.images].some((image) => !image.complete);
    if (isLoading) continue;
    stableFrameCount += 1;
    frameCount += 1;
  }
  observer.disconnect();
}
