import type { DownloadRequest, FileService } from '../file.service';
import { DataPackError } from './errors';
import { DOWNLOADS_DIRECTORY } from './packLayout';

/** A slow download may take any time, but one that receives nothing for this long is aborted. */
const STALL_TIMEOUT_MS = 30_000;

const FULL_DISK_FREE_BYTES = 1_000_000;
const ARCHIVE_PATH = `${DOWNLOADS_DIRECTORY}/archive.zip`;

type ArchiveRequest = Omit<DownloadRequest, 'path'>;

async function downloadWithStallTimeout(
  files: FileService,
  { url, signal, onProgress }: ArchiveRequest,
): Promise<void> {
  if (signal.aborted) throw new Error(`download of ${url} was aborted before it started`);
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  let stallTimer = setTimeout(abortDownload, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortDownload);

  try {
    await files.downloadFile({
      url,
      path: ARCHIVE_PATH,
      signal: controller.signal,
      onProgress(receivedBytes) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortDownload, STALL_TIMEOUT_MS);
        onProgress?.(receivedBytes);
      },
    });
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortDownload);
  }
}

/** Resolves to the archive's bytes and leaves no file behind. Calls must not overlap. */
export async function downloadArchive(
  files: FileService,
  request: ArchiveRequest,
): Promise<Uint8Array> {
  try {
    await downloadWithStallTimeout(files, request);
    const archive = await files.readBytes(ARCHIVE_PATH);
    if (archive === null) throw new Error(`${ARCHIVE_PATH} does not exist after the download`);
    return archive;
  } catch (error) {
    // The platforms report a full disk and a lost connection with the same kind of error.
    const failure = (await files.getFreeBytes()) < FULL_DISK_FREE_BYTES ? 'storage' : 'network';
    throw new DataPackError(failure, `cannot download ${request.url}`, error);
  } finally {
    await files.deletePath(DOWNLOADS_DIRECTORY);
  }
}
