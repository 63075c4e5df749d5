import { createTestStore, startProcess, type TestProcess } from '../../../test/createTestStore';
import { createEvacuationOrder, createNotice, createPoint } from '../../../test/factories';
import { createCancellation, createSuccessor } from '../../../test/factories/noticeChain';
import {
  getActiveIds,
  getListedIds,
  getNotifiedIds,
  listStorageKeys,
} from '../../../test/support/noticeDelivery';
import { selectHasLostNotices } from '../selectors/noticeSelectors';
import { markNoticesRead } from '../slices/noticesSlice';
import { fetchNotices } from './noticeFeedThunks';
import { loadStoredNotices } from './noticeStorageThunks';
import { receiveNotices } from './receiveNotices';

const MS_PER_DAY = 86_400_000;
const order = createEvacuationOrder();
const correction = createSuccessor(order);
const lift = createCancellation(correction);

async function restartProcess(app: TestProcess) {
  await app.store.persistence.flushWrites();
  const restartedApp = startProcess(app);
  await restartedApp.store.dispatch(loadStoredNotices());
  return restartedApp;
}

async function createFetchedStore(notices = [createNotice(), order]) {
  const app = await createTestStore({ backend: { notices } });
  await app.store.dispatch(fetchNotices());
  return app;
}

describe('stored notices', () => {
  it('survive a restart: 1,000 notices with 500-vertex polygons', async () => {
    const app = await createTestStore();
    const vertices = Array.from({ length: 500 }, (_, index) => createPoint(800, index * 0.72));
    const ring = [...vertices, vertices[0]].map(({ lat, lon }) => [lon, lat]);
    const areaGeo = { type: 'Polygon' as const, coordinates: [ring] };
    const notices = Array.from({ length: 1000 }, (_, index) =>
      createNotice({ id: `notice-${index}`, areaGeo }),
    );
    await app.store.dispatch(receiveNotices(notices));

    const { items } = (await restartProcess(app)).store.getState().notices;

    expect(items).toHaveLength(1000);
    expect(items.find(({ id }) => id === 'notice-999')).toEqual(notices.at(-1));
  });

  it('are not rewritten when one is opened and the feed is refreshed', async () => {
    const { store, fakes } = await createFetchedStore();
    await store.persistence.flushWrites();
    const setItem = jest.spyOn(fakes.storage, 'setItem');

    store.dispatch(markNoticesRead(['order-1']));
    await store.dispatch(fetchNotices());

    const writtenKeys = new Set(setItem.mock.calls.map(([key]) => key));
    expect([...writtenKeys]).toEqual(['slice:notices:backup', 'slice:notices']);
  });

  it('are not reported as lost before their rows are read', async () => {
    const { store } = startProcess(await createFetchedStore());

    await store.persistence.waitForRehydration();

    expect(selectHasLostNotices(store.getState())).toBe(false);
  });

  it('lose their rows after 90 days, except for an active order', async () => {
    const app = await createFetchedStore();
    jest.setSystemTime(Date.now() + 91 * MS_PER_DAY);

    await restartProcess(app);

    expect(await listStorageKeys(app, 'notice:')).toEqual(['notice:order-1']);
  });

  it('do not reactivate a lifted order when only the first row of a batch is written', async () => {
    const app = await createTestStore();
    const { setItem } = app.fakes.storage;
    await app.store.persistence.flushWrites();
    jest
      .spyOn(app.fakes.storage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValue(new Error('disk is full'));
    await app.store.dispatch(receiveNotices([order, createCancellation(order)]));

    const restartedApp = await restartProcess(app);

    expect(getListedIds(restartedApp)).toEqual(['lift-1']);
  });

  it('do not notify again when both copies of their slice are unreadable', async () => {
    const app = await createFetchedStore();
    app.fakes.storage.failReads(/^slice:notices/);

    await (await restartProcess(app)).store.dispatch(fetchNotices());

    expect(getNotifiedIds(app)).toEqual(['order-1']);
  });
});

describe.each([
  ['truncated JSON', '{"id":"order-1"'],
  [
    'an invalid polygon',
    JSON.stringify({ ...order, areaGeo: { type: 'Polygon', coordinates: [[]] } }),
  ],
  ['more bytes than Android can read', 'x'.repeat(3_000_000)],
])('a row with %s', (_description, row) => {
  async function restartWithBadRow() {
    const app = await createFetchedStore();
    await app.fakes.storage.setItem('notice:order-1', row);
    return restartProcess(app);
  }

  it('loses no other notice', async () => {
    expect(getListedIds(await restartWithBadRow())).toEqual(['notice-1']);
  });

  it('is reported as a lost notice', async () => {
    const app = await restartWithBadRow();

    expect(selectHasLostNotices(app.store.getState())).toBe(true);
  });

  it('is fetched and written again', async () => {
    const app = await restartWithBadRow();

    await app.store.dispatch(fetchNotices());

    expect(getListedIds(await restartProcess(app))).toEqual(['notice-1', 'order-1']);
  });

  it('does not notify again', async () => {
    const app = await restartWithBadRow();

    await app.store.dispatch(fetchNotices());

    expect(getNotifiedIds(app)).toEqual(['order-1']);
  });

  it('is removed when the server no longer sends its notice', async () => {
    const app = await restartWithBadRow();
    app.backend.content.notices = [createNotice()];

    await app.store.dispatch(fetchNotices());

    expect(await listStorageKeys(app, 'notice:')).toEqual(['notice:notice-1']);
  });
});

describe('the backup row of a successor', () => {
  it('keeps a correction active when its primary row is corrupt', async () => {
    const app = await createFetchedStore([order, correction]);
    await app.fakes.storage.setItem('notice:successor-1', '{');

    expect(getActiveIds(await restartProcess(app))).toEqual(['successor-1']);
  });

  it('does not list the notice twice', async () => {
    const app = await createFetchedStore([order, correction]);

    expect(getListedIds(await restartProcess(app))).toEqual(['order-1', 'successor-1']);
  });

  it('is added at the next fetch to a notice that was stored without one', async () => {
    const app = await createFetchedStore([order, correction]);
    await app.fakes.storage.multiRemove(['noticeBackup:successor-1']);

    await (await restartProcess(app)).store.dispatch(fetchNotices());

    expect(await listStorageKeys(app, 'noticeBackup:')).toEqual(['noticeBackup:successor-1']);
  });

  it('is pruned with its notice', async () => {
    const app = await createFetchedStore([order, correction, lift]);
    jest.setSystemTime(Date.now() + 91 * MS_PER_DAY);

    await restartProcess(app);

    expect(await listStorageKeys(app, 'notice')).toEqual([]);
  });

  it('is removed with all notices', async () => {
    const app = await createFetchedStore([order, correction]);

    await app.services.noticeStorage.removeAllNotices();

    expect(await listStorageKeys(app, 'notice')).toEqual([]);
  });
});

describe('a successor with two corrupt rows', () => {
  async function restartWithCorruptRows(notices: (typeof order)[], noticeId: string) {
    const app = await createFetchedStore(notices);
    await app.fakes.storage.setItem(`notice:${noticeId}`, '{');
    await app.fakes.storage.setItem(`noticeBackup:${noticeId}`, '{');
    return restartProcess(app);
  }

  it.each(['lift-1', 'successor-1'])('does not reactivate a lifted order: %s', async (noticeId) => {
    const app = await restartWithCorruptRows([order, correction, lift], noticeId);

    expect(getActiveIds(app)).toEqual([]);
  });

  it('does not reactivate a lifted order at a second launch without a fetch', async () => {
    const app = await restartWithCorruptRows([order, correction, lift], 'lift-1');

    expect(getActiveIds(await restartProcess(app))).toEqual([]);
  });

  it('keeps an order active whose correction is lost', async () => {
    const app = await restartWithCorruptRows([order, correction], 'successor-1');

    expect(getActiveIds(app)).toEqual(['order-1']);
  });

  it('is reported as a lost notice', async () => {
    const app = await restartWithCorruptRows([order, correction], 'successor-1');

    expect(selectHasLostNotices(app.store.getState())).toBe(true);
  });

  it('is no longer reported after a fetch', async () => {
    const app = await restartWithCorruptRows([order, correction], 'successor-1');

    await app.store.dispatch(fetchNotices());

    expect(selectHasLostNotices(app.store.getState())).toBe(false);
  });

  it('is fetched again with its whole chain', async () => {
    const app = await restartWithCorruptRows([order, correction, lift], 'lift-1');

    await app.store.dispatch(fetchNotices());

    expect(getListedIds(await restartProcess(app))).toEqual(['lift-1', 'order-1', 'successor-1']);
  });

  it('does not notify when it is fetched again', async () => {
    const app = await restartWithCorruptRows([order, correction, lift], 'lift-1');

    await app.store.dispatch(fetchNotices());

    expect(getNotifiedIds(app)).toEqual([]);
  });

  it('does not hide an order that the server still sends without a lift', async () => {
    const app = await restartWithCorruptRows([order, correction, lift], 'lift-1');
    app.backend.content.notices = [order];

    await app.store.dispatch(fetchNotices());

    expect(getActiveIds(await restartProcess(app))).toEqual(['order-1']);
  });
});

describe('a full disk', () => {
  async function fetchOrderWithFullDisk() {
    const app = await createFetchedStore([createNotice()]);
    const freeDiskSpace = app.fakes.storage.failWrites();
    app.backend.publishNotice(order);
    await app.store.dispatch(fetchNotices());
    await app.store.dispatch(fetchNotices());
    return { app, freeDiskSpace };
  }

  it('neither suppresses nor repeats the notification', async () => {
    const { app } = await fetchOrderWithFullDisk();

    expect(getNotifiedIds(app)).toEqual(['order-1']);
  });

  it('keeps the cursor before the notice that has no row', async () => {
    const { app } = await fetchOrderWithFullDisk();

    expect(app.store.getState().notices.feedPosition?.cursor).toBe('1');
  });

  it('gets the missing row at the first fetch after space is freed', async () => {
    const { app, freeDiskSpace } = await fetchOrderWithFullDisk();
    freeDiskSpace();

    await app.store.dispatch(fetchNotices());

    expect(getListedIds(await restartProcess(app))).toEqual(['notice-1', 'order-1']);
  });
});
