import { isMeshCode } from '../geo/mesh.js';
import { timestampSchema } from '../http/timestamp.schemas.js';
import { normalizeText, parseNumberCell } from '../tables/cellText.js';
import { findBestColumns } from '../tables/columns.js';
import {
  describeRowOverflow,
  getCell,
  readTable,
  type Table,
  type TableRow,
} from '../tables/readTable.js';
import { TableError } from '../tables/tableError.js';
import {
  MAX_SEDIMENT_CELL_COUNT,
  sedimentCellSchema,
  type SedimentCell,
} from './sedimentRisk.schemas.js';

// prettier-ignore
const REQUIRED_COLUMNS = {
  meshCode: [
    'meshCode', 'mesh', 'メッシュコード', '3次メッシュコード', '地域メッシュコード', 'メッシュ番号',
    '3次メッシュ', 'メッシュ',
  ],
  alertLevel: ['alertLevel', 'level', '警戒レベル', '警戒レベル相当', 'レベル'],
};
const OBSERVED_AT_ALIASES = ['observedAt', '観測日時', '観測時刻', '解析時刻', '日時'];

const LOCAL_TIME_PATTERN = /^(\d{4})[/年-](\d\d?)[/月-](\d\d?)[日\sT]+(\d\d?):(\d\d)(?::(\d\d))?$/;

type SedimentTable = Table<keyof typeof REQUIRED_COLUMNS>;

export interface SedimentTableContent {
  cells: SedimentCell[];
  /** Undefined when the table has no time column. */
  observedAt: string | undefined;
  warnings: string[];
}

/** Reads an ISO 8601 time, or a time without an offset such as `2026/7/1 9:00` as Japan time. */
export function parseObservationTime(text: string): string {
  const timeText = text.normalize('NFKC');
  const [year, month, day, hours, minutes, seconds] =
    LOCAL_TIME_PATTERN.exec(timeText)
      ?.slice(1)
      .map((part = '') => part.padStart(2, '0')) ?? [];
  const { data: timestamp } = timestampSchema.safeParse(
    year ? `${year}-${month}-${day}T${hours}:${minutes}:${seconds}+09:00` : timeText,
  );
  if (timestamp === undefined) {
    throw new TableError(
      `observedAt "${text}" is not a time such as 2026/7/1 18:00 or 2026-07-01T18:00:00+09:00`,
    );
  }
  return new Date(timestamp).toISOString();
}

function readObservationTime({ headers, rows }: SedimentTable): string | undefined {
  const [columnIndex] = findBestColumns(headers, OBSERVED_AT_ALIASES);
  if (columnIndex === undefined) return undefined;

  const texts = new Set(rows.flatMap((row) => getCell(row, columnIndex) || []));
  const [observedAt, otherTime] = new Set([...texts].map(parseObservationTime));
  if (!observedAt) throw new TableError(`column "${headers[columnIndex]}" has no observedAt value`);
  if (otherTime) {
    throw new TableError(
      `a file holds one observation, but observedAt is both ${observedAt} and ${otherTime}`,
    );
  }
  return observedAt;
}

/** Undoes a spreadsheet's number formats. Exponent notation counts only with all 8 digits. */
function normalizeMeshCode(text: string): string {
  return normalizeText(text)
    .replace(/^(\d)\.(\d{7})E\+?0?7$/i, '$1$2')
    .replace(/\.00?$|[,.-]/g, '');
}

function readSedimentCell(row: TableRow, { headers, columnIndexes }: SedimentTable): SedimentCell {
  const createRowError = (reason: string): TableError =>
    new TableError(`row ${row.rowNumber}: ${reason}`);
  const overflow = describeRowOverflow(row, headers);
  if (overflow) throw createRowError(overflow);

  const meshText = getCell(row, columnIndexes.meshCode);
  const meshCode = normalizeMeshCode(meshText);
  if (!isMeshCode(meshCode)) {
    throw createRowError(`meshCode "${meshText}" is not the 8-digit code of a 1 km mesh in Japan`);
  }

  const levelText = getCell(row, columnIndexes.alertLevel);
  const { data: alertLevel } = sedimentCellSchema.shape.alertLevel.safeParse(
    parseNumberCell(normalizeText(levelText).replace(/^(警戒)?レベル|相当$/g, '')),
  );
  if (alertLevel === undefined) {
    throw createRowError(`alertLevel "${levelText}" is not an integer from 0 to 5`);
  }
  return { meshCode, alertLevel };
}

/** Fails at the first invalid row, as an upload over HTTP does. */
export async function readSedimentTable(filePath: string): Promise<SedimentTableContent> {
  const table = await readTable(filePath, REQUIRED_COLUMNS);
  const rowCount = table.rows.length;
  if (rowCount === 0 || rowCount > MAX_SEDIMENT_CELL_COUNT) {
    throw new TableError(
      `the file has ${rowCount} data rows; expected 1 to ${MAX_SEDIMENT_CELL_COUNT}`,
    );
  }
  return {
    cells: table.rows.map((row) => readSedimentCell(row, table)),
    observedAt: readObservationTime(table),
    warnings: table.warnings,
  };
}
