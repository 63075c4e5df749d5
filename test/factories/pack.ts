import { createHash } from 'node:crypto';

import { strToU8, zipSync } from 'fflate';

import type { DataPackManifest, DataPackVersion, Facility, Fault } from '@/types/api';

import { createDefaultFacilities } from './facility';
import { createHazardTiles, type HazardZone } from './hazardTiles';
import { createManifest } from './manifest';

type ArchiveEntries = Record<string, Uint8Array>;

export interface PackContents {
  manifest?: Partial<DataPackManifest>;
  facilities?: Facility[];
  hazardZones?: HazardZone[];
  faults?: Fault[];
  /** Added to the archive, or replacing its entry with the same path. */
  extraEntries?: ArchiveEntries;
}

export interface TestPack {
  manifest: DataPackManifest;
  entries: ArchiveEntries;
  archive: Uint8Array;
  /** The response of `GET /datapack/version`. */
  versionInfo: DataPackVersion;
}

/** A zip with uncompressed entries, like a pack or a mesh's tiles. */
export function createArchive(entries: ArchiveEntries): Uint8Array {
  return zipSync(entries, { level: 0 });
}

export function createTestPack({
  manifest: manifestOverrides,
  facilities = createDefaultFacilities(),
  hazardZones = [],
  faults = [],
  extraEntries,
}: PackContents = {}): TestPack {
  const manifest = createManifest(manifestOverrides);
  const entries = {
    'manifest.json': strToU8(JSON.stringify(manifest)),
    'facilities.json': strToU8(JSON.stringify(facilities)),
    'faults.json': strToU8(JSON.stringify(faults)),
    'tiles/base/10/904/407': strToU8('tile'),
    ...createHazardTiles(manifest, hazardZones),
    ...extraEntries,
  };
  const archive = createArchive(entries);
  const versionInfo = {
    version: manifest.version,
    date: manifest.date,
    sizeBytes: archive.length,
    sha256: createHash('sha256').update(archive).digest('hex'),
  };
  return { manifest, entries, archive, versionInfo };
}
