import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isSameDay,
  isSameMonth,
  isSameYear,
  isValid,
  parseISO,
} from 'date-fns';
import { getDateStyle } from './displayFormats';

/** An ISO date, month or timestamp, a Date, or epoch milliseconds. A date without a time is a local calendar day. */
export type DateInput = string | number | Date;

export interface DateRange {
  from: string;
  to: string;
}

export function toDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

export function toIsoDate(input: DateInput): string {
  return format(toDate(input), 'yyyy-MM-dd');
}

export function getToday(): string {
  return toIsoDate(new Date());
}

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** "10 Dec 2026". Like every function below that shows a day, it follows the user's date format. */
export function formatDate(input: DateInput): string {
  return format(toDate(input), getDateStyle().pattern);
}

/** "10 Dec" in the current year, otherwise "10 Dec 2025". */
export function formatShortDate(input: DateInput, now = new Date()): string {
  return isSameYear(toDate(input), now) ? format(toDate(input), getDateStyle().shortPattern) : formatDate(input);
}

/** "December 2026" */
export function formatMonth(input: DateInput): string {
  return format(toDate(input), 'MMMM yyyy');
}

/** "Dec", for chart axes. */
export function formatShortMonth(input: DateInput): string {
  return format(toDate(input), 'MMM');
}

/** "09:14" */
export function formatTime(input: DateInput): string {
  return format(toDate(input), 'HH:mm');
}

/** "8 Dec, 09:14", with the year when it is not the current one. */
export function formatDateTime(input: DateInput, now = new Date()): string {
  return `${formatShortDate(input, now)}, ${formatTime(input)}`;
}

/** "09:14" today, otherwise "8 Dec, 09:14". */
export function formatRecentTime(input: DateInput, now = new Date()): string {
  return isSameDay(toDate(input), now) ? formatTime(input) : formatDateTime(input, now);
}

/** "1 Jan – 31 Dec 2026", without repeating a shared month or year. */
export function formatDateRange({ from, to }: DateRange, style = getDateStyle()): string {
  const { hasMonthName, order, pattern, shortPattern } = style;
  const [start, end] = [toDate(from), toDate(to)];
  const endText = format(end, pattern);
  if (isSameDay(start, end)) {
    return endText;
  }
  if (!hasMonthName || !isSameYear(start, end)) {
    return `${format(start, pattern)} – ${endText}`;
  }
  if (!isSameMonth(start, end)) {
    return `${format(start, shortPattern)} – ${endText}`;
  }
  return order === 'monthFirst'
    ? `${format(start, shortPattern)} – ${format(end, 'd, yyyy')}`
    : `${format(start, 'd')} – ${endText}`;
}

/** "Today", "Yesterday", "Tomorrow", "4 days ago" or "In 4 days" within a week, otherwise the date. */
export function formatRelativeDay(input: DateInput, now = new Date()): string {
  const dayCount = differenceInCalendarDays(toDate(input), now);
  if (Math.abs(dayCount) <= 1) {
    return dayCount === 0 ? 'Today' : dayCount < 0 ? 'Yesterday' : 'Tomorrow';
  }
  if (Math.abs(dayCount) < 7) {
    return dayCount < 0 ? `${-dayCount} days ago` : `In ${dayCount} days`;
  }
  return formatShortDate(input, now);
}

/** For a past timestamp: "Just now", "5 min ago" or "3 h ago" on the same day, otherwise the relative day. */
export function formatRelativeTime(input: DateInput, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, toDate(input));
  if (!isSameDay(toDate(input), now)) {
    return formatRelativeDay(input, now);
  }
  if (minuteCount < 1) {
    return 'Just now';
  }
  return minuteCount < 60 ? `${minuteCount} min ago` : `${Math.floor(minuteCount / 60)} h ago`;
}
