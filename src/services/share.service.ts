export interface ShareService {
  /** Resolves to false when the user dismissed the sheet. Android always reports true. */
  shareText(text: string): Promise<boolean>;
  /** Shares the plain-text file at a FileService path. */
  shareTextFile(path: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
