import { toRomaji } from 'wanakana';

import { normalizeSearchText } from './searchText';

/** Published readings have no spaces. These common nouns are set apart to make them legible. */
const COMMON_NOUNS = [
  'しょうがっこう',
  'ちゅうがっこう',
  'こうとうがっこう',
  'だいがく',
  'ようちえん',
  'ほいくえん',
  'こうみんかん',
  'こうかいどう',
  'たいいくかん',
  'としょかん',
  'ゆうびんきょく',
  'しょうぼうしょ',
  'びょういん',
  'しやくしょ',
  'こうえん',
  'ひろば',
  'こうりゅう',
  'ぼうさい',
  'こみゅにてぃ',
  'せんたー',
  'ぐらうんど',
  'つなみ',
  'ひなん',
  'たわー',
  'ぷらざ',
  'ほーる',
  'くりにっく',
  'かいかん',
  'ふくし',
  'ちゅうおう',
  'ふれあい',
  'ぎんこう',
  'しんようきんこ',
  'しょうがいがくしゅう',
];
const WORD_PATTERN = new RegExp(`(${COMMON_NOUNS.join('|')}|[a-z]+|[0-9]+)`);

/** Syllables of loanwords, which wanakana would spell kana by kana. */
const ROMAJI_OPTIONS = {
  customRomajiMapping: {
    てぃ: 'ti',
    でぃ: 'di',
    ふぁ: 'fa',
    ふぃ: 'fi',
    ふぇ: 'fe',
    ふぉ: 'fo',
    うぃ: 'wi',
    うぇ: 'we',
    うぉ: 'wo',
    ゔぁ: 'va',
    ゔぃ: 'vi',
    ゔぇ: 've',
    ゔぉ: 'vo',
  },
};

const SYLLABLE_PATTERN = /っ?[ぁ-ゔ][ぁぃぅぇぉゃゅょ]?/g;

/** wanakana is too slow to run on every name in a search, and syllables are few. */
const syllableCache = new Map<string, string>();

function romanizeSyllable(syllable: string): string {
  const romaji = syllableCache.get(syllable) ?? toRomaji(syllable, ROMAJI_OPTIONS);
  syllableCache.set(syllable, romaji);
  return romaji;
}

/** Replaces the hiragana in `text` with lower-case Hepburn. */
export function convertHiraganaToRomaji(text: string): string {
  return text.replace(/ー/g, '').replace(SYLLABLE_PATTERN, romanizeSyllable);
}

function romanizeWord(word: string): string {
  if (/^[a-z]+$/.test(word)) return word.toUpperCase();
  const romaji = convertHiraganaToRomaji(word).replace(/o[ou]/g, 'o').replace(/uu/g, 'u');
  return romaji.charAt(0).toUpperCase() + romaji.slice(1);
}

/** Hepburn without vowel length, as on road signs: ヒガシショウガッコウ is "Higashi Shogakko". */
export function romanizeReading(nameKana: string): string {
  return nameKana
    .split(/[\s・]/)
    .flatMap((phrase) => normalizeSearchText(phrase).split(WORD_PATTERN))
    .filter((word) => word !== '')
    .map(romanizeWord)
    .join(' ');
}
