import { createTestStore, startProcess, type TestProcess } from '../../../test/createTestStore';
import { TEST_POSITION } from '../../../test/factories';
import { downloadDataPackNow, loadInstalledPack } from './dataPackThunks';

const EMPTY_CONTENTS = new Uint8Array();

async function createStoreWithTruncatedFiles(pathPattern: RegExp) {
  const phone = await createTestStore();
  const { files } = phone.fakes;
  for (const path of await files.listAllPaths()) {
    if (pathPattern.test(path)) await files.writeBytes(path, EMPTY_CONTENTS);
  }
  jest.setSystemTime(Date.now() + 60_000);
  return phone;
}

/** A full disk or a killed process ends a write after it has truncated the file. */
function interruptWrites({ fakes: { files } }: TestProcess, pathPattern: RegExp) {
  const { writeBytes } = files;
  jest.spyOn(files, 'writeBytes').mockImplementation(async (path, bytes) => {
    if (!pathPattern.test(path)) return writeBytes(path, bytes);
    await writeBytes(path, EMPTY_CONTENTS);
    throw new Error(`write to ${path} was interrupted`);
  });
}

async function queryAfterRelaunch(phone: TestProcess) {
  const pack = await startProcess(phone).store.dispatch(loadInstalledPack());
  return pack?.hazardReader.queryPoint(TEST_POSITION);
}

describe('downloading the installed version again', () => {
  it.each([/\.mvt$/, /facilities\.json$/, /installation\.json$/])(
    'replaces a truncated file that matches %s',
    async (pathPattern) => {
      const phone = await createStoreWithTruncatedFiles(pathPattern);

      await phone.store.dispatch(downloadDataPackNow());

      expect(await queryAfterRelaunch(phone)).toHaveLength(6);
    },
  );

  it('replaces a file that cannot be read', async () => {
    const phone = await createStoreWithTruncatedFiles(/\.mvt$/);
    const removeFault = phone.fakes.files.failReads(/\.mvt$/);

    await phone.store.dispatch(downloadDataPackNow());
    removeFault();

    expect(await queryAfterRelaunch(phone)).toHaveLength(6);
  });

  it.each([/\.mvt$/, /facilities\.json$/, /installation\.json$/])(
    'keeps the facilities if a write to %s would be interrupted',
    async (pathPattern) => {
      const phone = await createStoreWithTruncatedFiles(/\.mvt$/);
      interruptWrites(phone, pathPattern);

      await phone.store.dispatch(downloadDataPackNow());

      const pack = await startProcess(phone).store.dispatch(loadInstalledPack());
      expect(pack?.facilityIndex.facilities).toHaveLength(3);
    },
  );
});
