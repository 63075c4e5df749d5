import { startProcess } from '../../../test/createTestStore';
import { createEvacuationOrder, createPoint, createPositionFix } from '../../../test/factories';
import { createSedimentAlert } from '../../../test/factories/noticeChain';
import { NORTH_MESH_CODE, NORTH_POSITION } from '../../../test/factories/watchArea';
import { createTestPhone, type TestPhoneOptions } from '../../../test/support/createTestPhone';
import { flushPromises } from '../../../test/support/flushPromises';
import { getNotifiedIds } from '../../../test/support/noticeDelivery';
import { handleBackgroundFix, runBackgroundRefresh } from './backgroundThunks';

/** Timers never fire on this phone, as in Android's background. */
async function createBackgroundPhone(options: TestPhoneOptions = {}) {
  const phone = await createTestPhone({
    device: { isForeground: false, permissions: { backgroundLocation: 'granted' } },
    ...options,
  });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  return phone;
}

async function startWatchingProcess(options?: TestPhoneOptions) {
  const app = startProcess(await createBackgroundPhone(options));
  await app.store.dispatch(handleBackgroundFix(createPositionFix()));
  return app;
}

describe('runBackgroundRefresh', () => {
  it('notifies once for an order, although every task starts a new process', async () => {
    const phone = await createBackgroundPhone({ backend: { notices: [createEvacuationOrder()] } });

    await startProcess(phone).store.dispatch(runBackgroundRefresh());
    await startProcess(phone).store.dispatch(runBackgroundRefresh());
    await startProcess(phone).store.dispatch(runBackgroundRefresh());

    expect(getNotifiedIds(phone)).toEqual(['order-1']);
  });

  it('watches the last current mesh in a new process that has no fix', async () => {
    const app = await startWatchingProcess();
    app.backend.publishNotice(createSedimentAlert());

    await startProcess(app).store.dispatch(runBackgroundRefresh());

    expect(getNotifiedIds(app)).toEqual(['alert-1']);
  });

  it('stops watching the current mesh after location permission is revoked', async () => {
    const app = await startWatchingProcess();
    app.device.updateState({ permissions: { location: 'denied' } });

    await startProcess(app).store.dispatch(runBackgroundRefresh());

    expect(app.pushFake.getTopics()).toEqual([]);
  });

  it('notifies in the next task of a process whose first read of the settings failed', async () => {
    const phone = await createBackgroundPhone({ backend: { notices: [createEvacuationOrder()] } });
    const removeFault = phone.fakes.storage.failReads(/^slice:settings/);
    const { store } = startProcess(phone);
    await store.dispatch(runBackgroundRefresh());
    removeFault();

    await store.dispatch(runBackgroundRefresh());

    expect(getNotifiedIds(phone)).toEqual(['order-1']);
  });

  it('sends no request before onboarding is complete', async () => {
    const phone = await createBackgroundPhone({ isFreshInstall: true, usesCityPush: true });

    await startProcess(phone).store.dispatch(runBackgroundRefresh());

    expect(phone.backend.requests).toEqual([]);
  });
});

describe('handleBackgroundFix', () => {
  it.each([
    ['900 m into another mesh', createPoint(900), ['mesh_51385002']],
    ['1.1 km into another mesh', createPoint(1100), ['mesh_51385012']],
    ['out of Japan', { lat: 51.5, lon: -0.12 }, []],
  ])(
    'updates the subscriptions after a move %s',
    async (_description, position, expectedTopics) => {
      const { store, pushFake } = await startWatchingProcess();

      await store.dispatch(handleBackgroundFix(createPositionFix(position)));

      expect(pushFake.getTopics()).toEqual(expectedTopics);
    },
  );

  it('notifies before it resolves on entering a mesh with an active alert', async () => {
    const app = await startWatchingProcess({
      backend: { notices: [createSedimentAlert({ meshCodes: [NORTH_MESH_CODE] })] },
    });

    await app.store.dispatch(handleBackgroundFix(createPositionFix(NORTH_POSITION)));

    expect(getNotifiedIds(app)).toEqual(['alert-1']);
  });

  it('sends no request while the stream is open and the mesh is unchanged', async () => {
    const { store, backend } = await startWatchingProcess();
    backend.requests.length = 0;

    await store.dispatch(handleBackgroundFix(createPositionFix(createPoint(100))));

    expect(backend.requests).toEqual([]);
  });

  it('reopens a dropped stream without a timer', async () => {
    const app = await startWatchingProcess({ usesCityPush: true });
    app.backend.pushServer.sendHeartbeat();
    await flushPromises();

    app.backend.pushServer.getSockets()[0].emitFailure();
    app.backend.publishNotice(createSedimentAlert());
    await flushPromises();

    expect(getNotifiedIds(app)).toEqual(['alert-1']);
  });
});
