import { execSync } from 'node:child_process';

import { EXPO_ENVIRONMENT } from '../dev/scripts/expoEnvironment';

interface ManifestElement {
  $: Record<string, string>;
}

const CLI_ENVIRONMENT = { ...process.env, ...EXPO_ENVIRONMENT, EXPO_NO_DOTENV: '1' };

// The native settings after every config plugin has run.
const { android, ios } = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...CLI_ENVIRONMENT, GOOGLE_MAPS_API_KEY: 'test-key' },
  }),
)._internal.modResults;
const { application, 'uses-permission': permissions } = android.manifest.manifest;

describe('Android configuration', () => {
  it('switches backups off', () => {
    expect(application[0].$['android:allowBackup']).toBe('false');
  });

  it.each([
    'ACTIVITY_RECOGNITION',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ])('blocks the permission %s', (name) => {
    const permission = permissions.find(
      ({ $ }: ManifestElement) => $['android:name'] === `android.permission.${name}`,
    );

    expect(permission.$['tools:node']).toBe('remove');
  });

  it("raises AsyncStorage's limit to 50 MB", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '50',
    });
  });

  it('takes the Google Maps key from the environment', () => {
    expect(application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-key' },
    });
  });
});

describe('iOS configuration', () => {
  it('is entitled to time-sensitive notifications and not to remote push', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it.each(['location', 'processing'])('declares the background mode %s', (mode) => {
    expect(ios.infoPlist.UIBackgroundModes).toContain(mode);
  });

  it('does not ask for the microphone', () => {
    expect(ios.infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
  });
});

describe('release bundle', () => {
  it('fails to build with an http:// server URL', () => {
    const buildBundle = () =>
      execSync(
        'npx expo export:embed --platform android --dev false --bundle-output dist/index.bundle',
        {
          stdio: 'pipe',
          env: {
            ...CLI_ENVIRONMENT,
            NODE_ENV: 'production',
            EXPO_PUBLIC_API_URL: 'http://city.test',
          },
        },
      );

    expect(buildBundle).toThrow('EXPO_PUBLIC_API_URL must start with https://');
  });
});
