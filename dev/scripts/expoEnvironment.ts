/** Keeps the Expo CLI from contacting the internet. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The preview has no use for the phone's debugger, which the CLI would download. */
export const PREVIEW_ENVIRONMENT = {
  ...EXPO_ENVIRONMENT,
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
