import { z } from '@hono/zod-openapi';

import {
  boundingBoxSchema,
  coordinateSchema,
  lineStringSchema,
  multiPolygonSchema,
} from '../geo/geo.schemas.js';
import { hazardLayerIdSchema } from '../hazards/hazards.schemas.js';

export const DATA_PACK_FORMAT_VERSION = 1;

const legendEntrySchema = z
  .object({ value: z.string(), colour: z.string(), label: z.string() })
  .openapi('LegendEntry');

const manifestLayerSchema = z
  .object({
    id: hazardLayerIdSchema,
    legend: z.array(legendEntrySchema),
    dataYear: z.int(),
    attribution: z.string(),
    coverage: z.union([z.literal('boundary'), multiPolygonSchema]).openapi({
      description: 'The area that the layer has data for; "boundary" is the manifest\'s boundary.',
    }),
  })
  .openapi('ManifestLayer');

/** The data pack's `manifest.json`. */
export const manifestSchema = z
  .object({
    formatVersion: z.int(),
    version: z.string(),
    date: z.iso.datetime(),
    cityName: z.object({ ja: z.string(), en: z.string() }),
    cityHall: coordinateSchema,
    boundary: multiPolygonSchema,
    isSampleData: z.boolean(),
    magneticDeclinationDeg: z.number().openapi({ description: 'East is positive.' }),
    attributions: z.object({ baseMap: z.string(), facilities: z.array(z.string()) }),
    baseMap: z.object({
      bounds: boundingBoxSchema,
      detailedMeshCodes: z.array(z.string()).openapi({
        description: 'The 1 km meshes whose base-map tiles are all in the pack, up to zoom 16.',
      }),
    }),
    layers: z.array(manifestLayerSchema).openapi({ description: 'Only the published layers.' }),
  })
  .openapi('DataPackManifest');

/** One element of the data pack's `faults.json` array. */
export const faultSchema = z
  .object({ name: z.string().nullable(), geometry: lineStringSchema })
  .openapi('Fault');

export type LegendEntry = z.infer<typeof legendEntrySchema>;
export type Manifest = z.infer<typeof manifestSchema>;
export type Fault = z.infer<typeof faultSchema>;
