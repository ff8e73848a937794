import { searchScreens } from './searchItems';

it('lists a screen that matches by name before one that matches by description', () => {
  const labels = searchScreens('customers', ['parties.view', 'invoices.view']).map(item => item.label);
  expect(labels.slice(0, 2)).toEqual(['Customers', 'Collections']);
});

it('leaves out a screen that the member cannot open', () => {
  expect(searchScreens('balance sheet', ['spend.create'])).toEqual([]);
});
