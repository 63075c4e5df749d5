import { normalizeText } from './cellText.js';
import { describeRowOverflow, getCell, type TableRow } from './readTable.js';

/** NFKC turns ″ into ′′. */
const DITTO_CELL_PATTERN = /^\(?(〃|同上|上に同じ|′′|["”])\)?$/;
const PARTIAL_DITTO_PATTERN = /〃|^\(?(同上|上に同じ|′′)/;

function isDittoMark(text: string): boolean {
  return DITTO_CELL_PATTERN.test(normalizeText(text));
}

/** Also true for `〃 体育館`, which does not say how much of the value above it repeats. */
export function containsDittoMark(text: string): boolean {
  return isDittoMark(text) || PARTIAL_DITTO_PATTERN.test(normalizeText(text));
}

/** Replaces each cell that is only a ditto mark with the value directly above it, if there is one. */
export function resolveDittoMarks(rows: TableRow[], headers: string[]): TableRow[] {
  const rowsByNumber = new Map<number, TableRow>();
  for (const { rowNumber, cells } of rows) {
    const previousRow = rowsByNumber.get(rowNumber - 1);
    const canResolve = previousRow !== undefined && !describeRowOverflow(previousRow, headers);
    const resolvedCells = cells.map((text, columnIndex) =>
      canResolve && isDittoMark(text) ? getCell(previousRow, columnIndex) || text : text,
    );
    rowsByNumber.set(rowNumber, { rowNumber, cells: resolvedCells });
  }
  return [...rowsByNumber.values()];
}
