import { createSpendRequestFixture, MEALS_ACCOUNT, SPEND_OPTIONS } from '../../../../dev/server/spendFixtures';
import {
  calculateTotal,
  createBlankLine,
  createBlankValues,
  getRequestValues,
  requestSchema,
  toRequestBody,
} from './requestForm';

const EXPENSE = { ...createBlankValues('expense', '2026-03-14', 'USD'), vendorName: 'City Taxi' };

it('rounds each mileage line half up before adding', () => {
  const line = { ...createBlankLine('mileage'), quantity: '41' };
  expect(calculateTotal({ ...EXPENSE, lines: [line, line] }, SPEND_OPTIONS)).toBe('59.46');
});

it('rejects decimals that the currency lacks', () => {
  const values = { ...EXPENSE, currency: 'JPY', lines: [{ ...createBlankLine(), amount: '1200.5' }] };
  expect(requestSchema.safeParse(values).error?.issues).toMatchObject([{ path: ['lines', 0, 'amount'] }]);
});

it('needs a description only when there is no vendor', () => {
  const values = { ...EXPENSE, vendorName: ' ', lines: [{ ...createBlankLine(), amount: '10' }] };
  expect(requestSchema.safeParse(values).error?.issues).toMatchObject([{ path: ['description'] }]);
});

it('defaults to the first card that can pay in the currency', () => {
  const paymentAccounts = [
    { id: 'euro-card', name: 'Euro card', foreignCurrency: 'EUR' },
    ...SPEND_OPTIONS.paymentAccounts,
  ];
  expect(toRequestBody(EXPENSE, 'entity-1', { ...SPEND_OPTIONS, paymentAccounts }).paymentAccountId).toBe(
    'account-card',
  );
});

it("keeps a split request's dimensions through an edit", () => {
  const lines = [
    { account: MEALS_ACCOUNT, amount: '200.00', job: { id: 'job-1', name: 'Lakeside' } },
    { account: MEALS_ACCOUNT, amount: '100.00', class: { id: 'class-1', name: 'Sales' } },
  ];
  expect(toRequestBody(getRequestValues(createSpendRequestFixture({ lines })), 'entity-1').lines).toEqual([
    { accountId: 'account-meals', amount: '200.00', jobId: 'job-1' },
    { accountId: 'account-meals', amount: '100.00', classId: 'class-1' },
  ]);
});
