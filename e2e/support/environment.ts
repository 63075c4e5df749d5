import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

import { EXPO_ENVIRONMENT } from '../../dev/scripts/expoEnvironment';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const API_PORT = '3100';
const PREVIEW_PORT = '8182';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

// Set both variables to run against a server and a preview that are already running.
export const API_URL = process.env.E2E_API_URL || `http://localhost:${API_PORT}`;
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL || `http://localhost:${PREVIEW_PORT}`;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

const OWN_SERVERS: PlaywrightTestConfig['webServer'] = [
  {
    name: 'server',
    command: 'node --import tsx test/support/serveForBrowserTests.ts',
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: { PORT: API_PORT },
    url: `${API_URL}/health`,
    timeout: 600_000,
  },
  {
    name: 'preview',
    command: `npx expo start dev --web --port ${PREVIEW_PORT}`,
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL },
    url: `${PREVIEW_URL}/status`,
    timeout: 300_000,
  },
];

/** The settings that the journeys and the screenshots share. */
export const SHARED_CONFIG: PlaywrightTestConfig = {
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  globalSetup: path.join(__dirname, 'buildPreviewBundle.ts'),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-gpu'],
    },
  },
  webServer: process.env.E2E_PREVIEW_URL ? undefined : OWN_SERVERS,
};
