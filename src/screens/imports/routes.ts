import type { ImportKind } from '../../api/generated/api.schemas';
import type { AreaRoutes } from '../../navigation/types';

export type ImportParams = {
  Imports: undefined;
  /** Without `entityId`, the flow starts on the entity in the switcher. */
  ImportFile: { kind: ImportKind; entityId?: string; bankAccountId?: string };
};

/** The permissions of all import kinds. */
const permissions = [
  'accounts.create',
  'journals.post',
  'reconciliations.edit',
  'currencies.edit',
  'budgets.edit',
  'parties.create',
  'invoices.post',
  'bills.post',
] as const;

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
