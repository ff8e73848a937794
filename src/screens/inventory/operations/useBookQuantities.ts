import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useGetInventoryValuation } from '../../../api/generated/inventory';
import type { Option } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { isIsoDate } from '../../../utils/dates';

/**
 * Returns a function that gives a product's quantity in the form's `warehouse` on its `date`, or undefined while
 * that is not known.
 */
export function useBookQuantities(entityId: string) {
  const [date, warehouse] = useWatch<{ date: string; warehouse: Option | null }, ['date', 'warehouse']>({
    name: ['date', 'warehouse'],
  });
  const params = { entity: entityId, to: date, warehouseId: warehouse?.value };
  const enabled = isIsoDate(date) && warehouse !== null;
  const rows = useGetInventoryValuation(useOrganization().orgId, params, { query: { enabled } }).data?.rows;
  return useMemo(() => {
    const quantities = new Map(rows?.map(row => [row.key, row.values.quantity]));
    return (productId: string | undefined) =>
      enabled && rows && productId ? quantities.get(productId) ?? '0' : undefined;
  }, [enabled, rows]);
}
