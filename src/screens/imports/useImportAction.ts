import type { ImportKind } from '../../api/generated/api.schemas';
import type { AppBarAction } from '../../components';
import { useHasPermission } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IMPORT_PERMISSIONS } from './routes';

/** The action that opens the import flow for `kind`, or false for a member who may not import it. */
export function useImportAction(kind: ImportKind, label: string, entityId?: string): AppBarAction | false {
  const navigation = useAppNavigation();
  const canImport = useHasPermission(IMPORT_PERMISSIONS[kind]);
  const onPress = () => navigation.navigate('ImportFile', { kind, entityId });
  return canImport && { label, icon: 'file-import-outline', needsConnection: true, onPress };
}
