/** The width and height of each kind of marker image in points, shadow included. */
export const MARKER_SIZE = 48;
export const TARGET_MARKER_SIZE = 64;

/** A marker is a fixed image, so a count shows as the largest of these that it reaches. */
export const CLUSTER_COUNT_STEPS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100] as const;
export const SITE_COUNT_STEPS = [2, 3, 4, 5] as const;
