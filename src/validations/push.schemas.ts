import { z } from 'zod';

import type { PushStreamMessage } from '@/types/api';

import { noticeSchema } from './notices.schemas';
import { createRecordListSchema } from './storage.schemas';

const streamMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('notice'), notice: noticeSchema }),
]);

/** Returns null when `json` is not a valid message. */
export function parseStreamMessage(json: string): PushStreamMessage | null {
  try {
    return streamMessageSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export const storedPushSchema = z.object({
  /** Every topic that the server may hold for the token: a request that timed out can have succeeded. */
  topics: createRecordListSchema(z.string()),
  lastContactAt: z.iso.datetime().nullable().catch(null),
});

export type StoredPush = z.infer<typeof storedPushSchema>;
