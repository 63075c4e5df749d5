/** `String.length` counts UTF-16 code units, so it would count 𠮷 and most emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}
