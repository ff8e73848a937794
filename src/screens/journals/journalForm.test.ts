import { createJournalLine, DRAFT_ENTRY } from '../../../dev/server/booksFixtures';
import { ApiError } from '../../api/ApiError';
import {
  createBlankLine,
  findBalancingAmount,
  getDraftValues,
  mapErrorToForm,
  toLineInputs,
  type LineValues,
} from './journalForm';

const ENTERED_RATE = { currency: 'EUR', fxRate: '1.1000000000' };
const TABLE_RATE = { ...ENTERED_RATE, fxRateDate: '2026-03-13' };

function getSavedRates(debitOverrides: object, creditOverrides: object) {
  const lines = [
    createJournalLine('debit', '100', debitOverrides),
    createJournalLine('credit', '100', creditOverrides),
  ];
  return toLineInputs(getDraftValues({ ...DRAFT_ENTRY, lines })).map(line => [line.currency, line.fxRate]);
}

function mapFieldErrors(fieldErrors: Record<string, string>) {
  const values = getDraftValues(DRAFT_ENTRY);
  const error = new ApiError({ status: 422, code: 'invalid', message: 'Refused.', fieldErrors });
  return mapErrorToForm(error, { ...values, lines: [createBlankLine(), ...values.lines] });
}

describe('an edited draft', () => {
  it('keeps an entered rate', () => {
    expect(getSavedRates(ENTERED_RATE, ENTERED_RATE)).toEqual([
      ['EUR', '1.1'],
      ['EUR', '1.1'],
    ]);
  });

  it('leaves a table rate to be looked up again', () => {
    expect(getSavedRates(TABLE_RATE, ENTERED_RATE)).toEqual([
      ['EUR', undefined],
      ['EUR', '1.1'],
    ]);
  });

  it('keeps the currency of each line', () => {
    expect(getSavedRates(ENTERED_RATE, {})).toEqual([
      ['EUR', '1.1'],
      ['USD', undefined],
    ]);
  });
});

describe('mapErrorToForm', () => {
  it('counts the blank lines that the request left out', () => {
    expect(mapFieldErrors({ 'lines.1.jobId': 'Choose a job.' })).toMatchObject({
      message: 'Refused.',
      fieldErrors: { 'lines.2.jobId': 'Choose a job.' },
    });
  });

  it("marks the entry's rate for a line that uses it", () => {
    expect(mapFieldErrors({ 'lines.0.fxRate': 'No rate.' })).toMatchObject({ fieldErrors: { fxRate: 'No rate.' } });
  });
});

describe('findBalancingAmount', () => {
  function findForLastLine(...lines: Partial<LineValues>[]) {
    const values = { ...getDraftValues(DRAFT_ENTRY), lines: lines.map(line => ({ ...createBlankLine(), ...line })) };
    return findBalancingAmount(values, lines.length - 1);
  }

  it('credits what the debits exceed the credits by', () => {
    expect(findForLastLine({ debit: '180' }, { credit: '30.5' }, {})).toEqual({ side: 'credit', amount: '149.50' });
  });

  it('keeps an amount that was typed', () => {
    expect(findForLastLine({ debit: '180' }, { credit: '90' })).toBeUndefined();
  });

  it('proposes nothing across currencies', () => {
    expect(findForLastLine({ debit: '180', currency: 'EUR' }, {})).toBeUndefined();
  });
});
