import { randomLcg } from 'd3-random';
import { createNoise2D } from 'simplex-noise';

import type { Field } from './fields.js';

export interface Random {
  getNumber(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  /** Smooth noise from -1 to 1. */
  createNoise(wavelengthM: number): Field;
}

/** Each generator stage has its own seed, so that a change to one leaves the others' output alone. */
export function createRandom(seed: number): Random {
  const getFraction = randomLcg(seed);
  return {
    getNumber: (min, max) => min + getFraction() * (max - min),
    getBoolean: (probability) => getFraction() < probability,
    createNoise(wavelengthM) {
      const getNoise = createNoise2D(getFraction);
      // Simplex noise is always 0 at its origin, so the origin is moved away from the city hall.
      return ({ x, y }) => getNoise(x / wavelengthM + 31.4, y / wavelengthM + 15.9);
    },
  };
}
