import type { Budget, BudgetRow } from '../../../src/api/generated/api.schemas';
import { US_ENTITY } from '../fixtures';
import type { InMemoryServer } from '../InMemoryServer';

const MONTHS = Array.from({ length: 12 }, (_, index) => `2026-${String(index + 1).padStart(2, '0')}`);

/** Only January has figures. */
function createRow(code: string, name: string, januaryCell: BudgetRow['cells'][number]): BudgetRow {
  return {
    account: { id: `account-${code}`, code, name },
    accountType: code.startsWith('4') ? 'income' : 'expense',
    cells: MONTHS.map((_, index) => (index === 0 ? januaryCell : { amount: null, actual: '0.00', committed: '0.00' })),
  };
}

/** A budget for 2026 with a sales account and a travel account, whose January has `travelAmount`. */
export function createBudget(travelAmount: string | null = '1000.00'): Budget {
  return {
    id: 'budget-2026',
    entityId: US_ENTITY.id,
    year: 2026,
    currency: 'USD',
    months: MONTHS,
    rows: [
      createRow('4010', 'Product sales', { amount: null, actual: '0.00', committed: '0.00' }),
      createRow('6310', 'Travel', { amount: travelAmount, actual: '400.00', committed: '250.00' }),
    ],
    allowedActions: ['edit'],
  };
}

export function registerBudgetHandlers(server: InMemoryServer, budget: Budget = createBudget()): void {
  server.on('GET /orgs/:orgId/budgets', () => budget);
  server.on('PATCH /orgs/:orgId/budgets', () => budget);
}
