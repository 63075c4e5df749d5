import { findAllColumns, findBestColumns, formatHeaders } from '../tables/columns.js';
import type { Table } from '../tables/readTable.js';
import { TableError } from '../tables/tableError.js';
import type { FacilitySource } from './facilitySource.schemas.js';
import { findHazardByHeader, isExposureHeader, type ListedHazard } from './hazardNames.js';

// prettier-ignore
export const REQUIRED_FACILITY_COLUMNS = {
  name: [
    '名称', '施設・場所名', '施設名', '施設名称', '施設の名称', '施設名等', '施設等の名称',
    '避難所名', '避難所名称', '避難所の名称', '避難場所名', '避難場所名称', '避難場所の名称',
    '指定避難所名', '指定緊急避難場所名', '避難施設名', '避難先名称', '設置施設名', '設置施設名称',
    '設置施設', '設置場所名称', '場所名', '名前', 'name', 'facility name', 'shelter name',
  ],
  latitude: ['緯度', '北緯', 'latitude', 'lat'],
  longitude: ['経度', '東経', 'longitude', 'lon', 'lng', 'long'],
};

// prettier-ignore
const SINGLE_COLUMN_ALIASES = {
  nameKana: [
    '名称_カナ', '名称(カナ)', '名称_かな', '名称(かな)', '施設名_カナ', '施設名(カナ)',
    'フリガナ', 'ふりがな', '読み', 'よみ', '読み仮名', 'よみがな', 'カナ', 'name kana', 'kana',
  ],
  address: ['住所', '所在地_連結表記', '所在地', '所在地住所', '施設住所', 'address'],
  building: ['方書', '建物名等'],
  phone: ['電話番号', '電話', 'tel', 'phone', 'telephone number'],
  category: ['避難種別', '避難所種別', '避難所区分', '施設種別', '種別', '区分'],
  acceptedPeople: ['受入対象者', '受入れ対象者', '受け入れ対象者', '対象者'],
  welfareFlag: ['福祉避難所', '指定福祉避難所'],
  hazardList: ['災害区分', '災害種別', '対象災害', '対応災害', '災害の種類', 'hazards'],
  aedLocation: ['設置位置', '設置場所', '設置箇所', 'installation position'],
  aedDays: ['利用可能曜日', '使用可能曜日', '利用可能日', 'available date', 'available days'],
  aedStartTime: ['開始時間', '開始時刻', '利用開始時間', 'start time'],
  aedEndTime: ['終了時間', '終了時刻', '利用終了時間', 'end time'],
  aedTimeRange: ['利用可能時間', '利用可能時間帯', '利用可能日時', '使用可能時間', '利用時間', 'hours'],
  aedHoursRemark: ['利用可能日時特記事項', 'available date note'],
  aedPediatricFlag: ['小児対応設備の有無', '小児対応', 'equipment for children'],
};

// prettier-ignore
const REPEATED_COLUMN_ALIASES = {
  addressParts: ['所在地_都道府県', '所在地_市区町村', '所在地_町字', '所在地_番地以下'],
  capacities: [
    '想定収容人数', '想定収容人員', '収容人数', '収容人員', '収容可能人数', '収容可能人員', '定員',
    'capacity',
  ],
  conditions: ['利用条件', '使用条件', 'conditions'],
  notes: ['備考', '特記事項', 'その他市町村長が必要と認める事項', 'note', 'notes', 'remarks'],
};

type RequiredColumnName = keyof typeof REQUIRED_FACILITY_COLUMNS;
type SingleColumnName = keyof typeof SINGLE_COLUMN_ALIASES;

export interface FacilityColumns {
  headers: string[];
  single: Record<RequiredColumnName | SingleColumnName, number | undefined>;
  repeated: Record<keyof typeof REPEATED_COLUMN_ALIASES, number[]>;
  hazardFlags: Map<ListedHazard, number[]>;
  hazardExclusions: { hazard: ListedHazard; columnIndex: number; substrings: string[] }[];
}

