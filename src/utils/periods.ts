import { addDays, addMonths, endOfMonth, startOfMonth, subMonths } from 'date-fns';
import { getToday, toDate, toIsoDate, type DateInput, type DateRange } from './dates';

export interface PeriodPreset extends DateRange {
  label: string;
}

function createMonthSpan(start: Date, monthCount: number): DateRange {
  return { from: toIsoDate(start), to: toIsoDate(endOfMonth(addMonths(start, monthCount - 1))) };
}

/** The span of `monthCount` months that contains `date`, where spans are counted from `fiscalStartMonth` (1 to 12). */
function getFiscalSpan(date: DateInput, fiscalStartMonth: number, monthCount: number): DateRange {
  const month = startOfMonth(toDate(date));
  const monthsIntoYear = (month.getMonth() + 1 - fiscalStartMonth + 12) % 12;
  return createMonthSpan(subMonths(month, monthsIntoYear % monthCount), monthCount);
}

export function getMonthRange(date: DateInput): DateRange {
  return createMonthSpan(startOfMonth(toDate(date)), 1);
}

export function getFiscalQuarter(date: DateInput, fiscalStartMonth: number): DateRange {
  return getFiscalSpan(date, fiscalStartMonth, 3);
}

export function getFiscalYear(date: DateInput, fiscalStartMonth: number): DateRange {
  return getFiscalSpan(date, fiscalStartMonth, 12);
}

export function getYearToDate(date: DateInput, fiscalStartMonth: number): DateRange {
  return { from: getFiscalYear(date, fiscalStartMonth).from, to: toIsoDate(date) };
}

export function getPeriodPresets(fiscalStartMonth: number, today: string = getToday()): PeriodPreset[] {
  const getMonthsAgo = (monthCount: number) => subMonths(startOfMonth(toDate(today)), monthCount);
  const yearLabel = fiscalStartMonth === 1 ? 'year' : 'fiscal year';
  return [
    { label: 'This month', ...getMonthRange(today) },
    { label: 'Last month', ...getMonthRange(getMonthsAgo(1)) },
    { label: 'This quarter', ...getFiscalQuarter(today, fiscalStartMonth) },
    { label: 'Last quarter', ...getFiscalQuarter(getMonthsAgo(3), fiscalStartMonth) },
    { label: 'Year to date', ...getYearToDate(today, fiscalStartMonth) },
    { label: `This ${yearLabel}`, ...getFiscalYear(today, fiscalStartMonth) },
    { label: `Last ${yearLabel}`, ...getFiscalYear(getMonthsAgo(12), fiscalStartMonth) },
    { label: 'Last 12 months', ...createMonthSpan(getMonthsAgo(11), 12) },
  ];
}

type ClosingState = { closedThrough?: string | null } | null;

export function isDateClosed(date: string, entity: ClosingState): boolean {
  return date <= (entity?.closedThrough ?? '');
}

/** `date`, or the first day after the closed months if it is in one. */
export function getFirstOpenDate(date: string, entity: ClosingState): string {
  const closedThrough = entity?.closedThrough;
  return closedThrough && date <= closedThrough ? toIsoDate(addDays(toDate(closedThrough), 1)) : date;
}
