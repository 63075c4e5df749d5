import type { FacilityImport } from './readFacilitySources.js';

export function formatImportReport(facilityImport: FacilityImport): string {
  const { acceptedRowCount, facilities, rejectedRows, warnings } = facilityImport;
  return [
    `Accepted rows: ${acceptedRowCount}`,
    `Facilities after merging: ${facilities.length}`,
    `Rejected rows: ${rejectedRows.length}`,
    ...rejectedRows.map(
      ({ fileName, rowNumber, reason }) =>
        `  ${fileName ? `${fileName} ` : ''}row ${rowNumber}: ${reason}`,
    ),
    `Warnings: ${warnings.length}`,
    ...warnings.map((warning) => `  ${warning}`),
  ].join('\n');
}
