/** Material Community glyphs for what Ionicons lacks: each facility type and hazard has one. */
export const PICTOGRAMS = {
  shelter: 'home-group',
  emergency_shelter: 'run-fast',
  aed: 'heart-flash',
  flood: 'water',
  sediment: 'landslide',
  earthquake: 'pulse',
  tsunami: 'tsunami',
  fire: 'fire',
  inland_flood: 'home-flood',
  liquefaction: 'waves',
  active_fault: 'vector-polyline',
} as const;

export type PictogramName = keyof typeof PICTOGRAMS;
