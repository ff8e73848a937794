import { z } from 'zod';
import {
  AccountSubtype,
  CustomReportFormat,
  CustomReportRowKind,
  CustomReportSplit,
  type CustomReportRow,
} from '../../../api/generated/api.schemas';
import { isDimension, NO_SPLIT } from '../vocabulary';

export const NO_LIMIT = 'all';

export const splitSchema = z.enum([NO_SPLIT, ...Object.values(CustomReportSplit)]);

/** The server checks the rest, with the rules that it saves by. */
export const rowSchema = z.object({
  key: z.string(),
  kind: z.enum(CustomReportRowKind),
  label: z.string().trim().min(1, 'Enter a name.'),
  subtypes: z.array(z.enum(AccountSubtype)),
  codes: z.array(z.string()),
  /** As in "4000-4999, 6100-6199". */
  ranges: z
    .string()
    .refine(text => parseRanges(text).every(({ from, to }) => from && to), 'Enter ranges like 4000-4999.'),
  splitBy: splitSchema,
  limit: z.string(),
  formula: z.string(),
  format: z.enum(CustomReportFormat),
  isHidden: z.boolean(),
});

export type RowValues = z.infer<typeof rowSchema>;

/** Codes that have hyphens of their own are joined with "to". */
function parseRanges(text: string) {
  const ranges = text.split(',').filter(range => range.trim());
  return ranges.map(range => {
    const [from, to = '', ...rest] = range.split(/ to /i.test(range) ? / to /i : /[-–]/).map(code => code.trim());
    return { from, to: rest.length > 0 ? '' : to };
  });
}

export function toRowValues(row: CustomReportRow): RowValues {
  const { key, kind, label, subtypes = [], codes = [], ranges = [], format = 'amount', isHidden = false } = row;
  return {
    ...{ key, kind, label, subtypes, codes, format, isHidden },
    ranges: ranges.map(({ from, to }) => [from, to].join(/[-–]/.test(from + to) ? ' to ' : '-')).join(', '),
    splitBy: row.splitBy ?? NO_SPLIT,
    limit: String(row.limit ?? NO_LIMIT),
    formula: row.formula ?? '',
  };
}

export function toRow({ key, kind, label, isHidden, ...values }: RowValues): CustomReportRow {
  const row = { key, kind, label, isHidden };
  if (kind === 'formula') {
    return { ...row, formula: values.formula, format: values.format };
  }
  if (kind !== 'accounts') {
    return row;
  }
  const { subtypes, codes, splitBy, limit } = values;
  return {
    ...{ ...row, subtypes, codes },
    ranges: parseRanges(values.ranges),
    splitBy: splitBy === NO_SPLIT ? undefined : splitBy,
    limit: isDimension(splitBy) && limit !== NO_LIMIT ? Number(limit) : undefined,
  };
}
