/**
 * Lists the texts that wrap inside a Latin word, or leave one Japanese letter or only punctuation
 * on a line. It runs in the page, so it can use nothing from outside its own body.
 */
export function findWrappingFaults(): string[] {
  const ignoredSelector = '[aria-hidden="true"], [inert], .preview-map, .system-layer';

  function splitIntoLines(node: Text): string[] {
    const range = document.createRange();
    const lines: string[] = [];
    let lineBottom = -Infinity;
    for (const { 0: character, index } of node.data.matchAll(/[^\u2060]/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + character.length);
      const { top, bottom } = range.getBoundingClientRect();
      const isNewLine = character.trim() !== '' && (top + bottom) / 2 > lineBottom;
      if (isNewLine) lineBottom = bottom;
      lines.push(isNewLine ? character : (lines.pop() ?? '') + character);
    }
    return lines.filter((line) => line.trim() !== '');
  }

  function isWrappedBadly(lines: string[]): boolean {
    const hasStrandedLetter = lines.some((line) => /^[ぁ-ヿ一-鿿]?[\p{P}\s]*$/u.test(line));
    const hasSplitWord = /[a-z]\n[a-z]/i.test(lines.join('\n'));
    return lines.length > 1 && (hasStrandedLetter || hasSplitWord);
  }

  // Selectable text has no word joiners, so it wraps as a plain paragraph does.
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => !element.closest(ignoredSelector) && element.checkVisibility())
    .filter((element) => getComputedStyle(element).userSelect !== 'text')
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
    .map(splitIntoLines)
    .filter(isWrappedBadly)
    .map((lines) => `text wraps badly: ${lines.join(' / ')}`);
}
