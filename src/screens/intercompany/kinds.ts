import type { IntercompanyKind, SearchPickerOptionsParams } from '../../api/generated/api.schemas';
import type { IconName, Option } from '../../components';

export interface SideDefinition {
  /** What the entity is in the transaction. */
  role: string;
  accountLabel: string;
  accountFilter: SearchPickerOptionsParams;
  /** The account that the server uses when none is chosen. Without one, the account is required. */
  defaultAccount?: string;
}

interface KindDefinition {
  label: string;
  description: string;
  icon: IconName;
  from: SideDefinition;
  to: SideDefinition;
}

const PAYING_ACCOUNT = { accountLabel: 'Paid from', accountFilter: { accountSubtype: 'cash' } } as const;
const RECEIVING_ACCOUNT = { accountLabel: 'Paid into', accountFilter: { accountSubtype: 'cash' } } as const;
const COST_ACCOUNT = { accountLabel: 'Cost was booked to', accountFilter: { accountType: 'expense' } } as const;
const CHARGED_ACCOUNT = {
  accountLabel: 'Expense account',
  accountFilter: { accountType: 'expense' },
  defaultAccount: 'Intercompany expenses',
} as const;

export const INTERCOMPANY_KINDS: Record<IntercompanyKind, KindDefinition> = {
  loan: {
    label: 'Loan',
    description: 'One entity lends money to another',
    icon: 'bank-transfer-out',
    from: { role: 'Lender', ...PAYING_ACCOUNT },
    to: { role: 'Borrower', ...RECEIVING_ACCOUNT },
  },
  recharge: {
    label: 'Recharge',
    description: 'A cost is passed on to the entity that it was for',
    icon: 'arrow-right',
    from: { role: 'Charged by', ...COST_ACCOUNT },
    to: { role: 'Charged to', ...CHARGED_ACCOUNT },
  },
  sale: {
    label: 'Sale',
    description: 'Goods, services, fees or interest',
    icon: 'tag-outline',
    from: {
      role: 'Seller',
      accountLabel: 'Income account',
      accountFilter: { accountType: 'income' },
      defaultAccount: 'Intercompany income',
    },
    to: { role: 'Buyer', ...CHARGED_ACCOUNT },
  },
  shared_cost: {
    label: 'Shared cost',
    description: 'One cost is split among several entities',
    icon: 'call-split',
    from: { role: 'Paid by', ...COST_ACCOUNT },
    to: { role: 'Shared with', ...CHARGED_ACCOUNT },
  },
  settlement: {
    label: 'Settlement',
    description: 'One entity pays what it owes another',
    icon: 'cash-check',
    from: { role: 'Payer', ...PAYING_ACCOUNT },
    to: { role: 'Payee', ...RECEIVING_ACCOUNT },
  },
  correction: {
    label: 'Correction',
    description: 'Matches a line that had no other side',
    icon: 'link-variant',
    from: { role: 'Recorded by', ...COST_ACCOUNT },
    to: { role: 'Matched with', ...CHARGED_ACCOUNT },
  },
};

export const KIND_OPTIONS: Option[] = Object.entries(INTERCOMPANY_KINDS).map(
  ([value, { label, description, icon }]) => ({
    value,
    label,
    description,
    icon,
  }),
);

/** A correction starts from the matching view. */
export const NEW_KIND_OPTIONS = KIND_OPTIONS.filter(option => option.value !== 'correction');
