import { createWriteStream } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

import mapnik from '@mapnik/mapnik';
import type { Feature } from 'geojson';

import { TILE_ZOOMS } from '../../datapack/tileGrid.js';
import { runInTemporaryDirectory } from '../temporaryDirectory.js';
import { formatElement, type MapLayer, type MapStyle } from './mapStyle.js';

const FONT_FILES = [
  '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
  '@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf',
];
const ZOOM_0_SCALE_DENOMINATOR = 559_082_264;
/** Features this close to the image are drawn too, so that wide strokes continue across edges. */
const BUFFER_SIZE_PX = 32;
const WRITE_BUFFER_BYTES = 1024 * 1024;

mapnik.registerDatasource(path.join(mapnik.settings.paths.input_plugins, 'geojson.input'));
for (const fontFile of FONT_FILES) {
  mapnik.registerFonts(path.dirname(createRequire(import.meta.url).resolve(fontFile)));
}

function* serializeFeatures(features: Feature[]): Generator<string> {
  yield '{"type":"FeatureCollection","features":[';
  for (const [index, feature] of features.entries()) {
    yield (index === 0 ? '' : ',') + JSON.stringify(feature);
  }
  yield ']}';
}

function formatRule(layer: MapLayer, zoom: number): string {
  const symbolizers = layer.getSymbolizers(zoom);
  if (symbolizers === '') return '';
  const scaleDenominator = ZOOM_0_SCALE_DENOMINATOR / 2 ** zoom;
  return `<Rule>
    <MinScaleDenominator>${scaleDenominator / Math.SQRT2}</MinScaleDenominator>
    <MaxScaleDenominator>${scaleDenominator * Math.SQRT2}</MaxScaleDenominator>
    ${symbolizers}
  </Rule>`;
}

function formatLayer(layer: MapLayer, index: number): string {
  const rules = TILE_ZOOMS.map((zoom) => formatRule(layer, zoom)).join('');
  const compositeOperation = layer.isMask ? 'dst-in' : undefined;
  return `${formatElement('Style', { name: index, 'comp-op': compositeOperation }, rules)}
    <Layer name="${index}" srs="epsg:4326">
      <StyleName>${index}</StyleName>
      <Datasource>
        <Parameter name="type">geojson</Parameter>
        <Parameter name="file">${index}.geojson</Parameter>
      </Datasource>
    </Layer>`;
}

/** Creates a Mapnik map that holds the features of `style` in memory. */
export function loadMap(style: MapStyle): Promise<mapnik.Map> {
  const layers = style.layers.filter(({ features }) => features.length > 0);
  const xml = formatElement(
    'Map',
    { srs: 'epsg:3857', 'background-color': style.backgroundColour, 'buffer-size': BUFFER_SIZE_PX },
    layers.map(formatLayer).join(''),
  );
  return runInTemporaryDirectory(async (directory) => {
    for (const [index, { features }] of layers.entries()) {
      const file = path.join(directory, `${index}.geojson`);
      const output = createWriteStream(file, { highWaterMark: WRITE_BUFFER_BYTES });
      await pipeline(serializeFeatures(features), output);
    }
    const map = new mapnik.Map(256, 256);
    return promisify(map.fromString.bind(map))(xml, { base: directory, strict: true });
  });
}
