import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { resolveUserPath } from './commands/userFiles.js';
import { formatIssues } from './http/formatIssues.js';

const DEVELOPMENT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/shirube';
const DEFAULT_DATA_DIRECTORY = fileURLToPath(new URL('../.data/production', import.meta.url));
const DATABASE_URL_MESSAGE =
  'must be set to mysql://user:password@host:port/database, with special characters percent-encoded';

function isDatabaseUrl(value: string): boolean {
  try {
    const url = new URL(value);
    decodeURIComponent(value);
    return url.protocol === 'mysql:' && /^\/[^/]+$/.test(url.pathname);
  } catch {
    return false;
  }
}

const positiveIntegerSchema = z.coerce.number().int().positive();

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be an IP address or a CIDR range',
});

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).refine(isDatabaseUrl, DATABASE_URL_MESSAGE),
  DATABASE_TIMEOUT_MS: positiveIntegerSchema.default(10_000),
  DATA_DIRECTORY: z.string().default(DEFAULT_DATA_DIRECTORY),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
  RATE_LIMIT_PUSH_TOKENS: positiveIntegerSchema.default(20_000),
  RATE_LIMIT_ROUTES: positiveIntegerSchema.default(20_000),
  RATE_LIMIT_FAILED_LOGINS: positiveIntegerSchema.default(20),
});

export interface Config {
  databaseUrl: string;
  databaseTimeoutMs: number;
  /** An absolute path. */
  dataDirectory: string;
  /** `undefined` listens on every interface. */
  host: string | undefined;
  port: number;
  logLevel: string;
  trustedProxies: string[];
  /** Requests per minute from one client address to one replica. */
  rateLimits: { pushTokens: number; routes: number; failedLogins: number };
}

/** Validates the environment. An empty variable counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv = process.env): Config {
  const isDevelopment = ['development', 'test'].includes(environment.NODE_ENV ?? '');
  const result = environmentSchema.safeParse({
    DATABASE_URL: isDevelopment ? DEVELOPMENT_DATABASE_URL : undefined,
    ...Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  });
  if (!result.success) {
    throw new Error(`Invalid environment: ${formatIssues(result.error)}`);
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    databaseTimeoutMs: variables.DATABASE_TIMEOUT_MS,
    dataDirectory: resolveUserPath(variables.DATA_DIRECTORY),
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    rateLimits: {
      pushTokens: variables.RATE_LIMIT_PUSH_TOKENS,
      routes: variables.RATE_LIMIT_ROUTES,
      failedLogins: variables.RATE_LIMIT_FAILED_LOGINS,
    },
  };
}
