import assert from 'node:assert';

import { sql } from 'drizzle-orm';

import type { ServerContext } from '../context.js';
import { splitIntoBatches } from '../db/batches.js';
import type { Transaction } from '../db/database.js';
import { ApiError } from '../http/errors.js';
import { formatIssues } from '../http/formatIssues.js';
import type { Publisher } from '../publisher-tokens/publisher.js';
import { noticeInputSchema, type NoticeInput } from './noticeInput.schemas.js';
import { insertLogEntries, lockLogHead } from './noticeLog.repository.js';
import { acceptNotice, type AppendResult } from './noticeRules.js';
import { findChainHeads, findNoticesById } from './notices.repository.js';
import type { Notice } from './notices.schemas.js';

export interface PublishOptions {
  publisher: Publisher;
  /** Runs every check and write, then rolls back. */
  isDryRun?: boolean;
}

/** The append functions throw an `ApiError` with status 409 or 422. Await each before the next. */
export interface NoticeTransaction {
  transaction: Transaction;
  appendNotice: (input: NoticeInput) => Promise<AppendResult>;
  appendNotices: (inputs: NoticeInput[]) => Promise<AppendResult[]>;
  /** Maps each id that the log holds to the newest notice of its supersession chain. */
  findChainHeads: (noticeIds: string[]) => Promise<Map<string, Notice>>;
}

/** Holds the notices that the server composes to the same limits as a publisher's. */
function parseInput(input: NoticeInput): NoticeInput {
  const result = noticeInputSchema.safeParse(input);
  if (!result.success) {
    throw new ApiError(422, 'invalid_body', formatIssues(result.error));
  }
  return result.data;
}

async function lockNoticeLog(
  transaction: Transaction,
  publisher: Publisher,
  getNow: () => Date,
): Promise<NoticeTransaction> {
  let head = await lockLogHead(transaction);

  async function appendBatch(inputs: NoticeInput[]): Promise<AppendResult[]> {
    const referencedIds = inputs.flatMap(({ id, supersededNoticeId }) =>
      supersededNoticeId ? [id, supersededNoticeId] : [id],
    );
    const storedById = await findNoticesById(transaction, referencedIds);
    const results = inputs.map((input) => acceptNotice(parseInput(input), getNow(), storedById));
    const newNotices = results.filter(({ isCreated }) => isCreated).map(({ notice }) => notice);
    if (newNotices.length > 0) {
      head = await insertLogEntries(transaction, head, newNotices, publisher.tokenId);
    }
    return results;
  }

  return {
    transaction,
    appendNotice: async (input) => {
      const [result] = await appendBatch([input]);
      assert(result);
      return result;
    },
    appendNotices: async (inputs) => {
      const results: AppendResult[] = [];
      for (const batch of splitIntoBatches(inputs)) {
        results.push(...(await appendBatch(batch)));
      }
      return results;
    },
    findChainHeads: (noticeIds) => findChainHeads(transaction, noticeIds),
  };
}

/**
 * Runs `action` in a transaction that holds the notice log's lock from its start, so the state that
 * `action` reads and writes is serialised across replicas and commits together with its notices.
 */
export async function runNoticeTransaction<Result>(
  context: ServerContext,
  { publisher, isDryRun = false }: PublishOptions,
  action: (noticeTransaction: NoticeTransaction) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.transaction(async (transaction) => {
    const actionResult = await action(await lockNoticeLog(transaction, publisher, context.getNow));
    if (isDryRun) {
      // Drizzle's rollback() throws, which would discard the result. Its COMMIT is now a no-op.
      await transaction.execute(sql`ROLLBACK`);
    }
    return actionResult;
  });
  if (!isDryRun) {
    context.events.emit('noticesCommitted');
  }
  return result;
}
