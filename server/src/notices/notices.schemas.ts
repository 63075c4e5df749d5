import { z } from '@hono/zod-openapi';

import { areaGeometrySchema } from '../geo/geo.schemas.js';
import { meshCodeSchema } from '../geo/mesh.js';
import { hazardTypeSchema } from '../hazards/hazards.schemas.js';

/** The most meshes that one device can request or subscribe to. */
export const MAX_WATCHED_MESH_COUNT = 1000;

export const noticeCategorySchema = z
  .enum(['evacuation', 'weather', 'sediment_alert', 'general'])
  .openapi('NoticeCategory');

export const noticeLevelSchema = z
  .enum(['info', 'advisory', 'warning', 'emergency'])
  .openapi('NoticeLevel');

export const alertLevelSchema = z.int().min(1).max(5);

export const noticeSchema = z
  .object({
    id: z.string(),
    category: noticeCategorySchema,
    level: noticeLevelSchema,
    title: z.string(),
    body: z.string(),
    areaName: z.string(),
    areaGeo: areaGeometrySchema.nullable(),
    issuedAt: z.iso.datetime(),
    expiresAt: z.iso.datetime().nullable(),
    meshCodes: z.array(z.string()).openapi({ description: 'Empty means city-wide.' }),
    alertLevel: alertLevelSchema.nullable(),
    hazardTypes: z.array(hazardTypeSchema),
    supersededNoticeId: z.string().nullable(),
    isCancellation: z.boolean(),
    isDrill: z.boolean(),
    translations: z.object({
      en: z.object({ title: z.string(), body: z.string(), areaName: z.string() }).optional(),
    }),
  })
  .openapi('Notice');

export const noticePageSchema = z
  .object({
    notices: z.array(noticeSchema).openapi({ description: 'Oldest first.' }),
    cursor: z.string().openapi({ description: 'Opaque. Pass it as `since` in the next request.' }),
    hasMore: z.boolean(),
  })
  .openapi('NoticePage');

export const noticeQuerySchema = z.object({
  since: z.string().optional().openapi({ description: 'The cursor of the previous page.' }),
  meshCodes: z
    .string()
    .transform((list) => (list === '' ? [] : list.split(',')))
    .pipe(z.array(meshCodeSchema).max(MAX_WATCHED_MESH_COUNT))
    .optional()
    .openapi({
      type: 'string',
      description: `Up to ${MAX_WATCHED_MESH_COUNT} comma-separated 1 km mesh codes.`,
      example: '52382235,52382236',
    }),
});

export type Notice = z.infer<typeof noticeSchema>;
export type NoticeCategory = z.infer<typeof noticeCategorySchema>;
export type NoticeLevel = z.infer<typeof noticeLevelSchema>;
export type NoticePage = z.infer<typeof noticePageSchema>;
export type NoticeQuery = z.infer<typeof noticeQuerySchema>;
