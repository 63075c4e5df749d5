import { Option, type Command } from 'commander';

import { runWithContext } from '../commands/runWithContext.js';
import { resolveUserPath } from '../commands/userFiles.js';
import type { ServerContext } from '../context.js';
import { listFacilityStatuses } from '../facility-status/facilityStatus.repository.js';
import { formatHeaders } from '../tables/columns.js';
import { listFacilities } from './facilities.repository.js';
import { facilityTypeSchema, type FacilityType } from './facilities.schemas.js';
import { formatImportReport } from './formatImportReport.js';
import { mergeFacilityRows } from './mergeFacilityRows.js';
import { assertHasUsableRow, readFacilityFile } from './readFacilityFile.js';

interface ValidateOptions {
  type: FacilityType;
  json: boolean;
}

async function validateFacilityFile(file: string, { type, json }: ValidateOptions): Promise<void> {
  const facilityFile = await readFacilityFile({ file: resolveUserPath(file), type });
  const { rows, rejectedRows, warnings, ignoredHeaders } = facilityFile;
  const report = {
    acceptedRowCount: rows.length,
    facilities: mergeFacilityRows(rows),
    rejectedRows,
    warnings,
  };
  if (json) {
    console.log(JSON.stringify(report, null, 2));
  } else {
    console.log(formatImportReport(report));
    console.log(`Columns not read: ${formatHeaders(ignoredHeaders)}`);
  }
  assertHasUsableRow(facilityFile);
}

async function printFacilities({ database }: ServerContext): Promise<void> {
  const statuses = await listFacilityStatuses(database);
  const openStatusById = new Map(statuses.map((status) => [status.facilityId, status.openStatus]));
  const rows = (await listFacilities(database))
    .sort((first, second) => first.name.localeCompare(second.name, 'ja'))
    .map(({ id, type, name, address }) => [
      id,
      type,
      openStatusById.get(id) ?? 'unknown',
      name,
      address,
    ]);
  const header = ['id', 'type', 'openStatus', 'name', 'address'];
  console.log([header, ...rows].map((cells) => cells.join('\t')).join('\n'));
}

export function registerFacilityCommands(program: Command): void {
  const group = program.command('facilities').description('check and list shelters and AEDs');

  group
    .command('validate <file>')
    .description('check a CSV, TSV or xlsx facility list; needs no database')
    .addOption(
      new Option('--type <type>', 'the type of every row')
        .choices(facilityTypeSchema.options)
        .makeOptionMandatory(),
    )
    .option('--json', 'print the report and the facilities as JSON', false)
    .action(validateFacilityFile);

  group
    .command('list')
    .description('list the published facilities as tab-separated values')
    .action(() => runWithContext(printFacilities));
}
