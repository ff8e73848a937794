import type { Product, StockMovement } from '../../../api/generated/api.schemas';
import { Amount, showToast, type ColumnList } from '../../../components';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { formatAmount, formatNumber, isZero } from '../../../utils/money';
import { formatQuantity } from '../inventoryDisplay';

const SOURCE_ROUTES = { invoice: 'Invoice', bill: 'Bill', operation: 'StockOperation' } as const;

function formatChange({ quantity }: StockMovement): string {
  return isZero(quantity) ? '' : formatNumber(quantity, { showsPlus: true });
}

/** The columns of a product's movements, and the press that opens what caused one. */
export function useMovementTable(product: Product | undefined) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { currency, unit } = product ?? {};

  function openSource({ sourceType, sourceId, sourceNumber }: StockMovement) {
    if (canOpenRoute(SOURCE_ROUTES[sourceType])) {
      navigation.push(SOURCE_ROUTES[sourceType], { id: sourceId });
    } else {
      showToast(`Your role doesn't open ${sourceNumber}.`, 'info');
    }
  }

  const tableOnly = { slot: 'hidden', align: 'right' } as const;
  const columns: ColumnList<StockMovement> = [
    { key: 'date', title: 'Date', width: 96, render: ({ date }) => formatDate(date) },
    { key: 'kind', title: 'Movement', slot: 'title', render: ({ description }) => description },
    { key: 'source', title: 'Number', width: 88, render: ({ sourceNumber }) => sourceNumber },
    { key: 'warehouse', title: 'Warehouse', flex: 1.5, render: ({ warehouseName }) => warehouseName },
    { ...tableOnly, key: 'quantity', title: 'Quantity', width: 80, render: formatChange },
    {
      ...tableOnly,
      key: 'value',
      title: 'Value',
      render: ({ value }) => <Amount {...{ value, currency }} color="text" />,
    },
    {
      ...tableOnly,
      key: 'onHand',
      title: 'On hand',
      width: 88,
      render: ({ runningQuantity }) => formatQuantity(runningQuantity, unit),
    },
    {
      ...tableOnly,
      key: 'stockValue',
      title: 'Stock value',
      render: ({ runningValue }) => <Amount value={runningValue} currency={currency} />,
    },
    {
      key: 'change',
      title: 'Change',
      slot: 'amount',
      isPhoneOnly: true,
      render: ({ value }) => formatAmount(value, currency, { showsPlus: true }),
    },
    {
      key: 'balance',
      title: 'Balance',
      slot: 'secondaryAmount',
      isPhoneOnly: true,
      render: movement =>
        [formatChange(movement), `${formatQuantity(movement.runningQuantity, unit)} on hand`]
          .filter(Boolean)
          .join(', '),
    },
  ];
  return { columns, getKey: (movement: StockMovement) => movement.id, onPressItem: openSource };
}
