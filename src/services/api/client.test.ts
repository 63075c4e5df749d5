import { createPendingResponse } from '../../../test/backend/responses';
import { createApiClient } from './client';

function createClient(fetch) {
  const api = createApiClient('https://city.example/', { fetch });
  const fetchVersion = (timeoutMs?) =>
    api.sendRequest((client, signal) => client.GET('/datapack/version', { signal }), timeoutMs);
  return { api, fetchVersion };
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => {
    const rejectRequest = () => reject(new Error('aborted'));
    if (signal.aborted) rejectRequest();
    signal.addEventListener('abort', rejectRequest);
  });
}

it('ignores a trailing slash in the base URL', async () => {
  const fetch = jest.fn(async (_request) => new Response('{}'));

  await createClient(fetch).fetchVersion();

  expect(fetch.mock.calls[0][0].url).toBe('https://city.example/datapack/version');
});

it('rejects with the status of an error response', async () => {
  const { fetchVersion } = createClient(async () => new Response('{}', { status: 503 }));

  await expect(fetchVersion()).rejects.toMatchObject({ status: 503 });
});

it("rejects a captive portal's HTML page", async () => {
  const { fetchVersion } = createClient(async () => new Response('<html></html>'));

  await expect(fetchVersion()).rejects.toMatchObject({ name: 'SyntaxError' });
});

it('aborts a request at its timeout', async () => {
  jest.useFakeTimers();
  const request = createClient(waitForAbort).fetchVersion(5_000);

  jest.advanceTimersByTime(5_000);

  await expect(request).rejects.toThrow('aborted');
});

it('rejects at its timeout when the transport ignores the abort', async () => {
  jest.useFakeTimers();
  const request = createClient(createPendingResponse).fetchVersion(5_000);

  jest.advanceTimersByTime(5_000);

  await expect(request).rejects.toThrow('aborted');
});

it('aborts a pending request on abortAllRequests', async () => {
  const { api, fetchVersion } = createClient(waitForAbort);
  const request = fetchVersion();

  api.abortAllRequests();

  await expect(request).rejects.toThrow('aborted');
});
