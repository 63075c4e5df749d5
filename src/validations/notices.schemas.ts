import { z } from 'zod';

import { NOTICE_CATEGORIES, NOTICE_LEVELS } from '@/constants/notices';
import { HAZARD_TYPES } from '@/domain/facilities/facilityFilter';

import { createRecordListSchema } from './storage.schemas';

const MIN_RING_LENGTH = 4;

function isPosition(value: unknown): boolean {
  return Array.isArray(value) && typeof value[0] === 'number' && typeof value[1] === 'number';
}

/** Nested zod arrays would copy every vertex of every stored notice at launch. */
const ringSchema = z.custom<number[][]>(
  (ring) =>
    Array.isArray(ring) &&
    ring.length >= MIN_RING_LENGTH &&
    ring.every(isPosition) &&
    // The point-in-polygon test throws on a ring that is not closed.
    String(ring[0].slice(0, 2)) === String(ring[ring.length - 1].slice(0, 2)),
);

const areaGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: z.array(ringSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(ringSchema)) }),
]);

const timestampSchema = z.iso.datetime({ offset: true });

export const noticeSchema = z.object({
  id: z.string().min(1),
  category: z.enum(NOTICE_CATEGORIES),
  level: z.enum(NOTICE_LEVELS),
  title: z.string(),
  body: z.string(),
  areaName: z.string(),
  areaGeo: areaGeometrySchema.nullable(),
  issuedAt: timestampSchema,
  expiresAt: timestampSchema.nullable(),
  meshCodes: z.array(z.string()),
  alertLevel: z.int().min(1).max(5).nullable(),
  hazardTypes: z.array(z.enum(HAZARD_TYPES)),
  supersededNoticeId: z.string().nullable(),
  isCancellation: z.boolean(),
  isDrill: z.boolean(),
  translations: z.object({
    en: z.object({ title: z.string(), body: z.string(), areaName: z.string() }).optional(),
  }),
});

export const storedNoticesSchema = z.object({
  /** The notices whose notification has been decided. These ids outlast a lost notice row. */
  receivedIds: createRecordListSchema(z.string()),
  readIds: createRecordListSchema(z.string()),
  /** Keeps a lifted notice from becoming active when the row of its lift is lost. */
  liftedIds: createRecordListSchema(z.string()).catch(() => []),
  feedPosition: z
    .object({ cursor: z.string(), meshCodes: z.array(z.string()) })
    .nullable()
    .catch(null),
});

export type StoredNotices = z.infer<typeof storedNoticesSchema>;
