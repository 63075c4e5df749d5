import { existsSync } from 'node:fs';
import { readFile, realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { unzipSync } from 'fflate';

import { attributeErrorsToFile } from '../inputFileError.js';
import { runInTemporaryDirectory } from '../temporaryDirectory.js';
import { convertToFeatures, type GisFeature } from './gdal.js';
import { validateGeoJson } from './validateGeoJson.js';

export interface GisSource {
  file: string;
  /** Overrides the encoding that the file declares. */
  encoding?: 'UTF-8' | 'CP932';
  /** Overrides the coordinate reference system that the file declares. */
  crs?: string;
}

const SHAPEFILE_EXTENSIONS = ['.shp', '.shx', '.dbf', '.prj', '.cpg'];

function getCrsArguments({ crs }: GisSource): string[] {
  return crs ? ['-s_srs', crs] : [];
}

function removeExtension(file: string): string {
  return file.replace(/\.[^.]*$/, '');
}

async function readShapefile(source: GisSource): Promise<GisFeature[]> {
  const file = await realpath(source.file);
  const hasProjectionFile = ['.prj', '.PRJ'].some((extension) =>
    existsSync(removeExtension(file) + extension),
  );
  if (!hasProjectionFile && !source.crs) {
    throw new Error('the shapefile has no .prj file; add it, or set "crs" on the source');
  }
  return convertToFeatures(file, {
    openOptions: source.encoding ? [`ENCODING=${source.encoding}`] : [],
    ogr2ogrArguments: getCrsArguments(source),
  });
}

/** Unpacks the archive here, because gdal3.js finds a shapefile only in an archive's root. */
async function readZippedShapefiles(source: GisSource): Promise<GisFeature[]> {
  const entries = Object.entries(
    unzipSync(await readFile(source.file), {
      filter: ({ name }) =>
        SHAPEFILE_EXTENSIONS.includes(path.extname(name).toLowerCase()) &&
        !name.startsWith('__MACOSX/'),
    }),
  );
  const shapefileNames = entries.map(([name]) => name).filter((name) => /\.shp$/i.test(name));
  if (shapefileNames.length === 0) throw new Error('the archive contains no .shp file');

  const featureLists: GisFeature[][] = [];
  for (const shapefileName of shapefileNames) {
    await runInTemporaryDirectory(async (directory) => {
      for (const [name, bytes] of entries) {
        if (removeExtension(name) !== removeExtension(shapefileName)) continue;
        await writeFile(path.join(directory, `source${path.extname(name).toLowerCase()}`), bytes);
      }
      featureLists.push(
        await readShapefile({ ...source, file: path.join(directory, 'source.shp') }),
      );
    });
  }
  return featureLists.flat();
}

/** Passes a UTF-8 copy to GDAL, whose GeoJSON driver reads no other encoding. */
async function readGeoJson(source: GisSource): Promise<GisFeature[]> {
  const decoder = new TextDecoder(source.encoding === 'CP932' ? 'shift_jis' : 'utf-8');
  const text = decoder.decode(await readFile(source.file));
  validateGeoJson(text);
  return runInTemporaryDirectory(async (directory) => {
    const utf8File = path.join(directory, 'source.geojson');
    await writeFile(utf8File, text);
    return convertToFeatures(utf8File, { ogr2ogrArguments: getCrsArguments(source) });
  });
}

/** Reads a shapefile, a zip of shapefiles or a GeoJSON file as WGS 84 features. */
export function readGisFeatures(source: GisSource): Promise<GisFeature[]> {
  return attributeErrorsToFile(source.file, () => {
    const extension = path.extname(source.file).toLowerCase();
    if (extension === '.shp') return readShapefile(source);
    if (extension === '.zip') return readZippedShapefiles(source);
    if (extension === '.geojson' || extension === '.json') return readGeoJson(source);
    throw new Error(`unsupported extension "${extension}"; expected .shp, .zip, .geojson or .json`);
  });
}
