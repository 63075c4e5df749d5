import type { Language } from '@/types/device';

export interface DistanceParts {
  value: string;
  unit: 'm' | 'km';
}

/** Rounds to 1 m below 100 m, to 10 m below 1 km, to 0.1 km below 100 km, then to 1 km. */
export function getDistanceParts(distanceM: number): DistanceParts {
  const roundedM = distanceM < 100 ? Math.round(distanceM) : Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return { value: String(roundedM), unit: 'm' };
  const distanceKm = roundedM / 1000;
  return { value: distanceKm.toFixed(distanceKm < 100 ? 1 : 0), unit: 'km' };
}

export function formatDistance(distanceM: number): string {
  const { value, unit } = getDistanceParts(distanceM);
  return `${value} ${unit}`;
}

export function formatInteger(value: number, language: Language): string {
  return value.toLocaleString(language);
}

export function formatFileSize(sizeBytes: number): string {
  const sizeMb = sizeBytes / 1_000_000;
  return `${sizeMb.toFixed(sizeMb < 10 ? 1 : 0)} MB`;
}
