import { TEST_API_URL } from '../../test/backend/fakeBackend';
import { createErrorResponse } from '../../test/backend/responses';
import { createSedimentAlert } from '../../test/factories/noticeChain';
import { createTestPhone, type TestPhone } from '../../test/support/createTestPhone';
import { listStorageKeys } from '../../test/support/noticeDelivery';
import { createApiClient } from './api/client';
import { createCityPushService } from './cityPush.service';
import type { PushStreamEvent } from './push.service';

const TOPIC = 'mesh_51385002';

function createService({ fakes: { network, storage } }: TestPhone) {
  return createCityPushService({ api: createApiClient(TEST_API_URL, network), network, storage });
}

/** A connected service. `events` lists the stream events from then on. */
async function connectService() {
  const phone = await createTestPhone({ isPackInstalled: false });
  jest.useFakeTimers();
  // The longest delay of each backoff step.
  jest.spyOn(Math, 'random').mockReturnValue(0.999999);
  const push = createService(phone);
  push.openStream();
  await jest.advanceTimersByTimeAsync(0);
  const events: PushStreamEvent[] = [];
  push.onStreamEvent((event) => events.push(event));
  return { phone, push, events, server: phone.backend.pushServer };
}

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

describe('token', () => {
  it('is reused after a restart', async () => {
    const { phone } = await connectService();

    expect(await createService(phone).getToken()).toBe('push-token-1');
  });

  it('is created once for concurrent calls', async () => {
    const push = createService(await createTestPhone());

    expect(await Promise.all([push.getToken(), push.getToken()])).toEqual([
      'push-token-1',
      'push-token-1',
    ]);
  });

  it('is kept in memory on a full disk', async () => {
    const phone = await createTestPhone();
    phone.fakes.storage.failWrites();
    const push = createService(phone);
    await push.getToken();

    expect(await push.getToken()).toBe('push-token-1');
  });

  it('is replaced after the server refuses it for a subscription', async () => {
    const { push, server } = await connectService();
    server.topicsByToken.clear();

    await expect(push.subscribe(TOPIC)).rejects.toThrow('401');

    expect(await push.getToken()).toBe('push-token-2');
  });

  it('is kept when a subscription fails for another reason', async () => {
    const { phone, push } = await connectService();
    phone.backend.overrideRoute('PUT /push/subscriptions/{topic}', () => createErrorResponse(503));

    await expect(push.subscribe(TOPIC)).rejects.toThrow('503');

    expect(await push.getToken()).toBe('push-token-1');
  });
});

describe('stream', () => {
  it('delivers the notices of a subscribed topic', async () => {
    const { push, server } = await connectService();
    const handler = jest.fn();
    push.onMessage(handler);
    await push.subscribe(TOPIC);

    server.sendNotice(createSedimentAlert());
    await jest.advanceTimersByTimeAsync(0);

    expect(handler.mock.calls).toEqual([[createSedimentAlert()]]);
  });

  it('stays open while heartbeats arrive', async () => {
    const { events, server } = await connectService();
    setInterval(server.sendHeartbeat, 25_000);

    await jest.advanceTimersByTimeAsync(80_000);

    expect(events).toEqual(['heartbeat', 'heartbeat', 'heartbeat']);
  });

  it('is reopened after 60 s without a message', async () => {
    const { events } = await connectService();

    await jest.advanceTimersByTimeAsync(63_000);

    expect(events).toEqual(['closed', 'connecting', 'ready']);
  });

  it('is reopened after an invalid message', async () => {
    const { events, server } = await connectService();

    server.getSockets()[0].emitMessage('{"type":"notice"');
    await jest.advanceTimersByTimeAsync(3_000);

    expect(events).toEqual(['closed', 'connecting', 'ready']);
  });

  it('doubles the delay after each failed attempt', async () => {
    const { phone, events } = await connectService();

    phone.device.updateState({ connectionType: 'none' });
    await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000 + 15_000);

    expect(events.filter((event) => event === 'connecting')).toHaveLength(3);
  });

  it('is left alone by openStream() while it is alive', async () => {
    const { push, events } = await connectService();

    push.openStream();
    await jest.advanceTimersByTimeAsync(0);

    expect(events).toEqual([]);
  });

  it('is reopened by openStream() when it fell silent while timers were stalled', async () => {
    const { push, events } = await connectService();
    jest.setSystemTime(Date.now() + 61_000);

    push.openStream();
    await jest.advanceTimersByTimeAsync(0);

    expect(events).toEqual(['connecting', 'ready']);
  });

  it('stays closed after closeStream()', async () => {
    const { push, server } = await connectService();

    push.closeStream();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(server.getSockets()).toEqual([]);
  });
});

describe('unsubscribeAll', () => {
  async function unsubscribeOffline() {
    const { phone, push, server } = await connectService();
    phone.device.updateState({ connectionType: 'none' });
    await push.unsubscribeAll();
    phone.device.updateState({ connectionType: 'wifi' });
    return { phone, push, server };
  }

  it('deletes the token on the server and on the device', async () => {
    const { phone, push, server } = await connectService();

    await push.unsubscribeAll();

    expect(server.topicsByToken.size).toBe(0);
    expect(await listStorageKeys(phone, 'push:')).toEqual([]);
  });

  it('keeps only the old token when offline', async () => {
    const { phone } = await unsubscribeOffline();

    expect(await listStorageKeys(phone, 'push:')).toEqual(['push:retiredToken:push-token-1']);
  });

  it('never uses the old token again', async () => {
    const { push } = await unsubscribeOffline();

    expect(await push.getToken()).toBe('push-token-2');
  });

  it('is completed by a retry after a restart', async () => {
    const { phone, server } = await unsubscribeOffline();

    await createService(phone).retryPendingUnsubscribes();

    expect(server.topicsByToken.size).toBe(0);
    expect(await listStorageKeys(phone, 'push:')).toEqual([]);
  });

  it('counts as completed when the server no longer knows the old token', async () => {
    const { phone, push, server } = await unsubscribeOffline();
    server.topicsByToken.clear();

    await push.retryPendingUnsubscribes();

    expect(await listStorageKeys(phone, 'push:')).toEqual([]);
  });
});
