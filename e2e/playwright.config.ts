import { defineConfig } from '@playwright/test';

import { SHARED_CONFIG } from './support/environment';

// One worker, because every journey publishes to the same server.
export default defineConfig(SHARED_CONFIG, {
  testDir: 'journeys',
  workers: 1,
  use: { screenshot: 'only-on-failure' },
});
