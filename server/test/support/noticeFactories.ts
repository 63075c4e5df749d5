import type { NoticeInput } from '../../src/notices/noticeInput.schemas.js';
import type { ApiClient } from './apiClient.js';

export const MESH_A = '52382235';
export const MESH_B = '52382236';
export const MESH_C = '52382237';

export const EVACUATION_FIELDS = {
  category: 'evacuation',
  level: 'emergency',
  alertLevel: 4,
  hazardTypes: ['flood'],
};

export function createNoticeInput(overrides: object = {}): NoticeInput {
  return {
    id: 'notice-1',
    category: 'general',
    level: 'info',
    title: '給水所のお知らせ',
    body: '市役所前で給水を行います。',
    areaName: '市内全域',
    ...overrides,
  };
}

/** Distinct valid mesh codes. */
export function createMeshCodes(count: number) {
  return Array.from({ length: count }, (_, index) => {
    const secondLevel = Math.floor(index / 100)
      .toString(8)
      .padStart(2, '0');
    return `5339${secondLevel}${String(index % 100).padStart(2, '0')}`;
  });
}

/** `vertexCount` includes the closing position. */
export function createPolygon(vertexCount: number) {
  const ring = Array.from({ length: vertexCount - 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return [138.3 + 0.01 * Math.cos(angle), 34.8 + 0.01 * Math.sin(angle)];
  });
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}

export async function postNotice(client: ApiClient, overrides: object = {}) {
  const response = await client.requestAsPublisher(
    'POST',
    '/publisher/notices',
    createNoticeInput(overrides),
  );
  return { status: response.status, body: await response.json() };
}

/** Publishes one notice per argument, in order, and throws unless each is created. */
export async function publishNotices(client: ApiClient, ...overridesList: object[]) {
  for (const overrides of overridesList) {
    const { status, body } = await postNotice(client, overrides);
    if (status !== 201) {
      throw new Error(`POST /publisher/notices returned ${status}: ${JSON.stringify(body)}`);
    }
  }
}

export function getIds(notices: { id: string }[]) {
  return notices.map(({ id }) => id);
}
