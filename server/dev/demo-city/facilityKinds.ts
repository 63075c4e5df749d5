import type { ControlPoint } from './layout.js';
import type { PlaceName } from './placeNames.js';

export interface AedDetails {
  location: string;
  days: string;
  startTime: string;
  endTime: string;
  remark?: string;
}

/** For a kind that the generator distributes, `name` is appended to the district's name. */
export interface FacilityKind extends PlaceName {
  grounds?: 'school' | 'park' | 'hall';
  /** The OpenStreetMap `amenity` value of a hall that the base map labels. */
  amenity?: string;
  roles: ('shelter' | 'welfare_shelter' | 'emergency_site' | 'tsunami_building')[];
  typicalCapacity?: number;
  aed?: AedDetails;
  notes?: string;
}

const EVERY_DAY = '月火水木金土日';
const WEEKDAYS = '月火水木金';
const OFFICE_AED = {
  location: '1階 受付横',
  days: WEEKDAYS,
  startTime: '08:30',
  endTime: '17:15',
  remark: '祝日・年末年始を除く',
};

type KindDetails = Omit<FacilityKind, keyof PlaceName>;

const SCHOOL: KindDetails = {
  grounds: 'school',
  roles: ['shelter', 'emergency_site'],
  typicalCapacity: 800,
  notes: '防災倉庫・マンホールトイレあり。ペットは屋外の専用スペースで受け入れます。',
};
const SECONDARY_SCHOOL: KindDetails = {
  ...SCHOOL,
  typicalCapacity: 1200,
  aed: { location: '体育館入口', days: WEEKDAYS, startTime: '08:00', endTime: '18:00' },
};
const PARK: KindDetails = { grounds: 'park', roles: ['emergency_site'], typicalCapacity: 2400 };
const HALL: KindDetails = {
  grounds: 'hall',
  roles: ['shelter'],
  typicalCapacity: 180,
  aed: OFFICE_AED,
};
const WELFARE_HOME: KindDetails = {
  grounds: 'hall',
  roles: ['welfare_shelter'],
  typicalCapacity: 50,
};
const TSUNAMI_BUILDING: KindDetails = { roles: ['tsunami_building'], typicalCapacity: 300 };

function createAedSite(
  location: string,
  days: string,
  startTime: string,
  endTime: string,
): KindDetails {
  return { roles: [], aed: { location, days, startTime, endTime } };
}

const POST_OFFICE = createAedSite('窓口ロビー', WEEKDAYS, '09:00', '17:00');
export const STATION = createAedSite('改札口横', EVERY_DAY, '05:30', '23:45');

/** Facilities with a fixed name, each in the free block nearest to `center`. */
// prettier-ignore
export const LANDMARKS: (FacilityKind & { center: ControlPoint })[] = [
  { name: 'みなも市役所', nameKana: 'ミナモシヤクショ', center: [0, 0], grounds: 'hall', amenity: 'townhall', roles: [], aed: OFFICE_AED },
  { name: 'みなも中央小学校', nameKana: 'ミナモチュウオウショウガッコウ', center: [400, -290], ...SCHOOL },
  { name: 'みなも中央公園', nameKana: 'ミナモチュウオウコウエン', center: [-120, 200], ...PARK },
  { name: 'みなも第一中学校', nameKana: 'ミナモダイイチチュウガッコウ', center: [30, -760], ...SECONDARY_SCHOOL },
  { name: '市立図書館', nameKana: 'シリツトショカン', center: [-380, -420], amenity: 'library', ...HALL },
  { name: '県立みなも高等学校', nameKana: 'ケンリツミナモコウトウガッコウ', center: [150, 1150], ...SECONDARY_SCHOOL },
  { name: 'みなも市総合体育館', nameKana: 'ミナモシソウゴウタイイクカン', center: [-1600, 550], ...HALL, typicalCapacity: 1800 },
  { name: 'みなも市民病院', nameKana: 'ミナモシミンビョウイン', center: [900, 950], amenity: 'hospital', grounds: 'hall', ...createAedSite('救急外来入口', EVERY_DAY, '00:00', '24:00') },
  { name: 'みなも郵便局', nameKana: 'ミナモユウビンキョク', center: [260, -110], ...POST_OFFICE },
  { name: 'みなも信用金庫', nameKana: 'ミナモシンヨウキンコ', center: [-220, -30], ...createAedSite('ATMコーナー', EVERY_DAY, '08:00', '21:00') },
  { name: '市民ふれあい広場', nameKana: 'シミンフレアイヒロバ', center: [-60, -340], ...PARK },
  { name: '川端会館', nameKana: 'カワバタカイカン', center: [-280, 430], ...HALL, aed: undefined },
  { name: '総合福祉会館', nameKana: 'ソウゴウフクシカイカン', center: [520, 150], ...WELFARE_HOME },
  { name: 'みなも漁港魚市場', nameKana: 'ミナモギョコウウオイチバ', center: [1100, -1000], grounds: 'hall', ...TSUNAMI_BUILDING },
  {
    name: 'みなも市生涯学習・子育て支援複合センター「うみかぜプラザ」多目的ホール',
    nameKana: 'ミナモシショウガイガクシュウ・コソダテシエンフクゴウセンターウミカゼプラザタモクテキホール',
    center: [400, 250], ...HALL, typicalCapacity: 450, notes: '授乳室・多目的トイレ・エレベーターあり。',
  },
];

/** `count` is the number of sites at `areaScale` 1. */
// prettier-ignore
export const DISTRIBUTED_KINDS: (FacilityKind & { count: number })[] = [
  { name: '小学校', nameKana: 'ショウガッコウ', count: 11, ...SCHOOL },
  { name: '中学校', nameKana: 'チュウガッコウ', count: 4, ...SECONDARY_SCHOOL },
  { name: '公園', nameKana: 'コウエン', count: 16, ...PARK },
  { name: '公民館', nameKana: 'コウミンカン', count: 10, ...HALL },
  { name: '防災センター', nameKana: 'ボウサイセンター', count: 4, ...HALL, aed: undefined },
  { name: '福祉センター', nameKana: 'フクシセンター', count: 3, ...WELFARE_HOME, aed: OFFICE_AED },
  { name: 'ケアホーム', nameKana: 'ケアホーム', count: 2, ...WELFARE_HOME },
  { name: '津波避難タワー', nameKana: 'ツナミヒナンタワー', count: 6, ...TSUNAMI_BUILDING, notes: '避難階の高さは海抜12m。スロープあり。' },
  { name: '市営住宅', nameKana: 'シエイジュウタク', count: 6, ...TSUNAMI_BUILDING, notes: '津波避難ビル。外階段から4階以上へ上がれます。' },
  { name: '郵便局', nameKana: 'ユウビンキョク', count: 5, ...POST_OFFICE },
  { name: '交番', nameKana: 'コウバン', count: 6, ...createAedSite('入口横', EVERY_DAY, '00:00', '24:00') },
  { name: 'クリニック', nameKana: 'クリニック', count: 6, ...createAedSite('待合室', '月火水金土', '09:00', '18:00') },
  { name: 'ストア', nameKana: 'ストア', count: 7, ...createAedSite('サービスカウンター', EVERY_DAY, '09:00', '22:00') },
  { name: 'こども園', nameKana: 'コドモエン', count: 6, ...createAedSite('職員室', '月火水木金土', '07:30', '18:30') },
];
