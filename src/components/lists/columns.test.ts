import Big from 'big.js';
import { sortItems, getCellStyle, type Column } from './columns';
import { fitFigureColumns } from './figureColumns';

it('sorts amounts by value rather than as text', () => {
  const column: Column<string> = { key: 'total', title: 'Total', render: String, getSortValue: amount => Big(amount) };
  expect(sortItems(['9', '-20', '100'], [column], { key: 'total', direction: 'desc' })).toEqual(['100', '9', '-20']);
});

describe('fitFigureColumns', () => {
  const column: Column<string> = { key: 'total', title: 'Total', slot: 'amount', width: 100, render: total => total };

  it('widens a column for its longest figure', () => {
    const [fitted] = fitFigureColumns([column], ['5.00', '987,654,321,098.00']);
    expect(getCellStyle(fitted).width).toBeGreaterThan(130);
  });

  it('keeps the width of a column whose figures fit', () => {
    const [fitted] = fitFigureColumns([column], ['5.00']);
    expect(getCellStyle(fitted).width).toBe(100);
  });
});
