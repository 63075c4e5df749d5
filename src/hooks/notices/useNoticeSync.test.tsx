import { selectPushStatus } from '@/redux/selectors/deliverySelectors';

import { createErrorResponse } from '../../../test/backend/responses';
import {
  createEvacuationOrder,
  createNotice,
  createTimestamp,
  TEST_MESH_CODE,
} from '../../../test/factories';
import { createCancellation, createSedimentAlert } from '../../../test/factories/noticeChain';
import {
  createWatchPlace,
  NORTH_MESH_CODE,
  NORTH_POSITION,
} from '../../../test/factories/watchArea';
import { launchApp, renderApp, type RenderedApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';
import { createTestPhone, type TestPhoneOptions } from '../../../test/support/createTestPhone';
import { getActiveIds, getListedIds, getNotifiedIds } from '../../../test/support/noticeDelivery';

const FIRST_RECONNECT_DELAY_MS = 2_000;
const order = createEvacuationOrder({ meshCodes: [TEST_MESH_CODE] });

function renderConnectedApp(options: TestPhoneOptions = {}) {
  return renderApp({ usesCityPush: true, ...options });
}

function getServerTopics({ backend }: RenderedApp) {
  return [...backend.pushServer.topicsByToken.values()].flatMap((topics) => [...topics]).sort();
}

function dropSocket({ backend }: RenderedApp) {
  backend.pushServer.getSockets().forEach((socket) => socket.emitFailure());
}

async function sendHeartbeat({ backend }: RenderedApp) {
  backend.pushServer.sendHeartbeat();
  await advanceTime();
}

describe('no alert is missed after a reconnect', () => {
  it('notifies for an alert published while the socket was closed', async () => {
    const app = await renderConnectedApp();
    dropSocket(app);
    await app.publishNotice(order);

    await advanceTime(FIRST_RECONNECT_DELAY_MS);

    expect(getNotifiedIds(app)).toEqual(['order-1']);
  });

  it('reconnects and catches up as soon as the network returns', async () => {
    const app = await renderConnectedApp();
    await app.updateDevice({ connectionType: 'none' });
    await app.publishNotice(createNotice());

    await app.updateDevice({ connectionType: 'cellular' });

    expect(getNotifiedIds(app)).toEqual(['notice-1']);
    expect(selectPushStatus(app.store.getState())).toBe('connected');
  });

  it('catches up on return to the foreground', async () => {
    const app = await renderConnectedApp();
    await app.updateDevice({ isForeground: false });
    app.backend.content.notices = [order];

    await app.updateDevice({ isForeground: true });

    expect(getNotifiedIds(app)).toEqual(['order-1']);
  });

  it('repeats a failed catch-up at the next heartbeat', async () => {
    const app = await renderConnectedApp();
    const restoreRoute = app.backend.overrideRoute('GET /notices', () => createErrorResponse(503));
    dropSocket(app);
    await app.publishNotice(order);
    await advanceTime(FIRST_RECONNECT_DELAY_MS);
    restoreRoute();

    await sendHeartbeat(app);

    expect(getNotifiedIds(app)).toEqual(['order-1']);
  });

  it('polls while the stream cannot be opened', async () => {
    const phone = await createTestPhone({ usesCityPush: true });
    phone.backend.overrideRoute('POST /push/tokens', () => createErrorResponse(429));
    const app = await launchApp(phone);
    await app.publishNotice(order);

    await advanceTime(FIRST_RECONNECT_DELAY_MS);

    expect(getNotifiedIds(app)).toEqual(['order-1']);
  });

  it('fetches an alert published just before its subscription was acknowledged', async () => {
    const app = await renderConnectedApp();
    let acknowledgeSubscription = () => {};
    app.backend.overrideRoute(
      'PUT /push/subscriptions/{topic}',
      () =>
        new Promise((resolve) => {
          acknowledgeSubscription = () => resolve(new Response(null, { status: 204 }));
        }),
    );
    await app.updateDevice({ position: NORTH_POSITION });
    await app.publishNotice(createSedimentAlert({ meshCodes: [NORTH_MESH_CODE] }));

    acknowledgeSubscription();
    await advanceTime();

    expect(getNotifiedIds(app)).toEqual(['alert-1']);
  });
});

describe('no alert rings repeatedly', () => {
  it('notifies once across a push, a reconnect, a move and a restart', async () => {
    const app = await renderConnectedApp();
    await app.publishNotice(order);

    dropSocket(app);
    await advanceTime(FIRST_RECONNECT_DELAY_MS);
    await app.updateDevice({ position: NORTH_POSITION });
    await app.relaunchApp();

    expect(getNotifiedIds(app)).toEqual(['order-1']);
  });
});

describe('no lifted order stays active', () => {
  it('delivers the lift to someone who has left the mesh', async () => {
    const app = await renderConnectedApp({ backend: { notices: [order] } });
    await app.updateDevice({ position: NORTH_POSITION });

    await app.publishNotice(createCancellation(order));

    expect(getActiveIds(app)).toEqual([]);
    expect(getNotifiedIds(app)).toEqual(['order-1', 'lift-1']);
  });

  it('notifies for a lift published while the user moved to another mesh offline', async () => {
    const app = await renderConnectedApp({ backend: { notices: [order] } });
    await app.updateDevice({ connectionType: 'none', position: NORTH_POSITION });
    await app.publishNotice(createCancellation(order));

    await app.updateDevice({ connectionType: 'cellular' });

    expect(getNotifiedIds(app)).toEqual(['order-1', 'lift-1']);
  });
});

describe('no subscription ends unnoticed', () => {
  it('subscribes again with a new token after the server has lost the old one', async () => {
    const app = await renderConnectedApp();
    app.backend.pushServer.topicsByToken.clear();
    dropSocket(app);

    await advanceTime(3 * FIRST_RECONNECT_DELAY_MS);

    expect(getServerTopics(app)).toEqual(['mesh_51385002']);
    expect(app.store.getState().settings.pushToken).toBe('push-token-2');
  });

  it('renews a lost subscription at launch', async () => {
    const app = await renderConnectedApp();
    app.backend.pushServer.topicsByToken.get('push-token-1')?.clear();

    await app.relaunchApp();

    expect(getServerTopics(app)).toEqual(['mesh_51385002']);
  });

  async function launchWithFailedSubscription() {
    const phone = await createTestPhone({ usesCityPush: true });
    const restoreRoute = phone.backend.overrideRoute('PUT /push/subscriptions/{topic}', () =>
      createErrorResponse(503),
    );
    const app = await launchApp(phone);
    restoreRoute();
    return app;
  }

  it('does not report "connected" while a subscription is queued', async () => {
    const { store } = await launchWithFailedSubscription();

    expect(selectPushStatus(store.getState())).toBe('connecting');
  });

  it('retries a queued subscription at the next heartbeat', async () => {
    const app = await launchWithFailedSubscription();

    await sendHeartbeat(app);

    expect(getServerTopics(app)).toEqual(['mesh_51385002']);
  });
});

describe('watched meshes', () => {
  it('notifies on entering a mesh with an active alert', async () => {
    const app = await renderConnectedApp();
    await app.publishNotice(createSedimentAlert({ meshCodes: [NORTH_MESH_CODE] }));

    await app.updateDevice({ position: NORTH_POSITION });

    expect(getNotifiedIds(app)).toEqual(['alert-1']);
  });

  it('unsubscribes from a mesh that was left once its alert expires', async () => {
    const app = await renderConnectedApp({
      backend: { notices: [createSedimentAlert({ expiresAt: createTimestamp(0.2) })] },
    });
    await app.updateDevice({ position: NORTH_POSITION });

    await advanceTime(20_000);

    expect(getServerTopics(app)).toEqual(['mesh_51385022']);
  });

  it.each([
    ['with location denied', { permissions: { location: 'denied' as const } }],
    ['outside Japan', { position: { lat: 51.5, lon: -0.12 } }],
  ])('are only the saved places %s', async (_description, deviceChanges) => {
    const app = await renderConnectedApp({
      storedState: { watchAreas: { places: [createWatchPlace()] } },
    });

    await app.updateDevice(deviceChanges);

    expect(getServerTopics(app)).toEqual(['mesh_51385022']);
  });

  it('fill the list without notification permission', async () => {
    const app = await renderConnectedApp({
      backend: { notices: [order] },
      device: { permissions: { notifications: 'denied' } },
    });

    expect(getListedIds(app)).toEqual(['order-1']);
  });
});

describe('during onboarding', () => {
  it('deletes the token that an offline Delete all data left, and creates no other', async () => {
    const phone = await createTestPhone({ isFreshInstall: true, usesCityPush: true });
    phone.backend.pushServer.topicsByToken.set('old-token', new Set());
    await phone.fakes.storage.setItem('push:retiredToken:old-token', 'old-token');

    await launchApp(phone);

    expect(phone.backend.pushServer.topicsByToken.size).toBe(0);
  });

  it('creates one notification channel per level', async () => {
    const { fakes } = await renderApp({ isFreshInstall: true, language: 'ja' });

    expect(fakes.notifications.channelNames).toEqual({
      info: 'お知らせ・解除',
      advisory: '注意の情報',
      warning: '警戒の情報（レベル3）',
      emergency: '緊急の情報（レベル4・5）',
    });
  });
});
