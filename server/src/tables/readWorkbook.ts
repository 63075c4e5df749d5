import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

import { cleanCellText } from './cellText.js';
import type { Sheet } from './readSheets.js';
import { TableError } from './tableError.js';

const XML_ENTRY_PATTERN = /\.(xml|rels)$/i;
/** The start tag of a cell, up to and including the type attribute `t="e"`. */
const ERROR_CELL_TAG_PATTERN = /(<(?:\w+:)?c\s[^<>]*?\bt=)["']e["']/g;
const NAMESPACE = String.raw`(?:\w+:)?`;
/** A cell that holds a formula and no value, or an empty one. */
const VALUELESS_FORMULA_PATTERN = new RegExp(
  [
    // The cell's start tag. Captures `attributes`.
    String.raw`<${NAMESPACE}c\b([^<>]*)>`,
    // The formula element, which is self-closing in a shared formula.
    String.raw`<${NAMESPACE}f\b[^<>]*>(?:[^<]*</${NAMESPACE}f>)?`,
    // `<v/>` or `<v></v>`, if present. Captures `emptyValue`.
    String.raw`(<${NAMESPACE}v\s*(?:/>|></${NAMESPACE}v>))?`,
    `</${NAMESPACE}c>`,
  ].join(String.raw`\s*`),
  'g',
);
const TYPE_ATTRIBUTE_PATTERN = /\st=["'](\w+)["']/;

/** `emptyValue` is a result only in a cell of type `str`. Otherwise a script saved no result. */
function markMissingResult(cell: string, attributes: string, emptyValue?: string): string {
  if (emptyValue && TYPE_ATTRIBUTE_PATTERN.exec(attributes)?.[1] === 'str') return cell;
  return `<c${attributes.replace(TYPE_ATTRIBUTE_PATTERN, '')} t="str"><v>#N/A</v></c>`;
}

/**
 * read-excel-file returns an error cell as empty and has no option to keep it. With the type of a
 * formula's text result, the cell is read as `#N/A`, which is what a CSV export holds. A formula
 * with no result becomes `#N/A` too, because its value is unknown rather than empty.
 */
function convertErrorCellsToText(workbookBytes: Buffer): Buffer {
  const entries = unzipSync(workbookBytes, { filter: ({ name }) => XML_ENTRY_PATTERN.test(name) });
  for (const [name, content] of Object.entries(entries)) {
    const xml = Buffer.from(content)
      .toString()
      .replace(ERROR_CELL_TAG_PATTERN, '$1"str"')
      .replace(VALUELESS_FORMULA_PATTERN, markMissingResult);
    entries[name] = Buffer.from(xml);
  }
  return Buffer.from(zipSync(entries, { level: 0 }));
}

/** A workbook's date has no time zone, and as a day fraction it can be a millisecond short. */
function formatWorkbookDate(date: Date): string {
  return new Date(Math.round(date.getTime() / 1000) * 1000).toISOString().replace('.000Z', '');
}

function formatWorkbookCell(cell: unknown): string {
  if (cell instanceof Date) return formatWorkbookDate(cell);
  if (typeof cell === 'number' || typeof cell === 'boolean') return String(cell);
  return typeof cell === 'string' ? cleanCellText(cell) : '';
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(convertErrorCellsToText(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      records: data.map((record) => record.map(formatWorkbookCell)),
    }));
  } catch (error) {
    throw new TableError(`invalid xlsx workbook: ${String(error)}`, { cause: error });
  }
}
