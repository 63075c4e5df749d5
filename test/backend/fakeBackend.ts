import type { PublishedNotice } from '@/types/api';

import type { Transport } from '../../dev/fakes/fakeNetwork';
import { createWalkingRoute } from '../factories';
import { type BackendContent, createContentRoutes } from './contentRoutes';
import { createPushServer } from './pushServer';
import { createErrorResponse, type RecordedRequest, type RouteHandler } from './responses';

export const TEST_API_URL = 'https://city.test';

export type FakeBackend = ReturnType<typeof createFakeBackend>;

function isRouteMatch(routeName: string, { method, path }: RecordedRequest): boolean {
  return new RegExp(`^${routeName.replace(/{\w+}/g, '[^/]+')}$`).test(`${method} ${path}`);
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Serves fixed JSON for the paths of the city's server, and records every request. */
export function createFakeBackend(initialContent: Partial<BackendContent> = {}) {
  const content: BackendContent = {
    pack: null,
    meshTiles: {},
    notices: [],
    noticePageSize: 100,
    facilityStatuses: [],
    forecast: null,
    routes: { shortest: createWalkingRoute() },
    ...initialContent,
  };
  const pushServer = createPushServer();
  const defaultHandlers = { ...createContentRoutes(content), ...pushServer.routes };
  type RouteName = keyof typeof defaultHandlers;
  const handlers: Record<RouteName, RouteHandler> = { ...defaultHandlers };
  const requests: RecordedRequest[] = [];

  function recordRequest(method: string, url: string, body = '', headers = {}): RecordedRequest {
    const { pathname, searchParams } = new URL(url);
    const query = Object.fromEntries(searchParams);
    const request = { method, url, path: pathname, query, headers, body };
    requests.push(request);
    return request;
  }

  function findRouteName(request: RecordedRequest): RouteName | undefined {
    return (Object.keys(handlers) as RouteName[]).find((name) => isRouteMatch(name, request));
  }

  const transport: Transport = {
    async fetch(request, signal) {
      const body = await request.text();
      signal.throwIfAborted();
      const headers = Object.fromEntries(request.headers);
      const recordedRequest = recordRequest(request.method, request.url, body, headers);
      const routeName = findRouteName(recordedRequest);
      if (routeName === undefined) return createErrorResponse(404);
      return Promise.race([rejectOnAbort(signal), handlers[routeName](recordedRequest)]);
    },

    connectSocket(url, socket) {
      recordRequest('WS', url);
      const peer = pushServer.acceptSocket(socket);
      return {
        ...peer,
        handleMessage(data) {
          recordRequest('WS', url, data);
          peer.handleMessage(data);
        },
      };
    },
  };

  return {
    content,
    requests,
    pushServer,
    transport,

    getRequests: (routeName: RouteName) =>
      requests.filter((request) => findRouteName(request) === routeName),

    /** Returns a function that restores the default handler. */
    overrideRoute(routeName: RouteName, handler: RouteHandler): () => void {
      handlers[routeName] = handler;
      return () => {
        handlers[routeName] = defaultHandlers[routeName];
      };
    },

    /** Appends `notice` to the log and sends it to the subscribed sockets. */
    publishNotice(notice: PublishedNotice): void {
      content.notices = [...content.notices, notice];
      pushServer.sendNotice(notice);
    },
  };
}
