import { z } from '@hono/zod-openapi';

import { areaGeometrySchema, type AreaGeometry } from '../geo/geo.schemas.js';
import { meshCodeSchema } from '../geo/mesh.js';
import { hazardTypeSchema } from '../hazards/hazards.schemas.js';
import { timestampSchema } from '../http/timestamp.schemas.js';
import { alertLevelSchema, noticeCategorySchema, noticeLevelSchema } from './notices.schemas.js';

export const NOTICE_LIMITS = {
  idLength: 128,
  titleLength: 200,
  bodyLength: 10_000,
  areaNameLength: 500,
  meshCount: 500,
  hazardTypeCount: 20,
  vertexCount: 10_000,
  requestSizeBytes: 1024 * 1024,
} as const;

const noticeIdSchema = z
  .string()
  .max(NOTICE_LIMITS.idLength)
  .refine(
    (id) => /^[^\s\p{C}]+$/u.test(id),
    'must not be empty or contain whitespace or control characters',
  );

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => text.trim() !== '', 'must not be blank')
    .refine((text) => !text.includes('\uFFFD'), 'contains U+FFFD; encode the request as UTF-8');
}

const textFields = {
  title: createTextSchema(NOTICE_LIMITS.titleLength),
  body: createTextSchema(NOTICE_LIMITS.bodyLength),
  areaName: createTextSchema(NOTICE_LIMITS.areaNameLength),
};

function getRings(area: AreaGeometry): number[][][] {
  return area.type === 'Polygon' ? area.coordinates : area.coordinates.flat();
}

function isPositionInRange([lon = NaN, lat = NaN]: number[]): boolean {
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}

function isRingClosed(ring: number[][]): boolean {
  return ring.at(0)?.join() === ring.at(-1)?.join();
}

const noticeAreaSchema = areaGeometrySchema
  .refine(
    (area) => getRings(area).flat().length <= NOTICE_LIMITS.vertexCount,
    `must have at most ${NOTICE_LIMITS.vertexCount} vertices`,
  )
  .refine(
    (area) => getRings(area).flat().every(isPositionInRange),
    'positions must be [longitude, latitude] in degrees',
  )
  .refine(
    (area) => getRings(area).every(isRingClosed),
    'each ring must end with its first position',
  );

/** Strict, because a misspelt `meshCodes` or `isDrill` would alert the whole city for real. */
export const noticeInputSchema = z
  .strictObject({
    id: noticeIdSchema.openapi({
      description: 'Chosen by the publisher, so that a retry is safe.',
    }),
    category: noticeCategorySchema,
    level: noticeLevelSchema,
    ...textFields,
    areaGeo: noticeAreaSchema.nullish(),
    issuedAt: z.string().nullish().openapi({ description: 'Ignored: the server sets it.' }),
    expiresAt: timestampSchema.nullish(),
    meshCodes: z.array(meshCodeSchema).max(NOTICE_LIMITS.meshCount).nullish().openapi({
      description: "Empty means city-wide. If omitted: the superseded notice's, else city-wide.",
    }),
    alertLevel: alertLevelSchema.nullish(),
    hazardTypes: z.array(hazardTypeSchema).max(NOTICE_LIMITS.hazardTypeCount).nullish(),
    supersededNoticeId: noticeIdSchema.nullish(),
    isCancellation: z.boolean().nullish(),
    isDrill: z.boolean().nullish(),
    translations: z.strictObject({ en: z.strictObject(textFields).nullish() }).nullish(),
  })
  .openapi('NoticeInput', {
    example: {
      id: '2027-09-01-drill',
      category: 'evacuation',
      level: 'emergency',
      title: '避難指示',
      body: 'これは訓練です。危険な場所から全員避難してください。',
      areaName: '本町',
      meshCodes: ['52382235'],
      alertLevel: 4,
      hazardTypes: ['flood'],
      isDrill: true,
    },
  });

export type NoticeInput = z.infer<typeof noticeInputSchema>;
