import { formatDate, formatDateRange, formatRelativeTime } from './dates';

it('formatDate shows a date without a time as that calendar day', () => {
  expect(formatDate('2026-01-01')).toBe('1 Jan 2026');
});

it.each([
  ['2026-03-01', '2026-03-31', '1 – 31 Mar 2026'],
  ['2026-01-01', '2026-12-31', '1 Jan – 31 Dec 2026'],
  ['2025-04-01', '2026-03-31', '1 Apr 2025 – 31 Mar 2026'],
])('formatDateRange states what %s and %s share once', (from, to, expected) => {
  expect(formatDateRange({ from, to })).toBe(expected);
});

it.each([
  ['2026-06-30T11:59:30', 'Just now'],
  ['2026-06-30T11:55:00', '5 min ago'],
  ['2026-06-29T23:00:00', 'Yesterday'],
  ['2026-06-26T12:00:00', '4 days ago'],
  ['2025-06-26T12:00:00', '26 Jun 2025'],
])('formatRelativeTime describes %s as "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, new Date(2026, 5, 30, 12))).toBe(expected);
});
