import { basename } from 'node:path';

import { TableError } from '../tables/tableError.js';
import type { FacilitySource } from './facilitySource.schemas.js';
import { mergeFacilityRows, type ImportedFacility } from './mergeFacilityRows.js';
import { assertHasUsableRow, readFacilityFile, type FacilityFile } from './readFacilityFile.js';
import type { RejectedRow } from './readFacilityRow.js';

export interface FacilityImport {
  /** Counted before merging. */
  acceptedRowCount: number;
  facilities: ImportedFacility[];
  rejectedRows: (RejectedRow & { fileName?: string })[];
  warnings: string[];
}

async function readUsableFile(source: FacilitySource): Promise<FacilityFile> {
  try {
    const file = await readFacilityFile(source);
    assertHasUsableRow(file);
    return file;
  } catch (error) {
    throw error instanceof TableError ? new TableError(`${source.file}: ${error.message}`) : error;
  }
}

export async function readFacilitySources(sources: FacilitySource[]): Promise<FacilityImport> {
  const files = await Promise.all(
    sources.map(async (source) => ({
      fileName: basename(source.file),
      ...(await readUsableFile(source)),
    })),
  );
  const rows = files.flatMap((file) => file.rows);
  return {
    acceptedRowCount: rows.length,
    facilities: mergeFacilityRows(rows),
    rejectedRows: files.flatMap(({ fileName, rejectedRows }) =>
      rejectedRows.map((rejectedRow) => ({ fileName, ...rejectedRow })),
    ),
    warnings: files.flatMap(({ fileName, warnings }) =>
      warnings.map((warning) => `${fileName} ${warning}`),
    ),
  };
}
