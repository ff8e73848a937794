import { format } from 'date-fns';
import type { DateFormat, NumberFormat } from '../../api/generated/api.schemas';
import { DATE_STYLES, localizeSeparators, SEPARATORS } from '../../utils/displayFormats';

/** 31 December cannot be read in the wrong order. */
export function formatDateExample(dateFormat: DateFormat): string {
  return format(new Date(new Date().getFullYear(), 11, 31), DATE_STYLES[dateFormat].pattern);
}

export function formatNumberExample(numberFormat: NumberFormat): string {
  return localizeSeparators('1,234,567.89', SEPARATORS[numberFormat]);
}
