import Big from 'big.js';
import { sortItems, type Column } from './columns';

it('sorts amounts by value rather than as text', () => {
  const column: Column<string> = { key: 'total', title: 'Total', render: String, getSortValue: amount => Big(amount) };
  expect(sortItems(['9', '-20', '100'], [column], { key: 'total', direction: 'desc' })).toEqual(['100', '9', '-20']);
});
