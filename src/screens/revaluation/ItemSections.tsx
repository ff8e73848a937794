import type { ExposureKind, Revaluation, RevaluationItem } from '../../api/generated/api.schemas';
import { Amount, DataTable, Section, type ColumnList, type IconName } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatAmount, formatMoney, sumAmounts } from '../../utils/money';
import { getMonthRange } from '../../utils/periods';

const SECTIONS: { kind: ExposureKind; title: string; icon: IconName; nameTitle: string; detailTitle?: string }[] = [
  {
    kind: 'invoice',
    title: 'Open invoices',
    icon: 'file-document-outline',
    nameTitle: 'Invoice',
    detailTitle: 'Customer',
  },
  { kind: 'bill', title: 'Open bills', icon: 'clipboard-text-outline', nameTitle: 'Bill', detailTitle: 'Vendor' },
  { kind: 'bank', title: 'Bank accounts', icon: 'bank-outline', nameTitle: 'Account' },
  {
    kind: 'intercompany',
    title: 'Intercompany balances',
    icon: 'compare-horizontal',
    nameTitle: 'Entity',
    detailTitle: 'Account',
  },
];

function createColumns(
  { nameTitle, detailTitle }: (typeof SECTIONS)[number],
  currency: string,
): ColumnList<RevaluationItem> {
  const createBaseColumn = (key: 'bookedAmount' | 'revaluedAmount', title: string) =>
    ({
      key,
      title,
      slot: 'hidden',
      align: 'right',
      width: 112,
      render: (item: RevaluationItem) => formatAmount(item[key], currency),
    } as const);
  return [
    { key: 'name', title: nameTitle, slot: 'title', flex: 1, render: ({ name }) => name },
    detailTitle !== undefined && { key: 'detail', title: detailTitle, flex: 1.3, render: ({ detail }) => detail },
    {
      key: 'amount',
      title: 'Open',
      align: 'right',
      width: 120,
      render: item => formatMoney(item.amount, item.currency),
    },
    createBaseColumn('bookedAmount', 'Booked'),
    createBaseColumn('revaluedAmount', 'At closing rate'),
    {
      key: 'gain',
      title: 'Gain or loss',
      slot: 'amount',
      width: 104,
      render: ({ gain }) => <Amount value={gain} currency={currency} colorsPositive showsPlus />,
    },
  ];
}

/** What the month revalues, by kind. A row opens its document or its account's ledger. */
export function ItemSections({ revaluation: { entityId, date, currency, items } }: { revaluation: Revaluation }) {
  const navigation = useAppNavigation();

  function openItem({ kind, documentId, accountId }: RevaluationItem) {
    if (documentId) {
      navigation.push(kind === 'bill' ? 'Bill' : 'Invoice', { id: documentId });
    } else {
      navigation.push('AccountLedger', { accountId, entityId, ...getMonthRange(date) });
    }
  }

  return SECTIONS.map(section => {
    const sectionItems = items.filter(item => item.kind === section.kind);
    const gain = formatAmount(sumAmounts(sectionItems.map(item => item.gain)), currency, { showsPlus: true });
    return (
      sectionItems.length > 0 && (
        <Section key={section.kind} title={section.title} icon={section.icon}>
          <DataTable
            items={sectionItems}
            columns={createColumns(section, currency)}
            getKey={(_, index) => String(index)}
            onPressItem={openItem}
            totals={sectionItems.length > 1 ? { name: `Total ${currency}`, gain } : undefined}
          />
        </Section>
      )
    );
  });
}
