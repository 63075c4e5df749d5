/** Remarks on how a capacity was derived from floor area. NFKC turns ㎡ into m2. */
const CALCULATION_BASIS_PATTERNS = [
  /\(算定基準\).*/g,
  /(?!^)\((?=[^()]*(m2|平米|平方メートル))[^()]*(\)|$)/g,
  /\s[\d.]+人\/m2/g,
];

const INTEGER_PATTERN = String.raw`\d{1,3}(?:,\d{3}){1,2}|\d{1,9}`;
/** Three decimals, as in 18.888, may be a mistyped thousands separator, so they do not match. */
const FRACTION_PATTERN = String.raw`\.(?:\d{1,2}|\d{4,})`;
const CAPACITY_PATTERN = new RegExp(
  `^[(・]?(?:想定収容人数:?|屋内|屋外|約|最大)? ?(${INTEGER_PATTERN})(?:${FRACTION_PATTERN})? ?[人名]?(?:程度)?\\)?$`,
);

/** Returns the number of people in `text`, or null unless `text` states exactly one. */
export function parseCapacity(text: string): number | null {
  const countText = CALCULATION_BASIS_PATTERNS.reduce(
    (remainingText, pattern) => remainingText.replace(pattern, ''),
    text.normalize('NFKC'),
  );
  const digits = CAPACITY_PATTERN.exec(countText.trim())?.[1];
  return digits === undefined ? null : Number(digits.replace(/\D/g, ''));
}
