import type { Feature } from 'geojson';

export const REGULAR_FONT = 'Noto Sans JP Regular';
export const BOLD_FONT = 'Noto Sans JP Bold';

export interface MapLayer {
  features: Feature[];
  /** Returns the Mapnik XML symbolizers for a zoom level, or '' to draw nothing. */
  getSymbolizers: (zoom: number) => string;
  /** Erases everything drawn so far that this layer's features do not cover. */
  isMask?: boolean;
}

export interface MapStyle {
  /** Transparent when omitted. */
  backgroundColour?: string;
  /** In drawing order. Among labels, the earlier layer wins a collision. */
  layers: MapLayer[];
  /** The only colours of the PNG files, as #RRGGBB or #RRGGBBAA. */
  palette: string[];
}

/** Formats a Mapnik XML element. Attribute values are constants of the style, never city data. */
export function formatElement(
  name: string,
  attributes: Record<string, string | number | boolean | undefined>,
  content = '',
): string {
  const formattedAttributes = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${formattedAttributes.join('')}>${content}</${name}>`;
}
