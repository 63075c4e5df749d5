import { z } from 'zod';

import { createRecordListSchema } from '@/validations/storage.schemas';

import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createSliceStorage, getSliceKeys } from './sliceStorage.service';

const schema = z.object({ names: createRecordListSchema(z.string()) });
const { primaryKey, backupKey } = getSliceKeys('people');
const STORED_JSON = '{"version":1,"state":{"names":["a","b"]}}';

async function createStoredSlice({ primary = STORED_JSON, backup = STORED_JSON } = {}) {
  const storage = createFakeStorage();
  await storage.setItem(primaryKey, primary);
  await storage.setItem(backupKey, backup);
  const onFaultChange = jest.fn();
  const sliceStorage = createSliceStorage(storage, { onFaultChange, onReset: jest.fn() });
  return { storage, onFaultChange, sliceStorage };
}

describe('readSlice', () => {
  it('resolves to undefined when nothing is stored', async () => {
    const listeners = { onFaultChange: jest.fn(), onReset: jest.fn() };
    const sliceStorage = createSliceStorage(createFakeStorage(), listeners);

    expect(await sliceStorage.readSlice('people', schema)).toBeUndefined();
  });

  it.each([
    ['truncated JSON', '{"version":1,"sta'],
    ['a state of the wrong shape', '{"version":1,"state":{"names":7}}'],
  ])('reads the backup when the primary copy holds %s', async (_description, primary) => {
    const { sliceStorage } = await createStoredSlice({ primary });

    expect(await sliceStorage.readSlice('people', schema)).toEqual({ names: ['a', 'b'] });
  });

  it('keeps the valid records beside an invalid one', async () => {
    const { sliceStorage } = await createStoredSlice({
      primary: '{"version":1,"state":{"names":["a",7,"b"]}}',
    });

    expect(await sliceStorage.readSlice('people', schema)).toEqual({ names: ['a', 'b'] });
  });

  it('reports a read fault for a newer format version', async () => {
    const json = '{"version":2,"state":{"names":[]}}';
    const { sliceStorage, onFaultChange } = await createStoredSlice({
      primary: json,
      backup: json,
    });

    await expect(sliceStorage.readSlice('people', schema)).rejects.toThrow();

    expect(onFaultChange).toHaveBeenLastCalledWith('people', 'read');
  });
});

describe('readSlice without a valid copy', () => {
  it.each(['{"version":1,"sta', '', 'null', '{"version":1,"state":{"names":7}}'])(
    'moves the corrupt text %j to keys of its own',
    async (primary) => {
      const { sliceStorage, storage } = await createStoredSlice({ primary, backup: '{' });

      await sliceStorage.readSlice('people', schema);

      expect(await storage.getItem(primaryKey)).toBeNull();
      expect(await storage.getItem('slice:people:corrupt')).toBe(primary);
      expect(await storage.getItem('slice:people:backup:corrupt')).toBe('{');
    },
  );

  it('resolves to undefined when the only copy is corrupt', async () => {
    const { sliceStorage, storage } = await createStoredSlice({ backup: '{' });
    await storage.multiRemove([primaryKey]);

    expect(await sliceStorage.readSlice('people', schema)).toBeUndefined();
  });

  it.each([
    ['has a newer format version', '{"version":2,"records":[]}', () => undefined],
    ['cannot be read', STORED_JSON, (storage) => storage.failReads(/backup$/)],
    ['cannot be moved', '{', (storage) => storage.failWrites(/backup:corrupt$/)],
  ])('leaves both copies when the backup %s', async (_description, backup, injectFault) => {
    const { sliceStorage, storage } = await createStoredSlice({ primary: '{', backup });
    const removeFault = injectFault(storage);

    await expect(sliceStorage.readSlice('people', schema)).rejects.toThrow();

    removeFault?.();
    expect(await storage.getItem(primaryKey)).toBe('{');
    expect(await storage.getItem(backupKey)).toBe(backup);
  });

  it('leaves intact copies that only one read returned corrupt', async () => {
    const { sliceStorage, storage } = await createStoredSlice();
    jest.spyOn(storage, 'getItem').mockResolvedValueOnce('{').mockResolvedValueOnce('{');

    await expect(sliceStorage.readSlice('people', schema)).rejects.toThrow();

    expect(await storage.getItem(primaryKey)).toBe(STORED_JSON);
  });
});

describe('writeSlice', () => {
  it('leaves the stored copy unchanged after a failed read', async () => {
    const { sliceStorage, storage } = await createStoredSlice();
    const removeFault = storage.failReads(/people/);
    await expect(sliceStorage.readSlice('people', schema)).rejects.toThrow();
    removeFault();

    await expect(sliceStorage.writeSlice('people', { names: [] })).rejects.toThrow(
      'its read failed',
    );

    expect(await storage.getItem(primaryKey)).toBe(STORED_JSON);
  });

  it('stores the state with its format version in both copies', async () => {
    const { sliceStorage, storage } = await createStoredSlice();
    await sliceStorage.readSlice('people', schema);

    await sliceStorage.writeSlice('people', { names: ['c'] });

    const expectedJson = '{"version":1,"state":{"names":["c"]}}';
    expect(await storage.getItem(primaryKey)).toBe(expectedJson);
    expect(await storage.getItem(backupKey)).toBe(expectedJson);
  });

  it('reports a failed write as a write fault', async () => {
    const { sliceStorage, storage, onFaultChange } = await createStoredSlice();
    await sliceStorage.readSlice('people', schema);
    storage.failWrites(/people/);

    await expect(sliceStorage.writeSlice('people', { names: [] })).rejects.toThrow();

    expect(onFaultChange).toHaveBeenLastCalledWith('people', 'write');
  });
});

describe('removeSlice', () => {
  it('removes both copies', async () => {
    const { sliceStorage, storage } = await createStoredSlice();

    await sliceStorage.removeSlice('people');

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('removes the corrupt copies and the reset marker', async () => {
    const { sliceStorage, storage } = await createStoredSlice({ primary: '{', backup: '{' });
    await sliceStorage.readSlice('people', schema);

    await sliceStorage.removeSlice('people');

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('makes an unreadable slice writable', async () => {
    const { sliceStorage, storage } = await createStoredSlice();
    storage.failReads(/people/);
    await expect(sliceStorage.readSlice('people', schema)).rejects.toThrow();

    await sliceStorage.removeSlice('people');

    await expect(sliceStorage.writeSlice('people', { names: [] })).resolves.toBeUndefined();
  });
});
