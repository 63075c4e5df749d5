import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const BRAND_COLOR = '#174A84';
const NOTIFICATION_ICON = './assets/images/notification-icon.png';

const APP_NAMES = { ja: 'しるべ防災ナビ', en: 'Shirube' };

const USAGE_TEXTS = {
  ja: {
    location: '近くの避難所や、いまいる場所の危険を調べるために、位置情報を使います。',
    backgroundLocation:
      'アプリを閉じている間も、いまいる地域の避難情報をお届けするために、位置情報を使います。',
    camera: 'まわりの景色に重ねて避難先の方向を表示するために、カメラを使います。',
    motion: 'カメラが向いている方角を調べるために、モーションセンサーを使います。',
  },
  en: {
    location: 'Shirube uses your location to find nearby shelters and the hazards where you are.',
    backgroundLocation:
      'Shirube uses your location to bring you alerts for the area you are in, even while it is closed.',
    camera: 'Shirube uses the camera to show the direction of shelters over your surroundings.',
    motion: 'Shirube uses the motion sensors to work out which way the camera is facing.',
  },
};

const appIdentifier = process.env.APP_IDENTIFIER || 'jp.shirube.app';
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

/** Gradle and Xcode bundle a release with `expo export:embed`. Other commands need no server. */
function assertReleaseApiUrl(apiUrl = ''): void {
  const isRelease = process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
  if (isRelease && !apiUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https:// in a release build; received "${apiUrl}"`,
    );
  }
}

assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

function createUsageDescriptions(language: 'ja' | 'en'): Record<string, string> {
  const texts = USAGE_TEXTS[language];
  return {
    NSLocationWhenInUseUsageDescription: texts.location,
    NSLocationAlwaysAndWhenInUseUsageDescription: texts.backgroundLocation,
    NSCameraUsageDescription: texts.camera,
    NSMotionUsageDescription: texts.motion,
  };
}

const config: ExpoConfig = {
  name: APP_NAMES.en,
  slug: 'shirube',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/images/icon.png',
  locales: {
    ja: {
      ios: { CFBundleDisplayName: APP_NAMES.ja, ...createUsageDescriptions('ja') },
      android: { app_name: APP_NAMES.ja },
    },
    en: {
      ios: { CFBundleDisplayName: APP_NAMES.en, ...createUsageDescriptions('en') },
      android: { app_name: APP_NAMES.en },
    },
  },
  ios: {
    bundleIdentifier: appIdentifier,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      ...createUsageDescriptions('en'),
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: ['tel'],
    },
  },
  android: {
    package: appIdentifier,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without this, Android 12 and later sample the sensors at about 5 Hz.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Libraries declare these, but the app does not use them.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  // The key itself is left out of the configuration that the app can read.
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    ['./plugins/withAsyncStorageSize', { sizeMb: 50 }],
    './plugins/withBackupsExcluded',
    // An earlier plugin's changes are applied later, so this must precede expo-notifications.
    './plugins/withLocalNotificationsOnly',
    'expo-background-task',
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    'expo-localization',
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
};

export default config;
