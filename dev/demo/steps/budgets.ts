import { format, subDays } from 'date-fns';
import type { Budget, BudgetCellChange, BudgetChanges, BudgetRow } from '../../../src/api/generated/api.schemas';
import { type DemoContext, forEachEntity } from '../context';
import { listSpendSamples, type SpendSample } from '../spendSamples';

const ROUNDING_STEP = 50;
const PRIOR_YEAR_FACTOR = 1.02;
const CURRENT_YEAR_FACTOR = 1.08;
/** The least monthly budget of an account that sample requests charge. */
const MIN_SAMPLE_BUDGET = 500;
/** The share of a month's budget that is used once its sample requests are in. */
const USUAL_USED_SHARE = 0.7;
const NEAR_USED_SHARE = 0.95;

function roundUp(amount: number): number {
  return Math.ceil(amount / ROUNDING_STEP) * ROUNDING_STEP;
}

function formatMonthKey(date: Date): string {
  return format(date, 'yyyy-MM');
}

/** Leaves room for the month's sample requests, which load after the budgets. */
function fitSamples(plannedAmount: number, actual: number, samples: SpendSample[]): number {
  const usedAmount = samples.reduce((sum, sample) => sum + Number(sample.amount), actual);
  if (samples.some(sample => sample.isNearBudget)) {
    return roundUp(usedAmount / NEAR_USED_SHARE);
  }
  return samples.length > 0 ? Math.max(plannedAmount, roundUp(usedAmount / USUAL_USED_SHARE)) : plannedAmount;
}

/** From the account's first month with actuals to its last. */
function calculateMonthlyAverage(accountId: string, budgets: Budget[]): number {
  const cells = budgets.flatMap(budget => budget.rows.find(row => row.account.id === accountId)?.cells ?? []);
  const actuals = cells.map(cell => Number(cell.actual));
  const firstIndex = actuals.findIndex(actual => actual !== 0);
  const monthCount = actuals.map(actual => actual !== 0).lastIndexOf(true) - firstIndex + 1;
  return actuals.reduce((sum, actual) => sum + actual, 0) / monthCount;
}

function planRow(context: DemoContext, samples: SpendSample[], budget: Budget, row: BudgetRow, monthlyAmount: number) {
  const accountSamples = samples.filter(sample => sample.accountCode === row.account.code);
  const plannedAmount = roundUp(accountSamples.length > 0 ? Math.max(monthlyAmount, MIN_SAMPLE_BUDGET) : monthlyAmount);
  if (plannedAmount === 0) {
    return [];
  }
  return budget.months.map((month, index): BudgetCellChange => {
    const isInMonth = (sample: SpendSample) => formatMonthKey(subDays(context.today, sample.daysAgo)) === month;
    const amount = fitSamples(plannedAmount, Number(row.cells[index].actual), accountSamples.filter(isInMonth));
    return { accountId: row.account.id, month, amount: String(amount) };
  });
}

export const loadBudgets = forEachEntity(async (context, entity) => {
  const { api } = context.members.accountant;
  const samples = listSpendSamples(context.entities.indexOf(entity));
  const current = await api.get<Budget>('/budgets', { entity: entity.id });
  const prior = await api.get<Budget>('/budgets', { entity: entity.id, year: current.year - 1 });
  // The group's forecast runs past the end of a fiscal year that does not start in January.
  const next = await api.get<Budget>('/budgets', { entity: entity.id, year: current.year + 1 });
  for (const [budget, factor] of [
    [prior, PRIOR_YEAR_FACTOR],
    [current, CURRENT_YEAR_FACTOR],
    [next, CURRENT_YEAR_FACTOR],
  ] as const) {
    const cells = budget.rows.flatMap(row =>
      planRow(context, samples, budget, row, factor * calculateMonthlyAverage(row.account.id, [prior, current])),
    );
    await api.patch<Budget, BudgetChanges>('/budgets', { entityId: entity.id, year: budget.year, cells });
  }
});
