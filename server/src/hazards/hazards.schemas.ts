import { z } from '@hono/zod-openapi';

/** The disasters that a facility is designated for, and that a notice is about. */
export const hazardTypeSchema = z
  .enum(['flood', 'sediment', 'earthquake', 'tsunami', 'fire', 'inland_flood'])
  .openapi('HazardType');

export const hazardLayerIdSchema = z
  .enum([
    'sediment_warning',
    'sediment_special',
    'inundation',
    'seismic_intensity',
    'liquefaction',
    'active_fault',
  ])
  .openapi('HazardLayerId');

export type HazardType = z.infer<typeof hazardTypeSchema>;
export type HazardLayerId = z.infer<typeof hazardLayerIdSchema>;
