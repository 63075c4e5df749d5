import type { DownloadRequest, FileService } from '@/services/file.service';

/** Keeps each download pending until it is aborted, so that a test controls its progress. */
export function holdDownloads(files: FileService) {
  const requests: DownloadRequest[] = [];
  const downloadFile = jest.spyOn(files, 'downloadFile').mockImplementation(
    (request) =>
      new Promise((_resolve, reject) => {
        requests.push(request);
        request.signal.addEventListener('abort', () => reject(request.signal.reason));
      }),
  );
  return { requests, restoreDownloads: () => downloadFile.mockRestore() };
}
