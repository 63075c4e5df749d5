import { PREVIEW_URL } from './environment';

/** Metro bundles on the first request, which would otherwise count against the first test. */
export default async function buildPreviewBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`the page at ${PREVIEW_URL} loads no script`);

  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`the preview failed to bundle: ${body.slice(0, 2_000)}`);
}
