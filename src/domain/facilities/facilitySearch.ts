import type { Coordinate, Facility } from '@/types/api';

import { type FacilityIndex, findNearestFacilities, type MeasuredFacility } from './facilityIndex';
import { convertHiraganaToRomaji } from './romanization';
import {
  abbreviateHighSchool,
  createKanaKey,
  createRomajiKey,
  normalizeBlockNumbers,
  normalizeSearchText,
} from './searchText';

export const SEARCH_RESULT_LIMIT = 50;

interface SearchFields {
  name: string;
  romajiKey: string;
  address: string;
}

interface SearchTerm {
  text: string;
  nameText: string;
  romajiKey: string;
  addressText: string;
}

/** Filled by the first search that visits a facility, so that launch does not pay for it. */
const searchFieldCache = new WeakMap<Facility, SearchFields>();

function getSearchFields(facility: Facility): SearchFields {
  const cachedFields = searchFieldCache.get(facility);
  if (cachedFields) return cachedFields;

  const officialNames = [facility.name, facility.nameKana].map(normalizeSearchText);
  // A term contains no space, so it cannot match across two joined parts.
  const names = [...new Set([...officialNames, ...officialNames.map(abbreviateHighSchool)])].join(
    ' ',
  );
  const address = normalizeSearchText(facility.address);
  const fields = {
    name: createKanaKey(`${names} ${facility.type === 'aed' ? 'aed' : ''}`),
    romajiKey: createRomajiKey(convertHiraganaToRomaji(names)),
    address: `${address} ${normalizeBlockNumbers(address)}`,
  };
  searchFieldCache.set(facility, fields);
  return fields;
}

function parseSearchTerms(query: string): SearchTerm[] {
  return query
    .split(/\s+/)
    .map(normalizeSearchText)
    .filter((text) => text !== '')
    .map((text) => ({
      text,
      nameText: createKanaKey(text),
      romajiKey: createRomajiKey(text),
      addressText: normalizeBlockNumbers(text),
    }));
}

function matchesName(facility: Facility, term: SearchTerm): boolean {
  const { name, romajiKey } = getSearchFields(facility);
  return (
    name.includes(term.nameText) || (term.romajiKey !== '' && romajiKey.includes(term.romajiKey))
  );
}

function matchesAddress(facility: Facility, term: SearchTerm): boolean {
  const { address } = getSearchFields(facility);
  return address.includes(term.text) || address.includes(term.addressText);
}

/**
 * The facilities that match every word of `query`. Matches by name or reading precede those that
 * need the address, and each group is ordered by distance from `origin`.
 */
export function searchFacilities(
  index: FacilityIndex,
  origin: Coordinate,
  query: string,
  isEligible: (facility: Facility) => boolean = () => true,
): MeasuredFacility[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];

  const isNameMatch = (facility: Facility): boolean =>
    terms.every((term) => matchesName(facility, term));
  const isAddressMatch = (facility: Facility): boolean =>
    terms.every((term) => matchesName(facility, term) || matchesAddress(facility, term)) &&
    !isNameMatch(facility);

  return [isNameMatch, isAddressMatch]
    .flatMap((isMatch) =>
      findNearestFacilities(index, origin, {
        limit: SEARCH_RESULT_LIMIT,
        predicate: (facility) => isEligible(facility) && isMatch(facility),
      }),
    )
    .slice(0, SEARCH_RESULT_LIMIT);
}