function mapValues<Key extends string, Input, Output>(
  record: Record<Key, Input>,
  mapValue: (value: Input) => Output,
): Record<Key, Output> {
  const entries = Object.entries<Input>(record).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries) as Record<Key, Output>;
}

/** A misspelt header in city.json must fail: ignoring an exclusion would list an unusable shelter. */
function findConfiguredColumn(headers: string[], header: string, settingName: string): number {
  const [columnIndex, ...tiedIndexes] = findBestColumns(headers, [header]);
  if (columnIndex === undefined || tiedIndexes.length > 0) {
    throw new TableError(
      `${settingName} names the column "${header}", which must match exactly one header; headers found: ${formatHeaders(headers)}`,
    );
  }
  return columnIndex;
}

function findHazardFlagColumns(
  headers: string[],
  groupHeaders: string[],
  source: FacilitySource,
): Map<ListedHazard, number[]> {
  const columnsByHazard = new Map<ListedHazard, number[]>();
  headers.forEach((header, columnIndex) => {
    if (isExposureHeader(groupHeaders[columnIndex] ?? '')) return;
    const hazard = findHazardByHeader(header);
    if (hazard) columnsByHazard.set(hazard, [...(columnsByHazard.get(hazard) ?? []), columnIndex]);
  });
  for (const [hazard, header] of Object.entries(source.hazardColumns ?? {})) {
    const columnIndex = findConfiguredColumn(headers, header, `hazardColumns.${hazard}`);
    columnsByHazard.set(hazard as ListedHazard, [columnIndex]);
  }
  return columnsByHazard;
}

export function resolveFacilityColumns(
  { headers, groupHeaders, columnIndexes }: Table<RequiredColumnName>,
  source: FacilitySource,
): FacilityColumns {
  const latitudeHeader = headers[columnIndexes.latitude] ?? '';
  if (/日本測地系(?!20)/.test(latitudeHeader.normalize('NFKC'))) {
    throw new TableError(
      `column "${latitudeHeader}" uses the Tokyo Datum, which is about 450 m from WGS 84; convert the coordinates to 世界測地系`,
    );
  }

  const hazardFlags = findHazardFlagColumns(headers, groupHeaders, source);
  // The stem of the flag header 災害種別（洪水） is also an alias of the hazard list column.
  const flagIndexes = [...hazardFlags.values()].flat();
  const otherHeaders = headers.map((header, index) => (flagIndexes.includes(index) ? '' : header));
  const single = mapValues(
    SINGLE_COLUMN_ALIASES,
    (aliases) => findBestColumns(otherHeaders, aliases)[0],
  );
  const repeated = mapValues(REPEATED_COLUMN_ALIASES, (aliases) =>
    findAllColumns(otherHeaders, aliases),
  );
  for (const header of source.conditionColumns ?? []) {
    repeated.conditions.push(findConfiguredColumn(headers, header, 'conditionColumns'));
  }
  repeated.notes = repeated.notes.filter((index) => !repeated.conditions.includes(index));

  const hazardExclusions = Object.entries(source.hazardExclusions ?? {}).map(
    ([hazard, { column, substrings }]) => ({
      hazard: hazard as ListedHazard,
      columnIndex: findConfiguredColumn(headers, column, `hazardExclusions.${hazard}`),
      substrings,
    }),
  );
  return {
    headers,
    single: { ...single, ...columnIndexes },
    repeated,
    hazardFlags,
    hazardExclusions,
  };
}

export function listUsedColumns(columns: FacilityColumns): number[] {
  const usedIndexes = new Set([
    ...Object.values(columns.single),
    ...Object.values(columns.repeated).flat(),
    ...[...columns.hazardFlags.values()].flat(),
    ...columns.hazardExclusions.map(({ columnIndex }) => columnIndex),
  ]);
  return [...columns.headers.keys()].filter((index) => usedIndexes.has(index));
}

export function listIgnoredColumns(columns: FacilityColumns): number[] {
  const usedIndexes = listUsedColumns(columns);
  return [...columns.headers.keys()].filter((index) => !usedIndexes.includes(index));
}
