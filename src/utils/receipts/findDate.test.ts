import { findDate } from './findDate';

const LATEST_DATE = '2026-10-15';

describe('findDate', () => {
  it.each([
    ['reads a year-first date', ['2026-03-04 10:15'], '2026-03-04'],
    ['reads a day before a month name', ['4th March 2026'], '2026-03-04'],
    ['reads a month name before a day', ['Mar 4, 2026'], '2026-03-04'],
    ['reads a month name without separators', ['04MAR26'], '2026-03-04'],
    ['reads a French month name', ['le 4 février 2026'], '2026-02-04'],
    ['reads a German month name', ['4. März 2026'], '2026-03-04'],
    ['reads a Spanish month name', ['4 de enero de 2026'], '2026-01-04'],
    ['reads a first number above 12 as the day', ['25/03/26'], '2026-03-25'],
    ['reads a second number above 12 as the day', ['3/25/26'], '2026-03-25'],
    ['reads a dotted date day first', ['04.03.2026'], '2026-03-04'],
    ['takes the order from another date', ['03/04/2026', 'Return by 06/28/2026'], '2026-03-04'],
    ['rules out the order that is in the future', ['11/03/2026'], '2026-03-11'],
    ['skips a return deadline', ['Return by 28 Jun 2026', '29 May 2026'], '2026-05-29'],
    ['reads the date before a deadline on its row', ['Issued 14/03/2026 Due 14/04/2026'], '2026-03-14'],
    ['prefers the date beside a time', ['Member since 14/01/2020', '25/03/2026 14:02'], '2026-03-25'],
    ['restores digits read as letters', ['25/O3/2O26'], '2026-03-25'],
    ['restores a slashed zero read as 8', ['25/83/2826'], '2026-03-25'],
    ['is blank for a day that does not exist', ['30/02/2026'], null],
    ['is blank for a future date', ['25/03/2028'], null],
    ['is blank for part of a reference number', ['Ref 1025-03-26-77'], null],
    ['is blank when nothing decides the order', ['03/04/2026'], null],
  ])('%s', (_rule, rows, expected) => {
    expect(findDate(rows, LATEST_DATE)).toBe(expected);
  });

  it.each([
    ['reads month first for an American entity', ['03/04/2026'], 'US', '2026-03-04'],
    ['reads day first for a British entity', ['03/04/2026'], 'GB', '2026-04-03'],
    ['lets a pound sign override the country', ['03/04/2026', 'Total £4.00'], 'US', '2026-04-03'],
    ['lets a decimal comma override the country', ['03/04/2026', 'Total 4,00', 'Kort 4,00'], 'US', '2026-04-03'],
    ['lets an American address override the country', ['Austin, TX 78701', '03/04/2026'], 'DE', '2026-03-04'],
  ])('%s', (_rule, rows, countryCode, expected) => {
    expect(findDate(rows, LATEST_DATE, countryCode)).toBe(expected);
  });
});
