const MAX_SHORT_TARGET_NAME_LENGTH = 16;

/** In a short window, a long name takes three lines or more of the target's card. */
export function isLongTargetName(name: string): boolean {
  return name.length > MAX_SHORT_TARGET_NAME_LENGTH;
}
