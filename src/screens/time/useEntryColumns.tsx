import type { TimeEntry } from '../../api/generated/api.schemas';
import { Amount, Badge, type ColumnList } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { formatDate } from '../../utils/dates';
import { formatHours } from './timeDisplay';

interface EntryColumnOptions {
  showsMember?: boolean;
  /** Defaults to true. */
  showsDate?: boolean;
}

export function useEntryColumns({ showsMember, showsDate = true }: EntryColumnOptions = {}): ColumnList<TimeEntry> {
  const { isConsolidated } = useEntityScope();
  return [
    showsDate && { key: 'date', title: 'Date', width: 96, render: entry => formatDate(entry.date) },
    showsMember && { key: 'member', title: 'Person', flex: 1.5, render: entry => entry.member.name },
    { key: 'job', title: 'Job', slot: 'title', flex: 2.5, render: entry => entry.job.name },
    { key: 'note', title: 'Note', flex: 2.5, render: entry => entry.note },
    {
      key: 'billable',
      title: 'Billing',
      slot: 'badge',
      width: 96,
      render: ({ billable }) => (
        <Badge label={billable ? 'Billable' : 'Not billable'} tone={billable ? 'info' : 'neutral'} />
      ),
    },
    { key: 'hours', title: 'Hours', slot: 'amount', width: 72, render: entry => formatHours(entry.hours) },
    useHasPermission('cost_rates.view') && {
      key: 'cost',
      title: 'Cost',
      slot: 'hidden',
      align: 'right',
      width: 104,
      render: entry => <Amount value={entry.laborCost} currency={entry.currency} showsSymbol={isConsolidated} />,
    },
  ];
}
