import { strToU8 } from 'fflate';

import { unpackDataPack } from '@/services/dataPack/packInstaller';

import { startProcess } from '../../../test/createTestStore';
import { createTestPack } from '../../../test/factories';
import { createTestPhone, type TestPhone } from '../../../test/support/createTestPhone';
import { deleteUnusedPackFiles, loadInstalledPack, syncDataPack } from './dataPackThunks';

const INSTALLED_VERSION = '20270401';
const OTHER_VERSION = '20270501';
const otherPack = createTestPack({ manifest: { version: OTHER_VERSION } });

async function runLaunch(phone: TestPhone) {
  const { store } = startProcess(phone);
  const pack = await store.dispatch(loadInstalledPack());
  await store.dispatch(deleteUnusedPackFiles());
  return { status: store.getState().dataPack.status, version: pack?.manifest.version };
}

/** Runs an update whose process never continues after `methodName` is called for `pathPattern`. */
async function killUpdateAt(
  phone: TestPhone,
  methodName: 'readBytes' | 'writeBytes' | 'readText',
  pathPattern: RegExp,
) {
  const { files } = phone.fakes;
  await new Promise<void>((reportKill) => {
    const interceptCall = (path, bytes) =>
      pathPattern.test(path) ? new Promise(() => reportKill()) : files[methodName](path, bytes);
    const { store } = startProcess({
      ...phone,
      fakes: { ...phone.fakes, files: { ...files, [methodName]: interceptCall } },
    });
    void store.dispatch(loadInstalledPack()).then(() => store.dispatch(syncDataPack()));
  });
}

describe.each([
  ['after the download', 'readBytes', /\.zip$/],
  ['while unpacking', 'writeBytes', /\.mvt$/],
  ['before the version switch', 'readText', /20270501/],
] as const)('the launch after a process was killed %s', (_description, methodName, pathPattern) => {
  it('loads the old pack', async () => {
    const phone = await createTestPhone({ backend: { pack: otherPack } });
    await killUpdateAt(phone, methodName, pathPattern);

    expect(await runLaunch(phone)).toEqual({ status: 'ready', version: INSTALLED_VERSION });
  });

  it('deletes the partial files', async () => {
    const phone = await createTestPhone({ backend: { pack: otherPack } });
    const expectedPaths = await phone.fakes.files.listAllPaths();
    await killUpdateAt(phone, methodName, pathPattern);

    await runLaunch(phone);

    expect(await phone.fakes.files.listAllPaths()).toEqual(expectedPaths);
  });
});

it('does not load a partly unpacked first pack', async () => {
  const phone = await createTestPhone({ isPackInstalled: false });
  for (const name of ['manifest.json', 'facilities.json', 'faults.json']) {
    await phone.fakes.files.writeBytes(`packs/${OTHER_VERSION}/${name}`, otherPack.entries[name]);
  }

  expect(await runLaunch(phone)).toEqual({ status: 'missing' });
});

describe('when the stored version is unknown', () => {
  it('deletes no pack after a failed read of the settings', async () => {
    const phone = await createTestPhone();
    await unpackDataPack(phone.fakes.files, otherPack.archive, OTHER_VERSION);
    phone.fakes.storage.failReads(/settings/);

    await runLaunch(phone);

    expect(await phone.fakes.files.listDirectory('packs')).toEqual([
      INSTALLED_VERSION,
      OTHER_VERSION,
    ]);
  });

  it('keeps the installed pack when corrupt settings are reset', async () => {
    const phone = await createTestPhone();
    await phone.fakes.storage.setItem('slice:settings', '{');
    await phone.fakes.storage.setItem('slice:settings:backup', '{');

    await runLaunch(phone);

    expect(await runLaunch(phone)).toEqual({ status: 'ready', version: INSTALLED_VERSION });
  });

  it('loads the most recently installed pack', async () => {
    const phone = await createTestPhone({ storedState: { settings: { dataPackVersion: '' } } });
    jest.setSystemTime(Date.now() + 1_000);
    await unpackDataPack(phone.fakes.files, otherPack.archive, OTHER_VERSION);

    expect(await runLaunch(phone)).toEqual({ status: 'ready', version: OTHER_VERSION });
  });
});

describe('when the installed pack cannot be loaded', () => {
  it.each(['manifest.json', 'facilities.json', 'faults.json'])(
    'reports a truncated %s as damage',
    async (name) => {
      const phone = await createTestPhone();
      await phone.fakes.files.writeBytes(`packs/${INSTALLED_VERSION}/${name}`, strToU8('[{'));

      expect(await runLaunch(phone)).toEqual({ status: 'damaged' });
    },
  );

  it('keeps its files, so that it loads once the read error has passed', async () => {
    const phone = await createTestPhone({ storedState: { settings: { dataPackVersion: '' } } });
    const removeFault = phone.fakes.files.failReads();
    await runLaunch(phone);
    removeFault();

    expect(await runLaunch(phone)).toEqual({ status: 'ready', version: INSTALLED_VERSION });
  });
});
