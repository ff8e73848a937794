import type { StockOperationSummary } from '../../../api/generated/api.schemas';
import { Amount, Avatar, Badge, type Column, type ColumnList } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { OPERATION_KINDS } from '../inventoryDisplay';

function describeWarehouses({ warehouse, destinationWarehouse }: StockOperationSummary) {
  return destinationWarehouse ? `${warehouse?.name} to ${destinationWarehouse.name}` : warehouse?.name;
}

/** `extraColumns` go before the status and the value. */
export function createOperationColumns(
  extraColumns: (Column<StockOperationSummary> | false)[] = [],
): ColumnList<StockOperationSummary> {
  return [
    {
      key: 'icon',
      title: '',
      slot: 'leading',
      isPhoneOnly: true,
      render: ({ kind }) => <Avatar icon={OPERATION_KINDS[kind].icon} />,
    },
    { key: 'number', title: 'Number', width: 80, render: ({ number }) => number },
    { key: 'date', title: 'Date', width: 88, render: ({ date }) => formatDate(date) },
    { key: 'kind', title: 'Type', slot: 'title', flex: 1.4, render: ({ kind }) => OPERATION_KINDS[kind].name },
    { key: 'warehouse', title: 'Warehouse', flex: 2, render: describeWarehouses },
    ...extraColumns,
    {
      key: 'status',
      title: '',
      slot: 'badge',
      width: 48,
      render: ({ status }) => status === 'void' && <Badge label="Void" tone="neutral" />,
    },
    {
      key: 'value',
      title: 'Value',
      slot: 'amount',
      render: ({ value, currency }) => <Amount {...{ value, currency }} showsSymbol />,
    },
  ];
}
