import * as fc from 'fast-check';

import { findActiveNotices } from '@/domain/notices/noticeState';

import { startProcess, type TestProcess } from '../../../test/createTestStore';
import {
  createEvacuationOrder,
  createPositionFix,
  TEST_MESH_CODE,
  TEST_POSITION,
} from '../../../test/factories';
import { createSuccessor } from '../../../test/factories/noticeChain';
import { NORTH_MESH_CODE, NORTH_POSITION } from '../../../test/factories/watchArea';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { flushPromises } from '../../../test/support/flushPromises';
import { getActiveIds, getNotifiedIds } from '../../../test/support/noticeDelivery';
import { handleBackgroundFix } from './backgroundThunks';
import { stopLiveDelivery } from './noticeSyncThunks';

function listActiveNotices({ backend }: TestProcess) {
  return findActiveNotices(backend.content.notices, Date.now());
}

function publishOrder({ backend }: TestProcess, meshCodes: string[]) {
  const id = `notice-${backend.content.notices.length}`;
  backend.publishNotice(createEvacuationOrder({ id, meshCodes }));
}

function supersedeOldestOrder(app: TestProcess, isCancellation: boolean) {
  const [order] = listActiveNotices(app);
  const id = `notice-${app.backend.content.notices.length}`;
  if (order) app.backend.publishNotice(createSuccessor(order, { id, isCancellation }));
}

function sendFix({ store }: TestProcess, position = TEST_POSITION) {
  void store.dispatch(handleBackgroundFix(createPositionFix(position)));
}

function dropSockets({ backend }: TestProcess) {
  backend.pushServer.getSockets().forEach((socket) => socket.emitFailure());
}

const EVENTS = {
  publishCityOrder: (app) => publishOrder(app, []),
  publishHomeOrder: (app) => publishOrder(app, [TEST_MESH_CODE]),
  publishNorthOrder: (app) => publishOrder(app, [NORTH_MESH_CODE]),
  correctOrder: (app) => supersedeOldestOrder(app, false),
  liftOrder: (app) => supersedeOldestOrder(app, true),
  moveHome: (app) => sendFix(app),
  moveNorth: (app) => sendFix(app, NORTH_POSITION),
  disconnectNetwork: ({ device }) => device.updateState({ connectionType: 'none' }),
  connectNetwork: ({ device }) => device.updateState({ connectionType: 'wifi' }),
  sendHeartbeat: ({ backend }) => backend.pushServer.sendHeartbeat(),
  dropSockets,

  deleteServerTokens(app) {
    app.backend.pushServer.topicsByToken.clear();
    dropSockets(app);
  },

  async restartProcess(app) {
    await flushPromises();
    app.store.dispatch(stopLiveDelivery());
    Object.assign(app, startProcess(app));
  },
} satisfies Record<string, (app: TestProcess) => unknown>;

interface Step {
  eventName: keyof typeof EVENTS;
  /** How far the app gets with this event before the next one arrives. */
  microtaskCount: number;
}

const stepsArbitrary = fc.array(
  fc.record({
    eventName: fc.constantFrom(...(Object.keys(EVENTS) as Step['eventName'][])),
    microtaskCount: fc.nat(400),
  }),
  { maxLength: 40, size: 'max' },
);

/** Ends at home and online, with every request settled. No timer fires, as in Android's background. */
async function runSteps(steps: Step[]) {
  const phone = await createTestPhone({
    usesCityPush: true,
    isPackInstalled: false,
    backend: { noticePageSize: 2 },
    device: { isForeground: false, permissions: { backgroundLocation: 'granted' } },
  });
  const app = startProcess(phone);
  for (const { eventName, microtaskCount } of steps) {
    await EVENTS[eventName](app);
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
  }
  await flushPromises();
  EVENTS.connectNetwork(app);
  // The first fix may only discover that the server has lost the token.
  sendFix(app);
  await flushPromises();
  sendFix(app);
  await flushPromises();
  return app;
}

function assertForAllSteps(assertState: (app: TestProcess) => void) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => assertState(await runSteps(steps))),
    { seed: 1, numRuns: 25 },
  );
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

describe('after any sequence of notices, moves, outages and restarts', () => {
  it('has notified for every active order that covers the position', () =>
    assertForAllSteps((app) => {
      const expectedIds = listActiveNotices(app)
        .filter(({ meshCodes }) => !meshCodes.includes(NORTH_MESH_CODE))
        .map(({ id }) => id);

      expect(getNotifiedIds(app)).toEqual(expect.arrayContaining(expectedIds));
    }));

  it('has notified for no notice twice', () =>
    assertForAllSteps((app) => {
      expect(getNotifiedIds(app)).toEqual([...new Set(getNotifiedIds(app))]);
    }));

  it('shows no ended order as active', () =>
    assertForAllSteps((app) => {
      const activeIds = listActiveNotices(app).map(({ id }) => id);

      expect(getActiveIds(app).filter((id) => !activeIds.includes(id))).toEqual([]);
    }));

  it('is subscribed to the current mesh on the server', () =>
    assertForAllSteps(({ backend, store }) => {
      const topics = backend.pushServer.topicsByToken.get(
        store.getState().settings.pushToken ?? '',
      );

      expect(topics).toContain(`mesh_${TEST_MESH_CODE}`);
    }));
});
