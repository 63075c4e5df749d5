export const PACKS_DIRECTORY = 'packs';
export const DOWNLOADS_DIRECTORY = 'downloads';

export const MANIFEST_FILE = 'manifest.json';
export const FACILITIES_FILE = 'facilities.json';
export const FAULTS_FILE = 'faults.json';
export const BASE_TILES_DIRECTORY = 'tiles/base';

/** Written after every entry of the archive, so a directory without it is incomplete. */
export const INSTALLATION_FILE = 'installation.json';

export interface InstallationRecord {
  sizeBytes: number;
  downloadedAt: string;
}

export function getPackDirectory(version: string): string {
  return `${PACKS_DIRECTORY}/${version}`;
}
