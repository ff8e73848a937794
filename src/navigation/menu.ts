import type { Permission } from '../api/generated/api.schemas';
import type { IconName } from '../components';
import { useInboxCount } from '../screens/approvals/inbox/useInboxSummary';
import { useDraftCount } from '../screens/drafts/useDrafts';
import { useUnreadCount } from '../screens/notifications/useUnreadCount';
import type { SectionName } from './types';

/** The bottom tabs in order. A member sees the first five that lead to a screen which they can open. */
export const TABS = [
  { id: 'home', label: 'Home', icon: 'view-dashboard-outline' },
  { id: 'approvals', label: 'Approvals', icon: 'check-decagram-outline' },
  { id: 'spend', label: 'Spend', icon: 'receipt-text-outline' },
  { id: 'books', label: 'Books', icon: 'book-open-outline' },
  { id: 'reports', label: 'Reports', icon: 'chart-box-outline' },
  { id: 'time', label: 'Time', icon: 'clock-outline' },
] as const satisfies readonly { id: string; label: string; icon: IconName }[];

export type TabId = (typeof TABS)[number]['id'];

export interface MenuLink {
  label: string;
  icon: IconName;
  route: SectionName;
  /** A second line for the Books hub. */
  description?: string;
  /** Defaults to the group's tab. A tab opens its first link, except that Books opens the hub. */
  tab?: TabId;
  /** Hides the link from members with this permission, who have another screen in its position. */
  hiddenWith?: Permission;
  /** A hook that returns the number on the link's badge, and on its tab's. */
  useBadgeCount?: () => number | undefined;
}

export interface MenuGroup {
  label: string;
  icon: IconName;
  tab?: TabId;
  links: MenuLink[];
}

export type MenuEntry = MenuLink | MenuGroup;

