import { createTestStore, startProcess } from '../../../test/createTestStore';
import { createEvacuationOrder, createNotice, createPositionFix } from '../../../test/factories';
import { createSedimentAlert, createSuccessor } from '../../../test/factories/noticeChain';
import { createWatchPlace, NORTH_MESH_CODE } from '../../../test/factories/watchArea';
import { getListedIds, getNotifiedIds } from '../../../test/support/noticeDelivery';
import { setPositionFix } from '../slices/locationSlice';
import { setCategoryEnabled } from '../slices/settingsSlice';
import { updateCurrentArea } from '../slices/watchAreasSlice';
import { receiveNotices } from './receiveNotices';

const order = createEvacuationOrder();

describe('receiveNotices', () => {
  it('notifies once when concurrent calls bring the same notice', async () => {
    const app = await createTestStore();

    await Promise.all([1, 2, 3].map(() => app.store.dispatch(receiveNotices([order]))));

    expect(getNotifiedIds(app)).toEqual(['order-1']);
  });

  it('recognises a duplicate that arrives before storage has been read', async () => {
    const app = await createTestStore();
    await app.store.dispatch(receiveNotices([order]));

    await startProcess(app).store.dispatch(receiveNotices([order]));

    expect(getNotifiedIds(app)).toEqual(['order-1']);
  });

  it('leaves only the notification of a successor that follows at once', async () => {
    const { store, fakes } = await createTestStore();

    await Promise.all(
      [order, createSuccessor(order)].map((notice) => store.dispatch(receiveNotices([notice]))),
    );

    expect(fakes.notifications.getDeliveredNotifications()).toMatchObject([
      { noticeId: 'successor-1' },
    ]);
  });

  it('notifies again under the same id after a crash before the write', async () => {
    const app = await createTestStore();
    const removeFault = app.fakes.storage.failWrites();
    await app.store.dispatch(receiveNotices([order]));
    removeFault();

    await startProcess(app).store.dispatch(receiveNotices([order]));

    expect(getNotifiedIds(app)).toEqual(['order-1', 'order-1']);
  });

  it('lists a category that is switched off without a notification', async () => {
    const app = await createTestStore();
    app.store.dispatch(setCategoryEnabled({ category: 'general', isEnabled: false }));

    await app.store.dispatch(receiveNotices([createNotice(), order]));

    expect(getListedIds(app)).toEqual(['notice-1', 'order-1']);
    expect(getNotifiedIds(app)).toEqual(['order-1']);
  });

  it('shows the other notifications when the OS refuses one', async () => {
    const app = await createTestStore();
    jest
      .spyOn(app.fakes.notifications, 'showNotification')
      .mockRejectedValueOnce(new Error('refused'));

    await app.store.dispatch(receiveNotices([order, createNotice()]));

    expect(getNotifiedIds(app)).toEqual(['notice-1']);
  });

  it('names the saved place that the notice covers', async () => {
    const { store, fakes } = await createTestStore({
      language: 'ja',
      storedState: { watchAreas: { places: [createWatchPlace()] } },
    });

    await store.dispatch(receiveNotices([createSedimentAlert({ meshCodes: [NORTH_MESH_CODE] })]));

    expect(fakes.notifications.shownNotifications[0].body).toContain('実家の周辺');
  });

  it.each([
    ['現在地の周辺', true],
    ['最後に確認した位置の周辺', false],
  ])(
    'names "%s" without background location when isForeground is %s',
    async (expectedLabel, isForeground) => {
      const { store, fakes } = await createTestStore({ language: 'ja', device: { isForeground } });
      store.dispatch(setPositionFix(createPositionFix()));
      store.dispatch(updateCurrentArea({ position: createPositionFix(), isForeground: true }));

      await store.dispatch(receiveNotices([createSedimentAlert()]));

      expect(fakes.notifications.shownNotifications[0].body).toContain(expectedLabel);
    },
  );
});
