import { strToU8 } from 'fflate';
import { z } from 'zod';

import type { StorageService } from './storage.service';

/** Raising this needs a migration in `parseCopy` from every released version. */
export const STORAGE_FORMAT_VERSION = 1;

const KEY_PREFIX = 'slice:';
/** Android writes a row that exceeds its 2 MiB cursor window, but can never read it again. */
const MAX_ROW_BYTES = 2_000_000;

const newerCopySchema = z.object({ version: z.number().gt(STORAGE_FORMAT_VERSION) });
const storedCopySchema = z.object({
  version: z.literal(STORAGE_FORMAT_VERSION),
  state: z.unknown(),
});

export type SliceFault = 'read' | 'write';

/**
 * Stores each Redux slice twice, so that one failed or corrupt read loses nothing, and refuses to
 * write a slice until it has been read, so that initial state never replaces stored records.
 */
export interface SliceStorage {
  /**
   * Resolves to undefined when nothing is stored, or after resetting a slice whose every copy is
   * corrupt. Rejects when no copy is usable for another reason.
   */
  readSlice(sliceName: string, schema: z.ZodObject): Promise<object | undefined>;
  writeSlice(sliceName: string, state: object): Promise<void>;
  /** Settles like the latest `writeSlice` call for `sliceName`. */
  waitForWrite(sliceName: string): Promise<void>;
  /** Stops later reads from calling `onReset`. The corrupt text stays. */
  acknowledgeReset(sliceName: string): Promise<void>;
  /** Removes every key of the slice and makes it writable, even if it was unreadable. */
  removeSlice(sliceName: string): Promise<void>;
}

interface SliceStorageListeners {
  onFaultChange(sliceName: string, fault: SliceFault | null): void;
  /** Called at each read until `acknowledgeReset`, because a background process shows nothing. */
  onReset(sliceName: string): void;
}

export function getSliceKeys(sliceName: string): { primaryKey: string; backupKey: string } {
  const primaryKey = `${KEY_PREFIX}${sliceName}`;
  return { primaryKey, backupKey: `${primaryKey}:backup` };
}

function getCorruptCopyKey(copyKey: string): string {
  return `${copyKey}:corrupt`;
}

function getResetMarkerKey(sliceName: string): string {
  return `${KEY_PREFIX}${sliceName}:reset`;
}

class NewerFormatError extends Error {}

function parseCopy(json: string, schema: z.ZodObject): object {
  const copy: unknown = JSON.parse(json);
  if (newerCopySchema.safeParse(copy).success) {
    throw new NewerFormatError(`stored format version is newer than ${STORAGE_FORMAT_VERSION}`);
  }
  return schema.parse(storedCopySchema.parse(copy).state);
}

function isCorruptCopy(json: string, schema: z.ZodObject): boolean {
  try {
    parseCopy(json, schema);
    return false;
  } catch (error) {
    return !(error instanceof NewerFormatError);
  }
}

export function createSliceStorage(
  storage: StorageService,
  { onFaultChange, onReset }: SliceStorageListeners,
): SliceStorage {
  const writableSliceNames = new Set<string>();
  const latestWrites = new Map<string, Promise<void>>();

  async function reportFault<Result>(
    sliceName: string,
    fault: SliceFault,
    operation: Promise<Result>,
  ): Promise<Result> {
    try {
      const result = await operation;
      onFaultChange(sliceName, null);
      return result;
    } catch (error) {
      onFaultChange(sliceName, fault);
      throw error;
    }
  }

  async function readCopy(key: string, schema: z.ZodObject): Promise<object | undefined> {
    const json = await storage.getItem(key);
    return json === null ? undefined : parseCopy(json, schema);
  }

  async function readEitherCopy(
    sliceName: string,
    schema: z.ZodObject,
  ): Promise<object | undefined> {
    const { primaryKey, backupKey } = getSliceKeys(sliceName);
    try {
      return (await readCopy(primaryKey, schema)) ?? (await readCopy(backupKey, schema));
    } catch (error) {
      const backupState = await readCopy(backupKey, schema);
      if (backupState === undefined) throw error;
      return backupState;
    }
  }

  async function readRawCopies(sliceName: string): Promise<{ key: string; json: string }[]> {
    const copies = [];
    for (const key of Object.values(getSliceKeys(sliceName))) {
      const json = await storage.getItem(key);
      if (json !== null) copies.push({ key, json });
    }
    return copies;
  }

  /** Reads the copies again, so that one bad read of intact rows resets nothing. */
  async function readOrResetSlice(
    sliceName: string,
    schema: z.ZodObject,
  ): Promise<object | undefined> {
    try {
      return await readEitherCopy(sliceName, schema);
    } catch (error) {
      const copies = await readRawCopies(sliceName);
      if (copies.length === 0 || !copies.every(({ json }) => isCorruptCopy(json, schema))) {
        throw error;
      }
      // The copies are removed last, so the next read repeats an interrupted reset.
      for (const { key, json } of copies) await storage.setItem(getCorruptCopyKey(key), json);
      await storage.setItem(getResetMarkerKey(sliceName), 'true');
      await storage.multiRemove(copies.map(({ key }) => key));
      return undefined;
    }
  }

  async function writeBothCopies(sliceName: string, json: string): Promise<void> {
    const rowBytes = strToU8(json).length;
    if (rowBytes > MAX_ROW_BYTES) {
      throw new Error(
        `cannot write slice "${sliceName}": ${rowBytes} bytes exceed the limit of ${MAX_ROW_BYTES}`,
      );
    }
    const { primaryKey, backupKey } = getSliceKeys(sliceName);
    // The backup is written first, so it is never older than the primary copy.
    await storage.setItem(backupKey, json);
    await storage.setItem(primaryKey, json);
  }

  function waitForWrite(sliceName: string): Promise<void> {
    return latestWrites.get(sliceName) ?? Promise.resolve();
  }

  function enqueueWrite(sliceName: string, operation: () => Promise<void>): Promise<void> {
    const write = waitForWrite(sliceName).then(operation, operation);
    latestWrites.set(sliceName, write);
    return write;
  }

  return {
    waitForWrite,

    async readSlice(sliceName, schema) {
      const state = await reportFault(sliceName, 'read', readOrResetSlice(sliceName, schema));
      const resetMarker = await storage.getItem(getResetMarkerKey(sliceName)).catch(() => null);
      if (resetMarker !== null) onReset(sliceName);
      writableSliceNames.add(sliceName);
      return state;
    },

    writeSlice(sliceName, state) {
      const isWritable = writableSliceNames.has(sliceName);
      const json = JSON.stringify({ version: STORAGE_FORMAT_VERSION, state });
      return enqueueWrite(sliceName, async () => {
        if (!isWritable) throw new Error(`cannot write slice "${sliceName}": its read failed`);
        await reportFault(sliceName, 'write', writeBothCopies(sliceName, json));
      });
    },

    acknowledgeReset: (sliceName) => storage.multiRemove([getResetMarkerKey(sliceName)]),

    removeSlice(sliceName) {
      writableSliceNames.add(sliceName);
      const copyKeys = Object.values(getSliceKeys(sliceName));
      const keys = [...copyKeys, ...copyKeys.map(getCorruptCopyKey), getResetMarkerKey(sliceName)];
      return enqueueWrite(sliceName, () =>
        reportFault(sliceName, 'write', storage.multiRemove(keys)),
      );
    },
  };
}
