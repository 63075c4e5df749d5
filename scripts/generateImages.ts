import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { BRAND_IMAGES } from './images/brandImages';
import type { ImageDefinition } from './images/imageDefinition';
import { MARKER_IMAGES } from './images/markerImages';

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const ICON_FONT_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts';

const FONT_FILES = [
  require.resolve('@expo-google-fonts/google-sans/700Bold/GoogleSans_700Bold.ttf'),
  require.resolve(`${ICON_FONT_DIRECTORY}/Ionicons.ttf`),
  require.resolve(`${ICON_FONT_DIRECTORY}/MaterialCommunityIcons.ttf`),
];

function writeImage({ outputPath, svg, scales }: ImageDefinition): void {
  for (const scale of scales) {
    const renderer = new Resvg(svg, {
      fitTo: { mode: 'zoom', value: scale },
      font: { fontFiles: FONT_FILES, loadSystemFonts: false },
    });
    const suffix = scale === 1 ? '' : `@${scale}x`;
    const filePath = path.join(ASSET_DIRECTORY, `${outputPath}${suffix}.png`);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, renderer.render().asPng());
  }
}

[...BRAND_IMAGES, ...MARKER_IMAGES].forEach(writeImage);
