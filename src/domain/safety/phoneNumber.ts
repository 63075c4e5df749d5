import { formatIncompletePhoneNumber } from 'libphonenumber-js';

/** Spaces, brackets and dashes. A Japanese keyboard types the hyphen key as ー (U+30FC). */
const SEPARATOR_PATTERN = /[\s()[\]\u2010-\u2015\u2212\u30fc-]/g;
/** Zero-width and direction marks, which surround a number copied from a contacts app. */
const INVISIBLE_MARK_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** The trunk prefix is often kept, as in +81 (0)90. */
const COUNTRY_CODE_PATTERN = /^\+810?/;

export function normalizePhoneNumber(input: string): string {
  return input
    .normalize('NFKC')
    .replace(INVISIBLE_MARK_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '')
    .replace(COUNTRY_CODE_PATTERN, '0');
}

export function isValidPhoneNumber(digits: string): boolean {
  return /^\d{10,11}$/.test(digits);
}

/** Adds the hyphens of Japan's numbering plan, in which an area code has 2 to 5 digits. */
export function formatPhoneNumber(digits: string): string {
  return formatIncompletePhoneNumber(digits, 'JP');
}
