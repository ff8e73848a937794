import { isIsoDate, type DateRange } from './dates';

/** `text` if it is a value of the generated enum `values`. A URL can hold anything. */
export function parseEnumValue<TValue extends string>(values: Record<string, TValue>, text: string | undefined) {
  return Object.values(values).find(value => value === text);
}

/** The `from` and `to` parameters, if they make a valid range. */
export function parseDateRange({ from = '', to = '' }: Partial<DateRange>): DateRange | undefined {
  return isIsoDate(from) && isIsoDate(to) && from <= to ? { from, to } : undefined;
}
