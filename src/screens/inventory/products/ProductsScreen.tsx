import Big from 'big.js';
import type { ListProductsParams, ProductStock, StockTotal } from '../../../api/generated/api.schemas';
import { getListProductsQueryKey, listProducts } from '../../../api/generated/inventory';
import {
  Amount,
  Badge,
  FilterHeader,
  ListScreen,
  TotalBar,
  useListQuery,
  type ColumnList,
  type EmptyStateProps,
} from '../../../components';
import { useEntityColumn } from '../../../components/records';
import { useChooseEntity } from '../../../hooks/useChooseEntity';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useSearch } from '../../../hooks/useSearch';
import type { RouteProps } from '../../../navigation/types';
import { formatMoney, formatNumber, isZero } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';
import { useImportAction } from '../../imports/useImportAction';
import { formatQuantity, formatUnitPrice } from '../inventoryDisplay';
import { ContextWarehouse } from '../WarehouseControls';

interface ProductView {
  value: string;
  label: string;
  filter: ListProductsParams;
  /** Replaces the invitation to create the first product. */
  empty?: EmptyStateProps;
}

const VIEWS: ProductView[] = [
  { value: 'all', label: 'All', filter: { active: true } },
  {
    value: 'reorder',
    label: 'To reorder',
    filter: { needsReorder: true },
    empty: {
      icon: 'check-circle-outline',
      title: 'Nothing to reorder',
      message: 'No product is at or below its reorder point.',
    },
  },
  {
    value: 'services',
    label: 'Services',
    filter: { active: true, kind: 'service' },
    empty: { icon: 'wrench-outline', tone: 'neutral', title: 'No services' },
  },
  {
    value: 'archived',
    label: 'Archived',
    filter: { active: false },
    empty: { icon: 'archive-outline', tone: 'neutral', title: 'Nothing is archived' },
  },
];

function ProductBadge({ product }: { product: ProductStock }) {
  if (product.kind === 'service') {
    return <Badge label="Service" tone="neutral" />;
  }
  return product.needsReorder ? <Badge label="Reorder" tone="warning" /> : null;
}

function useProductColumns(): ColumnList<ProductStock> {
  const { isConsolidated } = useEntityScope();
  const formatStock = (product: ProductStock, field: 'onHand' | 'onOrder') =>
    product.kind === 'stocked' && formatQuantity(product[field], product.unit);
  const createQuantityColumn = (key: 'onHand' | 'onOrder', title: string) =>
    ({
      key,
      title,
      slot: 'hidden',
      align: 'right',
      width: 96,
      render: (product: ProductStock) => formatStock(product, key),
      getSortValue: (product: ProductStock) => Big(product[key]),
    } as const);
  return [
    { key: 'name', title: 'Product', slot: 'title', render: ({ name }) => name, getSortValue: ({ name }) => name },
    { key: 'code', title: 'SKU', width: 96, render: ({ code }) => code },
    useEntityColumn(),
    { key: 'status', title: '', slot: 'badge', width: 80, render: product => <ProductBadge product={product} /> },
    {
      key: 'price',
      title: 'Price',
      slot: 'hidden',
      align: 'right',
      width: 96,
      render: ({ price, currency }) => price && formatUnitPrice(price, currency),
    },
    createQuantityColumn('onHand', 'On hand'),
    createQuantityColumn('onOrder', 'On order'),
    {
      key: 'stock',
      title: 'Stock',
      isPhoneOnly: true,
      render: product =>
        product.kind === 'stocked'
          ? joinFacts([
              `${formatStock(product, 'onHand')} on hand`,
              !isZero(product.onOrder) && `${formatStock(product, 'onOrder')} on order`,
            ])
          : product.price && formatUnitPrice(product.price, product.currency),
    },
    {
      key: 'value',
      title: 'Value',
      slot: 'amount',
      render: ({ kind, value, currency }) =>
        kind === 'stocked' && <Amount {...{ value, currency }} showsSymbol={isConsolidated} />,
      getSortValue: ({ value }) => Big(value),
    },
  ];
}

function StockTotalBar({ totals }: { totals: readonly StockTotal[] }) {
  const productCount = totals.reduce((sum, { count }) => sum + count, 0);
  return (
    <TotalBar
      label="Stock value"
      value={joinFacts(totals.map(({ value, currency }) => formatMoney(value, currency)))}
      breakdown={[{ label: 'Products', value: formatNumber(productCount) }]}
    />
  );
}

export default function ProductsScreen({ route, navigation }: RouteProps<'Products'>) {
  const { orgId, entityParam } = useEntityScope();
  const chooseEntity = useChooseEntity();
  const search = useSearch();
  const { warehouseId } = route.params ?? {};
  const view = VIEWS.find(({ value }) => value === route.params?.view) ?? VIEWS[0];
  const params = { ...view.filter, warehouseId, entity: entityParam, search: search.term };
  const query = useListQuery({
    queryKey: getListProductsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listProducts(orgId, { ...params, cursor }, undefined, signal),
  });
  const createAction = useHasPermission('products.create') && {
    needsConnection: true,
    onPress: () => chooseEntity(entity => navigation.navigate('NewProduct', { entityId: entity.id })),
  };
  return (
    <ListScreen
      title="Products and stock"
      actions={[createAction && { ...createAction, label: 'New product', icon: 'plus', isPrimary: true }]}
      menuActions={[useImportAction('products', 'Import products and stock')]}
      header={
        <FilterHeader tabs={VIEWS} value={view.value} onChange={value => navigation.setParams({ view: value })}>
          <ContextWarehouse warehouseId={warehouseId} onChange={id => navigation.setParams({ warehouseId: id })} />
        </FilterHeader>
      }
      footer={view.filter.kind !== 'service' && <StockTotalBar totals={query.data?.pages[0].totals ?? []} />}
      query={query}
      columns={useProductColumns()}
      getKey={product => product.id}
      search={search}
      searchPlaceholder="Search name or SKU"
      onClearFilters={warehouseId !== undefined && (() => navigation.setParams({ warehouseId: undefined }))}
      onPressItem={({ id }) => navigation.navigate('Product', { id })}
      empty={
        view.empty ?? {
          icon: 'package-variant-closed',
          title: 'No products yet',
          message: 'Add the goods and services that you sell. Stocked goods are costed first in, first out.',
          action: createAction && { ...createAction, label: 'Create first product' },
        }
      }
    />
  );
}
