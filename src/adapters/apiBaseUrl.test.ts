import { resolveApiBaseUrl } from './apiBaseUrl';

const DEVELOPMENT = { isDevelopment: true, metroHostUri: '192.168.1.20:8081' };
const RELEASE = { isDevelopment: false, metroHostUri: undefined };

describe('resolveApiBaseUrl', () => {
  it.each([undefined, ''])(
    "uses Metro's host in development when the setting is %p",
    (configuredUrl) => {
      expect(resolveApiBaseUrl({ ...DEVELOPMENT, configuredUrl })).toBe('http://192.168.1.20:3000');
    },
  );

  it('accepts an HTTP URL in development', () => {
    expect(resolveApiBaseUrl({ ...DEVELOPMENT, configuredUrl: 'http://city.test' })).toBe(
      'http://city.test',
    );
  });

  it('accepts an HTTPS URL in a release', () => {
    expect(resolveApiBaseUrl({ ...RELEASE, configuredUrl: 'https://city.test' })).toBe(
      'https://city.test',
    );
  });

  it.each([undefined, '', 'http://city.test', 'city.test'])(
    'rejects %p in a release',
    (configuredUrl) => {
      expect(() => resolveApiBaseUrl({ ...RELEASE, configuredUrl })).toThrow(
        'EXPO_PUBLIC_API_URL must start with https://',
      );
    },
  );
});
