import type { ImportKind, ImportKindDescription } from '../../api/generated/api.schemas';
import type { IconName } from '../../components';
import type { SectionName } from '../../navigation/types';
import { formatCount } from '../../utils/text';

interface KindPresentation {
  icon: IconName;
  /** The screen that lists the imported records. */
  listRoute: SectionName;
  /** What the user should know before importing. */
  effect: string;
}

/** What only the app knows about each kind. Titles and columns come from the server. */
export const KIND_PRESENTATIONS: Record<ImportKind, KindPresentation> = {
  accounts: {
    icon: 'file-tree-outline',
    listRoute: 'Accounts',
    effect: 'You can edit or deactivate the accounts afterwards.',
  },
  journals: {
    icon: 'notebook-outline',
    listRoute: 'Journals',
    effect: "The entries are posted at once. A posted entry can be voided, but it can't be edited or deleted.",
  },
  'bank-statement': {
    icon: 'bank-outline',
    listRoute: 'BankAccounts',
    effect: 'The lines are added for matching, and nothing is posted. You can undo the import until a line is matched.',
  },
  budgets: {
    icon: 'target',
    listRoute: 'Budgets',
    effect: "The file's amounts replace those of the same account and month. All other amounts stay.",
  },
  'fixed-assets': {
    icon: 'truck-outline',
    listRoute: 'FixedAssets',
    effect: 'Cost and accumulated depreciation are posted at once, against Opening balance equity.',
  },
  customers: {
    icon: 'account-multiple-outline',
    listRoute: 'Customers',
    effect: 'You can edit or archive the customers afterwards.',
  },
  vendors: {
    icon: 'store-outline',
    listRoute: 'Vendors',
    effect: 'You can edit or archive the vendors afterwards.',
  },
  products: {
    icon: 'package-variant-closed',
    listRoute: 'Products',
    effect: 'Opening stock is posted at once, against Opening balance equity. You can edit the products afterwards.',
  },
  'opening-balances': {
    icon: 'scale-balance',
    listRoute: 'Journals',
    effect: 'One entry is posted at once, against Opening balance equity. To correct it, void it and import again.',
  },
  'open-invoices': {
    icon: 'file-document-outline',
    listRoute: 'Invoices',
    effect: 'The invoices are posted at once, against Opening balance equity. Nothing is sent to customers.',
  },
  'open-bills': {
    icon: 'clipboard-text-outline',
    listRoute: 'Bills',
    effect: 'The bills are posted at once, against Opening balance equity, and are ready to pay.',
  },
  'fx-rates': {
    icon: 'swap-horizontal',
    listRoute: 'Currencies',
    effect: 'The rates apply to every entity. A rate that was entered by hand still overrides them.',
  },
};

/** The kinds that move a company's books in, in the order in which their records depend on one another. */
export const MIGRATION_KINDS: readonly ImportKind[] = [
  'accounts',
  'customers',
  'vendors',
  'opening-balances',
  'open-invoices',
  'open-bills',
  'products',
  'fixed-assets',
];

/** "1,359 entries" */
export function formatRecordCount(count: number, kind: ImportKindDescription): string {
  return formatCount(count, kind.recordName, kind.pluralRecordName);
}
