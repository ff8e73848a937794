import type { AuditEvent, RecordType } from '../../api/generated/api.schemas';
import type { RouteParams } from '../../navigation/routes';
import type { RouteName } from '../../navigation/types';

export type RecordLink = { [Name in RouteName]: { name: Name; params: RouteParams[Name] } }[RouteName];

/** The screen that shows each type of record. An event of any other type has no link. */
const RECORD_LINKS: Partial<Record<RecordType, (id: string, event: AuditEvent) => RecordLink>> = {
  account: accountId => ({ name: 'AccountLedger', params: { accountId } }),
  bank_account: id => ({ name: 'BankAccount', params: { id } }),
  bank_rule: () => ({ name: 'BankRules', params: undefined }),
  reconciliation: id => ({ name: 'Reconciliation', params: { id } }),
  fx_rate: () => ({ name: 'Currencies', params: undefined }),
  revaluation: (_, { entityId }) => ({ name: 'Revaluation', params: { entityId: entityId ?? undefined } }),
  intercompany_transaction: id => ({ name: 'IntercompanyTransaction', params: { id } }),
  consolidation_adjustment: id => ({ name: 'ConsolidationAdjustment', params: { id } }),
  journal_entry: id => ({ name: 'JournalEntry', params: { id } }),
  insight_settings: () => ({ name: 'Insights', params: undefined }),
  overhead_pool: () => ({ name: 'OverheadPools', params: undefined }),
  invoice: id => ({ name: 'Invoice', params: { id } }),
  invoice_details: entityId => ({ name: 'InvoiceDetails', params: { entityId } }),
  bill: id => ({ name: 'Bill', params: { id } }),
  product: id => ({ name: 'Product', params: { id } }),
  warehouse: () => ({ name: 'Warehouses', params: undefined }),
  stock_operation: id => ({ name: 'StockOperation', params: { id } }),
  purchase_order: id => ({ name: 'PurchaseOrder', params: { id } }),
  match_tolerance: () => ({ name: 'PurchaseOrders', params: undefined }),
  job: id => ({ name: 'Job', params: { id } }),
  project: id => ({ name: 'Project', params: { id } }),
  class: () => ({ name: 'Classes', params: undefined }),
  time_entry: id => ({ name: 'TimeEntry', params: { id } }),
  cost_rate: () => ({ name: 'CostRates', params: undefined }),
  customer_payment: id => ({ name: 'Payment', params: { id } }),
  vendor_payment: id => ({ name: 'Payment', params: { id } }),
  tax_code: () => ({ name: 'TaxCodes', params: undefined }),
  party: id => ({ name: 'Party', params: { id } }),
  reminder: () => ({ name: 'Reminders', params: undefined }),
  filing_threshold: () => ({ name: 'Form1099', params: undefined }),
  recurring_invoice: () => ({ name: 'RecurringInvoices', params: undefined }),
  recurring_bill: () => ({ name: 'RecurringBills', params: undefined }),
  recurring_journal: () => ({ name: 'RecurringJournals', params: undefined }),
  close_task: () => ({ name: 'CloseCenter', params: undefined }),
  ledger: () => ({ name: 'CloseCenter', params: undefined }),
  period: () => ({ name: 'Periods', params: undefined }),
  entity: entityId => ({ name: 'EditEntity', params: { entityId } }),
  member: userId => ({ name: 'Member', params: { userId } }),
  spend_request: id => ({ name: 'SpendRequest', params: { id } }),
  reimbursement_batch: id => ({ name: 'ReimbursementBatch', params: { id } }),
  allowance_rate: (_, { entityId }) => ({ name: 'SpendSettings', params: { entityId: entityId ?? undefined } }),
  category_cap: (_, { entityId }) => ({ name: 'SpendSettings', params: { entityId: entityId ?? undefined } }),
  approval_policy: id => ({ name: 'EditApprovalPolicy', params: { id } }),
  budget: (_, { entityId, recordName }) => ({
    name: 'Budgets',
    params: { entityId: entityId ?? undefined, year: recordName?.slice(0, 4) },
  }),
  fixed_asset: id => ({ name: 'FixedAsset', params: { id } }),
  depreciation_run: () => ({ name: 'DepreciationRuns', params: undefined }),
  delegation: () => ({ name: 'Delegations', params: undefined }),
  role: id => ({ name: 'Role', params: { id } }),
};

export function findRecordLink(event: AuditEvent): RecordLink | undefined {
  const isRemoved = event.action === 'delete' || event.action === 'leave';
  return isRemoved ? undefined : RECORD_LINKS[event.entityType]?.(event.recordId, event);
}