/** The sidebar, in order. A link needs its route's permissions, and a group without a visible link is hidden. */
// prettier-ignore
export const MENU: MenuEntry[] = [
  // Command center (tab: 'home') and Approvals (tab: 'approvals') are single links, and go first.
  { label: 'Command center', icon: 'view-dashboard-outline', route: 'CommandCenter', tab: 'home' },
  { label: 'Home', icon: 'home-outline', route: 'EmployeeHome', tab: 'home', hiddenWith: 'reports.view' },
  { label: 'Approvals', icon: 'check-decagram-outline', route: 'Approvals', tab: 'approvals', useBadgeCount: useInboxCount },

  { label: 'Spend', icon: 'receipt-text-outline', tab: 'spend', links: [
    { label: 'Requests', icon: 'receipt-text-outline', route: 'Spend' },
    { label: 'Reimbursements', icon: 'cash-refund', route: 'Reimbursements' },
    { label: 'Spend analysis', icon: 'chart-bar', route: 'SpendReport' },
    { label: 'Time to approve', icon: 'timer-sand', route: 'ApprovalTimes' },
    { label: 'Exceptions', icon: 'flag-outline', route: 'SpendExceptions' },
    { label: 'Rates and caps', icon: 'tune-variant', route: 'SpendSettings' },
    { label: 'Unsent drafts', icon: 'cloud-upload-outline', route: 'UnsentDrafts', useBadgeCount: useDraftCount },
  ] },

  { label: 'Sales', icon: 'file-document-outline', tab: 'books', links: [
    { label: 'Invoices', icon: 'file-document-outline', route: 'Invoices', description: 'Invoices and credit notes' },
    { label: 'Payments received', icon: 'cash-plus', route: 'CustomerPayments', description: 'Payments, refunds and write-offs' },
    { label: 'Receivables aging', icon: 'clock-alert-outline', route: 'ReceivablesAging', description: 'Who owes you, and for how long' },
    { label: 'Customers', icon: 'account-multiple-outline', route: 'Customers', description: 'Balances and statements' },
    { label: 'Collections', icon: 'bell-ring-outline', route: 'Collections', description: 'Overdue customers and reminders' },
    { label: 'Recurring invoices', icon: 'repeat', route: 'RecurringInvoices', description: 'Drafts made on schedule' },
  ] },

  { label: 'Purchases', icon: 'cart-outline', tab: 'books', links: [
    { label: 'Bills', icon: 'clipboard-text-outline', route: 'Bills', description: 'Bills and vendor credits' },
    { label: 'Payments made', icon: 'cash-minus', route: 'VendorPayments', description: 'Pay one bill or many at once' },
    { label: 'Payables aging', icon: 'clock-alert-outline', route: 'PayablesAging', description: 'Whom you owe, and for how long' },
    { label: 'Vendors', icon: 'store-outline', route: 'Vendors', description: 'Vendors and contractors' },
    { label: 'Obligations', icon: 'calendar-clock-outline', route: 'Obligations', description: 'What is due within 30 days' },
    { label: '1099 readiness', icon: 'account-hard-hat-outline', route: 'Form1099', description: 'Contractor payments and tax IDs' },
    { label: 'Recurring bills', icon: 'repeat', route: 'RecurringBills', description: 'Drafts made on schedule' },
  ] },

  { label: 'Banking', icon: 'bank-outline', tab: 'books', links: [
    { label: 'Bank accounts', icon: 'bank-outline', route: 'BankAccounts', description: 'Statements, matching and reconciliation' },
    { label: 'Bank rules', icon: 'lightbulb-on-outline', route: 'BankRules', description: 'Categories for recurring bank lines' },
  ] },

  { label: 'Inventory', icon: 'package-variant-closed', tab: 'books', links: [
    { label: 'Products and stock', icon: 'package-variant-closed', route: 'Products', description: 'What you sell, and how much is on hand' },
    { label: 'Purchase orders', icon: 'truck-delivery-outline', route: 'PurchaseOrders', description: 'Order, receive and match to bills' },
    { label: 'Stock activity', icon: 'swap-vertical', route: 'StockOperations', description: 'Receipts, transfers, counts and job issues' },
    { label: 'Warehouses', icon: 'warehouse', route: 'Warehouses', description: 'Where stock is kept' },
  ] },

  { label: 'Jobs and time', icon: 'briefcase-outline', tab: 'books', links: [
    { label: 'Jobs', icon: 'briefcase-outline', route: 'Jobs', description: 'Budgets, costs and margins' },
    { label: 'Projects', icon: 'folder-outline', route: 'Projects', description: 'Groups of jobs' },
    { label: 'Classes', icon: 'shape-outline', route: 'Classes', description: 'Business activities' },
    { label: 'Timesheet', icon: 'clock-outline', route: 'Timesheet', description: 'Hours by week', tab: 'time' },
    { label: 'Time entries', icon: 'format-list-bulleted', route: 'TimeEntries', description: 'Search and filter time', tab: 'time' },
    { label: 'Cost rates', icon: 'account-cash-outline', route: 'CostRates', description: 'What an hour of each person costs' },
  ] },

  { label: 'Books', icon: 'book-open-outline', tab: 'books', links: [
    { label: 'Chart of accounts', icon: 'file-tree-outline', route: 'Accounts', description: 'Balances and ledgers' },
    { label: 'Journals', icon: 'notebook-outline', route: 'Journals', description: 'Drafts and posted entries' },
    { label: 'Recurring journals', icon: 'repeat', route: 'RecurringJournals', description: 'Drafts and accruals made on schedule' },
    { label: 'Periods', icon: 'calendar-lock-outline', route: 'Periods', description: 'Close and reopen months' },
    { label: 'Currencies', icon: 'swap-horizontal', route: 'Currencies', description: 'Exchange rates and their history' },
    { label: 'Revaluation', icon: 'sync', route: 'Revaluation', description: 'Foreign balances at the closing rate' },
    { label: 'Fixed assets', icon: 'truck-outline', route: 'FixedAssets', description: 'The register, schedules and disposals' },
    { label: 'Depreciation', icon: 'trending-down', route: 'DepreciationRuns', description: 'Preview and post each month' },
    { label: 'Tax codes', icon: 'percent-outline', route: 'TaxCodes', description: 'VAT and sales tax rates' },
    { label: 'Budgets', icon: 'target', route: 'Budgets', description: 'Monthly plans against actuals' },
    { label: 'Imports', icon: 'file-import-outline', route: 'Imports', description: 'Bring in balances, entries and contacts from a file' },
  ] },

  { label: 'Group', icon: 'sitemap-outline', tab: 'books', links: [
    { label: 'Intercompany', icon: 'compare-horizontal', route: 'Intercompany', description: 'Loans, recharges, sales and shared costs' },
    { label: 'Who owes whom', icon: 'table-pivot', route: 'IntercompanyBalances', description: 'Balances between the entities' },
    { label: 'Matching', icon: 'link-variant', route: 'IntercompanyMatching', description: 'Lines that have no other side' },
    { label: 'Worksheet', icon: 'table-large', route: 'ConsolidationWorksheet', description: 'From each entity to the consolidation' },
    { label: 'Adjustments', icon: 'tune', route: 'ConsolidationAdjustments', description: 'Entries for the consolidation only' },
    { label: 'Account mapping', icon: 'file-tree-outline', route: 'AccountMapping', description: 'Which accounts consolidate together' },
  ] },

  { label: 'Reports', icon: 'chart-box-outline', tab: 'reports', links: [
    { label: 'All reports', icon: 'chart-box-outline', route: 'ReportsHome' },
    { label: 'Insights', icon: 'lightbulb-on-outline', route: 'Insights' },
    { label: 'Profitability', icon: 'chart-waterfall', route: 'Profitability' },
    { label: 'Profit & Loss', icon: 'chart-line', route: 'ProfitAndLoss' },
    { label: 'Balance Sheet', icon: 'scale-balance', route: 'BalanceSheet' },
    { label: 'Cash Flow', icon: 'cash-multiple', route: 'CashFlow' },
    { label: 'Trial Balance', icon: 'table', route: 'TrialBalance' },
    { label: 'Budget against actual', icon: 'target', route: 'BudgetVariance' },
    { label: 'Forecast', icon: 'trending-up', route: 'Forecast' },
    { label: 'Cash projection', icon: 'chart-timeline-variant', route: 'CashProjection' },
    { label: 'Custom reports', icon: 'file-chart-outline', route: 'CustomReports' },
  ] },

  { label: 'Close center', icon: 'calendar-check-outline', route: 'CloseCenter', tab: 'books', description: 'Checks, tasks and the close package' },

  { label: 'Admin', icon: 'shield-account-outline', links: [
    { label: 'Entities', icon: 'domain', route: 'Entities' },
    { label: 'Members and roles', icon: 'account-group-outline', route: 'Members' },
    { label: 'Approval policies', icon: 'source-branch', route: 'ApprovalPolicies' },
    { label: 'Access review', icon: 'clipboard-check-outline', route: 'AccessReview' },
    { label: 'Conflicting duties', icon: 'scale-unbalanced', route: 'DutyConflicts' },
    { label: 'Audit trail', icon: 'history', route: 'AuditTrail' },
    { label: 'Changed since close', icon: 'calendar-lock-outline', route: 'ChangedSinceClose' },
  ] },

  { label: 'Notifications', icon: 'bell-outline', route: 'Notifications', useBadgeCount: useUnreadCount },
  { label: 'Settings', icon: 'cog-outline', route: 'Settings' },
];
