import { digest } from 'expo-crypto';
import { File } from 'expo-file-system';

import { fileAdapter, getFileUri } from './file.adapter';

// expo-file-system runs on the in-memory native module that it ships for jest-expo.
jest.mock('expo-crypto');

const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => fileAdapter.deletePath('packs'));

describe('fileAdapter', () => {
  it('resolves a path inside the document directory', () => {
    expect(getFileUri('packs/1/tiles/base')).toBe('file:///mock/document/packs/1/tiles/base');
  });

  it('creates missing parent directories when it writes', async () => {
    await fileAdapter.writeBytes('packs/1/tiles/16/0', BYTES);

    expect(await fileAdapter.readBytes('packs/1/tiles/16/0')).toEqual(new Uint8Array([1, 2, 3]));
  });

  it('replaces an existing file', async () => {
    await fileAdapter.writeBytes('packs/file', BYTES);

    await fileAdapter.writeBytes('packs/file', new TextEncoder().encode('避難'));

    expect(await fileAdapter.readText('packs/file')).toBe('避難');
  });

  it('reads a missing file as null', async () => {
    expect(await fileAdapter.readBytes('packs/missing')).toBeNull();
  });

  it('lists the names of files and subdirectories', async () => {
    await fileAdapter.writeBytes('packs/1/manifest.json', BYTES);
    await fileAdapter.writeBytes('packs/1/tiles/0', BYTES);

    expect((await fileAdapter.listDirectory('packs/1')).sort()).toEqual(['manifest.json', 'tiles']);
  });

  it('lists a missing directory as empty', async () => {
    expect(await fileAdapter.listDirectory('packs')).toEqual([]);
  });

  it.each(['packs/1', 'packs/1/manifest.json'])('deletes the path %s', async (path) => {
    await fileAdapter.writeBytes('packs/1/manifest.json', BYTES);

    await fileAdapter.deletePath(path);

    expect(await fileAdapter.readBytes('packs/1/manifest.json')).toBeNull();
  });

  it('starts an abortable download that replaces its destination', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation();
    const { signal } = new AbortController();

    await fileAdapter.downloadFile({ url: 'https://city.test/1', path: 'packs/1.zip', signal });

    expect(download).toHaveBeenLastCalledWith(
      'https://city.test/1',
      expect.objectContaining({ uri: 'file:///mock/document/packs/1.zip' }),
      expect.objectContaining({ idempotent: true, signal }),
    );
  });

  it('reports the received bytes of a download', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation();
    const { signal } = new AbortController();
    const onProgress = jest.fn();
    await fileAdapter.downloadFile({
      url: 'https://city.test/1',
      path: 'packs/1.zip',
      signal,
      onProgress,
    });

    download.mock.lastCall?.[2]?.onProgress?.({ bytesWritten: 10, totalBytes: 40 });

    expect(onProgress).toHaveBeenCalledWith(10);
  });

  it('formats a digest as zero-padded lowercase hexadecimal', async () => {
    jest.mocked(digest).mockResolvedValue(new Uint8Array([0, 10, 255]).buffer);

    expect(await fileAdapter.computeSha256(BYTES)).toBe('000aff');
  });
});
