import type { CostLayer, ProductOverview, WarehouseStock } from '../../../api/generated/api.schemas';
import {
  Amount,
  Badge,
  BarChart,
  CardGrid,
  ChartCard,
  DataTable,
  FactList,
  KpiTile,
  Section,
  type ColumnList,
} from '../../../components';
import { formatAccountName } from '../../../components/records';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatDate, formatShortMonth } from '../../../utils/dates';
import { formatMoney, formatPercent, isNegative, isZero } from '../../../utils/money';
import { getMonthRange } from '../../../utils/periods';
import { formatQuantity, formatUnitPrice } from '../inventoryDisplay';

interface ProductProps {
  product: ProductOverview;
}

export function ProductTiles({ product }: ProductProps) {
  const { currency, unit, margin, months, averageCost } = product;
  const isStocked = product.kind === 'stocked';
  return (
    <CardGrid minItemWidth={150}>
      {isStocked && (
        <KpiTile
          label="On hand"
          value={formatQuantity(product.onHand, unit)}
          caption={isZero(product.onOrder) ? 'Nothing on order' : `${formatQuantity(product.onOrder, unit)} on order`}
          trend={months.map(month => month.closingQuantity)}
        />
      )}
      {isStocked && (
        <KpiTile
          label="Stock value"
          value={formatMoney(product.value, currency)}
          caption={averageCost ? `${formatUnitPrice(averageCost, currency)} a unit` : 'No stock'}
          trend={months.map(month => month.closingValue)}
        />
      )}
      <KpiTile
        label="Sales, 12 months"
        value={formatMoney(margin.revenue, currency)}
        caption={`${formatQuantity(margin.quantitySold, unit)} sold`}
      />
      <KpiTile
        label="Margin, 12 months"
        value={formatMoney(margin.margin, currency)}
        caption={margin.marginPercent ? `${formatPercent(margin.marginPercent)} of sales` : 'No sales'}
        color={isNegative(margin.margin) ? 'purple' : 'green'}
      />
    </CardGrid>
  );
}

export function MonthlyMovementCard({ product: { id, months, unit } }: ProductProps) {
  const navigation = useAppNavigation();
  const firstDays = months.map(({ month }) => `${month}-01`);
  return (
    <ChartCard title="Monthly movement" icon="chart-bar">
      <BarChart
        label="Quantity in and out by month"
        categories={firstDays.map(formatShortMonth)}
        series={[
          { label: 'In', values: months.map(month => month.quantityIn) },
          { label: 'Out', values: months.map(month => month.quantityOut) },
        ]}
        formatValue={quantity => formatQuantity(quantity, unit)}
        onPressCategory={index =>
          navigation.push('StockMovements', { productId: id, ...getMonthRange(firstDays[index]) })
        }
      />
    </ChartCard>
  );
}

export function ProductDetailsCard({ product }: ProductProps) {
  const { currency, price, purchaseCost, reorderPoint, incomeAccount, cogsAccount, inventoryAccount } = product;
  return (
    <ChartCard title="Details" icon="tag-outline">
      <FactList
        facts={[
          !product.active && { label: 'Status', value: <Badge label="Archived" tone="neutral" /> },
          { label: 'Type', value: product.kind === 'stocked' ? 'Stocked product' : 'Service' },
          { label: 'SKU', value: product.code },
          { label: 'Unit', value: product.unit },
          { label: 'Sales price', value: price && formatUnitPrice(price, currency) },
          { label: 'Purchase cost', value: purchaseCost && formatUnitPrice(purchaseCost, currency) },
          { label: 'Reorder point', value: reorderPoint && formatQuantity(reorderPoint, product.unit) },
          { label: 'Income account', value: incomeAccount && formatAccountName(incomeAccount) },
          { label: 'Cost account', value: cogsAccount && formatAccountName(cogsAccount) },
          { label: 'Inventory account', value: inventoryAccount && formatAccountName(inventoryAccount) },
        ]}
      />
    </ChartCard>
  );
}

export function WarehouseStockSection({ product: { warehouses, unit, currency, value } }: ProductProps) {
  const columns: ColumnList<WarehouseStock> = [
    { key: 'name', title: 'Warehouse', slot: 'title', render: ({ warehouse }) => warehouse.name },
    {
      key: 'onHand',
      title: 'On hand',
      slot: 'hidden',
      align: 'right',
      width: 72,
      render: ({ onHand }) => formatQuantity(onHand, unit),
    },
    {
      key: 'onOrder',
      title: 'On order',
      slot: 'hidden',
      align: 'right',
      width: 72,
      render: ({ onOrder }) => formatQuantity(onOrder, unit),
    },
    {
      key: 'stock',
      title: 'Stock',
      isPhoneOnly: true,
      render: ({ onHand, onOrder }) =>
        `${formatQuantity(onHand, unit)} on hand | ${formatQuantity(onOrder, unit)} on order`,
    },
    {
      key: 'value',
      title: 'Value',
      slot: 'amount',
      render: stock => <Amount value={stock.value} currency={currency} />,
    },
  ];
  return (
    <Section title="By warehouse" icon="warehouse">
      <DataTable
        items={warehouses}
        columns={columns}
        getKey={({ warehouse }) => warehouse.id}
        totals={{ name: 'Total', value: formatMoney(value, currency) }}
      />
    </Section>
  );
}

export function CostLayersSection({ product: { layers, unit, currency } }: ProductProps) {
  const navigation = useAppNavigation();
  const columns: ColumnList<CostLayer> = [
    {
      key: 'remaining',
      title: 'Left, at cost',
      slot: 'title',
      flex: 1.5,
      render: ({ qtyRemaining, unitCost }) =>
        `${formatQuantity(qtyRemaining, unit)} at ${formatUnitPrice(unitCost, currency)}`,
    },
    { key: 'date', title: 'Received', width: 88, render: ({ date }) => formatDate(date) },
    { key: 'warehouse', title: 'Warehouse', flex: 1.5, render: ({ warehouseName }) => warehouseName },
    { key: 'value', title: 'Value', slot: 'amount', render: ({ value }) => <Amount {...{ value, currency }} /> },
  ];
  return (
    <Section title="Cost layers, next out first" icon="layers-outline">
      <DataTable
        items={layers}
        columns={columns}
        getKey={layer => layer.id}
        onPressItem={({ operation }) => navigation.push('StockOperation', { id: operation.id })}
      />
    </Section>
  );
}
