import { CsvError, parse, type Options } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';

import { cleanCellText } from './cellText.js';
import { compareHeaderMatches, findHeader, type RequiredColumns } from './findHeader.js';
import { readWorkbook } from './readWorkbook.js';
import { TableError } from './tableError.js';

export interface Sheet {
  name: string;
  /** Every record, empty ones included, so that an index gives the spreadsheet's row number. */
  records: string[][];
}

const XLSX_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const DELIMITERS = [',', '\t', ';'];
const DELIMITER_SAMPLE_LENGTH = 16_384;

const CSV_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
} satisfies Options;

/** Chooses the delimiter under which the first lines hold the best header. */
function chooseDelimiter(
  text: string,
  requiredColumns: RequiredColumns<string>,
): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const records = parse(text.slice(0, DELIMITER_SAMPLE_LENGTH), {
      ...CSV_OPTIONS,
      delimiter,
      relax_quotes: true,
      skip_records_with_error: true,
    });
    return { delimiter, ...findHeader(records, requiredColumns) };
  });
  return candidates.sort(compareHeaderMatches)[0]?.delimiter;
}

function readDelimitedText(bytes: Buffer, requiredColumns: RequiredColumns<string>): Sheet {
  const text = Encoding.convert(bytes, { to: 'UNICODE', type: 'string' });
  try {
    // Quotes are strict here: a relaxed parser joins the rows after an unclosed quote into one cell.
    const records = parse(text, {
      ...CSV_OPTIONS,
      delimiter: chooseDelimiter(text, requiredColumns),
    });
    return { name: '', records: records.map((record) => record.map(cleanCellText)) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new TableError(`invalid CSV: ${error.message}`, { cause: error });
  }
}

/** Reads the cells of a workbook or of delimited text. The content decides, not the extension. */
export async function readSheets(
  bytes: Buffer,
  requiredColumns: RequiredColumns<string>,
): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new TableError(
      'the file is an .xls or password-protected workbook; save it as .xlsx without a password, or as CSV',
    );
  }
  return signature === XLSX_SIGNATURE
    ? readWorkbook(bytes)
    : [readDelimitedText(bytes, requiredColumns)];
}
