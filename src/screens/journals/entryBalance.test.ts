import { assessBalance, sumLines } from './entryBalance';

describe('assessBalance', () => {
  it('adds decimals exactly', () => {
    const lines = [
      { debit: '0.10', credit: '' },
      { debit: '0.20', credit: '' },
      { debit: '', credit: '0.30' },
    ];
    expect(assessBalance(sumLines(lines, 'USD'), 'USD')).toEqual({ isPostable: true });
  });

  it('allows a difference of 0.01 with a Rounding line', () => {
    expect(assessBalance({ debit: '100.00', credit: '99.99', currency: 'USD' }, 'USD')).toEqual({
      isPostable: true,
      message: 'Posting adds a Rounding line of 0.01.',
    });
  });

  it('refuses a difference of 0.02', () => {
    expect(assessBalance({ debit: '100.00', credit: '99.98', currency: 'USD' }, 'USD').isPostable).toBe(false);
  });

  it('names the currency of a foreign difference', () => {
    const { message } = assessBalance({ debit: '1500', credit: '500', currency: 'JPY' }, 'USD');
    expect(message).toBe('Out of balance by JPY 1,000');
  });

  it('refuses an entry without amounts', () => {
    expect(assessBalance({ debit: '0', credit: '0', currency: 'USD' }, 'USD')).toEqual({ isPostable: false });
  });
});
