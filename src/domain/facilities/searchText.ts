import { toHiragana } from 'wanakana';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const KANJI_DIGITS = '〇一二三四五六七八九';

/** Kana that romaji, or a list typed without small kana, does not tell apart. */
const EQUIVALENT_KANA: Record<string, string> = {
  ぁ: 'あ',
  ぃ: 'い',
  ぅ: 'う',
  ぇ: 'え',
  ぉ: 'お',
  っ: 'つ',
  ゃ: 'や',
  ゅ: 'ゆ',
  ょ: 'よ',
  ぢ: 'じ',
  づ: 'ず',
  んあ: 'な',
  んい: 'に',
  んう: 'ぬ',
  んえ: 'ね',
  んお: 'の',
  んや: 'にや',
  んゆ: 'にゆ',
  んよ: 'によ',
  てぃ: 'ち',
  でぃ: 'じ',
};
const EQUIVALENT_KANA_PATTERN = new RegExp(Object.keys(EQUIVALENT_KANA).join('|'), 'g');

/** Removes differences of width, case, kana script, spacing and dash style. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ヶ/g, 'ケ')
    .replace(/[ァ-ヴ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/(\d)[‐‑–—―−ー]/g, '$1-')
    .replace(/[\s・]/g, '');
}

/** Rewrites block numbers in normalised `text`: 本町二丁目16番32号 becomes 本町2-16-32. */
export function normalizeBlockNumbers(text: string): string {
  return text
    .replace(/[一二三四五六七八九](?=丁目)/g, (digit) => String(KANJI_DIGITS.indexOf(digit)))
    .replace(/(\d)(?:丁目|番地の?|番|の)(?=\d)/g, '$1-')
    .replace(/(\d)(?:丁目|番地|番|号)$/, '$1');
}

/** Reduces `hiragana` to what every romanisation of it preserves: vowel length is dropped. */
export function createPhoneticKey(hiragana: string): string {
  return hiragana
    .replace(EQUIVALENT_KANA_PATTERN, (kana) => EQUIVALENT_KANA[kana] ?? kana)
    .replace(/ー|ん(?=[んなにぬねの])/g, '')
    .replace(/([おこそとのほもよろごぞどぼぽ])[うお]+/g, '$1')
    .replace(/([うくすつぬふむゆるぐずぶぷ])う+/g, '$1')
    .replace(/([あかさたなはまやらわがざだばぱ])あ+/g, '$1')
    .replace(/([いきしちにひみりぎじびぴ])い+/g, '$1')
    .replace(/([えけせてねへめれげぜでべぺ])え+/g, '$1');
}

/** Reads lower-case Hepburn, Kunrei and passport spellings. An unfinished last syllable is dropped. */
export function convertRomajiToHiragana(romaji: string): string {
  const keyboardSpelling = romaji
    .normalize('NFD')
    .replace(/[\u0300-\u036f-]/g, '')
    .replace(/’/g, "'")
    .replace(/oh(?![aiueoy])/g, 'o')
    .replace(/m(?=[bmp])/g, 'n')
    .replace(/tch/g, 'cch');
  return toHiragana(keyboardSpelling).replace(/[a-z]{1,2}$/, '');
}
