import type { LogPosition } from './noticeLog.repository.js';

export interface NoticeCursor extends LogPosition {
  /** Set between the pages of a fetch without `since`, so that all of them omit old notices. */
  isInitialFetch: boolean;
}

const CURSOR_PATTERN = /^(\d{1,10})-([0-9a-f]{8})(-initial)?$/;

export function formatPosition({ sequence, nonce }: LogPosition): string {
  return `${sequence}-${nonce}`;
}

export function formatCursor(cursor: NoticeCursor): string {
  return `${formatPosition(cursor)}${cursor.isInitialFetch ? '-initial' : ''}`;
}

export function parseCursor(text: string): NoticeCursor | undefined {
  const [, sequence, nonce, initialSuffix] = CURSOR_PATTERN.exec(text) ?? [];
  if (sequence === undefined || nonce === undefined) {
    return undefined;
  }
  return { sequence: Number(sequence), nonce, isInitialFetch: initialSuffix !== undefined };
}
