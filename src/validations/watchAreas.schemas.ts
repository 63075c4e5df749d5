import { z } from 'zod';

import { findMeshCode } from '@/domain/geo/mesh';

import { createTextSchema } from './form.schemas';
import { createRecordListSchema } from './storage.schemas';

export const MAX_PLACE_LABEL_LENGTH = 20;

const coordinateSchema = z.object({ lat: z.number(), lon: z.number() });

const watchAreaSchema = coordinateSchema
  .extend({ id: z.string(), label: z.string(), meshCode: z.string(), useCurrent: z.boolean() })
  // The server refuses the whole feed request if one mesh code is invalid.
  .refine((area) => area.meshCode === findMeshCode(area));

export const storedWatchAreasSchema = z.object({
  isCurrentPositionWatched: z.boolean().catch(true),
  /** Where the current mesh was last set. It is watched after a restart, before any fix arrives. */
  currentArea: watchAreaSchema.nullable().catch(null),
  places: createRecordListSchema(watchAreaSchema),
});

export const watchPlaceFormSchema = z.object({
  label: createTextSchema(MAX_PLACE_LABEL_LENGTH).min(1, 'common.formErrors.nameRequired'),
  point: coordinateSchema.nullable().transform((point, context) => {
    const meshCode = point && findMeshCode(point);
    if (point !== null && meshCode !== null) return { ...point, meshCode };
    context.addIssue(
      point === null ? 'common.formErrors.pointRequired' : 'common.formErrors.pointOutsideJapan',
    );
    return z.NEVER;
  }),
});

export type WatchPlaceFormInput = z.input<typeof watchPlaceFormSchema>;
export type WatchPlaceFormValues = z.output<typeof watchPlaceFormSchema>;

export type StoredWatchAreas = z.infer<typeof storedWatchAreasSchema>;
