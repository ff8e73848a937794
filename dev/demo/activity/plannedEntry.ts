import type { DemoMonth } from '../calendar';
import type { ClassCode, EntityProfile, ProductCode } from '../catalog';
import type { Random } from '../random';

/** Codes of the default chart of accounts. */
export const ACCOUNT_CODES = {
  operatingAccount: '1010',
  savingsAccount: '1020',
  accruedIncome: '1420',
  deposits: '1800',
  creditCard: '2100',
  accruedExpenses: '2300',
  loans: '2700',
  shareCapital: '3010',
  productSales: '4010',
  serviceRevenue: '4020',
  subscriptionRevenue: '4030',
  costOfGoodsSold: '5010',
  jobMaterials: '5020',
  subcontractors: '5030',
  freight: '5040',
  jobLabor: '5110',
  laborAbsorbed: '5190',
  salaries: '6010',
  payrollTaxes: '6020',
  benefits: '6030',
  training: '6040',
  rent: '6110',
  utilities: '6120',
  insurance: '6140',
  marketing: '6210',
  travel: '6310',
  meals: '6320',
  software: '6410',
  officeSupplies: '6420',
  telephone: '6430',
  professionalFees: '6510',
  bankFees: '6520',
  interestIncome: '7010',
  interestExpense: '8010',
  incomeTax: '8110',
} as const;

export type AccountName = keyof typeof ACCOUNT_CODES;

export interface LineDetails {
  memo?: string;
  customerCode?: string;
  jobCode?: string;
  productCode?: ProductCode;
  classCode?: ClassCode;
  quantity?: number;
}

export interface PlannedLine extends LineDetails {
  account: AccountName;
  /** Whole cents; a debit is positive. */
  cents: number;
}

/** A journal entry that names its records by code, so that it can be planned before they exist. */
export interface PlannedEntry {
  date: string;
  memo: string;
  /** The currency of every line, when it is not the entity's. */
  currency?: string;
  lines: PlannedLine[];
}

export interface MonthPlan {
  profile: EntityProfile;
  month: DemoMonth;
  random: Random;
}

export function createDebit(account: AccountName, amount: number, details: LineDetails = {}): PlannedLine {
  return { account, cents: Math.round(amount * 100), ...details };
}

export function createCredit(account: AccountName, amount: number, details: LineDetails = {}): PlannedLine {
  return { account, cents: -Math.round(amount * 100), ...details };
}

export function sumCents(lines: PlannedLine[]): number {
  return lines.reduce((total, line) => total + line.cents, 0);
}

/** Returns `lines` and one more on `account` that balances them. */
export function balanceLines(lines: PlannedLine[], account: AccountName, details: LineDetails = {}): PlannedLine[] {
  return [...lines, { account, cents: -sumCents(lines), ...details }];
}

export function getGrowthFactor({ profile, month }: MonthPlan): number {
  return (1 + profile.monthlyGrowth) ** month.index;
}
