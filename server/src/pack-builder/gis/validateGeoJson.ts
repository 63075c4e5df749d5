import { z } from 'zod';

import { formatIssues } from '../../http/formatIssues.js';

const positionSchema = z.array(z.number()).min(2);
const lineSchema = z.array(positionSchema);
const ringsSchema = z.array(
  lineSchema
    .min(4)
    .refine((ring) => String(ring[0]) === String(ring.at(-1)), 'Expected a closed ring'),
);

const featureSchema = z.object({
  type: z.literal('Feature'),
  geometry: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
      z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
      z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) }),
    ])
    .nullable(),
});

const documentSchema = z.looseObject({
  type: z.string(),
  features: z.array(z.unknown()).optional(),
});

/** Throws for a malformed feature. GDAL skips one without an error, which would lose a zone. */
export function validateGeoJson(text: string): void {
  const { data: document } = documentSchema.safeParse(JSON.parse(text));
  if (!document) throw new Error('is not a GeoJSON object');

  const features = document.features ?? [
    document.type === 'Feature' ? document : { type: 'Feature', geometry: document },
  ];
  for (const [index, feature] of features.entries()) {
    const { error } = featureSchema.safeParse(feature);
    if (error) throw new Error(`features[${index}]: ${formatIssues(error)}`);
  }
}
