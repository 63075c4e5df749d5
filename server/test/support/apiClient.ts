import type { Notice } from '../../src/notices/notices.schemas.js';

export const TEST_PUBLISHER_NAME = 'test-publisher';
export const TEST_PUBLISHER_TOKEN = 'publisher-token-for-tests';

/** HTTP helpers for the server at `getUrl()`. */
export function createApiClient(getUrl: () => string) {
  const request = (path: string, init?: RequestInit) => fetch(`${getUrl()}${path}`, init);

  /** Sends a string or bytes as they are, and any other body as JSON. */
  function requestAsPublisher(
    method: string,
    path: string,
    body: unknown,
    contentType = 'application/json',
  ) {
    return request(path, {
      method,
      headers: { Authorization: `Bearer ${TEST_PUBLISHER_TOKEN}`, 'Content-Type': contentType },
      body: typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body),
    });
  }

  async function getNoticePage(query: { since?: string; meshCodes?: string } = {}) {
    const response = await request(`/notices?${new URLSearchParams(query)}`);
    if (!response.ok) {
      throw new Error(`GET /notices returned ${response.status}: ${await response.text()}`);
    }
    return (await response.json()) as { notices: Notice[]; cursor: string; hasMore: boolean };
  }

  /** Every page of a fetch without `since`. */
  async function listNotices(meshCodes: string[] = []) {
    const query = { meshCodes: meshCodes.join() };
    let page = await getNoticePage(query);
    const notices = [...page.notices];
    while (page.hasMore) {
      page = await getNoticePage({ ...query, since: page.cursor });
      notices.push(...page.notices);
    }
    return notices;
  }

  return { getUrl, request, requestAsPublisher, getNoticePage, listNotices };
}

export type ApiClient = ReturnType<typeof createApiClient>;
