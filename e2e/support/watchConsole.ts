import type { Page } from '@playwright/test';

const IGNORED_MESSAGES = [
  // Chromium logs each failed request, which the offline and error states cause on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // The tests turn that setting on, so that no capture falls in a transition.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns a list that fills with the page's warnings, errors and uncaught exceptions. */
export function watchConsole(page: Page): string[] {
  const messages: string[] = [];
  page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    const isIgnored = IGNORED_MESSAGES.some((pattern) => pattern.test(text));
    if (['warning', 'error'].includes(message.type()) && !isIgnored) messages.push(text);
  });
  return messages;
}
