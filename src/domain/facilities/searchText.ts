const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const KANJI_DIGITS = '〇一二三四五六七八九';
const KUNREI_SPELLINGS: Record<string, string> = {
  sh: 'sy',
  ch: 'ty',
  ts: 't',
  fu: 'hu',
  j: 'zy',
  d: 'z',
};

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
    .replace(/([ぁ-ゔ])[-‐‑–—―−]/g, '$1ー')
    .replace(/[\s・]/g, '');
}

/** Rewrites block numbers in normalised `text`: 本町二丁目16番32号 becomes 本町2-16-32. */
export function normalizeBlockNumbers(text: string): string {
  return text
    .replace(/[一二三四五六七八九](?=丁目)/g, (digit) => String(KANJI_DIGITS.indexOf(digit)))
    .replace(/(\d)(?:丁目|番地の?|番|の)(?=\d)/g, '$1-')
    .replace(/(\d)(?:丁目|番地|番|号)$/, '$1');
}

/**
 * Gives one form to the spellings of a sound: づ and ず, ぢ and じ, and small and large kana, since
 * older lists type しようがつこう for しょうがっこう.
 */
export function createKanaKey(hiragana: string): string {
  return hiragana
    .replace(/[ぁぃぅぇぉっゃゅょ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1))
    .replace(/づ/g, 'ず')
    .replace(/ぢ/g, 'じ');
}

/** Residents say 高校, which unlike 小 for 小学校 is not a prefix of the official 高等学校. */
export function abbreviateHighSchool(text: string): string {
  return text.replace('高等学校', '高校').replace('こうとうがっこう', 'こうこう');
}

/** Gives the lower-case Hepburn, Kunrei, keyboard and passport spellings of a word one form. */
export function createRomajiKey(romaji: string): string {
  return romaji
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’-]/g, '')
    .replace(/sh|ch|ts|fu|j|d(?=[iu])/g, (spelling) => KUNREI_SPELLINGS[spelling] ?? spelling)
    .replace(/y(?=[iy]|$)/g, '')
    .replace(/oh(?![aiueoy])/g, 'o')
    .replace(/m(?=[bmp])/g, 'n')
    .replace(/ou/g, 'o')
    .replace(/([aiueon])\1+/g, '$1');
}
