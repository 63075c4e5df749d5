import { isBlankCell, normalizeText } from '../tables/cellText.js';

export type Flag =
  | { value: 'yes'; condition?: string }
  | { value: 'no' }
  /** A mark such as △ or ※1, whose legend is not in the file. */
  | { value: 'unknown' };

const YES_PATTERN = /^(1(\.0+)?|[○〇◯⭕✓✔]\uFE0F?|可|可能|適|あり|有り?|true|yes|y)$/iu;
const NO_PATTERN = /^(0(\.0+)?|[×✕✖✗x]|不可|否|不適|なし|無し?|対象外|false|no|n)$/iu;
const FLOOR_CONDITION_PATTERN =
  /^(校舎|建物)?の?[\d二三四五]+[F階]以上(のみ)?(可|(使用|利用)可能?)?$/i;

/** Removes the yes mark and the brackets from text such as `○（２階以上）`. */
function extractCondition(text: string): string {
  return text
    .replace(/^([○〇◯可]|[1１](?=\s*[(（]))/, '')
    .replace(/[()（）]/g, ' ')
    .trim();
}

export function parseFlag(text: string): Flag {
  const mark = normalizeText(text);
  if (isBlankCell(mark) || NO_PATTERN.test(mark)) return { value: 'no' };
  if (YES_PATTERN.test(mark)) return { value: 'yes' };

  const condition = extractCondition(text);
  return FLOOR_CONDITION_PATTERN.test(normalizeText(condition))
    ? { value: 'yes', condition }
    : { value: 'unknown' };
}
