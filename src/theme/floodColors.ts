/** Drawn translucent over the house in the flood depth diagram, in both themes. */
export const FLOOD_WATER_COLOR = '#3D95E8';
