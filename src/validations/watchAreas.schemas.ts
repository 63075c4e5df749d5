import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { findMeshCode } from '@/domain/geo/mesh';
import { countCodePoints } from '@/domain/text/codePoints';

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

export type WatchPlaceErrorKey = Extract<ParseKeys, `watchAreas.form.errors.${string}`>;

/** Each message is a `WatchPlaceErrorKey`. */
export const watchPlaceFormSchema = z.object({
  label: z
    .string()
    .trim()
    .min(1, 'watchAreas.form.errors.labelRequired')
    .refine(
      (label) => countCodePoints(label) <= MAX_PLACE_LABEL_LENGTH,
      'watchAreas.form.errors.labelTooLong',
    ),
  point: coordinateSchema.nullable().transform((point, context) => {
    const meshCode = point && findMeshCode(point);
    if (point !== null && meshCode !== null) return { ...point, meshCode };
    context.addIssue(
      point === null
        ? 'watchAreas.form.errors.pointRequired'
        : 'watchAreas.form.errors.pointOutsideJapan',
    );
    return z.NEVER;
  }),
});

export type WatchPlaceFormInput = z.input<typeof watchPlaceFormSchema>;
export type WatchPlaceFormValues = z.output<typeof watchPlaceFormSchema>;

export type StoredWatchAreas = z.infer<typeof storedWatchAreasSchema>;
