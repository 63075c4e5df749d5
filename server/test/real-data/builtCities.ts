import { inject } from 'vitest';

export type CityName = 'yaizu' | 'hino';

interface BuiltCity {
  dataDirectory: string;
  databaseUrl: string;
}

declare module 'vitest' {
  interface ProvidedContext {
    yaizu: BuiltCity;
    hino: BuiltCity;
  }
}

/** Returns where the global setup built the city. Tests share it and must not change it. */
export function getBuiltCity(cityName: CityName) {
  return inject(cityName);
}
