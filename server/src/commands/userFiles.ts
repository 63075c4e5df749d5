import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import type { z } from 'zod';

import { formatIssues } from '../http/formatIssues.js';

/** Resolves against the directory where the user ran npm, which runs scripts in the package root. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

/** Reads UTF-8 JSON, with or without a BOM. Errors name the file and the invalid fields. */
export async function readJsonFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  const bytes = await readFile(filePath);
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`${filePath} is not valid UTF-8 JSON: ${(error as Error).message}`);
  }
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new Error(`${filePath}: ${formatIssues(result.error)}`);
  }
  return result.data;
}
