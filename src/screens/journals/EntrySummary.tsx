import type { JournalEntry, RecordReference } from '../../api/generated/api.schemas';
import { Badge, Banner, RecordSummary } from '../../components';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatActorAndTime } from '../../utils/text';
import { ENTRY_STATUS_BADGES, formatReversalDate, getEntryTitle } from './entryDisplay';
import { ENTRY_SOURCES } from './entrySources';

export function EntrySummary({ entry }: { entry: JournalEntry }) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { sourceId } = entry;
  const { label: sourceLabel, route: sourceRoute } = ENTRY_SOURCES[entry.source];
  const openSource =
    sourceRoute && sourceId && canOpenRoute(sourceRoute)
      ? () => navigation.push(sourceRoute, { id: sourceId })
      : undefined;
  const createEntryLink = (label: string, other: RecordReference | null | undefined) =>
    other && { label, value: other.name, onPress: () => navigation.push('JournalEntry', { id: other.id }) };
  return (
    <RecordSummary
      figure={formatMoney(entry.total, entry.currency)}
      title={getEntryTitle(entry)}
      badge={<Badge {...ENTRY_STATUS_BADGES[entry.status]} />}
      facts={[
        { label: 'Date', value: formatDate(entry.date) },
        { label: 'Source', value: sourceLabel, onPress: openSource },
        { label: 'Reference', value: entry.reference },
        { label: 'Customer or vendor', value: entry.party?.name },
        { label: 'Accrual', value: entry.autoReverse && `Reverses on ${formatReversalDate(entry.date)}` },
        createEntryLink('Reversed by', entry.reversal),
        createEntryLink('Reversal of', entry.reversedEntry),
        { label: 'Prepared', value: formatActorAndTime(entry.createdBy, entry.createdAt) },
        { label: 'Posted', value: formatActorAndTime(entry.postedBy, entry.postedAt) },
      ]}
    >
      {entry.status === 'void' && (
        <Banner isInset tone="neutral" message="This entry and its reversal both stay in the books, and cancel out." />
      )}
      {entry.lines.some(line => line.isPriorRate) && (
        <Banner isInset tone="warning" message="An earlier date's exchange rate is used, as this date had none." />
      )}
    </RecordSummary>
  );
}
