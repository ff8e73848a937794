import type { ImportKind, Permission } from '../../api/generated/api.schemas';
import type { AppBarAction } from '../../components';
import { useHasPermission } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const IMPORT_PERMISSIONS: Record<ImportKind, Permission> = {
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

/** The action that opens the import flow for `kind`, or false for a member who may not import it. */
export function useImportAction(kind: ImportKind, label: string, entityId?: string): AppBarAction | false {
  const navigation = useAppNavigation();
  const canImport = useHasPermission(IMPORT_PERMISSIONS[kind]);
  const onPress = () => navigation.navigate('ImportFile', { kind, entityId });
  return canImport && { label, icon: 'file-import-outline', needsConnection: true, onPress };
}
