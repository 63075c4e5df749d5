/** Muted, so that the only strong colours on the map are those of hazards and facilities. */
export const COLOURS = {
  land: '#EBEFF4',
  farmland: '#E6EEE8',
  woodland: '#DCE9DA',
  park: '#D2E6CF',
  sand: '#F0EDE0',
  campus: '#E3E8F0',
  water: '#BBD9F0',
  building: '#D7DEE7',
  road: '#FFFFFF',
  motorway: '#CBD8EA',
  streetCasing: '#C5CEDA',
  roadCasing: '#AAB7C7',
  railway: '#8593A5',
  // Labels are dark because they must stay legible under a translucent hazard layer.
  label: '#293C52',
  prominentLabel: '#112235',
  waterLabel: '#1D5285',
  parkLabel: '#2B5636',
};

type ColourName = keyof typeof COLOURS;

/** Colour pairs that meet at antialiased edges, with the number of shades between them. */
const BLENDS: [ColourName, ColourName, number][] = [
  ['label', 'road', 7],
  ['waterLabel', 'road', 3],
  ['parkLabel', 'road', 3],
  ['water', 'land', 2],
  ['land', 'road', 1],
];

function blendColours(from: string, to: string, fraction: number): string {
  const toChannels = Buffer.from(to.slice(1), 'hex');
  const channels = [...Buffer.from(from.slice(1), 'hex')].map((channel, index) =>
    Math.round(channel + (toChannels.readUInt8(index) - channel) * fraction),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** One small palette for all tiles keeps them compact and their colours equal at the seams. */
export function createPalette(): string[] {
  const shades = BLENDS.flatMap(([from, to, shadeCount]) =>
    Array.from({ length: shadeCount }, (_, index) =>
      blendColours(COLOURS[from], COLOURS[to], (index + 1) / (shadeCount + 1)),
    ),
  );
  return [...Object.values(COLOURS), ...shades];
}
