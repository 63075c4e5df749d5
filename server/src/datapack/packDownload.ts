import { createReadStream } from 'node:fs';
import path from 'node:path';
import { ReadableStream as NodeReadableStream } from 'node:stream/web';

import type { Context } from 'hono';
import parseRange from 'range-parser';

import { ApiError } from '../http/errors.js';
import { ARCHIVE_FILE_NAME, type StoredPack } from './packStore.js';

const UNSATISFIABLE_RANGE = -1;

export const IMMUTABLE_ZIP_HEADERS = {
  'Content-Type': 'application/zip',
  'Cache-Control': 'public, max-age=31536000, immutable',
};

/** Returns the one byte range to send. A malformed, multiple or outdated range gets the whole file. */
function selectRange(
  c: Context,
  sizeBytes: number,
  entityTag: string,
): parseRange.Range | undefined {
  const rangeHeader = c.req.header('Range');
  const isSameFile = (c.req.header('If-Range') ?? entityTag) === entityTag;
  if (!rangeHeader?.startsWith('bytes=') || !isSameFile) return undefined;

  const ranges = parseRange(sizeBytes, rangeHeader, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    c.header('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiError(416, 'range_not_satisfiable', `Range is outside the ${sizeBytes}-byte file`);
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

/** Opens the file at the first read, so a body that is never read (HEAD) holds no descriptor. */
async function* readFileRange(file: string, range: parseRange.Range): AsyncGenerator<Buffer> {
  yield* createReadStream(file, range);
}

/** Streams the pack's zip. Hono's `serveStatic` supports neither ETag nor If-Range. */
export function sendPack(c: Context, { directory, sizeBytes, sha256 }: StoredPack): Response {
  const entityTag = `"${sha256}"`;
  const headers = new Headers({
    ...IMMUTABLE_ZIP_HEADERS,
    ETag: entityTag,
    'Accept-Ranges': 'bytes',
  });
  if (c.req.header('If-None-Match')?.includes(entityTag)) {
    return new Response(null, { status: 304, headers });
  }

  const range = selectRange(c, sizeBytes, entityTag);
  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
  headers.set('Content-Length', String(end - start + 1));
  if (range) headers.set('Content-Range', `bytes ${start}-${end}/${sizeBytes}`);

  const chunks = readFileRange(path.join(directory, ARCHIVE_FILE_NAME), { start, end });
  const body = NodeReadableStream.from(chunks) as ReadableStream;
  return new Response(body, { status: range ? 206 : 200, headers });
}
