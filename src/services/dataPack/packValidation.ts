import { strFromU8 } from 'fflate';
import type { z } from 'zod';

import {
  facilitiesSchema,
  faultsSchema,
  formatVersionSchema,
  manifestSchema,
  SUPPORTED_FORMAT_VERSION,
} from '@/validations/packContents.schemas';

import type { ArchiveEntries } from './archive';
import { DataPackError } from './errors';
import { FACILITIES_FILE, FAULTS_FILE, MANIFEST_FILE } from './packLayout';

function parseEntry<Data>(entries: ArchiveEntries, path: string, schema: z.ZodType<Data>): Data {
  const bytes = entries.get(path);
  if (!bytes) throw new DataPackError('corrupt', `data pack has no ${path}`);
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch (error) {
    throw new DataPackError('corrupt', `data pack has an invalid ${path}`, error);
  }
}

/** Runs once, before anything is written, so that a launch can parse the files without checks. */
export function validatePackEntries(entries: ArchiveEntries, expectedVersion: string): void {
  const { formatVersion } = parseEntry(entries, MANIFEST_FILE, formatVersionSchema);
  if (formatVersion !== SUPPORTED_FORMAT_VERSION) {
    throw new DataPackError(
      'unsupportedFormat',
      `unsupported formatVersion: expected ${SUPPORTED_FORMAT_VERSION}, received ${formatVersion}`,
    );
  }

  const { version } = parseEntry(entries, MANIFEST_FILE, manifestSchema);
  if (version !== expectedVersion) {
    throw new DataPackError(
      'corrupt',
      `manifest version mismatch: expected ${expectedVersion}, received ${version}`,
    );
  }

  parseEntry(entries, FACILITIES_FILE, facilitiesSchema);
  parseEntry(entries, FAULTS_FILE, faultsSchema);
}
