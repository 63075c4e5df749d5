import { strToU8 } from 'fflate';
import { z } from 'zod';

import type { StorageService } from './storage.service';

/** Raising this needs a migration in `readCopy` from every released version. */
export const STORAGE_FORMAT_VERSION = 1;

const KEY_PREFIX = 'slice:';
/** Android writes a row that exceeds its 2 MiB cursor window, but can never read it again. */
const MAX_ROW_BYTES = 2_000_000;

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
  /** Resolves to undefined when nothing is stored. Rejects when neither copy can be read. */
  readSlice(sliceName: string, schema: z.ZodObject): Promise<object | undefined>;
  writeSlice(sliceName: string, state: object): Promise<void>;
  /** Settles like the latest `writeSlice` call for `sliceName`. */
  waitForWrite(sliceName: string): Promise<void>;
  /** Removes both copies and makes the slice writable, even if it was unreadable. */
  removeSlice(sliceName: string): Promise<void>;
}

export function getSliceKeys(sliceName: string): { primaryKey: string; backupKey: string } {
  const primaryKey = `${KEY_PREFIX}${sliceName}`;
  return { primaryKey, backupKey: `${primaryKey}:backup` };
}

export function createSliceStorage(
  storage: StorageService,
  onFaultChange: (sliceName: string, fault: SliceFault | null) => void,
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
    return json === null ? undefined : schema.parse(storedCopySchema.parse(JSON.parse(json)).state);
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
      const state = await reportFault(sliceName, 'read', readEitherCopy(sliceName, schema));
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

    removeSlice(sliceName) {
      writableSliceNames.add(sliceName);
      const keys = Object.values(getSliceKeys(sliceName));
      return enqueueWrite(sliceName, () =>
        reportFault(sliceName, 'write', storage.multiRemove(keys)),
      );
    },
  };
}
