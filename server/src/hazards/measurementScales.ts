import type { HazardLayerId } from './hazards.schemas.js';

export interface MeasurementScale {
  name: string;
  /** A larger number is a code or a missing-value marker such as 9999, not a measurement. */
  maximum: number;
  /** Returns the class value, or null below the scale, where the layer has no data. */
  classify: (measurement: number) => string | null;
}

function classifyInstrumentalIntensity(intensity: number): string | null {
  if (intensity >= 6.5) return '7';
  if (intensity >= 6) return '6+';
  if (intensity >= 5.5) return '6-';
  if (intensity >= 5) return '5+';
  if (intensity >= 4.5) return '5-';
  return intensity >= 3.5 ? '4' : null;
}

function classifyLiquefactionIndex(liquefactionIndex: number): string | null {
  if (liquefactionIndex > 15) return 'very_high';
  if (liquefactionIndex > 5) return 'high';
  if (liquefactionIndex > 0) return 'low';
  return liquefactionIndex === 0 ? 'very_low' : null;
}

/** The layers that are published as a number per cell. A cell without one means "no data". */
export const MEASUREMENT_SCALES: Partial<Record<HazardLayerId, MeasurementScale>> = {
  seismic_intensity: {
    name: 'an instrumental intensity',
    maximum: 8,
    classify: classifyInstrumentalIntensity,
  },
  liquefaction: { name: 'a PL value', maximum: 100, classify: classifyLiquefactionIndex },
};
