import type { Page } from '@playwright/test';

/** Holds each download at 2.5 MB, repeating its progress so that the stall timeout does not fire. */
export async function stallDownloads(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.shirubePreview.services.files.downloadFile = ({ onProgress }) =>
      new Promise(() => {
        onProgress?.(2_500_000);
        setInterval(() => onProgress?.(2_500_000), 5_000);
      });
  });
}
