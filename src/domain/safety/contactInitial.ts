/** Relatives share a surname, so this takes the given name: last in Japanese, first in Latin script. */
export function getContactInitial(name: string): string {
  const words = name.trim().split(/\s+/);
  const [initial = ''] = words[/^[a-zÀ-ž]/i.test(name) ? 0 : words.length - 1] ?? '';
  return initial.toUpperCase();
}
