import { parseDate } from './parseDate';

const NOW = new Date(2026, 5, 30);

it.each([
  ['10 Dec 2026', '2026-12-10'],
  ['december 10, 2026', '2026-12-10'],
  ['2026-03-04', '2026-03-04'],
  ['10 dec 25', '2025-12-10'],
  ['10 Dec', '2026-12-10'],
  ['25/12/2026', '2026-12-25'],
  ['12/25/2026', '2026-12-25'],
  ['4.4.2026', '2026-04-04'],
])('reads %s as %s', (text, expected) => {
  expect(parseDate(text, NOW)).toBe(expected);
});

it.each(['3/4/2026', '10 J 2026', '10 M 2026'])('rejects the ambiguous "%s"', text => {
  expect(parseDate(text, NOW)).toBeNull();
});

it.each(['', '30 Feb 2026', '10 Dec 202', '10 Dec 2', 'soon'])('rejects "%s"', text => {
  expect(parseDate(text, NOW)).toBeNull();
});
