import { getTodayInTimeZone } from './timeZones';

const NOW = new Date('2026-12-31T23:30:00Z');

it.each([
  ['Europe/Berlin', '2027-01-01'],
  ['America/New_York', '2026-12-31'],
])('returns the date in %s', (timeZone, expectedDate) => {
  expect(getTodayInTimeZone(timeZone, NOW)).toBe(expectedDate);
});

it("uses the device's date for an unknown time zone", () => {
  expect(getTodayInTimeZone('Mars/Olympus', new Date(2026, 5, 15, 12))).toBe('2026-06-15');
});
