import { format } from 'date-fns';

/** `month` is 1 for January. 0 is the December before. */
export function getMonthName(month: number): string {
  return format(new Date(2000, month - 1), 'MMMM');
}

/** "April to March" */
export function describeFiscalYear(fiscalStartMonth: number): string {
  return `${getMonthName(fiscalStartMonth)} to ${getMonthName(fiscalStartMonth - 1)}`;
}
