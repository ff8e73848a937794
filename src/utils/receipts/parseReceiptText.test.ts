import { parseReceiptText } from './parseReceiptText';

const NOW = new Date('2026-06-30T12:00:00Z');
const TOKENS = [
  ...['TOTAL', 'Subtotal', 'Tax', 'Cash', 'Change', 'Summe', 'Date', 'Feb', 'Sept.', '$', '€', 'É', '😀', '\u0000'],
  ...['\n', '\n', ' ', ' ', '.', ',', '/', '-', ':', '(', '%'],
  ...['0', '00', '1', '02', '12', '29', '31', '99', '2026', '12.50', '1.234,56', '9'.repeat(25)],
];

/** Receipts of 60 tokens each, from a Lehmer generator with a fixed seed. */
function generateTexts(textCount: number): string[] {
  let state = 4217;
  const chooseToken = () => {
    state = (state * 48_271) % 2_147_483_647;
    return TOKENS[state % TOKENS.length];
  };
  return Array.from({ length: textCount }, () => Array.from({ length: 60 }, chooseToken).join(''));
}

const suggestions = generateTexts(3_000).map(text => parseReceiptText(text, {}, NOW));

it('suggests only positive totals with two decimals for random text', () => {
  const totals = suggestions.flatMap(({ total }) => total ?? []);
  expect(totals.length).toBeGreaterThan(0);
  expect(totals.filter(total => !/^\d+\.\d\d$/.test(total) || Number(total) === 0)).toEqual([]);
});

it('suggests only real past dates for random text', () => {
  const dates = suggestions.flatMap(({ date }) => date ?? []);
  expect(dates.length).toBeGreaterThan(0);
  expect(dates.filter(date => new Date(date).toISOString().slice(0, 10) !== date || date > '2026-07-01')).toEqual([]);
});
