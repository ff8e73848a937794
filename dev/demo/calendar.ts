import { format, getDaysInMonth, setDate, startOfMonth, subMonths } from 'date-fns';

export const MONTH_COUNT = 18;

export interface DemoMonth {
  /** 0 for the oldest month, `MONTH_COUNT - 1` for the current one. */
  index: number;
  start: Date;
  /** For memos: "March". */
  name: string;
  /** `YYYY-MM`. */
  period: string;
}

export function formatApiDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function listDemoMonths(today: Date): DemoMonth[] {
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const start = startOfMonth(subMonths(today, MONTH_COUNT - 1 - index));
    return { index, start, name: format(start, 'MMMM'), period: format(start, 'yyyy-MM') };
  });
}

/** Returns the API date of `day` in `month`, or of the month's last day if it is shorter. */
export function getDateInMonth(month: DemoMonth, day: number): string {
  return formatApiDate(setDate(month.start, Math.min(day, getDaysInMonth(month.start))));
}
