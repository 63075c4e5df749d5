import { describe, expect, it } from 'vitest';

import { loadConfig } from './config.js';

const DATABASE_URL = 'mysql://shirube:secret@127.0.0.1/shirube';

describe('loadConfig', () => {
  it.each(['development', 'test'])('has a default DATABASE_URL with NODE_ENV=%s', (NODE_ENV) => {
    expect(loadConfig({ NODE_ENV }).databaseUrl).toBe('mysql://root@127.0.0.1:3306/shirube');
  });

  it.each(['production', undefined])('requires DATABASE_URL with NODE_ENV=%s', (NODE_ENV) => {
    expect(() => loadConfig({ NODE_ENV })).toThrow('DATABASE_URL: must be set');
  });

  it('treats an empty variable as unset', () => {
    expect(loadConfig({ DATABASE_URL, PORT: '' }).port).toBe(3000);
  });

  it('splits TRUSTED_PROXIES', () => {
    const config = loadConfig({ DATABASE_URL, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

    expect(config.trustedProxies).toEqual(['10.0.0.0/8', '::1']);
  });

  it.each([
    ['DATABASE_URL', 'postgres://127.0.0.1/shirube'],
    ['DATABASE_URL', 'mysql://127.0.0.1'],
    ['DATABASE_URL', 'mysql://shirube:100%@127.0.0.1/shirube'],
    ['PORT', '65536'],
    ['TRUSTED_PROXIES', 'true'],
    ['RATE_LIMIT_ROUTES', '0'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => loadConfig({ DATABASE_URL, [name]: value })).toThrow(
      `Invalid environment: ${name}`,
    );
  });
});
