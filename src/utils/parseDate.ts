import { isValid, parse } from 'date-fns';
import { toIsoDate } from './dates';
import { getDateStyle } from './displayFormats';

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

const UNAMBIGUOUS_PATTERNS = ['yyyy M d', 'd MMMM yyyy', 'MMMM d yyyy', 'd MMMM yy', 'd MMMM', 'MMMM d'];

/** Only a numeric format says in which order its user types the day and the month. */
function listNumericPatterns(): string[] {
  const { hasMonthName, order } = getDateStyle();
  if (hasMonthName || order === 'yearFirst') {
    return ['d M yyyy', 'M d yyyy'];
  }
  return order === 'dayFirst' ? ['d M yyyy', 'd M yy', 'd M'] : ['M d yyyy', 'M d yy', 'M d'];
}

/**
 * Converts a typed date ("10 Dec 2026", "Dec 10", "2026-12-10", "25/12/2026") to `YYYY-MM-DD`. Returns null for text
 * that is not a date, or whose day and month could be read in either order ("3/4/2026") in the user's format.
 */
export function parseDate(text: string, now = new Date()): string | null {
  const normalizedText = text.replace(/[\s,./-]+/g, ' ').trim();
  // date-fns would read "J" as January, and a one-digit year as one of this century.
  if (/\b[a-z]{1,2}\b|^\d{1,2} \w+ \d$/i.test(normalizedText)) {
    return null;
  }
  const readings = [...UNAMBIGUOUS_PATTERNS, ...listNumericPatterns()]
    .map(pattern => parse(normalizedText, pattern, now))
    .filter(date => isValid(date) && date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR)
    .map(toIsoDate);
  return new Set(readings).size === 1 ? readings[0] : null;
}
