import { createBudget } from '../../../../dev/server/handlers/budgets';
import { planPaste } from './planPaste';

function pasteText(text: string, monthIndex = 0) {
  const plan = planPaste(createBudget(), { rowIndex: 0, monthIndex }, text);
  return 'error' in plan ? plan.error : plan.updates.map(cell => [cell.row.account.code, cell.monthIndex, cell.value]);
}

it('lays a block over the rows and months from the focused cell', () => {
  expect(pasteText('1,200.50\t$30\r\n\t(5)\r\n', 2)).toEqual([
    ['4010', 2, '1200.5'],
    ['4010', 3, '30'],
    ['6310', 2, ''],
    ['6310', 3, '-5'],
  ]);
});

it("reads the accounting format's dash as zero", () => {
  expect(pasteText(' $ - ')).toEqual([['4010', 0, '0']]);
});

it('refuses a block that extends past the last month', () => {
  expect(pasteText('1\t2', 11)).toBe('Nothing was pasted. From this cell there is room for 2 rows and 1 month.');
});

it.each(['Travel', '1.250'])('refuses a block that contains %s', text => {
  expect(pasteText(`100\t${text}`)).toBe(`Nothing was pasted. “${text}” is not a clear amount like 1250.00.`);
});
