import { addDays, format, startOfISOWeek } from 'date-fns';
import { toDate, toIsoDate } from '../../utils/dates';
import { getDateStyle } from '../../utils/displayFormats';
import {
  countDecimals,
  formatMoney,
  formatNumber,
  getCurrencyDecimals,
  sumAmounts,
  type Decimal,
} from '../../utils/money';

export const DAYS_PER_WEEK = 7;

/** "7.5 h" */
export function formatHours(hours: Decimal): string {
  return `${formatNumber(hours)} h`;
}

/** "$42.50", with more decimals if the rate has them. */
export function formatHourlyRate(rate: string, currency: string): string {
  return formatMoney(rate, currency, { decimals: Math.max(getCurrencyDecimals(currency), countDecimals(rate)) });
}

export function sumHours(entries: readonly { hours: string }[]): string {
  return sumAmounts(entries.map(entry => entry.hours));
}

export function shiftDate(date: string, dayCount: number): string {
  return toIsoDate(addDays(toDate(date), dayCount));
}

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const monday = toIsoDate(startOfISOWeek(toDate(date)));
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(monday, index));
}

/** "Mon 22" */
export function formatShortDay(date: string): string {
  return format(toDate(date), 'EEE d');
}

/** "Monday 22 June" */
export function formatLongDay(date: string): string {
  return format(toDate(date), getDateStyle().order === 'monthFirst' ? 'EEEE, MMMM d' : 'EEEE d MMMM');
}
