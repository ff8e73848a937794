import { AccountSubtype, type AccountType } from '../api/generated/api.schemas';

export const ACCOUNT_TYPES: Record<AccountType, { label: string; pluralLabel: string }> = {
  asset: { label: 'Asset', pluralLabel: 'Assets' },
  liability: { label: 'Liability', pluralLabel: 'Liabilities' },
  equity: { label: 'Equity', pluralLabel: 'Equity' },
  income: { label: 'Income', pluralLabel: 'Income' },
  expense: { label: 'Expense', pluralLabel: 'Expenses' },
};

export const ACCOUNT_SUBTYPES: Record<AccountSubtype, { label: string; type: AccountType }> = {
  cash: { label: 'Cash and bank', type: 'asset' },
  receivable: { label: 'Receivables', type: 'asset' },
  inventory: { label: 'Inventory', type: 'asset' },
  other_current_asset: { label: 'Other current assets', type: 'asset' },
  fixed_asset: { label: 'Fixed assets', type: 'asset' },
  accumulated_depreciation: { label: 'Accumulated depreciation', type: 'asset' },
  investment: { label: 'Investments', type: 'asset' },
  other_asset: { label: 'Other assets', type: 'asset' },
  payable: { label: 'Payables', type: 'liability' },
  credit_card: { label: 'Credit cards', type: 'liability' },
  tax: { label: 'Taxes payable', type: 'liability' },
  other_current_liability: { label: 'Other current liabilities', type: 'liability' },
  loan: { label: 'Loans', type: 'liability' },
  other_liability: { label: 'Other liabilities', type: 'liability' },
  capital: { label: 'Capital', type: 'equity' },
  retained_earnings: { label: 'Retained earnings', type: 'equity' },
  other_equity: { label: 'Other equity', type: 'equity' },
  revenue: { label: 'Revenue', type: 'income' },
  other_income: { label: 'Other income', type: 'income' },
  cost_of_sales: { label: 'Cost of sales', type: 'expense' },
  direct_labor: { label: 'Direct labor', type: 'expense' },
  operating_expense: { label: 'Operating expenses', type: 'expense' },
  depreciation: { label: 'Depreciation', type: 'expense' },
  other_expense: { label: 'Other expenses', type: 'expense' },
};

/** The subtypes of `type`, or of every type, for a select field. */
export function listSubtypeOptions(type?: AccountType) {
  return Object.values(AccountSubtype)
    .map(value => ({ value, ...ACCOUNT_SUBTYPES[value] }))
    .filter(subtype => type === undefined || subtype.type === type)
    .map(({ value, label, type: ownType }) => ({ value, label, description: ACCOUNT_TYPES[ownType].label }));
}
