import type { LedgerLine, LineSide } from '../../api/generated/api.schemas';
import { Amount, Text, type Column, type ColumnList } from '../../components';
import { formatDate } from '../../utils/dates';
import { formatMoney, isZero } from '../../utils/money';
import { joinFacts } from '../../utils/text';
import { listDimensionNames } from '../journals/entryDisplay';
import { ENTRY_SOURCES } from '../journals/entrySources';

function renderDetails(line: LedgerLine, baseCurrency: string) {
  const foreignAmount = line.currency !== baseCurrency && formatMoney(line.amount.replace('-', ''), line.currency);
  const dimensionNames = listDimensionNames(line).filter(name => name !== line.memo);
  const text = joinFacts([line.entryStatus === 'void' && 'Void', foreignAmount, ...dimensionNames]);
  return line.isPriorRate ? (
    <>
      <Text color="warning" weight="medium">
        Prior rate
      </Text>
      {` | ${text}`}
    </>
  ) : (
    text
  );
}

export function createLedgerColumns(currency: string): ColumnList<LedgerLine> {
  const createSideColumn = (side: LineSide, title: string): Column<LedgerLine> => ({
    key: side,
    title,
    slot: 'hidden',
    align: 'right',
    width: 112,
    render: line => !isZero(line[side]) && <Amount value={line[side]} currency={currency} />,
  });
  return [
    { key: 'date', title: 'Date', width: 96, render: line => formatDate(line.date) },
    { key: 'entry', title: 'Entry', width: 72, render: line => line.entryLabel },
    { key: 'memo', title: 'Memo', slot: 'title', render: line => line.memo || ENTRY_SOURCES[line.source].label },
    { key: 'details', title: 'Details', flex: 2.5, render: line => renderDetails(line, currency) },
    createSideColumn('debit', 'Debit'),
    createSideColumn('credit', 'Credit'),
    {
      key: 'amount',
      title: 'Amount',
      slot: 'amount',
      isPhoneOnly: true,
      render: line => {
        const side = isZero(line.credit) ? 'debit' : 'credit';
        return <Amount value={line[side]} currency={currency} side={side} />;
      },
    },
    {
      key: 'balance',
      title: 'Balance',
      slot: 'secondaryAmount',
      width: 136,
      render: line => <Amount value={line.balance} currency={currency} side="balance" />,
    },
  ];
}
