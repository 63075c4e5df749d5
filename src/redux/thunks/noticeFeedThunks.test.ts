import { createErrorResponse, createJsonResponse } from '../../../test/backend/responses';
import { createTestStore, startProcess, type TestProcess } from '../../../test/createTestStore';
import { createEvacuationOrder, createNotice, createTimestamp } from '../../../test/factories';
import { createCancellation } from '../../../test/factories/noticeChain';
import { createWatchPlace } from '../../../test/factories/watchArea';
import { getActiveIds, getNotifiedIds } from '../../../test/support/noticeDelivery';
import { upsertWatchPlace } from '../slices/watchAreasSlice';
import { fetchNotices } from './noticeFeedThunks';

const order = createEvacuationOrder();

function getQueries({ backend }: TestProcess) {
  return backend.getRequests('GET /notices').map(({ query }) => query);
}

describe('fetchNotices', () => {
  it('continues from the stored cursor after a restart', async () => {
    const app = await createTestStore({ backend: { notices: [createNotice()] } });
    await app.store.dispatch(fetchNotices());

    await startProcess(app).store.dispatch(fetchNotices());

    expect(getQueries(app)).toEqual([{}, { since: '1' }]);
  });

  it('fetches without the cursor when the mesh set gains a mesh', async () => {
    const app = await createTestStore();
    await app.store.dispatch(fetchNotices());
    app.store.dispatch(upsertWatchPlace(createWatchPlace()));

    await app.store.dispatch(fetchNotices());

    expect(getQueries(app).at(-1)).toEqual({ meshCodes: '51385022' });
  });

  it('does not notify for an order that a later page lifts', async () => {
    const app = await createTestStore({
      backend: { notices: [order, createCancellation(order)], noticePageSize: 1 },
    });

    await app.store.dispatch(fetchNotices());

    expect(getNotifiedIds(app)).toEqual([]);
  });

  it('does not advance the cursor when a later page fails', async () => {
    const { store, backend } = await createTestStore();
    backend.overrideRoute('GET /notices', ({ query }) =>
      query.since
        ? createErrorResponse(503)
        : createJsonResponse({ notices: [order], cursor: '1', hasMore: true }),
    );

    expect(await store.dispatch(fetchNotices())).toBe(false);
    expect(store.getState().notices.feedPosition).toBeNull();
  });

  it('sends one request for simultaneous calls', async () => {
    const app = await createTestStore();

    await Promise.all([1, 2, 3].map(() => app.store.dispatch(fetchNotices())));

    expect(getQueries(app)).toHaveLength(1);
  });

  it('fetches again for a call made while a response is on its way', async () => {
    const app = await createTestStore();
    let secondFetch;
    const restoreRoute = app.backend.overrideRoute('GET /notices', () => {
      restoreRoute();
      app.backend.publishNotice(order);
      secondFetch = app.store.dispatch(fetchNotices());
      return createJsonResponse({ notices: [], cursor: '0', hasMore: false });
    });

    await app.store.dispatch(fetchNotices());
    await secondFetch;

    expect(getNotifiedIds(app)).toEqual(['order-1']);
  });

  const oldOrder = createEvacuationOrder({ issuedAt: createTimestamp(-200 * 24 * 60) });

  it.each([
    ['keeps', 'still sends', [oldOrder], ['order-1']],
    ['ends', 'no longer sends', [], []],
  ])(
    '%s an order older than 90 days that the server %s',
    async (_verb, _description, notices, expectedIds) => {
      const app = await createTestStore({ backend: { notices: [oldOrder] } });
      await app.store.dispatch(fetchNotices());
      app.backend.content.notices = notices;
      const restartedApp = startProcess(app);

      await restartedApp.store.dispatch(fetchNotices());

      expect(getActiveIds(restartedApp)).toEqual(expectedIds);
    },
  );
});
