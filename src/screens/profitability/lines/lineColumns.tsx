import type { ProfitLine } from '../../../api/generated/api.schemas';
import { Amount, Badge, type BadgeProps, type Column, type ColumnList } from '../../../components';
import { formatAccountName } from '../../../components/records';
import { formatDate } from '../../../utils/dates';
import { listDimensionNames } from '../../journals/entryDisplay';

function describeState({ state, reclassification }: ProfitLine): BadgeProps | undefined {
  switch (state) {
    case 'assigned':
      return { label: `Assigned in ${reclassification?.label}`, tone: 'success', icon: 'check' };
    case 'offset':
      return { label: 'Reclassification', tone: 'neutral' };
    case 'reversed':
      return { label: 'Reversed', tone: 'neutral' };
    case 'reversal':
      return { label: 'Reversal', tone: 'neutral' };
    case 'labor':
    case 'open':
      return undefined;
  }
}

export function getLineTitle(line: ProfitLine): string {
  return line.description ?? line.account?.name ?? 'No description';
}

/** Leaves out a column that none of `lines` has a value for. */
export function listLineColumns(
  lines: readonly ProfitLine[],
  entityColumn: Column<ProfitLine> | false,
  showsAccount: boolean,
): ColumnList<ProfitLine> {
  return [
    { key: 'date', title: 'Date', width: 92, render: line => formatDate(line.date) },
    { key: 'entry', title: 'Entry', width: 68, render: line => line.entry?.label },
    { key: 'description', title: 'Description', slot: 'title', render: getLineTitle },
    showsAccount && {
      key: 'account',
      title: 'Account',
      flex: 1.5,
      render: line => line.account && formatAccountName(line.account),
    },
    lines.some(line => listDimensionNames(line).length > 0) && {
      key: 'dimensions',
      title: 'Assigned to',
      flex: 1.5,
      render: line => listDimensionNames(line).join(', '),
    },
    entityColumn,
    lines.some(describeState) && {
      key: 'state',
      title: 'Status',
      slot: 'badge',
      width: 156,
      render: line => {
        const badge = describeState(line);
        return badge && <Badge {...badge} />;
      },
    },
    {
      key: 'amount',
      title: 'Effect on margin',
      slot: 'amount',
      width: 120,
      render: line => <Amount value={line.amount} currency={line.currency} showsSymbol />,
    },
  ];
}
