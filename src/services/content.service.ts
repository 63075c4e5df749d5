import type {
  AvoidableHazardType,
  Coordinate,
  DataPackVersion,
  FacilityStatus,
  Forecast,
  NoticePage,
  WalkingRoute,
} from '@/types/api';

import type { ApiClient } from './api/client';

const ROUTE_TIMEOUT_MS = 5_000;

export interface NoticeQuery {
  since?: string;
  meshCodes: string[];
}

export interface RouteQuery {
  from: Coordinate;
  to: Coordinate;
  avoidHazardType?: AvoidableHazardType;
}

/** The city's content feed. None of these requests carries the push token. */
export interface ContentService {
  fetchDataPackVersion(): Promise<DataPackVersion>;
  getDataPackUrl(version: string): string;
  getMeshTilesUrl(version: string, meshCode: string): string;
  fetchNoticePage(query: NoticeQuery): Promise<NoticePage>;
  fetchFacilityStatuses(): Promise<FacilityStatus[]>;
  fetchRoute(query: RouteQuery): Promise<WalkingRoute>;
  fetchForecast(meshCenter: Coordinate): Promise<Forecast>;
}

function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

export function createContentService(api: ApiClient): ContentService {
  function getDataPackUrl(version: string): string {
    return `${api.baseUrl}/datapack/${encodeURIComponent(version)}`;
  }

  return {
    getDataPackUrl,

    getMeshTilesUrl: (version, meshCode) => `${getDataPackUrl(version)}/tiles/${meshCode}`,

    fetchDataPackVersion: () =>
      api.sendRequest((client, signal) => client.GET('/datapack/version', { signal })),

    fetchNoticePage({ since, meshCodes }) {
      const query = { since, meshCodes: meshCodes.length > 0 ? meshCodes.join(',') : undefined };
      return api.sendRequest((client, signal) =>
        client.GET('/notices', { params: { query }, signal }),
      );
    },

    async fetchFacilityStatuses() {
      const { statuses } = await api.sendRequest((client, signal) =>
        client.GET('/facilities/status', { signal }),
      );
      return statuses;
    },

    fetchRoute({ from, to, avoidHazardType }) {
      const query = { from: formatCoordinate(from), to: formatCoordinate(to), avoidHazardType };
      return api.sendRequest(
        (client, signal) => client.GET('/route', { params: { query }, signal }),
        ROUTE_TIMEOUT_MS,
      );
    },

    fetchForecast: ({ lat, lon }) =>
      api.sendRequest((client, signal) =>
        client.GET('/weather', { params: { query: { lat, lon } }, signal }),
      ),
  };
}
