/** Matches `text` as displayed: with word joiners between its letters and no-break spaces. */
export function createTextPattern(text: string, { exact } = { exact: false }): RegExp {
  const source = [...text.trim()]
    .map((character) => character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&').replace(/\s/, '\\s'))
    .join('\u2060?');
  return new RegExp(exact ? `^${source}$` : source);
}
