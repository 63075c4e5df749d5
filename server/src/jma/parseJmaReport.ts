import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';

import { ApiError } from '../http/errors.js';
import { formatIssues } from '../http/formatIssues.js';
import { timestampSchema } from '../http/timestamp.schemas.js';
import { FAMILIES_BY_REPORT_TITLE, type WarningFamily } from './warningFamilies.js';

export interface ReportArea {
  code: string;
  name: string;
  /** The codes of the warnings in force. */
  warningCodes: string[];
}

export interface JmaReport {
  families: WarningFamily[];
  /** `Control/DateTime`, which orders reports to the second. */
  createdAt: Date;
  /** `Head/ReportDateTime`, the official time of issue. */
  reportedAt: Date;
  editorialOffice: string;
  isDrillOrTest: boolean;
  isWithdrawal: boolean;
  areas: ReportArea[];
}

const MUNICIPAL_WARNING_TYPE = '気象警報・注意報（市町村等）';
const LIFTED_STATUS = '解除';
const NO_WARNING_STATUS = '発表警報・注意報はなし';

const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  // Area and warning codes have leading zeros.
  parseTagValue: false,
  // Enables numeric character references.
  htmlEntities: true,
  isArray: (tagName) => ['Warning', 'Item', 'Kind'].includes(tagName),
});

function isInForce({ Status }: { Status: string }): boolean {
  return Status !== LIFTED_STATUS && Status !== NO_WARNING_STATUS;
}

const kindSchema = z
  .object({ Code: z.string().optional(), Status: z.string() })
  .refine((kind) => !isInForce(kind) || kind.Code, 'a Kind that is in force needs a Code');

const itemSchema = z.object({
  Area: z.object({ Name: z.string().min(1).max(100), Code: z.string().regex(/^\d{7}$/) }),
  Kind: z.array(kindSchema).min(1),
});

const titleSchema = z.object({
  Report: z.object({ Control: z.object({ Title: z.string().max(200) }) }),
});

const bodySchema = z.object({
  Warning: z.array(z.looseObject({ '@_type': z.string() })).default([]),
});

const documentSchema = z.object({
  Report: z.object({
    Control: z.object({
      DateTime: timestampSchema,
      Status: z.enum(['通常', '訓練', '試験']),
      EditorialOffice: z.string().max(100).default(''),
    }),
    Head: z.object({
      ReportDateTime: timestampSchema,
      InfoType: z.enum(['発表', '訂正', '遅延', '取消']),
    }),
    // The parser gives an empty string for an empty element.
    Body: z.preprocess((body) => body || {}, bodySchema),
  }),
});

function rejectXml(message: string): never {
  throw new ApiError(400, 'invalid_xml', message);
}

function parseXml(xml: string): unknown {
  // A DOCTYPE can declare entities that expand without bound. JMA's reports have none.
  if (/<!DOCTYPE/i.test(xml)) rejectXml('A report must not contain a DOCTYPE');

  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    rejectXml(`Malformed XML at line ${validation.err.line}: ${validation.err.msg.slice(0, 200)}`);
  }
  try {
    return parser.parse(xml);
  } catch (error) {
    rejectXml(`Malformed XML: ${(error as Error).message}`);
  }
}

function parseElement<Output>(schema: z.ZodType<Output>, element: unknown): Output {
  const result = schema.safeParse(element);
  if (!result.success) {
    throw new ApiError(422, 'invalid_report', `Invalid JMA report: ${formatIssues(result.error)}`);
  }
  return result.data;
}

function readAreas(body: z.infer<typeof bodySchema>, isWithdrawal: boolean): ReportArea[] {
  const block = body.Warning.find((warning) => warning['@_type'] === MUNICIPAL_WARNING_TYPE);
  if (!block) {
    if (isWithdrawal) return [];
    throw new ApiError(
      422,
      'invalid_report',
      `Body has no Warning with type "${MUNICIPAL_WARNING_TYPE}"`,
    );
  }
  return parseElement(z.object({ Item: z.array(itemSchema) }), block).Item.map(
    ({ Area, Kind }) => ({
      code: Area.Code,
      name: Area.Name,
      warningCodes: Kind.filter(isInForce).flatMap((kind) => kind.Code ?? []),
    }),
  );
}

/** Parses a VPWW55 to VPWW61 report. Throws an `ApiError` with status 400 or 422. */
export function parseJmaReport(xml: string): JmaReport {
  const document = parseXml(xml.trim());

  const title = parseElement(titleSchema, document).Report.Control.Title;
  const families = FAMILIES_BY_REPORT_TITLE.get(title.normalize('NFKC'));
  if (!families) {
    throw new ApiError(
      422,
      'unsupported_report_type',
      `Report type "${title}" is not supported; expected one of VPWW55 to VPWW61 in UTF-8`,
    );
  }

  const { Control, Head, Body } = parseElement(documentSchema, document).Report;
  const isWithdrawal = Head.InfoType === '取消';
  return {
    families,
    createdAt: new Date(Control.DateTime),
    reportedAt: new Date(Head.ReportDateTime),
    editorialOffice: Control.EditorialOffice,
    isDrillOrTest: Control.Status !== '通常',
    isWithdrawal,
    areas: readAreas(Body, isWithdrawal),
  };
}
