import { create } from 'zustand';
import type { DateFormat, NumberFormat } from '../api/generated/api.schemas';

export interface DisplayFormats {
  dateFormat: DateFormat;
  numberFormat: NumberFormat;
}

interface DateStyle {
  /** date-fns patterns, with and without the year. */
  pattern: string;
  shortPattern: string;
  order: 'dayFirst' | 'monthFirst' | 'yearFirst';
  hasMonthName: boolean;
  /** What an empty date field shows. */
  placeholder: string;
}

interface Separators {
  group: string;
  decimal: '.' | ',';
}

// prettier-ignore
export const DATE_STYLES: Record<DateFormat, DateStyle> = {
  day_month_name: { pattern: 'd MMM yyyy', shortPattern: 'd MMM', order: 'dayFirst', hasMonthName: true, placeholder: 'Day month year' },
  month_name_day: { pattern: 'MMM d, yyyy', shortPattern: 'MMM d', order: 'monthFirst', hasMonthName: true, placeholder: 'Month day, year' },
  day_month_slash: { pattern: 'dd/MM/yyyy', shortPattern: 'dd/MM', order: 'dayFirst', hasMonthName: false, placeholder: 'DD/MM/YYYY' },
  month_day_slash: { pattern: 'MM/dd/yyyy', shortPattern: 'MM/dd', order: 'monthFirst', hasMonthName: false, placeholder: 'MM/DD/YYYY' },
  day_month_point: { pattern: 'dd.MM.yyyy', shortPattern: 'dd.MM.', order: 'dayFirst', hasMonthName: false, placeholder: 'DD.MM.YYYY' },
  iso: { pattern: 'yyyy-MM-dd', shortPattern: 'yyyy-MM-dd', order: 'yearFirst', hasMonthName: false, placeholder: 'YYYY-MM-DD' },
};

export const SEPARATORS: Record<NumberFormat, Separators> = {
  comma_point: { group: ',', decimal: '.' },
  point_comma: { group: '.', decimal: ',' },
  space_comma: { group: '\u00a0', decimal: ',' },
  apostrophe_point: { group: '’', decimal: '.' },
};

/** Also the formats of the sentences that the server writes. */
export const DEFAULT_FORMATS: DisplayFormats = { dateFormat: 'day_month_name', numberFormat: 'comma_point' };

/** For text that is saved, which other people read. */
export const DEFAULT_DATE_STYLE = DATE_STYLES[DEFAULT_FORMATS.dateFormat];

const useFormatStore = create<DisplayFormats>(() => DEFAULT_FORMATS);

/** The signed-in user's formats. A screen renders again when they change; a `memo` component must call this hook. */
export function useDisplayFormats(): DisplayFormats {
  // With a constant selector, React 19.2 misses a change that happens while an Activity hides the component.
  return useFormatStore(formats => formats);
}

export function getDisplayFormats(): DisplayFormats {
  return useFormatStore.getState();
}

export function setDisplayFormats(formats: Partial<DisplayFormats> | null): void {
  const { dateFormat = DEFAULT_FORMATS.dateFormat, numberFormat = DEFAULT_FORMATS.numberFormat } = formats ?? {};
  const current = getDisplayFormats();
  if (dateFormat !== current.dateFormat || numberFormat !== current.numberFormat) {
    useFormatStore.setState({ dateFormat, numberFormat });
  }
}

export function getDateStyle(): DateStyle {
  return DATE_STYLES[getDisplayFormats().dateFormat];
}

export function getSeparators(): Separators {
  return SEPARATORS[getDisplayFormats().numberFormat];
}

/** Replaces the separators of a number such as "1,234.50". */
export function localizeSeparators(text: string, { group, decimal } = getSeparators()): string {
  return text.replace(/[,.]/g, separator => (separator === ',' ? group : decimal));
}
