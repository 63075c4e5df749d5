import type { HazardType } from '../hazards/hazards.schemas.js';

export interface LocalizedText {
  ja: string;
  en: string;
}

/** 2 is 注意報, 3 警報, 4 危険警報 and 5 特別警報. */
export type WarningSeverity = 2 | 3 | 4 | 5;

export interface Warning {
  code: string;
  severity: WarningSeverity;
  name: LocalizedText;
}

/** The warnings for one phenomenon. At most one of them is in force in an area. */
export interface WarningFamily {
  id: string;
  /** Whether a severity is also the equivalent alert level. */
  hasAlertLevel: boolean;
  hazardTypes: HazardType[];
  /** In ascending severity. */
  warnings: Warning[];
}

type WarningRow = [code: string, severity: WarningSeverity, ja: string, en: string];

function defineFamily(
  id: string,
  rows: WarningRow[],
  options: Partial<Pick<WarningFamily, 'hasAlertLevel' | 'hazardTypes'>> = {},
): WarningFamily {
  const warnings = rows.map(([code, severity, ja, en]) => ({ code, severity, name: { ja, en } }));
  return { id, hasAlertLevel: false, hazardTypes: [], ...options, warnings };
}

const HEAVY_RAIN = defineFamily(
  'heavy_rain',
  [
    ['10', 2, 'レベル２大雨注意報', 'Level 2 Heavy Rain Advisory'],
    ['03', 3, 'レベル３大雨警報', 'Level 3 Heavy Rain Warning'],
    ['43', 4, 'レベル４大雨危険警報', 'Level 4 Heavy Rain Urgent Warning'],
    ['33', 5, 'レベル５大雨特別警報', 'Level 5 Heavy Rain Emergency Warning'],
  ],
  { hasAlertLevel: true, hazardTypes: ['flood', 'inland_flood'] },
);

const SEDIMENT = defineFamily(
  'sediment',
  [
    ['29', 2, 'レベル２土砂災害注意報', 'Level 2 Landslide Advisory'],
    ['09', 3, 'レベル３土砂災害警報', 'Level 3 Landslide Warning'],
    ['49', 4, 'レベル４土砂災害危険警報', 'Level 4 Landslide Urgent Warning'],
    ['39', 5, 'レベル５土砂災害特別警報', 'Level 5 Landslide Emergency Warning'],
  ],
  { hasAlertLevel: true, hazardTypes: ['sediment'] },
);

const STORM_SURGE = defineFamily(
  'storm_surge',
  [
    ['19', 2, 'レベル２高潮注意報', 'Level 2 Storm Surge Advisory'],
    ['08', 3, 'レベル３高潮警報', 'Level 3 Storm Surge Warning'],
    ['48', 4, 'レベル４高潮危険警報', 'Level 4 Storm Surge Urgent Warning'],
    ['38', 5, 'レベル５高潮特別警報', 'Level 5 Storm Surge Emergency Warning'],
  ],
  { hasAlertLevel: true },
);

const WIND = defineFamily('wind', [
  ['15', 2, '強風注意報', 'Gale Advisory'],
  ['05', 3, '暴風警報', 'Storm Warning'],
  ['35', 5, '暴風特別警報', 'Storm Emergency Warning'],
]);

const SNOWSTORM = defineFamily('snowstorm', [
  ['13', 2, '風雪注意報', 'Gale and Snow Advisory'],
  ['02', 3, '暴風雪警報', 'Snowstorm Warning'],
  ['32', 5, '暴風雪特別警報', 'Snowstorm Emergency Warning'],
]);

const WAVES = defineFamily('waves', [
  ['16', 2, '波浪注意報', 'High Wave Advisory'],
  ['07', 3, '波浪警報', 'High Wave Warning'],
  ['37', 5, '波浪特別警報', 'High Wave Emergency Warning'],
]);

const HEAVY_SNOW = defineFamily('heavy_snow', [
  ['12', 2, '大雪注意報', 'Heavy Snow Advisory'],
  ['06', 3, '大雪警報', 'Heavy Snow Warning'],
  ['36', 5, '大雪特別警報', 'Heavy Snow Emergency Warning'],
]);

const OTHER_ADVISORIES = [
  defineFamily('thunderstorm', [['14', 2, '雷注意報', 'Thunderstorm Advisory']]),
  defineFamily('snowmelt', [['17', 2, '融雪注意報', 'Snowmelt Advisory']]),
  defineFamily('dense_fog', [['20', 2, '濃霧注意報', 'Dense Fog Advisory']]),
  defineFamily('dry_air', [['21', 2, '乾燥注意報', 'Dry Air Advisory']]),
  defineFamily('avalanche', [['22', 2, 'なだれ注意報', 'Avalanche Advisory']]),
  defineFamily('low_temperature', [['23', 2, '低温注意報', 'Low Temperature Advisory']]),
  defineFamily('frost', [['24', 2, '霜注意報', 'Frost Advisory']]),
  defineFamily('ice_accretion', [['25', 2, '着氷注意報', 'Ice Accretion Advisory']]),
  defineFamily('snow_accretion', [['26', 2, '着雪注意報', 'Snow Accretion Advisory']]),
];

/** The families that VPWW55 to VPWW61 describe, by `Control/Title` in NFKC. */
export const FAMILIES_BY_REPORT_TITLE = new Map([
  ['気象警報・注意報(R06)(大雨)', [HEAVY_RAIN]],
  ['気象警報・注意報(R06)(土砂)', [SEDIMENT]],
  ['気象警報・注意報(R06)(高潮)', [STORM_SURGE]],
  ['気象警報・注意報(R06)(暴風)', [WIND, SNOWSTORM]],
  ['気象警報・注意報(R06)(波浪)', [WAVES]],
  ['気象警報・注意報(R06)(大雪)', [HEAVY_SNOW]],
  ['気象警報・注意報(R06)(その他注意報)', OTHER_ADVISORIES],
]);
