import type { JobTransaction } from '../../../api/generated/api.schemas';
import { Amount, Badge, showToast, type ColumnList } from '../../../components';
import { formatAccountName } from '../../../components/records';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatDate, formatMonth } from '../../../utils/dates';
import { isNegative } from '../../../utils/money';
import { ENTRY_SOURCES } from '../../journals/entrySources';
import { formatHours } from '../../time/timeDisplay';
import { JOB_CATEGORY_LABELS } from '../jobDisplay';

function describeTransaction({ entryId, date, memberName, memo, account, amount }: JobTransaction): string {
  if (!entryId) {
    return `Labor for ${formatMonth(date)}`;
  }
  if (memberName) {
    return `${memberName}'s time${isNegative(amount) ? ', reversed' : ''}`;
  }
  return memo ?? account.name;
}

/** The columns of a job's transactions, and the press that opens a line's source record. */
export function useTransactionTable(currency: string | undefined) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();

  function openSource({ source, sourceId, entryId }: JobTransaction) {
    const sourceRoute = ENTRY_SOURCES[source].route;
    if (!entryId) {
      showToast("Your role sees labor as monthly totals, without each person's cost.", 'info');
    } else if (sourceId && sourceRoute && canOpenRoute(sourceRoute)) {
      navigation.navigate(sourceRoute, { id: sourceId });
    } else if (canOpenRoute('JournalEntry')) {
      navigation.navigate('JournalEntry', { id: entryId });
    } else {
      showToast("Your role doesn't open journal entries.", 'info');
    }
  }

  const columns: ColumnList<JobTransaction> = [
    { key: 'date', title: 'Date', width: 96, render: line => line.entryId && formatDate(line.date) },
    { key: 'entry', title: 'Entry', width: 72, slot: 'hidden', render: line => line.entryLabel },
    { key: 'memo', title: 'Description', slot: 'title', flex: 3, render: describeTransaction },
    { key: 'category', title: 'Kind', width: 80, render: line => JOB_CATEGORY_LABELS[line.category] },
    { key: 'account', title: 'Account', slot: 'hidden', flex: 2, render: line => formatAccountName(line.account) },
    { key: 'hours', title: 'Hours', width: 64, align: 'right', render: line => line.hours && formatHours(line.hours) },
    {
      key: 'status',
      title: '',
      slot: 'badge',
      width: 48,
      render: line => line.entryStatus === 'void' && <Badge label="Void" tone="neutral" />,
    },
    {
      key: 'amount',
      title: 'Amount',
      slot: 'amount',
      render: line => <Amount value={line.amount} currency={currency} colorsPositive={line.category === 'revenue'} />,
    },
  ];
  return { columns, getKey: (line: JobTransaction) => line.id, onPressItem: openSource };
}
