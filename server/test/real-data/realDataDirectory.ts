import { readFileSync } from 'node:fs';
import path from 'node:path';

function readRealDataDirectory() {
  const directory = process.env.REAL_DATA_DIRECTORY ?? '';
  if (!path.isAbsolute(directory)) {
    throw new Error(`REAL_DATA_DIRECTORY must be an absolute path; received "${directory}"`);
  }
  return directory;
}

export const REAL_DATA_DIRECTORY = readRealDataDirectory();

export function readRealDataJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(REAL_DATA_DIRECTORY, relativePath), 'utf8'));
}
