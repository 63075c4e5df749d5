import { statSync } from 'node:fs';
import path from 'node:path';

import { z } from '@hono/zod-openapi';

import { readJsonFile } from '../commands/userFiles.js';
import { facilitySourceSchema } from '../facilities/facilitySource.schemas.js';
import { latitudeSchema, longitudeSchema } from '../geo/geo.schemas.js';
import { listHazardValues } from '../hazards/hazardClasses.js';
import type { HazardLayerId } from '../hazards/hazards.schemas.js';
import { InputFileError } from './inputFileError.js';

const textSchema = z.string().trim().min(1);

const encodingSchema = textSchema
  .toUpperCase()
  .pipe(z.enum(['UTF-8', 'CP932', 'SHIFT_JIS']))
  // Files labelled Shift_JIS are in practice CP932, its superset.
  .transform((encoding) => (encoding === 'SHIFT_JIS' ? 'CP932' : encoding));

const gisSourceSchema = z.strictObject({
  file: textSchema,
  encoding: encodingSchema.optional(),
  crs: textSchema.regex(/^EPSG:\d+$/i, 'Expected an EPSG code such as "EPSG:6676"').optional(),
});

const hazardSourceSchema = gisSourceSchema.extend({
  filter: z.strictObject({ attribute: textSchema, values: z.array(textSchema).min(1) }).optional(),
  value: textSchema.optional(),
  valueAttribute: textSchema.optional(),
  valueMap: z.record(z.string(), textSchema).optional(),
});

const hazardLayerSchema = z.strictObject({
  dataYear: z.int().min(1900).max(2200),
  attribution: textSchema,
  coverageFile: textSchema.optional(),
  sources: z.array(hazardSourceSchema).min(1),
});

/** The schema of a polygon layer, whose sources must each resolve to the layer's classes. */
function createZoneLayerSchema(layerId: HazardLayerId): typeof hazardLayerSchema {
  const values = listHazardValues(layerId);
  const valueSchema = textSchema.refine((value) => values.includes(value), {
    error: ({ input }) => `Unknown value ${JSON.stringify(input)}; expected ${values.join(', ')}`,
  });
  const sourceSchema = hazardSourceSchema
    .extend({
      value: valueSchema.optional(),
      valueMap: z.record(z.string(), valueSchema).optional(),
    })
    .refine(
      ({ value, valueAttribute }) => (value === undefined) !== (valueAttribute === undefined),
      'Expected exactly one of "value" and "valueAttribute"',
    )
    .refine(
      ({ valueMap, valueAttribute }) => valueMap === undefined || valueAttribute !== undefined,
      '"valueMap" requires "valueAttribute"',
    );
  return hazardLayerSchema.extend({ sources: z.array(sourceSchema).min(1) });
}

const cityConfigSchema = z.strictObject({
  name: z.strictObject({ ja: textSchema, en: textSchema }),
  isSampleData: z.boolean().default(false),
  jmaAreaCodes: z.array(textSchema.regex(/^\d{7}$/, 'Expected 7 digits')).default([]),
  cityHall: z.strictObject({ lat: latitudeSchema, lon: longitudeSchema }),
  boundaryFile: textSchema,
  baseMap: z.strictObject({
    osmFile: textSchema,
    seaFile: textSchema.optional(),
    attribution: textSchema,
  }),
  facilitySources: z.array(facilitySourceSchema).min(1),
  hazardLayers: z
    .strictObject({
      sediment_warning: createZoneLayerSchema('sediment_warning'),
      sediment_special: createZoneLayerSchema('sediment_special'),
      inundation: createZoneLayerSchema('inundation'),
      seismic_intensity: createZoneLayerSchema('seismic_intensity'),
      liquefaction: createZoneLayerSchema('liquefaction'),
      active_fault: hazardLayerSchema,
    })
    .partial()
    .default({}),
});

export type CityConfig = z.output<typeof cityConfigSchema>;
export type HazardLayerConfig = z.output<typeof hazardLayerSchema>;
export type HazardSource = z.output<typeof hazardSourceSchema>;

/** Makes every path in `config` absolute. A missing file fails here, before any slow step. */
function resolveFiles(config: CityConfig, configFile: string): void {
  const resolveFile = (file: string): string => {
    const absoluteFile = path.resolve(path.dirname(configFile), file.replaceAll('\\', '/'));
    if (!statSync(absoluteFile, { throwIfNoEntry: false })?.isFile()) {
      throw new InputFileError(
        configFile,
        `file "${file}" does not exist (expected at ${absoluteFile})`,
      );
    }
    return absoluteFile;
  };
  config.boundaryFile = resolveFile(config.boundaryFile);
  config.baseMap.osmFile = resolveFile(config.baseMap.osmFile);
  config.baseMap.seaFile &&= resolveFile(config.baseMap.seaFile);
  for (const source of config.facilitySources) source.file = resolveFile(source.file);
  for (const layer of Object.values(config.hazardLayers)) {
    layer.coverageFile &&= resolveFile(layer.coverageFile);
    for (const source of layer.sources) source.file = resolveFile(source.file);
  }
}

/** Reads and validates city.json. The paths in the result are absolute. */
export async function readCityConfig(file: string): Promise<CityConfig> {
  const config = await readJsonFile(file, cityConfigSchema);
  resolveFiles(config, file);
  return config;
}
