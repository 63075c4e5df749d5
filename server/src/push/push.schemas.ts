import { z } from '@hono/zod-openapi';

import { isMeshCode } from '../geo/mesh.js';
import { noticeSchema } from '../notices/notices.schemas.js';

const TOPIC_PREFIX = 'mesh_';

export function getTopicMeshCode(topic: string): string {
  return topic.slice(TOPIC_PREFIX.length);
}

export const topicParametersSchema = z.object({
  topic: z
    .string()
    .refine(
      (topic) => topic.startsWith(TOPIC_PREFIX) && isMeshCode(getTopicMeshCode(topic)),
      'must be "mesh_" followed by the 8-digit code of a 1 km mesh in Japan',
    )
    .openapi({ example: 'mesh_52382235' }),
});

/** The response of `POST /push/tokens`, and the client's first message on the stream. */
export const pushTokenSchema = z.object({ token: z.string() }).openapi('PushToken');

export const pushStreamMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('notice'), notice: noticeSchema }),
    z.object({ type: z.literal('heartbeat') }),
  ])
  .openapi('PushStreamMessage');

export type PushStreamMessage = z.infer<typeof pushStreamMessageSchema>;
