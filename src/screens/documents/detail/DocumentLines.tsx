import { View } from 'react-native';
import type { Document, DocumentLine } from '../../../api/generated/api.schemas';
import {
  Amount,
  Card,
  DataTable,
  FactList,
  mergeClasses,
  tw,
  Section,
  Text,
  type ColumnList,
} from '../../../components';
import { formatAccountName } from '../../../components/records';
import { useIsWide } from '../../../hooks/useIsWide';
import { formatMoney } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';
import { listDimensionNames } from '../../journals/entryDisplay';
import { listTaxFacts, ORDER_LINE_CODING } from '../documentDisplay';
import { describePricing } from '../linePricing';

function describeCoding(line: DocumentLine): string {
  return joinFacts([
    line.orderLineId ? ORDER_LINE_CODING : formatAccountName(line.account),
    ...listDimensionNames(line).filter(name => name !== line.description),
    line.taxCode?.name,
  ]);
}

export function DocumentLines({ document }: { document: Document }) {
  const { lines, currency } = document;
  const isWide = useIsWide();
  const total = formatMoney(document.total, currency);
  const taxFacts = listTaxFacts(document);
  const columns: ColumnList<DocumentLine> = [
    {
      key: 'description',
      title: 'Description',
      slot: 'title',
      isUntruncated: true,
      render: line => line.description || line.account.name,
    },
    { key: 'pricing', title: 'Quantity and price', flex: 1.6, render: line => describePricing(line, currency) },
    {
      key: 'coding',
      title: 'Account',
      flex: 2,
      isUntruncated: true,
      render: describeCoding,
    },
    {
      key: 'amount',
      title: taxFacts.length > 0 ? 'Before tax' : 'Amount',
      slot: 'amount',
      render: line => <Amount value={line.netAmount} currency={currency} />,
    },
  ];
  return (
    <Section title={`Lines (${lines.length})`} icon="format-list-bulleted">
      <DataTable
        items={lines}
        columns={columns}
        getKey={(_, index) => String(index)}
        totals={taxFacts.length > 0 ? undefined : { description: 'Total', amount: total }}
      />
      {taxFacts.length > 0 && (
        <View style={mergeClasses(isWide && 'w-80 self-end')}>
          <Card style={tw`px-4`}>
            <FactList facts={[...taxFacts, { label: 'Total', value: <Text weight="bold">{total}</Text> }]} />
          </Card>
        </View>
      )}
    </Section>
  );
}
