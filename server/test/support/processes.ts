import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Starts a TypeScript entry point in a child process and collects its output. */
export function spawnEntryPoint(entryPath: string, args: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath, ...args], {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, result };
}

/** Resolves to `{exitCode, stdout, stderr}`. The CLI sees only the variables in `environment`. */
export function runCli(args: string[], environment: NodeJS.ProcessEnv = {}) {
  return spawnEntryPoint('src/cli.ts', args, environment).result;
}
