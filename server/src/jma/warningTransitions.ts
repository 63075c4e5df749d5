import { ApiError } from '../http/errors.js';
import type { WarningState } from './jma.table.js';
import type { JmaReport, ReportArea } from './parseJmaReport.js';
import type { Warning, WarningFamily } from './warningFamilies.js';

export type ReportedState = Pick<WarningState, 'areaName' | 'warningCode' | 'isWithdrawn'>;

export type WarningChange =
  | { kind: 'issue' | 'lift' | 'withdrawal'; warning: Warning }
  | { kind: 'upgrade' | 'downgrade'; warning: Warning; previousWarning: Warning };

/** Skipping an unknown code would read as a lift of the warning that it replaces. */
function assertKnownCodes(area: ReportArea, families: WarningFamily[]): void {
  const knownCodes = families.flatMap(({ warnings }) => warnings.map(({ code }) => code));
  const unknownCode = area.warningCodes.find((code) => !knownCodes.includes(code));
  if (unknownCode !== undefined) {
    throw new ApiError(
      422,
      'unknown_warning_code',
      `Kind/Code "${unknownCode}" of area ${area.code} is not one of ${knownCodes.join(', ')}`,
    );
  }
}

/** Returns what `report` says of one family in one area, or undefined if it does not cover it. */
export function getReportedState(
  report: JmaReport,
  areaCode: string,
  family: WarningFamily,
  storedState: WarningState | undefined,
): ReportedState | undefined {
  const area = report.areas.find(({ code }) => code === areaCode);
  if (report.isWithdrawal) {
    const isImplied =
      report.areas.length === 0 && storedState?.editorialOffice === report.editorialOffice;
    const areaName = isImplied ? storedState.areaName : area?.name;
    if (areaName === undefined) return undefined;
    return { areaName, warningCode: storedState?.warningCode ?? null, isWithdrawn: true };
  }

  if (!area) return undefined;
  assertKnownCodes(area, report.families);
  const warning = family.warnings.findLast(({ code }) => area.warningCodes.includes(code));
  return { areaName: area.name, warningCode: warning?.code ?? null, isWithdrawn: false };
}

/**
 * Compares levels. `Kind/Status` is relative to JMA's previous report, which this server may not
 * have received.
 */
export function findWarningChange(
  family: WarningFamily,
  storedState: ReportedState | undefined,
  reportedState: ReportedState,
): WarningChange | undefined {
  const previousWarning = family.warnings.find(({ code }) => code === storedState?.warningCode);
  const warning = family.warnings.find(({ code }) => code === reportedState.warningCode);

  if (!warning) return previousWarning && { kind: 'lift', warning: previousWarning };
  if (reportedState.isWithdrawn) {
    return storedState?.isWithdrawn ? undefined : { kind: 'withdrawal', warning };
  }
  if (!previousWarning || storedState?.isWithdrawn) return { kind: 'issue', warning };
  if (warning === previousWarning) return undefined;

  const kind = warning.severity > previousWarning.severity ? 'upgrade' : 'downgrade';
  return { kind, warning, previousWarning };
}
