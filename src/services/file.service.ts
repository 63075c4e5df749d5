export interface DownloadRequest {
  url: string;
  path: string;
  signal: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/**
 * Files in the app's private data directory. Paths are relative to it and use `/`.
 * Writing creates missing parent directories and replaces an existing file.
 */
export interface FileService {
  getFreeBytes(): Promise<number>;
  /** The names of the direct children; empty when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Resolves to null only when the file does not exist, and rejects when it cannot be read. */
  readBytes(path: string): Promise<Uint8Array | null>;
  /** Decodes UTF-8. Rejects when the file does not exist. */
  readText(path: string): Promise<string>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Rejects on a network error, a status other than 2xx, a full disk or an abort. */
  downloadFile(request: DownloadRequest): Promise<void>;
  /** Resolves to the digest in lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
