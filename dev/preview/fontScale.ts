import { Dimensions } from 'react-native';

let fontScale = 1;

// React Native for Web always reports a font scale of 1. This listener precedes those of the app.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = fontScale;
});

/** Simulates the OS's text size. Chromium applies `text-size-adjust` in mobile emulation only. */
export function setFontScale(newFontScale: number): void {
  fontScale = newFontScale;
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
