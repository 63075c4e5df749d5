/** The town plan, in metres east and north of the city hall at `areaScale` 1. */

export type ControlPoint = [x: number, y: number];

export interface MainRoadPlan {
  name: string;
  highway: 'trunk' | 'primary' | 'secondary' | 'tertiary';
  hasUnderpass?: boolean;
  points: ControlPoint[];
}

export const CITY_HALL = { lat: 34.42, lon: 138.03 };

export const EXTRACT_CORNERS: ControlPoint[] = [
  [-6000, -4200],
  [6000, -4200],
  [6000, 6000],
  [-6000, 6000],
];

// prettier-ignore
export const BOUNDARY: ControlPoint[] = [
  [-2900, -3600], [-3150, -1700], [-2850, -500], [-3200, 700], [-2900, 2100], [-2300, 3150], [-1100, 3500],
  [300, 3750], [1500, 3200], [2600, 2800], [3150, 1600], [2950, 500], [3200, -500], [3100, -3600],
];

// prettier-ignore
export const COASTLINE: ControlPoint[] = [
  [-6600, -3300], [-4800, -2650], [-3200, -2250], [-1800, -2050], [-900, -2100], [-200, -1750], [500, -1480],
  [1300, -1400], [2000, -1350], [2450, -1600], [2750, -2150], [3250, -2250], [3650, -1800], [3900, -1150],
  [4700, -750], [5600, -700], [6600, -950],
];

// prettier-ignore
export const PORT_BASIN: ControlPoint[] = [
  [560, -1700], [500, -1230], [700, -1205], [722, -1375], [792, -1366], [760, -1110], [960, -1085],
  [992, -1340], [1062, -1331], [1045, -1190], [1245, -1165], [1300, -1600],
];

// prettier-ignore
export const BREAKWATERS: ControlPoint[][] = [
  [[330, -1480], [420, -1830], [900, -1900]],
  [[1500, -1340], [1480, -1700], [1080, -1800]],
];

// prettier-ignore
export const RIVERS: { name: string; widthM: number; points: ControlPoint[] }[] = [
  { name: 'みなも川', widthM: 84, points: [
    [-1500, 6600], [-1700, 5200], [-700, 4200], [-900, 3200], [-1550, 2400], [-1200, 1600], [-520, 1050],
    [-380, 350], [-720, -250], [-760, -800], [-430, -1350], [-600, -2300]] },
  { name: '青葉川', widthM: 20, points: [
    [1250, 3300], [1150, 2600], [750, 2150], [650, 1600], [100, 1350], [-520, 1000]] },
  { name: '小浜川', widthM: 24, points: [
    [-4700, 3300], [-4300, 1900], [-3500, 900], [-3650, -200], [-2700, -1000], [-2350, -1600], [-2450, -2400]] },
];

// prettier-ignore
export const HILLS: { name?: string; center: ControlPoint; radiusM: number; heightM: number }[] = [
  { name: '青葉山', center: [2250, 2500], radiusM: 850, heightM: 260 },
  { name: '城山', center: [1330, 130], radiusM: 250, heightM: 85 },
  { name: '汐見山', center: [3050, -1000], radiusM: 640, heightM: 190 },
  { name: '狐ヶ峰', center: [-2750, 2400], radiusM: 700, heightM: 220 },
  { name: '高根山', center: [300, 3700], radiusM: 800, heightM: 280 },
  { name: '大平山', center: [3000, 5000], radiusM: 1700, heightM: 420 },
  { name: '鷹ノ巣山', center: [-3700, 5100], radiusM: 1300, heightM: 380 },
  { center: [300, 5700], radiusM: 1000, heightM: 300 },
  { center: [5600, 3600], radiusM: 1100, heightM: 280 },
  { center: [-6000, 3000], radiusM: 900, heightM: 200 },
];

// prettier-ignore
export const RAILWAY: ControlPoint[] = [
  [-6600, -900], [-4600, -500], [-2200, 150], [-900, 480], [250, 640], [1400, 800], [2300, 760], [3500, 600],
  [4700, 750], [6600, 1300],
];

// prettier-ignore
export const STATIONS: { name: string; nameKana: string; center: ControlPoint }[] = [
  { name: 'みなも', nameKana: 'ミナモ', center: [200, 630] },
  { name: '西みなも', nameKana: 'ニシミナモ', center: [-2000, 200] },
  { name: '汐見', nameKana: 'シオミ', center: [2300, 750] },
  { name: '小浜', nameKana: 'コハマ', center: [-4900, -550] },
  { name: '凪浦', nameKana: 'ナギウラ', center: [4900, 810] },
];

