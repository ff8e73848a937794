import { useSearchPickerOptions } from '../../api/generated/pickers';
import { toRecordOption } from '../../components/records';
import { useOrganization } from '../../hooks/useOrganization';

const MAX_WAREHOUSE_COUNT = 200;

/** The active warehouses of an entity, or of `consolidated`, as options by name. Undefined until they are loaded. */
export function useWarehouseOptions(entity: string, isEnabled = true) {
  const params = { entity, limit: MAX_WAREHOUSE_COUNT };
  const query = useSearchPickerOptions(useOrganization().orgId, 'warehouses', params, {
    query: { enabled: isEnabled },
  });
  return query.data?.items.map(toRecordOption);
}
