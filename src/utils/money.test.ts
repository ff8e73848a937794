import {
  calculatePercent,
  formatAmount,
  formatCompact,
  formatMoney,
  formatPercent,
  formatRate,
  sumAmounts,
} from './money';

describe('formatMoney', () => {
  it.each([
    ['1234.5', 'USD', '$1,234.50'],
    ['1234', 'JPY', '¥1,234'],
    ['1234.5', 'KWD', 'KWD\u00a01,234.500'],
  ])('shows %s %s in the decimals of ISO 4217', (value, currency, expected) => {
    expect(formatMoney(value, currency)).toBe(expected);
  });

  it('puts a true minus before the symbol', () => {
    expect(formatMoney('-7544', 'EUR')).toBe('−€7,544.00');
  });
});

describe('formatAmount', () => {
  it('keeps every digit of an amount beyond the precision of a float', () => {
    expect(formatAmount('99999999999999999.99')).toBe('99,999,999,999,999,999.99');
  });

  it('rounds a half away from zero', () => {
    expect([formatAmount('1.005'), formatAmount('-1.005')]).toEqual(['1.01', '−1.01']);
  });

  it('shows no sign on an amount that rounds to zero', () => {
    expect(formatAmount('-0.004')).toBe('0.00');
  });
});

it('formatRate keeps every significant decimal', () => {
  expect([formatRate('1.1000000000'), formatRate('0.00612345')]).toEqual(['1.1000', '0.00612345']);
});

it.each([
  ['268400', '268.4K'],
  ['-1500000', '−1.5M'],
  ['999960', '1M'],
  ['950', '950'],
])('formatCompact shortens %s to %s', (value, expected) => {
  expect(formatCompact(value)).toBe(expected);
});

it('shows a dash for a percentage of zero', () => {
  expect(formatPercent(calculatePercent('10', '0'))).toBe('—');
});

describe('sumAmounts', () => {
  it('adds exactly', () => {
    expect(sumAmounts(['0.1', '0.2'])).toBe('0.3');
  });

  it('counts blank and half-typed entries as zero', () => {
    expect(sumAmounts(['5', '', '-', null])).toBe('5');
  });
});
