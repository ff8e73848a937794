import { useQueryClient } from '@tanstack/react-query';
import Big from 'big.js';
import type { ProductOverview } from '../../../api/generated/api.schemas';
import { useGetProduct, useListProductMovements } from '../../../api/generated/inventory';
import { invalidateAllQueries } from '../../../api/queryClient';
import {
  Banner,
  Card,
  CardGrid,
  DataTable,
  DetailScreen,
  EmptyState,
  ListSkeleton,
  QueryBoundary,
  Section,
  type Action,
} from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { joinFacts } from '../../../utils/text';
import { formatQuantity } from '../inventoryDisplay';
import { useOperationActions } from '../operations/useOperationActions';
import {
  CostLayersSection,
  MonthlyMovementCard,
  ProductDetailsCard,
  ProductTiles,
  WarehouseStockSection,
} from './ProductCards';
import { useMovementTable } from './useMovementTable';

const RECENT_MOVEMENT_COUNT = 8;

function ReorderBanner({ product, orderAction }: { product: ProductOverview; orderAction: Action | false }) {
  const { active, onHand, onOrder, reorderPoint, unit } = product;
  if (!active || !reorderPoint || Big(onHand).plus(onOrder).gt(reorderPoint)) {
    return null;
  }
  const message = `Stock on hand and on order is at or below the reorder point of ${formatQuantity(
    reorderPoint,
    unit,
  )}.`;
  return <Banner isInset tone="warning" message={message} action={orderAction || undefined} />;
}

function RecentMovements({ product, openingAction }: { product: ProductOverview; openingAction: Action | false }) {
  const navigation = useAppNavigation();
  const query = useListProductMovements(useOrganization().orgId, product.id, { limit: RECENT_MOVEMENT_COUNT });
  const table = useMovementTable(product);
  const openAll = () => navigation.push('ProductMovements', { id: product.id });
  return (
    <Section
      title="Latest movements"
      icon="swap-vertical"
      action={Boolean(query.data?.nextCursor) && { label: 'See all', onPress: openAll }}
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />} isCompact>
        {({ items }) =>
          items.length > 0 ? (
            <DataTable {...table} items={items} />
          ) : (
            <Card>
              <EmptyState
                isCompact
                icon="package-variant"
                title="No stock yet"
                message="Receive it on a purchase order, or enter what you already hold."
                action={openingAction}
              />
            </Card>
          )
        }
      </QueryBoundary>
    </Section>
  );
}

export default function ProductScreen({ route, navigation }: RouteProps<'Product'>) {
  const queryClient = useQueryClient();
  const { id } = route.params;
  const query = useGetProduct(useOrganization().orgId, id);
  const entityId = query.data?.entityId;
  const { name: entityName } = useEntityScope(entityId);
  const { transfer, jobIssue, opening } = useOperationActions({ entityId, productId: id });
  const orderAction: Action | false = useCanOpenRoute()('NewPurchaseOrder') && {
    label: 'Order more',
    icon: 'cart-outline',
    needsConnection: true,
    onPress: () => navigation.push('NewPurchaseOrder', { entityId, productId: id }),
  };
  const isStocked = query.data?.kind === 'stocked';
  return (
    <DetailScreen
      title={query.data?.name ?? 'Product'}
      subtitle={joinFacts([query.data?.code, entityName])}
      isFullWidth
      query={{ ...query, refetch: () => invalidateAllQueries(queryClient) }}
      history={query.data && { type: 'product', id }}
      actions={[
        query.data?.allowedActions.includes('edit') && {
          label: 'Edit',
          icon: 'pencil-outline',
          needsConnection: true,
          onPress: () => navigation.push('EditProduct', { id }),
        },
      ]}
      menuActions={isStocked && query.data?.active ? [orderAction, transfer, jobIssue, opening] : []}
    >
      {product => (
        <>
          <ReorderBanner product={product} orderAction={orderAction} />
          <ProductTiles product={product} />
          {product.warehouses.length > 0 && (
            <CardGrid minItemWidth={400} maxColumnCount={2}>
              <WarehouseStockSection product={product} />
              {product.layers.length > 0 && <CostLayersSection product={product} />}
            </CardGrid>
          )}
          {isStocked && <RecentMovements product={product} openingAction={opening} />}
          <CardGrid minItemWidth={400} maxColumnCount={2}>
            {product.warehouses.length > 0 && <MonthlyMovementCard product={product} />}
            <ProductDetailsCard product={product} />
          </CardGrid>
        </>
      )}
    </DetailScreen>
  );
}
