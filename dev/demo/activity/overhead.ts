import { getDateInMonth } from '../calendar';
import {
  type AccountName,
  balanceLines,
  createDebit,
  getGrowthFactor,
  type MonthPlan,
  type PlannedEntry,
} from './plannedEntry';

interface RecurringCost {
  memo: string;
  day: number;
  paidFrom: AccountName;
  /** The parent company's amounts in the first month. */
  amounts: Partial<Record<AccountName, number>>;
  /** The fraction by which the amounts vary between months. A cost without it is fixed. */
  spread?: number;
  /** Calendar months, 1 to 12, for a cost that is not monthly. */
  months?: number[];
}

const RECURRING_COSTS: RecurringCost[] = [
  { memo: 'Kestrel Properties rent', day: 1, paidFrom: 'operatingAccount', amounts: { rent: 7_500, insurance: 1_250 } },
  {
    memo: 'Utilities, telephone and bank fees',
    day: 7,
    paidFrom: 'operatingAccount',
    amounts: { utilities: 1_150, telephone: 520, bankFees: 140 },
    spread: 0.15,
  },
  {
    memo: 'Company card spending',
    day: 19,
    paidFrom: 'creditCard',
    amounts: { marketing: 3_400, travel: 2_300, meals: 640, software: 1_450, officeSupplies: 380 },
    spread: 0.3,
  },
  {
    memo: 'Payroll',
    day: 25,
    paidFrom: 'operatingAccount',
    amounts: { salaries: 41_000, payrollTaxes: 3_500, benefits: 4_100 },
    spread: 0.02,
  },
  {
    memo: 'Ashby & Rowe audit',
    day: 14,
    paidFrom: 'operatingAccount',
    amounts: { professionalFees: 14_500 },
    months: [3],
  },
  {
    memo: 'Lighting trade show',
    day: 9,
    paidFrom: 'operatingAccount',
    amounts: { marketing: 11_000 },
    months: [5, 11],
  },
  { memo: 'Installer certification', day: 16, paidFrom: 'operatingAccount', amounts: { training: 4_200 }, months: [9] },
  {
    memo: 'Income tax installment',
    day: 15,
    paidFrom: 'operatingAccount',
    amounts: { incomeTax: 12_000 },
    months: [3, 6, 9, 12],
  },
];

function planRecurringCost(plan: MonthPlan, cost: RecurringCost): PlannedEntry {
  const { profile, month, random } = plan;
  // Overhead grows more slowly than sales.
  const growthFactor = Math.sqrt(getGrowthFactor(plan));
  const lines = Object.entries(cost.amounts).map(([account, parentAmount]) => {
    const amount = parentAmount * profile.scale;
    return createDebit(
      account as AccountName,
      cost.spread ? random.varyValue(amount * growthFactor, cost.spread) : amount,
    );
  });
  return {
    date: getDateInMonth(month, cost.day),
    memo: `${cost.memo}, ${month.name}`,
    lines: balanceLines(lines, cost.paidFrom),
  };
}

/** The parent pays a design studio in euros, and the subsidiaries pay for software in dollars. */
function planForeignCost({ profile, month, random }: MonthPlan): PlannedEntry {
  const date = getDateInMonth(month, 5);
  if (profile.baseCurrency === 'USD') {
    const fee = createDebit('professionalFees', random.nextInteger(14, 26) * 100);
    const memo = `Studio Lichtwerk design, ${month.name}`;
    return { date, memo, currency: 'EUR', lines: balanceLines([fee], 'operatingAccount') };
  }
  const memo = `Cirrus Software licenses, ${month.name}`;
  return { date, memo, currency: 'USD', lines: balanceLines([createDebit('software', 890)], 'operatingAccount') };
}

export function planOverhead(plan: MonthPlan): PlannedEntry[] {
  const calendarMonth = plan.month.start.getMonth() + 1;
  const costs = RECURRING_COSTS.filter(cost => cost.months?.includes(calendarMonth) ?? true);
  return [...costs.map(cost => planRecurringCost(plan, cost)), planForeignCost(plan)];
}
