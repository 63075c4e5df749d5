import { once } from 'node:events';

import { expect, onTestFinished } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';

import type { PushStreamMessage } from '../../src/push/push.schemas.js';
import type { ApiClient } from './apiClient.js';
import { publishNotices } from './noticeFactories.js';

export async function requestPushToken(client: ApiClient): Promise<string> {
  const response = await client.request('/push/tokens', { method: 'POST' });
  return (await response.json()).token;
}

export function requestWithToken(client: ApiClient, token: string, method: string, path: string) {
  return client.request(path, { method, headers: { Authorization: `Bearer ${token}` } });
}

export function subscribeToMesh(client: ApiClient, token: string, meshCode: string) {
  return requestWithToken(client, token, 'PUT', `/push/subscriptions/mesh_${meshCode}`);
}

/** Opens the stream without authenticating. The socket is closed after the test. */
export async function openSocket(client: ApiClient, options?: ClientOptions) {
  const socket = new WebSocket(`${client.getUrl()}/push/stream`, options);
  onTestFinished(() => socket.terminate());
  const messages: PushStreamMessage[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  const getNoticeIds = () =>
    messages.flatMap((message) => (message.type === 'notice' ? message.notice.id : []));
  return { socket, messages, closeCode, getNoticeIds };
}

export async function connectWithToken(client: ApiClient, token: string, options?: ClientOptions) {
  const stream = await openSocket(client, options);
  stream.socket.send(JSON.stringify({ token }));
  await once(stream.socket, 'message');
  return { ...stream, token };
}

/** Creates a token, subscribes it to `meshCodes` and waits for `ready`. */
export async function connectDevice(
  client: ApiClient,
  meshCodes: string[] = [],
  options?: ClientOptions,
) {
  const token = await requestPushToken(client);
  for (const meshCode of meshCodes) {
    await subscribeToMesh(client, token, meshCode);
  }
  return connectWithToken(client, token, options);
}

/**
 * Returns the ids of everything pushed to `device` so far. Delivery is in order, so the arrival of
 * a city-wide sentinel proves that no earlier notice is still on its way.
 */
export async function collectPushedIds(
  client: ApiClient,
  device: { getNoticeIds: () => string[] },
) {
  await publishNotices(client, { id: 'sentinel' });
  await expect.poll(device.getNoticeIds).toContain('sentinel');
  return device.getNoticeIds().filter((id) => id !== 'sentinel');
}
