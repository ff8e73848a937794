import { getProduct } from '../../../api/generated/inventory';
import { showErrorToast, type Option } from '../../../components';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';

/** Returns a function that loads a chosen product, for its defaults. It gives nothing to a member who cannot see them. */
export function useProductLookup() {
  const { orgId } = useOrganization();
  const canView = useHasPermission('inventory.view');
  return async (option: Option | null) =>
    (option && canView && (await getProduct(orgId, option.value).catch(showErrorToast))) || undefined;
}
