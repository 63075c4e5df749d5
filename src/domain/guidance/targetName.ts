const MAX_SHORT_NAME_LENGTH = 16;

/** In a short window, a long name takes three lines or more of the target's card. */
export function isLongName(name: string): boolean {
  return name.length > MAX_SHORT_NAME_LENGTH;
}
