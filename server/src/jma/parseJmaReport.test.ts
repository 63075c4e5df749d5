import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createJmaReport } from '../../test/fixtures/createJmaReport.js';
import { parseJmaReport } from './parseJmaReport.js';

const XML = createJmaReport({ kindsByAreaCode: { '0199900': [['03'], ['10', '解除']] } });

function getOutcome(xml) {
  try {
    parseJmaReport(xml);
    return { status: 200 };
  } catch ({ status, message }) {
    return { status, message };
  }
}

describe('parseJmaReport', () => {
  it.each([
    ['a plain report', XML],
    ['a BOM and Windows line ends', `\uFEFF${XML.replaceAll('\n', '\r\n')}`],
    ['namespace prefixes', XML.replace(/<(\/?)Control/g, '<$1jmx:Control')],
    ['character references', XML.replace('みなも市', 'みなも&#x5E02;')],
  ])('reads the warnings in force from %s', (_, xml) => {
    expect(parseJmaReport(xml).areas).toEqual([
      { code: '0199900', name: 'みなも市', warningCodes: ['03'] },
    ]);
  });

  it.each([
    ['a DOCTYPE', XML.replace('<Report', '<!DOCTYPE Report><Report'), 400, 'DOCTYPE'],
    ['a truncated file', XML.slice(0, -40), 400, 'Malformed XML'],
    ['another report type', XML.replace(/<Title>.*</, '<Title>震度速報<'), 422, '"震度速報"'],
    ['an unknown Control/Status', XML.replace('通常', '演習'), 422, 'Control.Status'],
    ['a warning without a code', XML.replace('<Code>03</Code>', ''), 422, 'needs a Code'],
    ['no municipal block', XML.replace('市町村等', '府県予報区等'), 422, '市町村等'],
  ])('refuses %s', (_, xml, status, expectedText) => {
    expect(getOutcome(xml)).toEqual({ status, message: expect.stringContaining(expectedText) });
  });

  it('never fails with an unexpected error for a damaged report', () => {
    const insertion = fc.oneof(
      fc.string(),
      fc.constantFrom('<Kind/>', '<__proto__/>', '&#0;', '<![CDATA[', '<!--'),
    );
    fc.assert(
      fc.property(fc.nat(XML.length), fc.nat(60), insertion, (index, deletedLength, text) => {
        const xml = XML.slice(0, index) + text + XML.slice(index + deletedLength);
        expect([200, 400, 422]).toContain(getOutcome(xml).status);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});
