import { defineConfig } from '@playwright/test';

import { SHARED_CONFIG } from './support/environment';
import type { ProjectOptions } from './support/fixtures';
import { selectVariants } from './support/variants';

const languages = new Set(selectVariants().map((variant) => variant.language));

// A scene runs once per language. Each capture then switches between the other variants.
export default defineConfig<ProjectOptions>(SHARED_CONFIG, {
  testDir: 'screenshots',
  testMatch: '*.scenes.ts',
  timeout: 600_000,
  projects: [...languages].map((language) => ({ name: language, use: { language } })),
});
