import type { Coordinate, Facility } from '@/types/api';

import { type FacilityIndex, findNearestFacilities, type MeasuredFacility } from './facilityIndex';
import {
  convertRomajiToHiragana,
  createPhoneticKey,
  normalizeBlockNumbers,
  normalizeSearchText,
} from './searchText';

export const SEARCH_RESULT_LIMIT = 50;

const ROMAJI_PATTERN = /^[a-zāīūēōâîûêô'’-]+$/;

interface SearchFields {
  name: string;
  phoneticKey: string;
  address: string;
}

interface SearchTerm {
  text: string;
  phoneticKey: string;
  addressText: string;
}

/** Filled by the first search that visits a facility, so that launch does not pay for it. */
const searchFieldCache = new WeakMap<Facility, SearchFields>();

function getSearchFields(facility: Facility): SearchFields {
  const cachedFields = searchFieldCache.get(facility);
  if (cachedFields) return cachedFields;

  const name = normalizeSearchText(facility.name);
  const reading = normalizeSearchText(facility.nameKana);
  const address = normalizeSearchText(facility.address);
  // A term contains no space, so it cannot match across two joined parts.
  const fields = {
    name: `${name} ${reading} ${facility.type === 'aed' ? 'aed' : ''}`,
    phoneticKey: createPhoneticKey(`${name} ${reading}`),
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
      phoneticKey: createPhoneticKey(
        ROMAJI_PATTERN.test(text) ? convertRomajiToHiragana(text) : text,
      ),
      addressText: normalizeBlockNumbers(text),
    }));
}

function matchesName(facility: Facility, term: SearchTerm): boolean {
  const { name, phoneticKey } = getSearchFields(facility);
  return (
    name.includes(term.text) || (term.phoneticKey !== '' && phoneticKey.includes(term.phoneticKey))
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
