import type { FeedPosition } from '@/types/notices';

/** The request that continues from the cursor, for those of `meshCodes` that it is valid for. */
export function createCatchUpQuery(
  position: FeedPosition,
  meshCodes: string[],
): { since: string; meshCodes: string[] } {
  return {
    since: position.cursor,
    meshCodes: meshCodes.filter((meshCode) => position.meshCodes.includes(meshCode)),
  };
}

/** False when `meshCodes` has gained a mesh, whose earlier notices need a fetch without `since`. */
export function isCursorValid(position: FeedPosition | null, meshCodes: string[]): boolean {
  return position !== null && meshCodes.every((meshCode) => position.meshCodes.includes(meshCode));
}
