import type { SpendLine, SpendRequest } from '../../../api/generated/api.schemas';
import { Amount, DataTable, Section, type ColumnList } from '../../../components';
import { formatAccountName } from '../../../components/records';
import { describeAllowance } from '../../../components/spend';
import { formatAmount } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';

/** The lines of a split request. The summary shows a single line among its facts. */
export function LinesSection({ request: { lines, currency, amount } }: { request: SpendRequest }) {
  if (lines.length < 2) {
    return null;
  }
  const describeLine = ({ description, allowance }: SpendLine) =>
    joinFacts([description, allowance && describeAllowance(allowance, currency)]);
  const describeDimensions = (line: SpendLine) => joinFacts([line.job?.name, line.customer?.name, line.class?.name]);
  const columns: ColumnList<SpendLine> = [
    { key: 'account', title: 'Category', slot: 'title', render: line => formatAccountName(line.account) },
    lines.some(describeLine) && { key: 'details', title: 'Details', flex: 2, render: describeLine },
    lines.some(describeDimensions) && { key: 'dimensions', title: 'For', flex: 2, render: describeDimensions },
    {
      key: 'amount',
      title: 'Amount',
      slot: 'amount',
      render: line => <Amount value={line.amount} currency={currency} />,
    },
  ];
  return (
    <Section title="Lines" icon="format-list-bulleted">
      <DataTable
        items={lines}
        columns={columns}
        getKey={(_, index) => String(index)}
        totals={{ account: `Total in ${currency}`, amount: formatAmount(amount, currency) }}
      />
    </Section>
  );
}
