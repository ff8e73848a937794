import { getDateInMonth } from '../calendar';
import {
  type AccountName,
  balanceLines,
  createCredit,
  createDebit,
  type MonthPlan,
  type PlannedEntry,
  type PlannedLine,
  sumCents,
} from './plannedEntry';

const SHARE_CAPITAL = 400_000;
const SAVINGS = 150_000;
const RENT_DEPOSIT = 22_500;
const LOAN = { principal: 180_000, monthlyRepayment: 3_000, monthlyInterestRate: 0.0055 };
const SAVINGS_QUARTERLY_INTEREST_RATE = 0.008;

export function planOpening({ profile, month }: MonthPlan): PlannedEntry {
  const lines = [
    createCredit('shareCapital', SHARE_CAPITAL * profile.scale),
    createCredit('loans', LOAN.principal * profile.scale, { memo: `${profile.bankName} term loan` }),
    createDebit('savingsAccount', SAVINGS * profile.scale),
    createDebit('deposits', RENT_DEPOSIT * profile.scale, { memo: 'Kestrel Properties' }),
  ];
  return {
    date: getDateInMonth(month, 1),
    memo: 'Share capital and term loan',
    lines: balanceLines(lines, 'operatingAccount'),
  };
}

function clearAccount(account: AccountName, entries: PlannedEntry[], memo?: string): PlannedLine {
  const lines = entries.flatMap(entry => entry.lines).filter(line => line.account === account);
  return { account, cents: -sumCents(lines), memo };
}

function planFinancing({ profile, month }: MonthPlan): PlannedEntry[] {
  const principal = (LOAN.principal - LOAN.monthlyRepayment * (month.index - 1)) * profile.scale;
  const loanLines = [
    createDebit('loans', LOAN.monthlyRepayment * profile.scale),
    createDebit('interestExpense', principal * LOAN.monthlyInterestRate),
  ];
  const repayment = {
    date: getDateInMonth(month, 28),
    memo: `${profile.bankName} loan repayment, ${month.name}`,
    lines: balanceLines(loanLines, 'operatingAccount'),
  };
  const interestLine = createCredit('interestIncome', SAVINGS * profile.scale * SAVINGS_QUARTERLY_INTEREST_RATE);
  const interest = {
    date: getDateInMonth(month, 31),
    memo: 'Quarterly savings interest',
    lines: balanceLines([interestLine], 'savingsAccount'),
  };
  const isQuarterEnd = month.start.getMonth() % 3 === 2;
  return isQuarterEnd ? [repayment, interest] : [repayment];
}

/** Collects and pays what `previousEntries`, the last month's sales and overhead, left open, and services the loan. */
export function planTreasury(plan: MonthPlan, previousEntries: PlannedEntry[]): PlannedEntry[] {
  const receipts = previousEntries
    .map(entry => clearAccount('accruedIncome', [entry], entry.memo))
    .filter(line => line.cents !== 0);
  const payments = [
    clearAccount('accruedExpenses', previousEntries, 'Suppliers'),
    clearAccount('creditCard', previousEntries, 'Card statement'),
  ];
  return [
    {
      date: getDateInMonth(plan.month, 6),
      memo: 'Customer receipts',
      lines: balanceLines(receipts, 'operatingAccount'),
    },
    { date: getDateInMonth(plan.month, 8), memo: 'Payment run', lines: balanceLines(payments, 'operatingAccount') },
    ...planFinancing(plan),
  ];
}
