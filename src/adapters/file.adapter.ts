import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { formatHexadecimal } from '@/domain/dataPack/hexadecimal';
import type { FileService } from '@/services/file.service';

// The document directory, because the OS may empty the cache directory when space is short.
function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function getFileUri(path: string): string {
  return Paths.join(Paths.document, path);
}

export const fileAdapter: FileService = {
  getFreeBytes: async () => Paths.availableDiskSpace,

  readText: async (path) => getFile(path).text(),

  writeBytes: async (path, bytes) => prepareFile(path).write(bytes),

  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((child) => child.name) : [];
  },

  async readBytes(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },

  async deletePath(path) {
    const { exists, isDirectory } = Paths.info(getFileUri(path));
    if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
  },

  async downloadFile({ url, path, signal, onProgress }) {
    await File.downloadFileAsync(url, prepareFile(path), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    });
  },

  computeSha256: async (bytes) =>
    formatHexadecimal(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
};
