import { basename } from 'node:path';

import { TableError } from '../tables/tableError.js';
import type { FacilitySource } from './facilitySource.schemas.js';
import { mergeFacilityRows, type ImportedFacility } from './mergeFacilityRows.js';
import { readFacilityFile, type FacilityFile } from './readFacilityFile.js';
import type { RejectedRow } from './readFacilityRow.js';

export interface FacilityImport {
  /** Counted before merging. */
  acceptedRowCount: number;
  facilities: ImportedFacility[];
  rejectedRows: (RejectedRow & { fileName?: string })[];
  warnings: string[];
}

/** A list without one usable row is a failed export, and would remove all of its facilities. */
async function readUsableFile(source: FacilitySource): Promise<FacilityFile> {
  const file = await readFacilityFile(source).catch((error: unknown) => {
    if (!(error instanceof TableError)) throw error;
    throw new TableError(`${source.file}: ${error.message}`);
  });
  if (file.rows.length > 0) return file;

  const [rejectedRow] = file.rejectedRows;
  const example = rejectedRow ? `; row ${rejectedRow.rowNumber}: ${rejectedRow.reason}` : '';
  throw new TableError(`${source.file}: the file has no usable row${example}`);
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
