import { z } from 'zod';

import { HAZARD_LAYER_IDS } from '@/constants/hazardLayers';

import { createRecordListSchema } from './storage.schemas';

export const storedHazardLayersSchema = z.object({
  visibleLayerIds: createRecordListSchema(z.enum(HAZARD_LAYER_IDS)).catch([
    'inundation',
    'sediment_warning',
    'sediment_special',
  ]),
  opacityPercent: z.number().min(0).max(100).catch(50),
});
