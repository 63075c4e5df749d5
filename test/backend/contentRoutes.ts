import type { FacilityStatus, Forecast, NoticePage, PublishedNotice } from '@/types/api';

import type { TestPack } from '../factories';
import { createFakeRouter, type FixedRoutes } from './fakeRouter';
import {
  createBytesResponse,
  createErrorResponse,
  createJsonResponse,
  type RouteHandler,
} from './responses';

/** What the backend serves. A test may change it at any time; null gives 404. */
export interface BackendContent {
  pack: TestPack | null;
  /** Zipped base-map tiles by mesh code. */
  meshTiles: Record<string, Uint8Array>;
  /** The delivery log, oldest first. */
  notices: PublishedNotice[];
  noticePageSize: number;
  facilityStatuses: FacilityStatus[];
  forecast: Forecast | null;
  routes: FixedRoutes;
}

/** The cursor is the number of log entries that the client has passed. */
function getNoticePage(content: BackendContent, query: Record<string, string>): NoticePage {
  const meshCodes = query.meshCodes?.split(',') ?? [];
  const matches = content.notices
    .slice(Number(query.since) || 0)
    .filter(
      (notice) =>
        notice.meshCodes.length === 0 || notice.meshCodes.some((code) => meshCodes.includes(code)),
    );
  const nextNotice = matches[content.noticePageSize];
  return {
    notices: matches.slice(0, content.noticePageSize),
    cursor: String(nextNotice ? content.notices.indexOf(nextNotice) : content.notices.length),
    hasMore: nextNotice !== undefined,
  };
}

export function createContentRoutes(content: BackendContent) {
  return {
    'GET /datapack/version': () =>
      content.pack ? createJsonResponse(content.pack.versionInfo) : createErrorResponse(404),
    'GET /datapack/{version}': ({ path }) =>
      content.pack && path === `/datapack/${content.pack.versionInfo.version}`
        ? createBytesResponse(content.pack.archive)
        : createErrorResponse(404),
    'GET /datapack/{version}/tiles/{meshCode}': ({ path }) => {
      const archive = content.meshTiles[path.slice(path.lastIndexOf('/') + 1)];
      return archive ? createBytesResponse(archive) : createErrorResponse(404);
    },
    'GET /notices': ({ query }) => createJsonResponse(getNoticePage(content, query)),
    'GET /facilities/status': () => createJsonResponse({ statuses: content.facilityStatuses }),
    'GET /weather': () =>
      content.forecast ? createJsonResponse(content.forecast) : createErrorResponse(404),
    'GET /route': createFakeRouter(() => content.routes),
  } satisfies Record<string, RouteHandler>;
}
