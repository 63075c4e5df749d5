import type { HazardSource } from '../cityConfig.js';
import type { GisFeature } from '../gis/gdal.js';
import { InputFileError } from '../inputFileError.js';
import { normalizeAttribute } from './classifyAttributes.js';

function assertAttributeExists(file: string, attribute: string, features: GisFeature[]): void {
  if (features.some(({ properties }) => Object.hasOwn(properties, attribute))) return;
  const names = new Set(features.flatMap(({ properties }) => Object.keys(properties)));
  const nameList = [...names].join(', ') || 'none';
  throw new InputFileError(
    file,
    `no feature has the attribute "${attribute}"; attributes found: ${nameList}`,
  );
}

/** Checks that the attributes that `source` names exist, and applies its filter. */
export function selectSourceFeatures<SourceFeature extends GisFeature>(
  { file, valueAttribute, filter }: HazardSource,
  features: SourceFeature[],
): SourceFeature[] {
  if (features.length === 0) return [];
  if (valueAttribute) assertAttributeExists(file, valueAttribute, features);
  if (!filter) return features;

  assertAttributeExists(file, filter.attribute, features);
  const values = filter.values.map(normalizeAttribute);
  const selectedFeatures = features.filter(({ properties }) =>
    values.includes(normalizeAttribute(properties[filter.attribute])),
  );
  // An empty layer would tell residents that every place is outside the zone.
  if (selectedFeatures.length === 0) {
    throw new InputFileError(file, `no feature matches the filter ${JSON.stringify(filter)}`);
  }
  return selectedFeatures;
}
