import { formatHexadecimal } from '@/domain/dataPack/hexadecimal';
import type { DownloadRequest, FileService } from '@/services/file.service';
import type { NetworkService } from '@/services/network.service';

import type { FakeDevice } from './fakeDevice';
import { createFaultInjector, type FaultControls } from './faultInjector';
import { createMemoryStore, type KeyValueStore } from './keyValueStore';

export interface FakeFiles extends FileService, FaultControls {
  /** The path of every file, sorted. */
  listAllPaths(): Promise<string[]>;
}

async function readBody(
  response: Response,
  { signal, onProgress }: DownloadRequest,
): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  const chunks: { offset: number; bytes: Uint8Array }[] = [];
  let receivedBytes = 0;
  while (reader) {
    const { done, value } = await reader.read();
    signal.throwIfAborted();
    if (done) break;
    chunks.push({ offset: receivedBytes, bytes: value });
    receivedBytes += value.length;
    onProgress?.(receivedBytes);
  }
  const body = new Uint8Array(receivedBytes);
  chunks.forEach(({ offset, bytes }) => body.set(bytes, offset));
  return body;
}

async function computeSha256(bytes: Uint8Array): Promise<string> {
  return formatHexadecimal(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes)));
}

export function createFakeFiles(
  device: FakeDevice,
  network: NetworkService,
  files: KeyValueStore<Uint8Array> = createMemoryStore(),
): FakeFiles {
  const { controls, applyFaults } = createFaultInjector();

  async function listDescendants(directoryPath: string): Promise<string[]> {
    return (await files.listKeys()).filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async function readBytes(path: string): Promise<Uint8Array | null> {
    await applyFaults('read', path);
    return (await files.getValue(path)) ?? null;
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await applyFaults('write', path);
    if (bytes.length > device.getState().freeBytes) {
      throw new Error(`no space left on device for ${bytes.length} bytes at "${path}"`);
    }
    // `bytes` may be a view of a whole archive, all of which IndexedDB would store.
    await files.setValue(path, new Uint8Array(bytes));
  }

  return {
    ...controls,
    readBytes,
    writeBytes,
    computeSha256,
    getFreeBytes: async () => device.getState().freeBytes,
    listAllPaths: async () => (await files.listKeys()).sort(),
    deletePath: async (path) => files.deleteKeys([path, ...(await listDescendants(path))]),

    async listDirectory(directoryPath) {
      const childNames = (await listDescendants(directoryPath)).flatMap((path) =>
        path.slice(directoryPath.length + 1).split('/', 1),
      );
      return [...new Set(childNames)];
    },

    async readText(path) {
      const bytes = await readBytes(path);
      if (bytes === null) throw new Error(`file "${path}" does not exist`);
      return new TextDecoder().decode(bytes);
    },

    async downloadFile(request) {
      const response = await network.fetch(new Request(request.url, { signal: request.signal }));
      if (!response.ok) throw new Error(`download failed with HTTP status ${response.status}`);
      await writeBytes(request.path, await readBody(response, request));
    },
  };
}
