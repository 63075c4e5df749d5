import {
  findHazardClass,
  listHazardValues,
  type HazardClass,
} from '../../hazards/hazardClasses.js';
import type { HazardLayerId } from '../../hazards/hazards.schemas.js';
import { MEASUREMENT_SCALES } from '../../hazards/measurementScales.js';
import type { HazardSource } from '../cityConfig.js';
import { InputFileError } from '../inputFileError.js';

/** Returns an attribute as text, so that `1`, `"1"` and `"１ "` are the same code. */
export function normalizeAttribute(attribute: unknown): string {
  if (attribute === null || attribute === undefined) return '';
  const text = typeof attribute === 'string' ? attribute : JSON.stringify(attribute);
  return text.normalize('NFKC').trim();
}

function createValueError(source: HazardSource, text: string, expected: string): InputFileError {
  const reason = `attribute "${source.valueAttribute}" has the value "${text}"; expected ${expected}`;
  return new InputFileError(source.file, reason);
}

function resolveValue(layerId: HazardLayerId, source: HazardSource, text: string): string | null {
  const scale = MEASUREMENT_SCALES[layerId];
  if (scale && text === '') return null;

  if (source.valueMap) {
    const entry = Object.entries(source.valueMap).find(
      ([code]) => normalizeAttribute(code) === text,
    );
    if (entry) return entry[1];
    const codes = Object.keys(source.valueMap).join(', ');
    throw createValueError(source, text, `a code in valueMap (${codes})`);
  }
  if (!scale || findHazardClass(layerId, text)) return text;

  const measurement = Number(text);
  if (Number.isNaN(measurement) || measurement > scale.maximum) {
    throw createValueError(
      source,
      text,
      `${scale.name} of at most ${scale.maximum}, or a valueMap`,
    );
  }
  return scale.classify(measurement);
}

/** Returns the class of a feature of `source`, or null where a measured layer has no data. */
export function classifyAttributes(
  layerId: HazardLayerId,
  source: HazardSource,
  attributes: Record<string, unknown>,
): HazardClass | null {
  const attribute = source.valueAttribute ? attributes[source.valueAttribute] : source.value;
  const value = resolveValue(layerId, source, normalizeAttribute(attribute));
  if (value === null) return null;

  const hazardClass = findHazardClass(layerId, value);
  if (hazardClass) return hazardClass;
  throw createValueError(source, value, `${listHazardValues(layerId).join(', ')}, or a valueMap`);
}
