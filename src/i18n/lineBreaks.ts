import { jaModel, Parser } from 'budoux';

const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';

/** The length of the ending that is kept together when its phrase is too long for a line. */
const PHRASE_ENDING_LENGTH = 4;

const JAPANESE_LETTER = '[々ぁ-ゖァ-ヺー一-鿿]';
const LETTER_BEFORE_BREAK = new RegExp(
  `${JAPANESE_LETTER}(?=${JAPANESE_LETTER}|\\w)|\\w(?=${JAPANESE_LETTER})`,
  'g',
);
const SEPARATED_PART = /[^\s・]+/g;
const SPACE_BEFORE_UNIT = /(\d) (?=(?:m|km|mm|MB)\b)/g;
const RANGE_DASH = /(\d)([–〜～])(?=\d)/g;

const phraseParser = new Parser(jaModel);

function joinLetters(phrase: string, maxPhraseLength: number): string {
  const startIndex = phrase.length > maxPhraseLength ? phrase.length - PHRASE_ENDING_LENGTH : 0;
  return phrase.replace(LETTER_BEFORE_BREAK, (letter: string, index: number) =>
    index >= startIndex ? letter + WORD_JOINER : letter,
  );
}

/**
 * Makes Japanese wrap between phrases; by default a line can end after any letter. A phrase longer
 * than `maxPhraseLength` stays breakable, because a forced break can strand its punctuation.
 */
export function joinJapanesePhrases(text: string, maxPhraseLength: number): string {
  return phraseParser
    .parse(text)
    .map((phrase) => phrase.replace(SEPARATED_PART, (part) => joinLetters(part, maxPhraseLength)))
    .join('');
}

/** Keeps a number, or a range of numbers, on the same line as its unit. */
export function joinMeasurements(text: string): string {
  return text
    .replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`)
    .replace(RANGE_DASH, `$1${WORD_JOINER}$2${WORD_JOINER}`);
}
