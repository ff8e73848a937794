import { formatDate, formatDateRange } from './dates';
import { setDisplayFormats } from './displayFormats';
import { localizeText, localizeValue } from './localizeText';
import { formatMoney, isDecimal } from './money';
import { parseAmount, parseAmountInput } from './parseAmount';
import { parseDate } from './parseDate';

afterEach(() => setDisplayFormats(null));

describe.each([
  ['comma_point', '1,234,567.50'],
  ['point_comma', '1.234.567,50'],
  ['space_comma', '1\u00a0234\u00a0567,50'],
  ['apostrophe_point', '1’234’567.50'],
] as const)('the number format %s', (numberFormat, text) => {
  beforeEach(() => setDisplayFormats({ numberFormat }));

  it('formats an amount', () => {
    expect(formatMoney('1234567.5', 'EUR')).toBe(`€${text}`);
  });

  it('parses its own output', () => {
    expect(parseAmount(text)).toBe('1234567.5');
  });
});

describe('a decimal comma', () => {
  beforeEach(() => setDisplayFormats({ numberFormat: 'point_comma' }));

  it.each([
    ['1.234', 2, '1234'],
    ['1,085', 6, '1.085'],
    ['12.5', 2, '12.5'],
    ['0.085', 6, '0.085'],
  ])('reads %s with %d decimals as %s', (text, maxDecimals, expected) => {
    expect(parseAmountInput(text, maxDecimals)).toBe(expected);
  });

  it('rejects an edited group', () => {
    expect(isDecimal(parseAmountInput('10.0000', 2))).toBe(false);
  });

  it('rejects a point that could be either separator', () => {
    expect(isDecimal(parseAmountInput('1.234', 3))).toBe(false);
  });
});

describe.each([
  ['day_month_name', '4 Mar 2026', '4 – 31 Mar 2026'],
  ['month_name_day', 'Mar 4, 2026', 'Mar 4 – 31, 2026'],
  ['day_month_slash', '04/03/2026', '04/03/2026 – 31/03/2026'],
  ['month_day_slash', '03/04/2026', '03/04/2026 – 03/31/2026'],
  ['day_month_point', '04.03.2026', '04.03.2026 – 31.03.2026'],
  ['iso', '2026-03-04', '2026-03-04 – 2026-03-31'],
] as const)('the date format %s', (dateFormat, dateText, rangeText) => {
  beforeEach(() => setDisplayFormats({ dateFormat }));

  it('formats a date', () => {
    expect(formatDate('2026-03-04')).toBe(dateText);
  });

  it('formats a range', () => {
    expect(formatDateRange({ from: '2026-03-04', to: '2026-03-31' })).toBe(rangeText);
  });

  it('parses its own output', () => {
    expect(parseDate(dateText)).toBe('2026-03-04');
  });
});

describe('typed dates with the day first', () => {
  beforeEach(() => setDisplayFormats({ dateFormat: 'day_month_slash' }));

  it.each(['4/3/26', '4/3'])('completes the year of %s', text => {
    expect(parseDate(text, new Date(2026, 5, 30))).toBe('2026-03-04');
  });

  it.each(['12/25/2026', '4/3/2'])('rejects %s', text => {
    expect(parseDate(text)).toBeNull();
  });
});

describe("the server's text", () => {
  beforeEach(() => setDisplayFormats({ dateFormat: 'day_month_point', numberFormat: 'point_comma' }));

  it.each([
    ['Only EUR -1,250.50 is open.', 'Only EUR -1.250,50 is open.'],
    ['Rent was $12,400, up 8.5%.', 'Rent was $12.400, up 8,5%.'],
    ['USD 40.00 on 4 Mar 2026', 'USD 40,00 on 04.03.2026'],
    ['1–31 Mar 2026', '01.03.2026 – 31.03.2026'],
    ['1 Jan – 15 Mar 2026', '01.01.2026 – 15.03.2026'],
  ])('converts "%s"', (text, expected) => {
    expect(localizeText(text)).toBe(expected);
  });

  it("converts a field's value without a currency", () => {
    expect(localizeValue('Total', '1,250.00')).toBe('1.250,00');
  });

  it.each([
    ['Code', '100.200'],
    ['Reference', '12,345'],
    ['Tax ID', '123.456'],
    ['Line 2 description', 'Deposit of $1,200 paid 4 Mar 2026'],
  ])('leaves the text of the field "%s" unchanged', (label, value) => {
    expect(localizeValue(label, value)).toBe(value);
  });

  it.each(['API 2.0', '1.10', 'INV 2026.01', 'Mar 2026', '31 Feb 2026'])('leaves "%s" unchanged', text => {
    expect(localizeText(text)).toBe(text);
  });
});
