import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import path from 'node:path';

import initGdalJs, { type Gdal } from 'gdal3.js/node.js';
import type { Feature, LineString, Point, Polygon } from 'geojson';

export type SimpleGeometry = Point | LineString | Polygon;
export type GisFeature = Feature<SimpleGeometry, Record<string, unknown>>;

interface ConversionOptions {
  openOptions?: string[];
  ogr2ogrArguments?: string[];
}

const OUTPUT_ARGUMENTS = '-f GeoJSONSeq -t_srs EPSG:4326 -dim XY -explodecollections'.split(' ');
const ERROR_PREFIX = /^ERROR \d+: /;

// gdal3.js is one instance per process, with one mounted input directory and one error handler.
let previousConversion: Promise<unknown> = Promise.resolve();
let errorMessages: string[] = [];

export function loadGdal(): Promise<Gdal> {
  const packageFile = createRequire(import.meta.url).resolve('gdal3.js');
  return initGdalJs({
    // gdal3.js resolves `path` against the working directory, even when it is absolute.
    path: path.relative(process.cwd(), path.dirname(packageFile)),
    // No size limit on a GeoJSON feature, and no requirement that OSM node ids ascend.
    env: { OGR_GEOJSON_MAX_OBJ_SIZE: '0', OSM_USE_CUSTOM_INDEXING: 'NO' },
    errorHandler: (message) => {
      if (ERROR_PREFIX.test(message)) errorMessages.push(message.replace(ERROR_PREFIX, ''));
    },
  });
}

/** Parses line by line, because the whole output can exceed the maximum string length. */
function parseFeatureLines(bytes: Uint8Array): GisFeature[] {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const features: GisFeature[] = [];
  let lineStart = 0;
  let lineEnd = buffer.indexOf('\n');
  while (lineEnd !== -1) {
    const feature = JSON.parse(buffer.toString('utf8', lineStart, lineEnd)) as GisFeature;
    // A record can have attributes and a null or empty geometry.
    if (feature.geometry?.coordinates.length) features.push(feature);
    lineStart = lineEnd + 1;
    lineEnd = buffer.indexOf('\n', lineStart);
  }
  return features;
}

async function runOgr2ogr(
  gdal: Gdal,
  file: string,
  options: ConversionOptions,
): Promise<Uint8Array> {
  const { openOptions = [], ogr2ogrArguments = [] } = options;
  // gdal3.js takes absolute paths under /input and /output for its own virtual files.
  const { datasets } = await gdal.open(path.relative(process.cwd(), file), openOptions);
  try {
    const allArguments = [...OUTPUT_ARGUMENTS, ...ogr2ogrArguments];
    const output = await gdal.ogr2ogr(datasets[0], allArguments, randomUUID());
    const bytes = await gdal.getFileBytes(output.local);
    gdal.Module.FS.unlink(output.local);
    return bytes;
  } finally {
    await gdal.close(datasets[0]);
  }
}

async function convertFile(file: string, options: ConversionOptions): Promise<GisFeature[]> {
  const gdal = await loadGdal();
  errorMessages = [];
  const bytes = await runOgr2ogr(gdal, file, options).catch(() => undefined);
  // gdal3.js resolves with partial output after a read error, so the error log decides.
  if (bytes === undefined || errorMessages.length > 0) {
    throw new Error(`cannot be read: ${errorMessages[0] ?? 'the format is not recognised'}`);
  }
  return parseFeatureLines(bytes);
}

/** Reads a vector file as WGS 84 features, with multi-part geometries split into their parts. */
export function convertToFeatures(file: string, options: ConversionOptions): Promise<GisFeature[]> {
  const conversion = previousConversion.then(() => convertFile(file, options));
  previousConversion = Promise.allSettled([conversion]).then(() => undefined);
  return conversion;
}
