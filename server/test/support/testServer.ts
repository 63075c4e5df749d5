import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';

import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { closeContext, createContext } from '../../src/context.js';
import { createLogger } from '../../src/logger.js';
import { registerPublisherToken } from '../../src/publisher-tokens/publisherTokens.service.js';
import { DEFAULT_STREAM_LIMITS, type StreamLimits } from '../../src/push/streamProtocol.js';
import { startServer } from '../../src/server.js';
import { createApiClient, TEST_PUBLISHER_NAME, TEST_PUBLISHER_TOKEN } from './apiClient.js';
import { runCli } from './processes.js';
import { createTestDatabase, dropTestDatabase, resetTestDatabase } from './testDatabase.js';

interface ReplicaOptions {
  environment?: NodeJS.ProcessEnv;
  streamLimits?: Partial<StreamLimits>;
}

/** Starts a server in this process on a free loopback port. The caller closes it. */
export async function startTestReplica(
  { environment, streamLimits }: ReplicaOptions,
  getNow?: () => Date,
) {
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const config = loadConfig({ HOST: '127.0.0.1', PORT: '0', ...environment });
  const context = createContext(config, { logger, getNow });
  const server = await startServer(context, createApp(context), {
    ...DEFAULT_STREAM_LIMITS,
    ...streamLimits,
  });
  let closing: Promise<void> | undefined;
  return {
    ...createApiClient(() => `http://127.0.0.1:${server.port}`),
    context,
    logLines,
    close: () => (closing ??= server.close().then(() => closeContext(context))),
  };
}

/**
 * Call at the top of a test file. Each test gets a new server, an empty database and an empty data
 * directory; with `scope: 'file'`, the file's tests share them.
 */
export function setUpTestServer({
  scope = 'test',
  ...options
}: ReplicaOptions & { scope?: 'test' | 'file' } = {}) {
  let databaseUrl: string;
  let dataDirectory: string;
  let fixedNow: Date | undefined;
  let replicas: Awaited<ReturnType<typeof startTestReplica>>[] = [];

  const getEnvironment = () => ({
    DATABASE_URL: databaseUrl,
    DATABASE_TIMEOUT_MS: '60000',
    DATA_DIRECTORY: dataDirectory,
    ...options.environment,
  });

  /** Another server on the same database, data directory and clock, closed with the first. */
  async function startReplica({ environment, streamLimits }: ReplicaOptions = {}) {
    const replica = await startTestReplica(
      { environment: { ...getEnvironment(), ...environment }, streamLimits },
      () => fixedNow ?? new Date(),
    );
    replicas.push(replica);
    return replica;
  }

  beforeAll(async () => {
    databaseUrl = await createTestDatabase();
  });
  afterAll(() => dropTestDatabase(databaseUrl));

  (scope === 'test' ? beforeEach : beforeAll)(async () => {
    fixedNow = undefined;
    dataDirectory = await mkdtemp(join(tmpdir(), 'shirube-test-'));
    await resetTestDatabase(databaseUrl);
    const { context } = await startReplica(options);
    await registerPublisherToken(context, TEST_PUBLISHER_NAME, TEST_PUBLISHER_TOKEN);
  });
  (scope === 'test' ? afterEach : afterAll)(async () => {
    await Promise.all(replicas.map((replica) => replica.close()));
    replicas = [];
    await rm(dataDirectory, { recursive: true, force: true });
  });

  return {
    ...createApiClient(() => replicas[0].getUrl()),
    get context() {
      return replicas[0].context;
    },
    get logLines() {
      return replicas[0].logLines;
    },
    getEnvironment,
    startReplica,
    /** Stops the server's clock at `time`. The CLI keeps the real clock. */
    setNow(time: string | Date) {
      fixedNow = new Date(time);
    },
    runCli: (args: string[]) => runCli(args, getEnvironment()),
  };
}
