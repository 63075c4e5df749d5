/** Shows the app alone, with a phone's status bar and safe-area insets. */
export const PHONE_FRAME_QUERY = '?frame=phone';

// The names under which the stand-ins keep their data in the browser.
export const DEVICE_STATE_KEY = 'preview:device';
export const CITY_NAME_KEY = 'preview:cityName';
export const STORAGE_KEY_PREFIX = 'storage:';
export const FILE_DATABASE_NAME = 'shirube-files';

export const SCENARIO_STEPS = [
  'advisory',
  'sediment-alert',
  'shelters-open',
  'evacuation-instruction',
  'lift',
] as const;

export type ScenarioStep = (typeof SCENARIO_STEPS)[number];
