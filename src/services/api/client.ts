import createClient, { type Client } from 'openapi-fetch';

import type { NetworkService } from '../network.service';
import { HttpError } from './errors';
import type { paths } from './schema.generated';

const DEFAULT_TIMEOUT_MS = 15_000;

type RequestCallback<Data> = (
  client: Client<paths>,
  signal: AbortSignal,
) => Promise<{ data?: Data; response: Response }>;

export interface ApiClient {
  /** Has no trailing slash. */
  baseUrl: string;
  /** Resolves to the response body. Rejects on a network error, a timeout or an HttpError. */
  sendRequest<Data>(callback: RequestCallback<Data>, timeoutMs?: number): Promise<Data>;
  abortAllRequests(): void;
}

/**
 * Expo's fetch can stay pending after an abort, for example while Android reads the body. Notice
 * fetches run one at a time, so one such request would block all later ones.
 */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('request was aborted or timed out')));
  });
}

export function createApiClient(apiBaseUrl: string, network: NetworkService): ApiClient {
  const baseUrl = apiBaseUrl.replace(/\/+$/, '');
  const client = createClient<paths>({ baseUrl, fetch: (request) => network.fetch(request) });
  const pendingControllers = new Set<AbortController>();

  async function sendRequest<Data>(
    callback: RequestCallback<Data>,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<Data> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    pendingControllers.add(controller);
    try {
      const { data, response } = await Promise.race([
        callback(client, controller.signal),
        rejectOnAbort(controller.signal),
      ]);
      if (!response.ok) throw new HttpError(response.status);
      return data as Data;
    } finally {
      clearTimeout(timer);
      pendingControllers.delete(controller);
    }
  }

  function abortAllRequests(): void {
    pendingControllers.forEach((controller) => controller.abort());
  }

  return { baseUrl, sendRequest, abortAllRequests };
}
