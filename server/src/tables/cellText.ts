const DECIMAL_NUMBER_PATTERN = /^[+-]?\d+(\.\d*)?(e[+-]?\d+)?$/i;
const DASHES_PATTERN = /^[\p{Dash}ーｰ─]*$/u;
/** `#N/A`, the `#REF!` and `#NAME?` forms, a too narrow column, and LibreOffice's numbered errors. */
const ERROR_VALUE_PATTERN = /^(#N\/A|#[\p{L}\d/]+[!?]|#{3,}|(Err|エラー):\d{3})$/u;

/** Composes kana that macOS decomposed, and removes invisible characters and outer spaces. */
export function cleanCellText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replaceAll('\t', ' ')
    .replace(/[^\P{Cc}\n]|[\u200B\uFEFF]/gu, '')
    .trim();
}

/** The form in which typed text is compared: NFKC, without spaces. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '');
}

/** Whether the cell is empty or holds only dashes, which officers type for "none". */
export function isBlankCell(text: string): boolean {
  return DASHES_PATTERN.test(text);
}

/** Whether the cell holds what a spreadsheet shows for a failed formula. */
export function isErrorValue(text: string): boolean {
  return ERROR_VALUE_PATTERN.test(normalizeText(text));
}

/** Unlike `Number`, reads full-width digits and refuses an empty or hexadecimal `text`. */
export function parseNumberCell(text: string): number | undefined {
  const numberText = text.normalize('NFKC');
  return DECIMAL_NUMBER_PATTERN.test(numberText) ? Number(numberText) : undefined;
}