// prettier-ignore
export const TOWN_CENTERS: { name?: string; center: ControlPoint; radiusM: number }[] = [
  { center: [100, -100], radiusM: 1750 },
  { center: [-2000, 150], radiusM: 700 },
  { center: [2250, 650], radiusM: 600 },
  { center: [-150, 2050], radiusM: 550 },
  { center: [-1700, -1550], radiusM: 500 },
  { name: '小浜町', center: [-4900, -750], radiusM: 600 },
  { name: '凪浦町', center: [4900, 450], radiusM: 600 },
];

// prettier-ignore
export const MAIN_ROADS: MainRoadPlan[] = [
  { name: 'みなもバイパス', highway: 'trunk', points: [
    [-6600, 500], [-4500, 650], [-2600, 950], [-1300, 1400], [-300, 1750], [700, 1800], [1500, 1250], [2600, 1100], [4200, 1250], [6600, 1900]] },
  { name: '本町通り', highway: 'primary', points: [
    [-6600, -1400], [-4600, -950], [-2800, -480], [-1400, -180], [-500, -130], [400, -20], [900, -250], [1600, -350], [2300, 250], [3500, 250], [4800, 350], [6600, 600]] },
  { name: '浜街道', highway: 'secondary', points: [
    [-6600, -2600], [-4500, -1950], [-2700, -1650], [-1400, -1400], [-300, -1020], [700, -850], [1600, -850], [2050, -600], [2080, 100], [2060, 1180]] },
  { name: '駅前通り', highway: 'primary', points: [[205, 606], [150, 250], [170, -300], [330, -900], [400, -1470]] },
  { name: '青葉通り', highway: 'secondary', hasUnderpass: true, points: [
    [820, -1075], [700, -400], [620, 300], [520, 1000], [250, 1700], [-100, 2400], [-600, 3100], [-450, 4200], [-1350, 5250], [-1200, 6600]] },
  { name: '川西街道', highway: 'secondary', hasUnderpass: true, points: [
    [-1150, -2040], [-1250, -1100], [-1150, -100], [-1300, 800], [-1750, 1700], [-1850, 2500], [-1200, 3300], [-350, 3650]] },
  { name: 'けやき通り', highway: 'tertiary', points: [[-2350, -150], [-1200, 150], [-400, 290], [500, 380], [1000, 520], [1700, 560], [2075, 480]] },
  { name: 'いちょう通り', highway: 'tertiary', points: [[-2250, -850], [-1300, -640], [-500, -540], [300, -470], [1000, -560], [1500, -620], [1620, -1340]] },
  { name: '学園通り', highway: 'tertiary', points: [[-2350, 600], [-1300, 780], [-500, 830], [300, 1020], [1000, 1150], [1450, 1400]] },
  { name: '西みなも通り', highway: 'secondary', points: [[-1950, -2060], [-2100, -1100], [-2300, -200], [-2300, 600], [-2420, 1080]] },
  { name: '桜堤通り', highway: 'tertiary', points: [[-1850, 2050], [-1100, 2200], [-200, 2250], [500, 2300], [1050, 2050]] },
  { name: '小浜街道', highway: 'secondary', points: [[-4600, -2570], [-4700, -1200], [-4650, 200], [-4800, 1600], [-4950, 3000]] },
  { name: '凪浦街道', highway: 'secondary', points: [[5100, -690], [5150, 400], [5050, 1400], [4500, 2300]] },
];

/** Low ground that carries flood water through the town centre. */
// prettier-ignore
export const FORMER_RIVER_CHANNEL: ControlPoint[] = [
  [-420, 150], [-120, 30], [90, -110], [250, -300], [230, -580], [-50, -830], [-500, -1000],
];

/** The centre of the basin that floods deepest. */
export const LOWLAND: ControlPoint = [-1150, -950];

// prettier-ignore
export const FAULTS: { name: string; points: ControlPoint[] }[] = [
  { name: '青葉山断層', points: [[-900, 3000], [200, 2550], [1100, 1750], [2000, 1400], [3000, 1350], [4200, 1700]] },
  { name: '狐ヶ峰断層', points: [[-3900, 900], [-3000, 1350], [-2200, 1600], [-1800, 2300]] },
];
