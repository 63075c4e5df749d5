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
];
const COMMON_NOUN_PATTERN = new RegExp(`(${COMMON_NOUNS.join('|')})`);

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
  },
};

function romanizeWord(hiragana: string): string {
  const romaji = toRomaji(hiragana.replace(/ー/g, ''), ROMAJI_OPTIONS)
    .replace(/o[ou]/g, 'o')
    .replace(/uu/g, 'u');
  return romaji.charAt(0).toUpperCase() + romaji.slice(1);
}

/** Hepburn without vowel length, as on road signs: ヒガシショウガッコウ is "Higashi Shogakko". */
export function romanizeReading(nameKana: string): string {
  return nameKana
    .split(/[\s・]/)
    .flatMap((phrase) => normalizeSearchText(phrase).split(COMMON_NOUN_PATTERN))
    .filter((word) => word !== '')
    .map(romanizeWord)
    .join(' ');
}
