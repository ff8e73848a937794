import type { ImportKind, Permission } from '../../api/generated/api.schemas';
import type { AreaRoutes } from '../../navigation/types';

export type ImportParams = {
  Imports: undefined;
  /** Without `entityId`, the flow starts on the entity in the switcher. */
  ImportFile: { kind: ImportKind; entityId?: string; bankAccountId?: string };
};

export const IMPORT_PERMISSIONS: Record<ImportKind, Permission> = {
  accounts: 'accounts.create',
  journals: 'journals.post',
  'bank-statement': 'reconciliations.edit',
  'fx-rates': 'currencies.edit',
  budgets: 'budgets.edit',
  'fixed-assets': 'fixed_assets.manage',
  customers: 'parties.create',
  vendors: 'parties.create',
  products: 'products.create',
  'opening-balances': 'journals.post',
  'open-invoices': 'invoices.post',
  'open-bills': 'bills.post',
};

const permissions = Object.values(IMPORT_PERMISSIONS);

export const importRoutes: AreaRoutes<ImportParams> = {
  Imports: { path: 'imports', title: 'Imports', permissions, load: () => import('./ImportsScreen') },
  ImportFile: {
    path: 'imports/:kind',
    title: 'Import a file',
    permissions,
    parent: 'Imports',
    hidesTabBar: true,
    load: () => import('./ImportFileScreen'),
  },
};
