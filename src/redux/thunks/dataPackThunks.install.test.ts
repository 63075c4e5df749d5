import { strToU8 } from 'fflate';

import {
  createBytesResponse,
  createErrorResponse,
  createJsonResponse,
} from '../../../test/backend/responses';
import { createTestStore, startProcess, type TestProcess } from '../../../test/createTestStore';
import { createFacility, createTestPack, type PackContents } from '../../../test/factories';
import { holdDownloads } from '../../../test/support/holdDownloads';
import { loadInstalledPack, syncDataPack } from './dataPackThunks';

const OLD_VERSION = '20270401';
const NEW_VERSION = '20270501';

async function createStoreWithUpdate(contents: PackContents = {}) {
  const pack = createTestPack({
    ...contents,
    manifest: { version: NEW_VERSION, ...contents.manifest },
  });
  return createTestStore({ backend: { pack } });
}

async function getInstalledState({ store, services, fakes }: TestProcess) {
  return {
    storedVersion: store.getState().settings.dataPackVersion,
    loadedVersion: services.dataPack.getLoadedPack()?.manifest.version,
    paths: await fakes.files.listAllPaths(),
  };
}

function serveArchive(
  { backend }: TestProcess,
  changeArchive: (archive: Uint8Array) => Uint8Array,
) {
  backend.overrideRoute('GET /datapack/{version}', () =>
    createBytesResponse(changeArchive(backend.content.pack.archive)),
  );
}

describe('a successful update', () => {
  it('loads the new facilities', async () => {
    const { store, services } = await createStoreWithUpdate({
      facilities: [createFacility({ id: 'new' })],
    });

    await store.dispatch(syncDataPack());

    expect(services.dataPack.getLoadedPack().facilityIndex.facilities).toMatchObject([
      { id: 'new' },
    ]);
  });

  it('stores the new version for the next launch', async () => {
    const phone = await createStoreWithUpdate();
    await phone.store.dispatch(syncDataPack());

    const pack = await startProcess(phone).store.dispatch(loadInstalledPack());

    expect(pack.manifest.version).toBe(NEW_VERSION);
  });

  it('keeps the old directory, which the map may still be reading', async () => {
    const { store, fakes } = await createStoreWithUpdate();

    await store.dispatch(syncDataPack());

    expect(await fakes.files.listDirectory('packs')).toEqual([OLD_VERSION, NEW_VERSION]);
  });

  it('downloads once for overlapping checks', async () => {
    const { store, backend } = await createStoreWithUpdate();

    await Promise.all([store.dispatch(syncDataPack()), store.dispatch(syncDataPack())]);

    expect(backend.getRequests('GET /datapack/{version}')).toHaveLength(1);
  });
});

it('downloads nothing when the installed version is current', async () => {
  const { store, backend } = await createTestStore();

  await store.dispatch(syncDataPack());

  expect(backend.requests.map(({ path }) => path)).toEqual(['/datapack/version']);
});

interface FailureCase {
  name: string;
  failure: string;
  contents?: PackContents;
  injectFault?: (phone: TestProcess) => unknown;
}

const FAILURE_CASES: FailureCase[] = [
  {
    name: 'a truncated download',
    failure: 'corrupt',
    injectFault: (phone) => serveArchive(phone, (archive) => archive.slice(0, -100)),
  },
  {
    name: 'a corrupt byte in a tile',
    failure: 'corrupt',
    contents: { extraEntries: { 'tiles/base/11/1/1': strToU8('pixels') } },
    injectFault: (phone) =>
      serveArchive(phone, (archive) => archive.with(Buffer.from(archive).indexOf('pixels'), 0)),
  },
  {
    name: 'a server error',
    failure: 'network',
    injectFault: ({ backend }) =>
      backend.overrideRoute('GET /datapack/{version}', () => createErrorResponse(503)),
  },
  {
    name: 'too little free space',
    failure: 'storage',
    injectFault: ({ device, backend }) =>
      device.updateState({ freeBytes: backend.content.pack.archive.length }),
  },
  {
    name: 'a disk that fills during the download',
    failure: 'storage',
    injectFault: (phone) =>
      serveArchive(phone, (archive) => {
        phone.device.updateState({ freeBytes: 0 });
        return archive;
      }),
  },
  {
    name: 'a disk that fills while unpacking',
    failure: 'storage',
    injectFault: ({ fakes }) => fakes.files.failWrites(/\.mvt$/),
  },
  ...[
    `../${OLD_VERSION}/injected.json`,
    '/absolute',
    'tiles/../../injected',
    '..\\injected',
    '%2e%2e/injected',
  ].map((path) => ({
    name: `the entry path ${path}`,
    failure: 'corrupt',
    contents: { extraEntries: { [path]: strToU8('injected') } },
  })),
  {
    name: 'an unknown format version',
    failure: 'unsupportedFormat',
    contents: { manifest: { formatVersion: 2 } },
  },
  {
    name: 'an invalid facility',
    failure: 'corrupt',
    contents: { facilities: [createFacility({ lat: null })] },
  },
  {
    name: 'a version that is not a directory name',
    failure: 'network',
    injectFault: ({ backend }) =>
      backend.overrideRoute('GET /datapack/version', () =>
        createJsonResponse({ ...backend.content.pack.versionInfo, version: '..' }),
      ),
  },
];

describe.each(FAILURE_CASES)('an update with $name', ({ failure, contents, injectFault }) => {
  it('keeps the old pack and leaves no other file', async () => {
    const phone = await createStoreWithUpdate(contents);
    const expectedState = await getInstalledState(phone);
    injectFault?.(phone);

    await phone.store.dispatch(syncDataPack());

    expect(await getInstalledState(phone)).toEqual(expectedState);
  });

  it(`reports the failure as ${failure}`, async () => {
    const phone = await createStoreWithUpdate(contents);
    injectFault?.(phone);

    await phone.store.dispatch(syncDataPack());

    expect(phone.store.getState().dataPack.failure).toBe(failure);
  });
});

describe('a slow download', () => {
  async function startHeldDownload() {
    const phone = await createStoreWithUpdate();
    jest.useFakeTimers();
    const { requests } = holdDownloads(phone.fakes.files);
    const update = phone.store.dispatch(syncDataPack());
    await jest.advanceTimersByTimeAsync(0);
    return { ...phone, update, request: requests[0] };
  }

  it('fails after 30 s without data and keeps the old pack', async () => {
    const { store } = await startHeldDownload();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(store.getState()).toMatchObject({
      dataPack: { failure: 'network', status: 'ready' },
      settings: { dataPackVersion: OLD_VERSION },
    });
  });

  it('continues for as long as data arrives', async () => {
    const { request } = await startHeldDownload();

    for (const receivedBytes of [1, 2, 3]) {
      await jest.advanceTimersByTimeAsync(29_000);
      request.onProgress(receivedBytes);
    }

    expect(request.signal.aborted).toBe(false);
  });

  it('does not outlive deleteAllFiles', async () => {
    const { services, fakes, update } = await startHeldDownload();

    await Promise.all([services.dataPack.deleteAllFiles(), update]);

    expect(await fakes.files.listAllPaths()).toEqual([]);
  });
});

it('loads the old pack at the next launch when the new version could not be stored', async () => {
  const phone = await createStoreWithUpdate();
  phone.fakes.storage.failWrites(/settings/);
  await phone.store.dispatch(syncDataPack());

  const pack = await startProcess(phone).store.dispatch(loadInstalledPack());

  expect(pack.manifest.version).toBe(OLD_VERSION);
});
