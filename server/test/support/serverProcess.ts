import { expect, onTestFinished } from 'vitest';

import { createApiClient } from './apiClient.js';
import { spawnEntryPoint } from './processes.js';

/** Runs the production entry point on a free loopback port until the test ends. */
export async function startServerProcess(environment: NodeJS.ProcessEnv) {
  const { child, output, result } = spawnEntryPoint('src/main.ts', [], {
    ...environment,
    HOST: '127.0.0.1',
    PORT: '0',
  });
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await result;
  });
  await expect
    .poll(() => output.stdout + output.stderr, { timeout: 90_000 })
    .toContain('Listening');
  const port = /"port":(\d+)/.exec(output.stdout)?.[1];
  return { ...createApiClient(() => `http://127.0.0.1:${port}`), child, output, result };
}
