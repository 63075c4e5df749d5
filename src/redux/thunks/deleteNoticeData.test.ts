import { createTestStore, type TestProcess } from '../../../test/createTestStore';
import { createEvacuationOrder, createNotice } from '../../../test/factories';
import { listStorageKeys } from '../../../test/support/noticeDelivery';
import { updateDeviceState } from '../slices/deviceSlice';
import { runBackgroundRefresh } from './backgroundThunks';
import { deleteNoticeData } from './deleteNoticeData';
import { refreshNotices } from './noticeSyncThunks';
import { receiveNotices } from './receiveNotices';

async function createConnectedStore() {
  const app = await createTestStore({
    usesCityPush: true,
    backend: { notices: [createEvacuationOrder()] },
    device: { permissions: { backgroundLocation: 'granted' } },
  });
  await app.store.dispatch(runBackgroundRefresh());
  return app;
}

function deleteData({ store }: TestProcess) {
  store.dispatch(updateDeviceState({ isDeletingData: true }));
  return store.dispatch(deleteNoticeData());
}

describe('deleteNoticeData', () => {
  it.each(['wifi', 'none'] as const)(
    'removes the notice rows with connection type %s',
    async (connectionType) => {
      const app = await createConnectedStore();
      app.device.updateState({ connectionType });

      await deleteData(app);

      expect(await listStorageKeys(app, 'notice:')).toEqual([]);
    },
  );

  it('leaves no socket or token on the server', async () => {
    const app = await createConnectedStore();

    await deleteData(app);

    expect(app.backend.pushServer.getSockets()).toEqual([]);
    expect(app.backend.pushServer.topicsByToken.size).toBe(0);
  });

  it('dismisses the delivered notifications', async () => {
    const app = await createConnectedStore();

    await deleteData(app);

    expect(app.fakes.notifications.getDeliveredNotifications()).toEqual([]);
  });

  it('stops both background tasks', async () => {
    const app = await createConnectedStore();
    const { background } = app.fakes;
    await background.startPeriodicRefresh();
    await background.startLocationUpdates({ title: 'title', body: 'body' });

    await deleteData(app);

    expect([background.isPeriodicRefreshRunning(), background.areLocationUpdatesRunning()]).toEqual(
      [false, false],
    );
  });

  it('aborts a fetch that is in flight', async () => {
    const app = await createConnectedStore();
    const requestArrival = new Promise((resolve) =>
      app.backend.overrideRoute('GET /notices', (request) => {
        resolve(request);
        return new Promise(() => undefined);
      }),
    );
    const refresh = app.store.dispatch(refreshNotices());
    await requestArrival;

    await deleteData(app);

    expect(await refresh).toBe(false);
  });

  it('stores no notice that arrives during the deletion', async () => {
    const app = await createConnectedStore();

    await Promise.all([
      app.store.dispatch(receiveNotices([createNotice({ id: 'just-before' })])),
      deleteData(app),
      app.store.dispatch(receiveNotices([createNotice({ id: 'just-after' })])),
    ]);

    expect(await listStorageKeys(app, 'notice:')).toEqual([]);
  });

  it('still unsubscribes when the rows cannot be removed', async () => {
    const app = await createConnectedStore();
    app.fakes.storage.failWrites(/^notice:/);

    await expect(deleteData(app)).rejects.toThrow('injected write failure');

    expect(app.backend.pushServer.topicsByToken.size).toBe(0);
  });
});
