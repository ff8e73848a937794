import { getListProductMovementsQueryKey, listProductMovements, useGetProduct } from '../../../api/generated/inventory';
import { ListScreen, TotalBar, useListQuery } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { formatMoney } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';
import { formatQuantity } from '../inventoryDisplay';
import { useMovementTable } from './useMovementTable';

export default function ProductMovementsScreen({ route }: RouteProps<'ProductMovements'>) {
  const { orgId } = useOrganization();
  const { id } = route.params;
  const product = useGetProduct(orgId, id).data;
  const query = useListQuery({
    queryKey: getListProductMovementsQueryKey(orgId, id),
    fetchPage: (cursor, signal) => listProductMovements(orgId, id, { cursor }, undefined, signal),
  });
  return (
    <ListScreen
      {...useMovementTable(product)}
      title="Movements"
      subtitle={product?.name ?? 'Product'}
      query={query}
      footer={
        product && (
          <TotalBar
            label="On hand"
            value={joinFacts([
              formatQuantity(product.onHand, product.unit),
              formatMoney(product.value, product.currency),
            ])}
          />
        )
      }
      empty={{
        icon: 'swap-vertical',
        tone: 'neutral',
        title: 'No movements yet',
        message: 'Receipts, sales, transfers and counts appear here.',
      }}
    />
  );
}
