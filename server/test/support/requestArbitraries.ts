import fc from 'fast-check';

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  '\uD800',
  '__proto__',
  'constructor',
  "' OR 1=1 --",
  '../..',
  '%',
  'NaN',
  '1e999',
  '-0',
  '0,0',
  '90,180',
  '00000000',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '2027-02-30T00:00:00Z',
  '🌊'.repeat(300),
];
const EDGE_VALUES = [undefined, null, true, -1, 0, 0.5, 2 ** 31, 1e308, 5e-324, [], [[]], {}];

const textArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_STRINGS),
  fc.string({ unit: 'binary' }),
  fc.double().map(String),
);

/** `value` with one node, at any depth, removed or replaced. Most of the request stays valid. */
export function createJsonMutations(value: unknown): fc.Arbitrary<unknown> {
  const replacement = fc.oneof(
    textArbitrary,
    fc.constantFrom(...EDGE_VALUES),
    fc.jsonValue({ maxDepth: 2 }),
  );
  if (typeof value !== 'object' || value === null) {
    return replacement;
  }
  const childMutations = Object.entries(value).map(([key, child]) => ({
    weight: typeof child === 'object' ? 6 : 3,
    arbitrary: createJsonMutations(child).map((mutated) =>
      Object.assign(structuredClone(value), { [key]: mutated }),
    ),
  }));
  return fc.oneof(replacement, ...childMutations);
}

/** `xml` with one tag or text node replaced. */
export function createXmlMutations(xml: string) {
  const tokens = xml.split(/(<[^>]+>)/).filter((token) => token.trim());
  return fc
    .tuple(
      fc.nat(tokens.length - 1),
      fc.oneof(textArbitrary, fc.constantFrom('<a/>', '&#0;', ...tokens)),
    )
    .map(([index, replacement]) => tokens.with(index, replacement).join(''));
}

/** A percent-encoded URL component: `validValue` half of the time, else arbitrary text or bytes. */
export function createParameterMutations(validValue: string) {
  const encodedText = textArbitrary.map((text) => encodeURIComponent(text.toWellFormed()));
  return fc.oneof(
    { weight: 5, arbitrary: fc.constant(validValue) },
    { weight: 4, arbitrary: encodedText },
    fc.constantFrom('%', '%E3%81', '%FF'),
  );
}

export const headersArbitrary = fc.dictionary(
  fc.constantFrom(
    'Range',
    'If-Range',
    'If-None-Match',
    'X-Forwarded-For',
    'Content-Type',
    'Authorization',
  ),
  fc.oneof(
    fc.string(),
    fc.constantFrom('bytes=-0', 'bytes=9-1', 'bytes=99999999999999999999-', 'Bearer x', '*'),
  ),
  { maxKeys: 1 },
);
