import { getDateInMonth } from '../calendar';
import { type CustomerProfile, type JobProfile, PRODUCTS } from '../catalog';
import {
  balanceLines,
  createCredit,
  createDebit,
  getGrowthFactor,
  type LineDetails,
  type MonthPlan,
  type PlannedEntry,
} from './plannedEntry';

/** Orders by calendar month: a spring season, an August lull and a rush before the year's end. */
const SEASONAL_FACTORS = [0.9, 0.92, 1.04, 1.08, 1.06, 1.02, 0.93, 0.82, 1.05, 1.12, 1.14, 0.98];
const PRICE_RISE = { firstMonthIndex: 9, factor: 1.04 };
const MONTHLY_COST_INFLATION = 0.002;

function listActiveCustomers({ profile, month }: MonthPlan): CustomerProfile[] {
  return profile.customers.filter(
    ({ firstMonthIndex = 0, lastMonthIndex = Infinity }) =>
      month.index >= firstMonthIndex && month.index <= lastMonthIndex,
  );
}

function roundToCents(amount: number): number {
  return Math.round(amount * 100) / 100;
}

function planOrder(plan: MonthPlan, customer: CustomerProfile, day: number): PlannedEntry {
  const { month, random } = plan;
  const listValue = customer.monthlyOrders * getGrowthFactor(plan) * SEASONAL_FACTORS[month.start.getMonth()];
  const priceFactor = (month.index >= PRICE_RISE.firstMonthIndex ? PRICE_RISE.factor : 1) * (1 - customer.discount);
  const costFactor = 1 + MONTHLY_COST_INFLATION * month.index;
  const dimensions: LineDetails = { customerCode: customer.code, classCode: 'EQP' };

  const products = PRODUCTS.filter(product => customer.productCodes.includes(product.code));
  const items = products.map(({ code, name, unitPrice, unitCost }) => {
    const quantity = Math.ceil(random.varyValue(listValue / products.length, 0.25) / unitPrice);
    const details = { ...dimensions, productCode: code, memo: name };
    return {
      sale: createCredit('productSales', quantity * roundToCents(unitPrice * priceFactor), { ...details, quantity }),
      cost: createDebit('costOfGoodsSold', quantity * roundToCents(unitCost * costFactor), details),
    };
  });
  const freightAmount = random.varyValue(listValue * customer.freightShare, 0.2);
  const freight = createDebit('freight', freightAmount, { ...dimensions, memo: 'Harbor Freightways' });
  const saleLines = items.map(item => item.sale);
  const costLines = [...items.map(item => item.cost), freight];
  return {
    date: getDateInMonth(month, day),
    memo: `${customer.name}, ${month.name} order`,
    lines: [...balanceLines(saleLines, 'accruedIncome'), ...balanceLines(costLines, 'accruedExpenses')],
  };
}

const CREW_HOURLY_COST = 52;

function planJobProgress({ month, random }: MonthPlan, job: JobProfile): PlannedEntry {
  const revenue = Math.round(random.varyValue(job.contractValue / job.monthCount, 0.12) / 50) * 50;
  const cost = revenue * job.costShare;
  const details: LineDetails = { customerCode: job.customerCode, jobCode: job.code, classCode: 'INS' };
  const laborHours = Math.round((cost * 0.3) / CREW_HOURLY_COST);
  const purchases = [
    createDebit('jobMaterials', random.varyValue(cost * 0.45, 0.1), details),
    createDebit('subcontractors', Math.round(random.varyValue(cost * 0.25, 0.1)), details),
  ];
  return {
    date: getDateInMonth(month, random.nextInteger(4, 24)),
    memo: `${job.name}, stage ${month.index - job.firstMonthIndex + 1} of ${job.monthCount}`,
    lines: [
      ...balanceLines([createCredit('serviceRevenue', revenue, details)], 'accruedIncome'),
      ...balanceLines(purchases, 'accruedExpenses'),
      ...balanceLines(
        [createDebit('jobLabor', laborHours * CREW_HOURLY_COST, { ...details, quantity: laborHours })],
        'laborAbsorbed',
      ),
    ],
  };
}

function planCarePlans(plan: MonthPlan): PlannedEntry {
  const lines = listActiveCustomers(plan).flatMap(({ code, name, carePlanFee }) => {
    const details: LineDetails = { customerCode: code, classCode: 'MNT', memo: name };
    return carePlanFee
      ? [
          createCredit('subscriptionRevenue', carePlanFee, details),
          createDebit('subcontractors', Math.round(plan.random.varyValue(carePlanFee * 0.3, 0.3)), details),
        ]
      : [];
  });
  return {
    date: getDateInMonth(plan.month, 1),
    memo: `Maintenance plans, ${plan.month.name}`,
    lines: balanceLines(lines, 'operatingAccount'),
  };
}

export function planSales(plan: MonthPlan): PlannedEntry[] {
  const { profile, month, random } = plan;
  const activeJobs = profile.jobs.filter(
    job => month.index >= job.firstMonthIndex && month.index < job.firstMonthIndex + job.monthCount,
  );
  return [
    planCarePlans(plan),
    // Each customer orders at its own time of the month, so that month-to-date figures compare like with like.
    ...listActiveCustomers(plan).map(customer =>
      planOrder(plan, customer, 1 + profile.customers.indexOf(customer) * 4 + random.nextInteger(0, 2)),
    ),
    ...activeJobs.map(job => planJobProgress(plan, job)),
  ];
}
