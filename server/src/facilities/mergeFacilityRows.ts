import { hazardTypeSchema } from '../hazards/hazards.schemas.js';
import { normalizeText } from '../tables/cellText.js';
import type { Facility } from './facilities.schemas.js';
import { groupByTypeAndName, isSameSite } from './facilityIdentity.js';
import { getHazardLabel } from './hazardNames.js';
import type { FacilityRow } from './readFacilityRow.js';

/** The fields of a facility that come from the lists. */
export type ImportedFacility = Omit<Facility, 'id' | 'openStatus' | 'updatedAt'>;

type SiteRows = [FacilityRow, ...FacilityRow[]];

const HAZARDS_WITHOUT_TYPE = ['storm_surge', 'volcano'] as const;

/** Drops empty texts, and later texts that differ from an earlier one only in width or spacing. */
function listDistinctTexts(texts: string[]): string[] {
  const keys = texts.map(normalizeText);
  return texts.filter((text, index) => text !== '' && keys.indexOf(normalizeText(text)) === index);
}

function formatNote(label: string, values: string[]): string {
  const distinctValues = listDistinctTexts(values);
  return distinctValues.length === 0 ? '' : `${label}：${distinctValues.join('、')}`;
}

/** `aedHours` holds the first device's hours, so differing hours are shown beside each location. */
function listAedLocations(rows: SiteRows): string[] {
  const deviceRows = rows.filter((row) => row.aedLocation || row.aedHours);
  const hasDifferentHours =
    new Set(deviceRows.map((row) => normalizeText(row.aedHours ?? ''))).size > 1;
  return deviceRows.map(({ aedLocation, aedHours }) =>
    hasDifferentHours && aedHours ? `${aedLocation}［${aedHours}］` : aedLocation,
  );
}

function mergeSiteRows(rows: SiteRows): ImportedFacility {
  const { type, name, lat, lon } = rows[0];
  const excludedHazards = rows.flatMap((row) => row.excludedHazards);
  const hazards = rows
    .flatMap((row) => row.hazards)
    .filter((hazard) => !excludedHazards.includes(hazard));
  const otherHazards = HAZARDS_WITHOUT_TYPE.filter((hazard) => hazards.includes(hazard));
  const notes = [
    formatNote('設置場所', listAedLocations(rows)),
    ...rows.flatMap((row) => row.notes),
    formatNote('その他の対応災害', otherHazards.map(getHazardLabel)),
    formatNote('電話', [rows.find((row) => row.phone)?.phone ?? '']),
  ];
  return {
    type,
    name,
    nameKana: rows.find((row) => row.nameKana)?.nameKana ?? '',
    lat,
    lon,
    address: rows.find((row) => row.address)?.address ?? '',
    capacity: rows.find((row) => row.capacity)?.capacity ?? null,
    hazards: hazardTypeSchema.options.filter((hazard) => hazards.includes(hazard)),
    aedHours: rows.find((row) => row.aedHours)?.aedHours ?? null,
    notes: listDistinctTexts(notes).join('\n'),
    conditions: listDistinctTexts(rows.flatMap((row) => row.conditions)).join('\n'),
    isRestricted: rows.some((row) => row.isRestricted),
  };
}

function groupBySite(rows: FacilityRow[]): SiteRows[] {
  const sites: SiteRows[] = [];
  for (const row of rows) {
    const site = sites.find((siteRows) => siteRows.some((siteRow) => isSameSite(siteRow, row)));
    if (site) site.push(row);
    else sites.push([row]);
  }
  return sites;
}

/** Makes one facility of the rows that share a type and a site. Earlier rows take precedence. */
export function mergeFacilityRows(rows: FacilityRow[]): ImportedFacility[] {
  return [...groupByTypeAndName(rows).values()].flatMap(groupBySite).map(mergeSiteRows);
}
