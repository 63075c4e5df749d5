/** The data pack has no tiles below this zoom. */
export const MIN_MAP_ZOOM = 10;
/** Above this zoom, a map view enlarges the pack's most detailed tiles. */
export const MAX_TILE_ZOOM = 16;
export const MAX_MAP_ZOOM = 18;

export const TILE_SIZE_PX = 512;
