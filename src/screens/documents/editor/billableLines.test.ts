import type { BillableItem } from '../../../api/generated/api.schemas';
import { setDisplayFormats } from '../../../utils/displayFormats';
import { createBillableLines } from './billableLines';

const TERMS = { account: { value: 'account-4020', label: 'Service revenue' }, hourlyRate: '90', isBaseCurrency: true };
const ITEM = {
  date: '2026-03-02',
  memberName: 'Noor Haddad',
  description: 'Ladder hire',
  job: { id: 'job-1', name: 'Lakeside' },
};
const TIME: BillableItem = { ...ITEM, id: 'time-1', hours: '2.5' };
const EXPENSE: BillableItem = { ...ITEM, id: 'expense-1', amount: '40.00' };

afterEach(() => setDisplayFormats(null));

describe('createBillableLines', () => {
  it("adds up everyone's hours on a job", () => {
    const colleagueTime = { ...TIME, id: 'time-2', hours: '4', memberName: 'Sam Okafor' };
    expect(createBillableLines([TIME, colleagueTime], TERMS)).toMatchObject([
      { qty: '6.5', unitPrice: '90', billableItemIds: ['time-1', 'time-2'] },
    ]);
  });

  it('describes time without its person', () => {
    expect(createBillableLines([TIME], TERMS)).toMatchObject([{ description: 'Time on Lakeside, 2 Mar 2026' }]);
  });

  it("ignores the user's date format", () => {
    setDisplayFormats({ dateFormat: 'month_day_slash' });
    const lines = createBillableLines([TIME, { ...TIME, id: 'time-2', date: '2026-03-05' }], TERMS);
    expect(lines).toMatchObject([{ description: 'Time on Lakeside, 2 – 5 Mar 2026' }]);
  });

  it('charges an expense at cost', () => {
    expect(createBillableLines([EXPENSE], TERMS)).toMatchObject([{ qty: '1', unitPrice: '40.00' }]);
  });

  it("leaves an expense's price empty on a foreign invoice", () => {
    expect(createBillableLines([EXPENSE], { ...TERMS, isBaseCurrency: false })).toMatchObject([{ unitPrice: '' }]);
  });
});
