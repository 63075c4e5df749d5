import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

// The server's tests build the packs that the app's tests then read.
const COMMANDS = [
  'npm run test:real-data --prefix server',
  'jest --config jest.real-data.config.js',
];

/** Returns the exit code. */
function runRealDataTests(): number {
  const configuredPath = process.env.REAL_DATA_DIRECTORY ?? '';
  // npm runs a script in the package's root; INIT_CWD is where the user ran npm.
  const dataDirectory = path.resolve(process.env.INIT_CWD ?? '', configuredPath);
  if (configuredPath === '' || !existsSync(dataDirectory)) {
    console.error(`error: REAL_DATA_DIRECTORY must name a directory; received "${configuredPath}"`);
    return 1;
  }

  const env = { ...process.env, REAL_DATA_DIRECTORY: dataDirectory };
  for (const command of COMMANDS) {
    const { status } = spawnSync(command, { env, shell: true, stdio: 'inherit' });
    if (status !== 0) return status ?? 1;
  }
  return 0;
}

process.exitCode = runRealDataTests();
