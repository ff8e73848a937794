import type { JournalEntry, JournalLine, LineSide } from '../../api/generated/api.schemas';
import { Amount, DataTable, Section, Text, type ColumnList } from '../../components';
import { formatAccountName } from '../../components/records';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatShortDate } from '../../utils/dates';
import { formatAmount, formatMoney, formatNumber, formatRate, sumAmounts } from '../../utils/money';
import { getMonthRange } from '../../utils/periods';
import { joinFacts } from '../../utils/text';
import { formatTotals, type EntryTotals } from './entryBalance';
import { listDimensionNames } from './entryDisplay';

export function sumBaseAmounts({ lines, currency }: JournalEntry): EntryTotals {
  const sumSide = (side: LineSide) => sumAmounts(lines.filter(line => line.side === side).map(line => line.baseAmount));
  return { debit: sumSide('debit'), credit: sumSide('credit'), currency };
}

function describeLine(line: JournalLine): string {
  return joinFacts([
    line.memo,
    ...listDimensionNames(line),
    line.quantity && `Quantity ${formatNumber(line.quantity)}`,
    line.counterpartyEntity?.name,
  ]);
}

function describeConversion(line: JournalLine) {
  return (
    <>
      {`${formatMoney(line[line.side], line.currency)} at ${formatRate(line.fxRate)}`}
      {line.isPriorRate && line.fxRateDate && (
        <Text color="warning" weight="medium">{` (prior rate, ${formatShortDate(line.fxRateDate)})`}</Text>
      )}
    </>
  );
}

export function EntryLines({ entry }: { entry: JournalEntry }) {
  const navigation = useAppNavigation();
  const { lines, currency } = entry;
  const totals = sumBaseAmounts(entry);
  const isForeign = (line: JournalLine) => line.currency !== currency;
  const createSideColumn = (side: LineSide, title: string) => ({
    key: side,
    title,
    slot: 'hidden' as const,
    align: 'right' as const,
    width: 112,
    render: (line: JournalLine) => line.side === side && <Amount value={line.baseAmount} currency={currency} />,
  });
  const columns: ColumnList<JournalLine> = [
    { key: 'account', title: 'Account', slot: 'title', render: line => formatAccountName(line.account) },
    lines.some(isForeign) && {
      key: 'conversion',
      title: 'Foreign amount',
      isUntruncated: true,
      flex: 2,
      render: line => isForeign(line) && describeConversion(line),
    },
    lines.some(describeLine) && {
      key: 'details',
      title: 'Details',
      flex: 2,
      isUntruncated: true,
      render: describeLine,
    },
    createSideColumn('debit', 'Debit'),
    createSideColumn('credit', 'Credit'),
    {
      key: 'amount',
      title: 'Amount',
      slot: 'amount',
      isPhoneOnly: true,
      render: line => <Amount value={line.baseAmount} currency={currency} side={line.side} />,
    },
  ];
  return (
    <Section title={`Lines (${lines.length})`} icon="format-list-bulleted">
      <DataTable
        items={lines}
        columns={columns}
        getKey={line => line.id}
        onPressItem={({ accountId }) =>
          navigation.push('AccountLedger', { accountId, entityId: entry.entityId, ...getMonthRange(entry.date) })
        }
        totals={{
          account: `Total ${currency}`,
          debit: formatAmount(totals.debit, currency),
          credit: formatAmount(totals.credit, currency),
          amount: formatTotals(totals),
        }}
      />
    </Section>
  );
}
