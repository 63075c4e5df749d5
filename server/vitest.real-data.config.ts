import { defineConfig } from 'vitest/config';

import baseConfig from './vitest.config.js';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/real-data/**/*.test.ts'],
    exclude: [],
    globalSetup: ['test/real-data/buildCities.ts'],
  },
});
