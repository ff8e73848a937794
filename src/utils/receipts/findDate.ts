import { normalizeText } from './amountRows';

type DateOrder = 'dayFirst' | 'monthFirst';

/** The valid ISO dates that one printed date can mean. Both are equal when the format is unambiguous. */
type DateReadings = Record<DateOrder, string | null> & { isNumeric?: boolean };

const MONTH_FIRST_COUNTRY_CODES = ['US', 'CA', 'PH', 'PR'];

// English, German, French, Spanish, Italian, Dutch and Portuguese, without accents.
const MONTH_PATTERNS = [
  'jan(?:uary?|uari|v|vier|eiro)?|ene(?:ro)?|gen(?:naio)?',
  'feb(?:ruary?|ruari|rero|braio)?|fev(?:r|rier|ereiro)?',
  'mar(?:ch|s|z|zo|co)?|mrz|maart|mrt',
  'apr(?:il|ile)?|avr(?:il)?|abr(?:il)?',
  'may|mayo|maio?|mag(?:gio)?|mei',
  'jun(?:e|io?|ho)?|juin|giu(?:gno)?',
  'jul(?:y|io?|ho)?|juil(?:let)?|lug(?:lio)?',
  'aug(?:ust|ustus)?|aout|ago(?:sto)?',
  'sep(?:t|tember|tembre|tiembre)?|set(?:tembre|embro)?',
  '[o0][ck]t(?:ober|obre|ubre)?|ott(?:obre)?|out(?:ubro)?',
  'nov(?:ember|i?embre|embro)?',
  'de[cz](?:ember|embre|embro)?|dic(?:i?embre)?',
];
const MONTH = `(${MONTH_PATTERNS.join('|')})`;
const YEAR = "'?(\\d{4}|\\d{2})(?![\\d:]|[.,]\\d)";
const START = '(?:^|[^\\d/-])';

const YEAR_FIRST_PATTERN = new RegExp(`${START}(20\\d{2})([/.-])(\\d{1,2})\\2(\\d{1,2})(?![\\d/-])`, 'g');
const NUMERIC_PATTERN = new RegExp(`${START}(\\d{1,2}) ?([/.-]) ?(\\d{1,2}) ?\\2 ?(\\d{4}|\\d{2})(?!\\d|\\2\\d)`, 'g');
const DAY_MONTH_PATTERN = new RegExp(
  `${START}(\\d{1,2})(?:st|nd|rd|th|er| de)?[ ./-]*${MONTH}(?: de)?[ .,/-]*${YEAR}`,
  'g',
);
const MONTH_DAY_PATTERN = new RegExp(`\\b${MONTH}[ ./-]*(\\d{1,2})(?:st|nd|rd|th)?[ ,'/-]+${YEAR}`, 'g');

const DEADLINE_PATTERN = /\b(?:exp|expir\w*|until|valid|return by|due|before|ends|gultig|valable|jusqu)\b/;
const TIMESTAMP_PATTERN = /\b(?:date|datum|fecha|data)\b|\d:\d{2}/;
const US_EVIDENCE_PATTERN = /\b[A-Za-z]{3,},? (?!ID|NO)[A-Z]{2} \d{5}(?:-\d{4})?\s*$|\(\d{3}\) ?\d{3}-\d{4}\b/m;
const DAY_FIRST_EVIDENCE_PATTERN =
  /[£€₹]|\b(?:eur|gbp|chf|rm|vat|mwst|tva|iva|btw|tax invoice)\b|\d,\d{2}\n.*\d,\d{2}$/im;

function buildIsoDate(yearText: string, month: number, day: number): string | null {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = year >= 2000 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

function getMonthNumber(name: string): number {
  return MONTH_PATTERNS.findIndex(pattern => new RegExp(`^(?:${pattern})$`).test(name)) + 1;
}

/** Restores digits read as letters, and a slashed zero read as 8 where no 8 is possible. */
function repairDates(row: string): string {
  return row.replace(/\b[\doil]{2}([/.-])[\doil]{2}\1[\doil]{2,4}\b/g, token =>
    token
      .replace(/o/g, '0')
      .replace(/[il]/g, '1')
      .replace(/\b8(?=\d\/)/g, '0')
      .replace(/\b28(?=\d{2}$)/, '20'),
  );
}

function listReadings(row: string): DateReadings[] {
  const unambiguousDates = [
    ...[...row.matchAll(YEAR_FIRST_PATTERN)].map(([, year, , month, day]) => buildIsoDate(year, +month, +day)),
    ...[...row.matchAll(DAY_MONTH_PATTERN)].map(([, day, name, year]) =>
      buildIsoDate(year, getMonthNumber(name), +day),
    ),
    ...[...row.matchAll(MONTH_DAY_PATTERN)].map(([, name, day, year]) =>
      buildIsoDate(year, getMonthNumber(name), +day),
    ),
  ];
  const numericReadings = [...row.matchAll(NUMERIC_PATTERN)].map(([, first, separator, second, year]) => {
    const dayFirst = buildIsoDate(year, +second, +first);
    // Periods are the continental format, which is day first.
    const monthFirst = separator === '.' && dayFirst ? null : buildIsoDate(year, +first, +second);
    return { dayFirst, monthFirst, isNumeric: true };
  });
  return [...unambiguousDates.map(date => ({ dayFirst: date, monthFirst: date })), ...numericReadings];
}

function detectDateOrder(readings: DateReadings[], text: string, countryCode?: string): DateOrder | null {
  const decisive = readings.find(({ isNumeric, dayFirst, monthFirst }) => isNumeric && !dayFirst !== !monthFirst);
  if (decisive) {
    return decisive.dayFirst ? 'dayFirst' : 'monthFirst';
  }
  const isAmerican = US_EVIDENCE_PATTERN.test(text);
  if (isAmerican !== DAY_FIRST_EVIDENCE_PATTERN.test(text)) {
    return isAmerican ? 'monthFirst' : 'dayFirst';
  }
  if (!countryCode) {
    return null;
  }
  return MONTH_FIRST_COUNTRY_CODES.includes(countryCode.toUpperCase()) ? 'monthFirst' : 'dayFirst';
}

function resolveDate(readings: DateReadings, order: DateOrder | null, latestDate: string): string | null {
  const dates = [readings.dayFirst, readings.monthFirst].filter(date => date !== null && date <= latestDate);
  if (new Set(dates).size === 1) {
    return dates[0];
  }
  return dates.length > 0 && order ? readings[order] : null;
}

/** Returns the purchase date as YYYY-MM-DD, never later than `latestDate`, or null. */
export function findDate(rows: readonly string[], latestDate: string, countryCode?: string): string | null {
  const repairedRows = rows.map(normalizeText).map(repairDates);
  const order = detectDateOrder(repairedRows.flatMap(listReadings), rows.join('\n'), countryCode);
  const purchaseRows = repairedRows.map(row => row.split(DEADLINE_PATTERN)[0]);
  const dates = [...purchaseRows.filter(row => TIMESTAMP_PATTERN.test(row)), ...purchaseRows]
    .flatMap(listReadings)
    .map(readings => resolveDate(readings, order, latestDate));
  return dates.find(date => date !== null) ?? null;
}
