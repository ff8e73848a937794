import { parseAmount } from './parseAmount';

it.each([
  ['1,234.50', '1234.5'],
  ['1.234,50', '1234.5'],
  ['1 234,5', '1234.5'],
  ["1'234.50", '1234.5'],
  ['1,234', '1234'],
  ['12,5', '12.5'],
  ['.5', '0.5'],
  ['12.', '12'],
  ['$12', '12'],
  ['−40', '-40'],
  ['(40.00)', '-40'],
])('reads %s as %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

it.each(['', '-', 'abc', '1e3', '1,23,4', '1.2.3', '--5'])('rejects "%s"', text => {
  expect(parseAmount(text)).toBeNull();
});

it('rejects a comma that could be either separator', () => {
  expect(parseAmount('1,234', 3)).toBeNull();
});

it('does not round extra decimals', () => {
  expect(parseAmount('1.239')).toBe('1.239');
});

it.each([
  ['10,0000', 0],
  ['10,00', 0],
  ['1,0000', 2],
])('rejects the edited group %s with %d decimals', (text, maxDecimals) => {
  expect(parseAmount(text, maxDecimals)).toBeNull();
});
