import { toIsoDate } from './dates';

// Creating a format is slow on Hermes, and screens ask for the date at every render.
const dateFormats = new Map<string, Intl.DateTimeFormat | null>();

/** Returns null for a time zone that is newer than the device's database. */
function createDateFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  } catch {
    return null;
  }
}

/** Returns the calendar date at `now` in an IANA time zone, as `YYYY-MM-DD`. */
export function getTodayInTimeZone(timeZone: string, now = new Date()): string {
  if (!dateFormats.has(timeZone)) {
    dateFormats.set(timeZone, createDateFormat(timeZone));
  }
  const [month, day, year] = dateFormats.get(timeZone)?.format(now).split('/') ?? [];
  return year ? `${year}-${month}-${day}` : toIsoDate(now);
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
