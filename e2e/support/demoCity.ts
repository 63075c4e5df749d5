/** Positions in and around the demo city, whose generator is seeded. */
export const DEMO_POINTS = {
  /** Near the city hall, with 0.5–3 m of flooding. */
  start: { lat: 34.4192, lon: 138.03 },
  deepFlood: { lat: 34.4119, lon: 138.0192 },
  sedimentWarning: { lat: 34.41928, lon: 138.04374 },
  sedimentSpecial: { lat: 34.41973, lon: 138.04439 },
  nearFault: { lat: 34.4395, lon: 138.0305 },
  highGround: { lat: 34.4216, lon: 138.0446 },
  /** Outside the boundary, but inside the OSM extract. */
  neighbouringTown: { lat: 34.413, lon: 137.9745 },
  tokyoStation: { lat: 35.6812, lon: 139.7671 },
};

/** The shelter nearest to `DEMO_POINTS.start`, 428 m away. */
export const NEAREST_SHELTER_NAME = 'みなも中央小学校';
export const LONGEST_SHELTER_NAME =
  'みなも市生涯学習・子育て支援複合センター「うみかぜプラザ」多目的ホール';
