import { isValid, parse } from 'date-fns';
import { formatDate, formatDateRange, toIsoDate } from './dates';
import { DEFAULT_FORMATS, localizeSeparators, getDisplayFormats } from './displayFormats';

const INTEGER = String.raw`-?\d{1,3}(?:,\d{3})*`;
const AMOUNT = String.raw`(?:\b[A-Z]{3} |[$€£¥])${INTEGER}(?:\.\d{2,4})?(?![.,]?\d)`;
const NUMBER = String.raw`${INTEGER}(?:\.\d+)?`;
/** An amount or a percentage. Any other number may be part of a name or a code. */
const FIGURE_PATTERN = new RegExp(String.raw`${AMOUNT}|\b${NUMBER}%`, 'g');
const LONE_NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);
/** The last word of the label of a field that a user types. It mirrors `TEXT_WORDS` in the server's audit trail. */
const FREE_TEXT_LABEL_PATTERN =
  /\b(address|code|comment|description|email|id|label|mask|memo|merchant|message|names?|notes?|number|phone|purpose|reason|reference|sku|title|vendor|year)$/i;

const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
/** "10 Dec 2026", optionally as the end of "1–10 Dec 2026" or "1 Jan – 10 Dec 2026". */
const DATE_PATTERN = new RegExp(String.raw`\b(?:(\d{1,2})–|(\d{1,2} ${MONTH}) – )?(\d{1,2}) (${MONTH}) (\d{4})\b`, 'g');

function localizeDates(text: string): string {
  return text.replace(DATE_PATTERN, (match, startDay, startDayAndMonth, day, month, year) => {
    const [start, end] = [startDayAndMonth ?? `${startDay ?? day} ${month}`, `${day} ${month}`].map(dayAndMonth =>
      parse(`${dayAndMonth} ${year}`, 'd MMM yyyy', new Date()),
    );
    if (!isValid(start) || !isValid(end)) {
      return match;
    }
    return startDay || startDayAndMonth
      ? formatDateRange({ from: toIsoDate(start), to: toIsoDate(end) })
      : formatDate(end);
  });
}

/** Puts the amounts and dates of text that the server wrote into the user's formats. Apply it once, for display only. */
export function localizeText(text: string): string {
  const { dateFormat, numberFormat } = getDisplayFormats();
  // Figures go first, because a converted date can contain points.
  const withFigures =
    numberFormat === DEFAULT_FORMATS.numberFormat
      ? text
      : text.replace(FIGURE_PATTERN, figure => localizeSeparators(figure));
  return dateFormat === DEFAULT_FORMATS.dateFormat ? withFigures : localizeDates(withFigures);
}

/** Like `localizeText`, for a field's value, which can also be a number without a currency. Free text is unchanged. */
export function localizeValue(label: string, value: string): string {
  if (FREE_TEXT_LABEL_PATTERN.test(label)) {
    return value;
  }
  return LONE_NUMBER_PATTERN.test(value) ? localizeSeparators(value) : localizeText(value);
}
