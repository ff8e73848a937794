import type { IconName } from '../../components';
import type { SectionName } from '../../navigation/types';

export interface ReportLink {
  label: string;
  description: string;
  icon: IconName;
  route: SectionName;
}

export interface ReportGroup {
  title: string;
  icon: IconName;
  reports: ReportLink[];
}

// prettier-ignore
export const FINANCIAL_STATEMENTS: ReportGroup = { title: 'Financial statements', icon: 'finance', reports: [
  { label: 'Profit & Loss', description: 'Income, expenses and net income', icon: 'chart-line', route: 'ProfitAndLoss' },
  { label: 'Balance Sheet', description: 'Assets, liabilities and equity', icon: 'scale-balance', route: 'BalanceSheet' },
  { label: 'Cash Flow', description: 'Where cash came from and went', icon: 'cash-multiple', route: 'CashFlow' },
  { label: 'Trial Balance', description: "Every account's debit or credit", icon: 'table', route: 'TrialBalance' },
] };

/** The Reports home, in order. A report needs its route's permissions, and a group without one is hidden. */
// prettier-ignore
export const REPORT_CATALOG: ReportGroup[] = [
  FINANCIAL_STATEMENTS,

  { title: 'Analysis', icon: 'lightbulb-on-outline', reports: [
    { label: 'Insights', description: 'What changed against last month or the budget', icon: 'lightbulb-on-outline', route: 'Insights' },
    { label: 'Profitability', description: 'Who and what makes money, and why that changed', icon: 'chart-waterfall', route: 'Profitability' },
    { label: 'Custom reports', description: 'Your own rows, columns and formulas', icon: 'file-chart-outline', route: 'CustomReports' },
    { label: 'Budget against actual', description: 'Variances for a month and the year to date', icon: 'target', route: 'BudgetVariance' },
    { label: 'Forecast', description: 'Actuals so far, plus the remaining budget', icon: 'trending-up', route: 'Forecast' },
    { label: 'Overhead pools', description: 'How shared costs are spread', icon: 'call-split', route: 'OverheadPools' },
  ] },

  { title: 'Receivables, payables and tax', icon: 'cash-multiple', reports: [
    { label: 'Receivables aging', description: 'Who owes you, and for how long', icon: 'clock-alert-outline', route: 'ReceivablesAging' },
    { label: 'Payables aging', description: 'Whom you owe, and for how long', icon: 'calendar-clock-outline', route: 'PayablesAging' },
    { label: 'Tax summary', description: 'Tax on sales and purchases, by code', icon: 'percent-outline', route: 'TaxSummary' },
  ] },

  { title: 'Spend', icon: 'receipt-text-outline', reports: [
    { label: 'Spend analysis', description: 'By account, vendor, member or job', icon: 'chart-bar', route: 'SpendReport' },
    { label: 'Time to approve', description: "Each approver's median and slowest", icon: 'timer-sand', route: 'ApprovalTimes' },
    { label: 'Spend exceptions', description: 'Flags, escalations and delegations', icon: 'flag-outline', route: 'SpendExceptions' },
    { label: 'Budgets', description: 'Budget, actual, committed and remaining', icon: 'target', route: 'Budgets' },
  ] },

  { title: 'Inventory', icon: 'package-variant-closed', reports: [
    { label: 'Inventory valuation', description: 'Stock at FIFO cost on any date', icon: 'package-variant-closed', route: 'InventoryValuation' },
    { label: 'Stock movements', description: 'What came in and went out', icon: 'swap-vertical', route: 'StockMovements' },
    { label: 'Cost of goods sold', description: 'What was sold, at its FIFO cost', icon: 'tag-outline', route: 'CostOfGoodsSold' },
    { label: 'Received, not invoiced', description: 'Goods that still wait for a bill', icon: 'truck-delivery-outline', route: 'UnbilledReceipts' },
    { label: 'Items to reorder', description: 'At or below their reorder point', icon: 'cart-outline', route: 'ReorderList' },
  ] },

  { title: 'Cash and payees', icon: 'wallet-outline', reports: [
    { label: 'Cash projection', description: 'The next 13 weeks, from open items', icon: 'chart-timeline-variant', route: 'CashProjection' },
    { label: 'Upcoming obligations', description: 'What is due within 30 days', icon: 'calendar-clock-outline', route: 'Obligations' },
    { label: '1099 readiness', description: 'Contractor payments and tax IDs', icon: 'account-hard-hat-outline', route: 'Form1099' },
  ] },

  { title: 'Group and currencies', icon: 'sitemap-outline', reports: [
    { label: 'Consolidation worksheet', description: 'Entities, eliminations and adjustments', icon: 'table-large', route: 'ConsolidationWorksheet' },
    { label: 'Who owes whom', description: 'Balances between the entities', icon: 'table-pivot', route: 'IntercompanyBalances' },
    { label: 'Exchange gains and losses', description: 'Realized and unrealized, entry by entry', icon: 'swap-horizontal', route: 'ExchangeGains' },
  ] },

  { title: 'Fixed assets', icon: 'truck-outline', reports: [
    { label: 'Fixed asset roll-forward', description: 'Additions, depreciation and disposals, against the ledger', icon: 'table', route: 'FixedAssetRollForward' },
    { label: 'Fixed asset register', description: "Each asset's book value at a date", icon: 'truck-outline', route: 'FixedAssetRegister' },
  ] },

  { title: 'Ledger', icon: 'book-open-outline', reports: [
    { label: 'Account ledgers', description: "Each account's lines and running balance", icon: 'book-open-variant-outline', route: 'Accounts' },
    { label: 'Journal', description: 'Every entry, by date', icon: 'notebook-outline', route: 'Journals' },
  ] },
];
