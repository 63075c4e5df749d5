import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { type Command, concurrently } from 'concurrently';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const PORTS = { server: 3000, metro: 8081, preview: 8082 };
const HEALTH_POLL_INTERVAL_MS = 250;

function assertPortIsFree(port: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const probe = createServer()
      .on('error', () =>
        reject(new Error(`port ${port} is in use: stop the process that holds it`)),
      )
      .listen(port, () => probe.close(() => resolve()));
  });
}

/** Resolves to false if the server exits first. */
async function waitUntilHealthy(server: Command): Promise<boolean> {
  while (server.state === 'started') {
    const response = await fetch(`http://localhost:${PORTS.server}/health`).catch(() => null);
    if (response?.ok) return true;
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  return false;
}

/** A command that fails has already printed the reason. */
function recordFailure(): void {
  process.exitCode = 1;
}

function startServer(): Command {
  const { commands, result } = concurrently([
    {
      name: 'server',
      prefixColor: 'green',
      // Not through npm, which would reset INIT_CWD, the base of a relative CITY_CONFIG.
      command: 'node --import tsx dev/main.ts',
      cwd: SERVER_DIRECTORY,
      env: { PORT: PORTS.server },
    },
  ]);
  result.catch(recordFailure);
  return commands[0] as Command;
}

async function runBundlers(): Promise<void> {
  const bundlers = [
    { name: 'metro', prefixColor: 'magenta', command: `expo start --port ${PORTS.metro}` },
    {
      name: 'preview',
      prefixColor: 'cyan',
      command: `expo start dev --web --port ${PORTS.preview}`,
    },
  ];
  const { result } = concurrently(
    bundlers.map((bundler) => ({ ...bundler, env: EXPO_ENVIRONMENT })),
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure'] },
  );
  await result.catch(recordFailure);
}

async function startDevelopment(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error('the server\'s packages are missing: run "npm ci --prefix server" first');
  }
  await Promise.all(Object.values(PORTS).map(assertPortIsFree));

  const server = startServer();
  if (!(await waitUntilHealthy(server))) return;

  // From here the server can be stopped on its own, to try the app without it.
  console.log(
    `\nOpen the preview at http://localhost:${PORTS.preview}. Ctrl-C stops everything.\n`,
  );
  await runBundlers();
  server.kill();
}

startDevelopment().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  recordFailure();
});
