/** Muted, so that the only strong colours on the map are those of hazards and facilities. */
export const COLOURS = {
  land: '#EBEFF4',
  farmland: '#E6EEE8',
  woodland: '#DCE9DA',
  park: '#D2E6CF',
  sand: '#F0EDE0',
  campus: '#E3E8F0',
  water: '#BBD9F0',
  building: '#D9DFE8',
  road: '#FFFFFF',
  motorway: '#CBD8EA',
  streetCasing: '#CFD7E1',
  roadCasing: '#B9C4D2',
  railway: '#98A4B3',
  label: '#52657A',
  prominentLabel: '#2B3E54',
  waterLabel: '#35699B',
  parkLabel: '#46704F',
};

type ColourName = keyof typeof COLOURS;

/** Colour pairs that meet at antialiased edges, with the number of shades between them. */
const BLENDS: [ColourName, ColourName, number][] = [
  ['label', 'road', 6],
  ['prominentLabel', 'label', 1],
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
