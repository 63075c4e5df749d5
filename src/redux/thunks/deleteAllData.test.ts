import { createJsonResponse } from '../../../test/backend/responses';
import { createTestStore, startProcess } from '../../../test/createTestStore';
import { createNotice, createPositionFix, TEST_POSITION } from '../../../test/factories';
import { createPersonalState } from '../../../test/factories/safety';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { flushPromises } from '../../../test/support/flushPromises';
import { setPositionFix } from '../slices/locationSlice';
import { markPoint } from '../slices/mapSlice';
import { deleteAllData } from './deleteAllData';
import { refreshNotices } from './noticeSyncThunks';
import { exportSafetyLog } from './safetyThunks';
import { syncSubscriptions } from './subscriptionThunks';

const SETTINGS_KEYS = ['slice:settings', 'slice:settings:backup'];

async function createUsedStore() {
  const testProcess = await createTestStore({
    usesCityPush: true,
    storedState: createPersonalState(),
    backend: { notices: [createNotice()] },
  });
  const { dispatch, persistence } = testProcess.store;
  dispatch(setPositionFix(createPositionFix()));
  dispatch(markPoint(TEST_POSITION));
  await dispatch(syncSubscriptions());
  await dispatch(refreshNotices());
  await dispatch(exportSafetyLog());
  await persistence.flushWrites();
  return testProcess;
}

async function listKeysAfterFlush({ fakes, store }) {
  await store.persistence.flushWrites();
  return [...(await fakes.storage.getAllKeys())].sort();
}

describe('deleteAllData', () => {
  it('leaves only the settings rows in storage', async () => {
    const testProcess = await createUsedStore();

    await testProcess.store.dispatch(deleteAllData());

    expect(await listKeysAfterFlush(testProcess)).toEqual(SETTINGS_KEYS);
  });

  it.each(SETTINGS_KEYS)('keeps the language and not the token in %s', async (key) => {
    const { fakes, store } = await createUsedStore();

    await store.dispatch(deleteAllData());

    expect(JSON.parse(await fakes.storage.getItem(key)).state).toMatchObject({
      language: 'en',
      pushToken: null,
      hasCompletedOnboarding: false,
    });
  });

  it('removes the pack and the exported log', async () => {
    const { fakes, store } = await createUsedStore();

    await store.dispatch(deleteAllData());

    expect(await fakes.files.listAllPaths()).toEqual([]);
  });

  it('returns every slice but the device state to that of a fresh install', async () => {
    const { store } = await createUsedStore();
    const { store: freshStore } = startProcess(await createTestPhone({ isFreshInstall: true }));
    await freshStore.persistence.waitForRehydration();

    await store.dispatch(deleteAllData());

    expect({ ...store.getState(), device: null }).toEqual({
      ...freshStore.getState(),
      device: null,
    });
  });

  it('deletes the token on the server', async () => {
    const { backend, store } = await createUsedStore();

    await store.dispatch(deleteAllData());

    expect(backend.getRequests('DELETE /push/subscriptions')).toMatchObject([
      { headers: { authorization: 'Bearer push-token-1' } },
    ]);
  });

  it('completes offline and keeps only the old token', async () => {
    const testProcess = await createUsedStore();
    testProcess.device.updateState({ connectionType: 'none' });

    const isComplete = await testProcess.store.dispatch(deleteAllData());

    expect(isComplete).toBe(true);
    expect(await listKeysAfterFlush(testProcess)).toEqual([
      'push:retiredToken:push-token-1',
      ...SETTINGS_KEYS,
    ]);
  });

  it('is not refilled by a response that arrives afterwards', async () => {
    const testProcess = await createUsedStore();
    const { backend, store } = testProcess;
    let sendResponse;
    backend.overrideRoute('GET /notices', () => new Promise((resolve) => (sendResponse = resolve)));
    const refresh = store.dispatch(refreshNotices());
    await flushPromises();

    await store.dispatch(deleteAllData());
    sendResponse(
      createJsonResponse({ notices: [createNotice({ id: 'late' })], cursor: '9', hasMore: false }),
    );
    await refresh;

    expect(await listKeysAfterFlush(testProcess)).toEqual(SETTINGS_KEYS);
  });

  it('reports a failed step and still deletes the records', async () => {
    const testProcess = await createUsedStore();
    jest.spyOn(testProcess.fakes.files, 'deletePath').mockRejectedValue(new Error('I/O error'));

    const isComplete = await testProcess.store.dispatch(deleteAllData());

    expect(isComplete).toBe(false);
    expect(await listKeysAfterFlush(testProcess)).toEqual(SETTINGS_KEYS);
  });

  it('removes the other slices when one cannot be removed', async () => {
    const testProcess = await createUsedStore();
    testProcess.fakes.storage.failWrites(/dataPack/);

    await testProcess.store.dispatch(deleteAllData());

    expect(await listKeysAfterFlush(testProcess)).toEqual([
      'slice:dataPack',
      'slice:dataPack:backup',
      ...SETTINGS_KEYS,
    ]);
  });
});
