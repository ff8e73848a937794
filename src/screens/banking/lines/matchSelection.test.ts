import { BANK_LINE, OPEN_INVOICE } from '../../../../dev/server/bankingFixtures';
import type { MatchRecord } from '../../../api/generated/api.schemas';
import { assessMatch, toggleRecord } from './matchSelection';

const ENTRY: MatchRecord = { ...OPEN_INVOICE, id: 'journal-line-1', kind: 'ledger', amount: '520.00' };

function assessRecord(record: MatchRecord, fee = '') {
  return assessMatch(BANK_LINE, { records: [record], otherLines: [], fee });
}

it('refuses posted entries of another total', () => {
  expect(assessRecord(ENTRY)).toMatchObject({ canMatch: false, difference: '-20' });
});

it('says what stays open of a partly paid invoice', () => {
  expect(assessRecord({ ...OPEN_INVOICE, amount: '800.00' }).message).toMatch(/300\.00 stays open/);
});

it('says that an overpayment becomes a credit', () => {
  expect(assessRecord({ ...OPEN_INVOICE, amount: '450.00' }).message).toMatch(/50\.00 is overpaid/);
});

it('counts the bank fee toward the invoice', () => {
  expect(assessRecord({ ...OPEN_INVOICE, amount: '515.00' }, '15').message).toBe('The amounts agree.');
});

it('starts over when a record of another kind is chosen', () => {
  expect(toggleRecord({ records: [OPEN_INVOICE], otherLines: [], fee: '' }, ENTRY).records).toEqual([ENTRY]);
});
