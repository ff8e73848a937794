import { useQuery } from '@tanstack/react-query';
import * as inventory from '../../../api/generated/inventory';
import { ContextDate, ContextItem, ContextPeriod, type EmptyStateProps } from '../../../components';
import { ReportScreen, useReportPeriod } from '../../../components/report';
import { useEntityScope } from '../../../hooks/useEntityScope';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { inventoryRoutes } from '../routes';
import { ContextWarehouse } from '../WarehouseControls';

interface ReportDefinition {
  name: string;
  dates: 'asOf' | 'period' | 'today';
  hasWarehouse?: boolean;
  getReport: typeof inventory.getStockMovements;
  empty: EmptyStateProps;
}

const REPORTS = {
  InventoryValuation: {
    name: 'inventory-valuation',
    dates: 'asOf',
    hasWarehouse: true,
    getReport: inventory.getInventoryValuation,
    empty: {
      icon: 'package-variant',
      title: 'No stock on this date',
      message: 'Stock arrives with a receipt, a count or your opening stock.',
    },
  },
  StockMovements: {
    name: 'stock-movements',
    dates: 'period',
    hasWarehouse: true,
    getReport: inventory.getStockMovements,
    empty: {
      icon: 'swap-vertical',
      title: 'No stock in this period',
      message: 'Nothing was held, received or issued.',
    },
  },
  CostOfGoodsSold: {
    name: 'cost-of-goods-sold',
    dates: 'period',
    getReport: inventory.getCostOfGoodsSold,
    empty: {
      icon: 'tag-outline',
      title: 'No goods sold in this period',
      message: 'An invoice with a stocked product issues it at its cost.',
    },
  },
  UnbilledReceipts: {
    name: 'goods-received-not-invoiced',
    dates: 'asOf',
    getReport: inventory.getUnbilledReceipts,
    empty: {
      icon: 'check-circle-outline',
      title: 'Nothing waits for a bill',
      message: 'Everything received by this date was billed.',
    },
  },
  ReorderList: {
    name: 'items-to-reorder',
    dates: 'today',
    getReport: inventory.getReorderList,
    empty: {
      icon: 'check-circle-outline',
      title: 'Nothing to reorder',
      message: 'No product is at or below its reorder point.',
    },
  },
} satisfies Record<string, ReportDefinition>;

export default function InventoryReportScreen({ route }: Pick<RouteProps<keyof typeof REPORTS>, 'route'>) {
  const { name, dates, hasWarehouse, getReport, empty }: ReportDefinition = REPORTS[route.name];
  const navigation = useAppNavigation();
  const { orgId, entityParam, fiscalStartMonth, today } = useEntityScope();
  const period = useReportPeriod(route.params);
  const { warehouseId, productId } = route.params ?? {};
  const params = {
    entity: entityParam,
    warehouseId,
    productId,
    ...{ period, asOf: { to: period.to }, today: {} }[dates],
  };
  const url = `/orgs/${orgId}/reports/${name}`;
  const query = useQuery({
    queryKey: [url, params],
    queryFn: ({ signal }) => getReport(orgId, params, undefined, signal),
  });
  const product = inventory.useGetProduct(orgId, productId ?? '', { query: { enabled: productId !== undefined } }).data;
  return (
    <ReportScreen
      title={inventoryRoutes[route.name].title}
      query={query}
      exportRequest={{ url, params }}
      controls={
        <>
          {product && <ContextItem icon="package-variant-closed" title="Product" label={product.name} />}
          {hasWarehouse && (
            <ContextWarehouse warehouseId={warehouseId} onChange={id => navigation.setParams({ warehouseId: id })} />
          )}
          {dates === 'period' && (
            <ContextPeriod
              value={period}
              fiscalStartMonth={fiscalStartMonth}
              onChange={range => navigation.setParams({ ...range })}
            />
          )}
          {dates === 'asOf' && <ContextDate value={period.to} onChange={to => navigation.setParams({ to })} />}
          {dates === 'today' && (
            <ContextItem icon="calendar-blank-outline" title="Date" label={`As of ${formatDate(today)}`} />
          )}
        </>
      }
      empty={empty}
    />
  );
}
