import { findDate } from './findDate';
import { findTotal } from './findTotal';
import { findVendor } from './findVendor';

/** Suggestions for the user to confirm. A field is null when the receipt does not show it reliably. */
export interface ReceiptFields {
  vendor: string | null;
  /** YYYY-MM-DD */
  date: string | null;
  /** A positive decimal string with two decimals. */
  total: string | null;
}

export interface ReceiptHints {
  /** The entity's ISO 3166-1 alpha-2 code. It orders day and month when the receipt holds no evidence. */
  countryCode?: string;
}

export const BLANK_RECEIPT_FIELDS: ReceiptFields = { vendor: null, date: null, total: null };

const DAY_MS = 24 * 60 * 60 * 1000;

/** Parses recognized text that has one printed row a line. */
export function parseReceiptText(text: string, hints: ReceiptHints, now: Date): ReceiptFields {
  const rows = text
    .split('\n')
    .map(row => row.replace(/\s+/g, ' ').trim())
    .filter(row => row !== '');
  // The receipt's time zone may be a day ahead of UTC.
  const latestDate = new Date(now.getTime() + DAY_MS).toISOString().slice(0, 10);
  return { vendor: findVendor(rows), date: findDate(rows, latestDate, hints.countryCode), total: findTotal(rows) };
}
