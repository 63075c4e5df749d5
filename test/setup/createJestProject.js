const clock = require('./clock.json');

// Workers inherit this, so formatted times are the same on every machine.
process.env.TZ = 'Asia/Tokyo';

/** Name prefixes of the packages that ship ES modules, Flow or TypeScript. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@mapbox',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'cheap-ruler',
  'expo',
  'geojson-vt',
  'geokdbush',
  'immer',
  'kdbush',
  'pbf',
  'react-native',
  'react-redux',
  'robust-predicates',
  'standard-navigation',
  'supercluster',
  'tinyqueue',
];

function createJestProject(platform, testDirectories) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins', '<rootDir>/test'],
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    moduleNameMapper: { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    fakeTimers: { now: Date.parse(clock.now), doNotFake: ['nextTick', 'queueMicrotask'] },
    setupFiles: ['<rootDir>/test/setup/mockLibraries.ts', '<rootDir>/test/setup/setWindowSize.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/freezeDate.ts',
      '<rootDir>/test/setup/failOnConsole.ts',
    ],
  };
}

module.exports = { createJestProject };
