import type { CustomReport, Permission, SearchKind, SearchResult } from '../../api/generated/api.schemas';
import type { IconName } from '../../components';
import { MENU } from '../../navigation/menu';
import type { RouteName, SectionName } from '../../navigation/types';
import { buildVisibleMenu, canOpenRoute, getEntryLinks, isMenuGroup } from '../../navigation/visibleMenu';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { joinFacts, matchesSearch } from '../../utils/text';
import { REPORT_CATALOG } from '../reports/reportCatalog';
import { describeCustomReport } from '../reports/useCustomReports';

const MAX_SCREEN_COUNT = 5;
const MAX_SUGGESTION_COUNT = 8;

export interface SearchItem {
  key: string;
  group: string;
  label: string;
  description?: string;
  icon: IconName;
  amount?: string;
  route: RouteName;
  params?: Record<string, string>;
}

interface ScreenLink {
  label: string;
  description?: string;
  icon: IconName;
  route: SectionName;
}

const CREATE_LINKS: ScreenLink[] = [
  { label: 'New invoice', icon: 'plus', route: 'NewInvoice' },
  { label: 'New bill', icon: 'plus', route: 'NewBill' },
  { label: 'New journal entry', icon: 'plus', route: 'NewJournalEntry' },
  { label: 'New spend request', icon: 'plus', route: 'NewSpendRequest' },
  { label: 'New time entry', icon: 'plus', route: 'NewTimeEntry' },
];

const KINDS: Record<SearchKind, { group: string; icon: IconName; route: RouteName; idParam?: string }> = {
  customer: { group: 'Customers', icon: 'account-multiple-outline', route: 'Party' },
  vendor: { group: 'Vendors', icon: 'store-outline', route: 'Party' },
  account: { group: 'Accounts', icon: 'file-tree-outline', route: 'AccountLedger', idParam: 'accountId' },
  bank_account: { group: 'Bank accounts', icon: 'bank-outline', route: 'BankAccount' },
  job: { group: 'Jobs', icon: 'briefcase-outline', route: 'Job' },
  project: { group: 'Projects', icon: 'folder-outline', route: 'Project' },
  fixed_asset: { group: 'Fixed assets', icon: 'truck-outline', route: 'FixedAsset' },
  product: { group: 'Products', icon: 'package-variant-closed', route: 'Product' },
  invoice: { group: 'Invoices', icon: 'file-document-outline', route: 'Invoice' },
  bill: { group: 'Bills', icon: 'clipboard-text-outline', route: 'Bill' },
  purchase_order: { group: 'Purchase orders', icon: 'cart-outline', route: 'PurchaseOrder' },
  payment: { group: 'Payments', icon: 'cash-multiple', route: 'Payment' },
  spend_request: { group: 'Spend requests', icon: 'receipt-text-outline', route: 'SpendRequest' },
  journal_entry: { group: 'Journal entries', icon: 'notebook-outline', route: 'JournalEntry' },
};

function listScreenLinks(permissions: readonly Permission[]): ScreenLink[] {
  const menuLinks = buildVisibleMenu(MENU, permissions).entries.flatMap(entry =>
    getEntryLinks(entry).map(link => ({
      ...link,
      description: joinFacts([isMenuGroup(entry) && entry.label, link.description]),
    })),
  );
  const links = [...menuLinks, ...REPORT_CATALOG.flatMap(group => group.reports), ...CREATE_LINKS];
  return links.filter(link => canOpenRoute(link.route, permissions));
}

function toScreenItem({ label, description, icon, route }: ScreenLink, group: string): SearchItem {
  return { key: route, group, label, description, icon, route };
}

/** The screens that the member can open, those that match by name first. Without a text, some shortcuts. */
export function searchScreens(text: string, permissions: readonly Permission[]): SearchItem[] {
  if (text === '') {
    const selectLinks = (links: ScreenLink[], group: string) =>
      links.filter(link => canOpenRoute(link.route, permissions)).map(link => toScreenItem(link, group));
    const reports = selectLinks(REPORT_CATALOG[0].reports, 'Reports');
    return [...selectLinks(CREATE_LINKS, 'Create'), ...reports].slice(0, MAX_SUGGESTION_COUNT);
  }
  const links = listScreenLinks(permissions);
  const matches = [
    ...links.filter(link => matchesSearch(link.label, text)),
    ...links.filter(link => matchesSearch(`${link.label} ${link.description ?? ''}`, text)),
  ];
  return matches
    .filter((link, index) => matches.findIndex(other => other.route === link.route) === index)
    .slice(0, MAX_SCREEN_COUNT)
    .map(link => toScreenItem(link, 'Screens'));
}

export function searchCustomReports(text: string, reports: readonly CustomReport[]): SearchItem[] {
  const matches = reports.filter(report => text !== '' && matchesSearch(report.name, text));
  return matches.slice(0, MAX_SCREEN_COUNT).map(report => ({
    key: report.id,
    group: 'Saved reports',
    label: report.name,
    description: describeCustomReport(report),
    icon: 'file-chart-outline',
    route: 'CustomReport',
    params: { id: report.id },
  }));
}

export function toRecordItem(result: SearchResult, entityName: string | undefined): SearchItem {
  const { idParam = 'id', ...kind } = KINDS[result.kind];
  return {
    ...kind,
    key: result.id,
    label: result.title,
    description: joinFacts([result.detail, result.date && formatDate(result.date), entityName]),
    amount: result.amount ? formatMoney(result.amount, result.currency) : undefined,
    params: { [idParam]: result.id },
  };
}
