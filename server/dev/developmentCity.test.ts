import { fileURLToPath } from 'node:url';

import { describe, expect, it } from 'vitest';

import { resolveDevelopmentCity } from './developmentCity.js';

const ENVIRONMENT = { DATABASE_URL: 'mysql://user@127.0.0.1/shirube', DATA_DIRECTORY: '/data' };

describe('resolveDevelopmentCity', () => {
  it('gives the demo city its own database and data directory', () => {
    expect(resolveDevelopmentCity(ENVIRONMENT)).toMatchObject({
      isDemo: true,
      config: { databaseUrl: 'mysql://user@127.0.0.1/shirube_demo', dataDirectory: '/data/demo' },
    });
  });

  it('gives a real city another database', () => {
    const city = resolveDevelopmentCity({
      ...ENVIRONMENT,
      CITY_CONFIG: fileURLToPath(import.meta.url),
    });

    expect(city.config.databaseUrl).toMatch(/\/shirube_city_[0-9a-f]{8}$/);
  });

  it('names CITY_CONFIG when the file is missing', () => {
    expect(() => resolveDevelopmentCity({ CITY_CONFIG: '/missing/city.json' })).toThrow(
      'CITY_CONFIG names a file that does not exist: /missing/city.json',
    );
  });
});
