import { createPendingResponse } from '../../../test/backend/responses';
import { createApiClient } from './client';

function createClient(fetch) {
  const api = createApiClient('https://city.example/', { fetch });
  const fetchVersion = (timeoutMs?) =>
    api.sendRequest((client, signal) => client.GET('/datapack/version', { signal }), timeoutMs);
  return { api, fetchVersion };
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

it("aborts a request's signal at its timeout", async () => {
  jest.useFakeTimers();
  const fetch = jest.fn((_request) => createPendingResponse());
  const request = createClient(fetch).fetchVersion(5_000);

  jest.advanceTimersByTime(5_000);
  await Promise.allSettled([request]);

  expect(fetch.mock.calls[0][0].signal.aborted).toBe(true);
});

it('rejects at its timeout when the transport ignores the abort', async () => {
  jest.useFakeTimers();
  const request = createClient(createPendingResponse).fetchVersion(5_000);

  jest.advanceTimersByTime(5_000);

  await expect(request).rejects.toThrow('aborted');
});

it('aborts a pending request on abortAllRequests', async () => {
  const { api, fetchVersion } = createClient(createPendingResponse);
  const request = fetchVersion();

  api.abortAllRequests();

  await expect(request).rejects.toThrow('aborted');
});
