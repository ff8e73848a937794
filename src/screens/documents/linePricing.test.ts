import { calculateLineAmount } from './linePricing';

describe('calculateLineAmount', () => {
  it('rounds half a cent up', () => {
    expect(calculateLineAmount({ qty: '1.5', unitPrice: '0.99', discountPercent: '' }, 'USD')).toBe('1.49');
  });

  it('takes the discount off before rounding', () => {
    expect(calculateLineAmount({ qty: '3', unitPrice: '333', discountPercent: '12.5' }, 'JPY')).toBe('874');
  });

  it('has no result for a half-typed price', () => {
    expect(calculateLineAmount({ qty: '1', unitPrice: '1,2,', discountPercent: '' }, 'USD')).toBeUndefined();
  });
});
