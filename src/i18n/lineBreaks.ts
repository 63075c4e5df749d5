import { jaModel, Parser } from 'budoux';

const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';

/** Kept whole, a longer phrase overflows a narrow column or leaves the line before it half empty. */
const MAX_JOINED_LENGTH = { inflected: 13, name: 8 };
/** The length of the ending that is kept together when its word is too long for a line. */
const WORD_ENDING_LENGTH = 4;

const HIRAGANA = '[ぁ-ゖ]';
const KATAKANA = '[ァ-ヺー]';
const KANJI = '[々一-鿿]';
const KANJI_NUMERAL = '[一二三四五六七八九十]';
const JAPANESE_LETTER = '[々ぁ-ゖァ-ヺー一-鿿]';
const LETTER_BEFORE_BREAK = new RegExp(
  `${JAPANESE_LETTER}(?=${JAPANESE_LETTER}|\\w)|\\w(?=${JAPANESE_LETTER})`,
  'g',
);

/** Where a phrase divides into words. Hermes has no `Intl.Segmenter`. */
const WORD_BOUNDARY = new RegExp(
  [
    // A change of script: ふれあい|交流|センター, but not ご|確認 or みなも|市.
    `(?<=${HIRAGANA})(?<![おご])(?=${KATAKANA}{2}|(?![市区町村川])${KANJI}{2})`,
    `(?<=${KANJI}{2})(?=${KATAKANA}{2})`,
    `(?<=${KATAKANA}{2})(?=${KANJI}{2})`,
    // The suffix of a place or a building: 市立|第一小学校|体育館, 本町|一丁目|2番3号.
    `(?<=.[市区町村県]立|.[校館園所町都県等]|.市(?![立営民役場]))(?=${KANJI}{2})`,
    `(?<=${KANJI}{2})(?<!${KANJI_NUMERAL})(?=${KANJI_NUMERAL}+丁目)`,
    '(?<=丁目)(?=\\d)',
    // An auxiliary verb: 指定されて|いません, 保存|できません|でした.
    '(?<=..[てで])(?=ください|いま[すせし])',
    `(?<=${KANJI}{2}|${KATAKANA}{2})(?=でき)`,
    '(?<=ません)(?=でした)',
    // A loanword that ends a compound: オフライン|データ, コミュニティ|センター.
    `(?<=${KATAKANA}{3})(?=センター|ホール|データ|ポリシー)`,
  ].join('|'),
);
/** An even run of six or more kanji is nearly always a chain of pairs: 土砂|災害|警戒|区域. */
const KANJI_COMPOUND = new RegExp(`^(?:${KANJI}{2}){3,}(?!${KANJI})`);
const KANJI_PAIR = new RegExp(`${KANJI}{2}(?=${KANJI})|.+`, 'g');

/** Matches `previous|next` where BudouX ends a phrase too early: ほか|2件, みなも|市, ふれあ|い. */
const FALSE_PHRASE_BOUNDARY = new RegExp(
  [
    'ほか\\|\\d',
    '全員\\|避難',
    '丁\\|目',
    `^${HIRAGANA}{3,}\\|[市区町村川]`,
    `${HIRAGANA}\\|(?![おご])${HIRAGANA}(?:$|${KANJI}{2})`,
  ].join('|'),
);
/** A phrase of a sentence ends in a particle or an inflection; a name or an address does not. */
const INFLECTED_ENDING = new RegExp(`${HIRAGANA}[、。！？]?$`);

const SEPARATED_PART = /[^\s・「」]+/g;
const SPACE_BEFORE_UNIT = /(\d) (?=(?:m|km|mm|MB|lower|upper)\b)/g;
const LAST_SPACE = / (?=\S+$)/;
const RANGE_DASH = /(\d)([–〜～])(?=\d)/g;

const phraseParser = new Parser(jaModel);

function splitIntoPhrases(text: string): string[] {
  const phrases: string[] = [];
  for (const phrase of phraseParser.parse(text)) {
    const isContinuation = FALSE_PHRASE_BOUNDARY.test(`${phrases.at(-1) ?? ''}|${phrase}`);
    phrases.push(isContinuation ? (phrases.pop() ?? '') + phrase : phrase);
  }
  return phrases;
}

function splitKanjiCompound(word: string): string[] {
  return KANJI_COMPOUND.test(word) ? (word.match(KANJI_PAIR) ?? []) : [word];
}

function joinLetters(word: string, lineLength: number): string {
  const startIndex = word.length > lineLength ? word.length - WORD_ENDING_LENGTH : 0;
  return word.replace(LETTER_BEFORE_BREAK, (letter: string, index: number) =>
    index >= startIndex ? letter + WORD_JOINER : letter,
  );
}

function joinPhrase(phrase: string, lineLength: number): string {
  const maxLength = MAX_JOINED_LENGTH[INFLECTED_ENDING.test(phrase) ? 'inflected' : 'name'];
  if (phrase.length <= Math.min(maxLength, lineLength)) return joinLetters(phrase, lineLength);

  return phrase
    .split(WORD_BOUNDARY)
    .flatMap((word) => (word.length > lineLength ? splitKanjiCompound(word) : word))
    .map((word) => joinLetters(word, lineLength))
    .join('');
}

/**
 * Makes Japanese wrap between phrases; by default a line can end after any letter. A long phrase,
 * or one of more than `lineLength` letters, wraps between its words. A word that is still too long
 * stays breakable, because a forced break can strand its punctuation.
 */
export function joinJapanesePhrases(text: string, lineLength: number): string {
  return splitIntoPhrases(text)
    .map((phrase) => phrase.replace(SEPARATED_PART, (part) => joinPhrase(part, lineLength)))
    .join('');
}

/** Keeps a number, or a range of numbers, on the same line as its unit. */
export function joinMeasurements(text: string): string {
  return text
    .replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`)
    .replace(RANGE_DASH, `$1${WORD_JOINER}$2${WORD_JOINER}`);
}

/** Prevents a last line of one word in text that has spaces. */
export function joinLastWords(text: string): string {
  return text.replace(LAST_SPACE, NO_BREAK_SPACE);
}
