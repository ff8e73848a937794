import { useState } from 'react';
import type { RecurringJournal } from '../../api/generated/api.schemas';
import {
  deleteRecurringJournal,
  updateRecurringJournal,
  useListRecurringJournals,
} from '../../api/generated/recurring';
import { Amount, Badge, Banner, ListScreen, type BadgeProps, type ColumnList } from '../../components';
import { useEntityColumn } from '../../components/records';
import { EditScheduleSheet, formatNextDate, FREQUENCY_LABELS, getScheduleBadge } from '../../components/schedules';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { matchesSearch } from '../../utils/text';

function getTitle({ memo, template }: RecurringJournal): string {
  return memo ?? template.name;
}

function getBadge(schedule: RecurringJournal): BadgeProps {
  if (schedule.isTemplateVoid) {
    return { label: 'Original voided', tone: 'neutral' };
  }
  return schedule.failureMessage ? { label: 'Failed', tone: 'danger' } : getScheduleBadge(schedule);
}

function useColumns(): ColumnList<RecurringJournal> {
  return [
    { key: 'memo', title: 'Entry', slot: 'title', flex: 2, render: getTitle },
    { key: 'frequency', title: 'Repeats', render: ({ frequency }) => FREQUENCY_LABELS[frequency] },
    { key: 'nextDate', title: 'Next draft', render: schedule => !schedule.isTemplateVoid && formatNextDate(schedule) },
    { key: 'kind', title: 'Kind', render: ({ autoReverse }) => (autoReverse ? 'Accrual' : 'Journal') },
    { key: 'template', title: 'Copy of', slot: 'hidden', render: ({ template }) => template.name },
    useEntityColumn(),
    { key: 'status', title: 'Status', slot: 'badge', render: schedule => <Badge {...getBadge(schedule)} /> },
    {
      key: 'total',
      title: 'Total',
      slot: 'amount',
      render: ({ total, currency }) => <Amount value={total} currency={currency} showsSymbol />,
    },
  ];
}

export default function RecurringJournalsScreen({ navigation }: RouteProps<'RecurringJournals'>) {
  const { orgId, entityParam } = useEntityScope();
  const canEdit = useHasPermission('journals.create');
  const search = useSearch();
  const query = useListRecurringJournals(orgId, { entity: entityParam });
  const [edited, setEdited] = useState<RecurringJournal>();
  const failed = query.data?.items.find(schedule => schedule.failureMessage && !schedule.isTemplateVoid);
  return (
    <ListScreen
      title="Recurring journals"
      header={
        failed && (
          <Banner
            tone="danger"
            message={`The ${formatDate(failed.nextDate)} draft of ${getTitle(failed)} wasn't made. ${
              failed.failureMessage
            }`}
          />
        )
      }
      query={query}
      items={query.data?.items.filter(schedule => matchesSearch(getTitle(schedule), search.term ?? ''))}
      columns={useColumns()}
      getKey={schedule => schedule.id}
      search={search}
      searchPlaceholder="Search memo"
      onPressItem={({ template }) => navigation.push('JournalEntry', { id: template.id })}
      getItemActions={schedule => [
        canEdit && { label: 'Pause, end or delete', icon: 'pencil-outline', onPress: () => setEdited(schedule) },
      ]}
      empty={{
        icon: 'repeat',
        title: 'No recurring journals yet',
        message: 'Choose Repeat in the menu of a posted entry, and a draft copy is made on schedule.',
        action: { label: 'Open journals', variant: 'secondary', onPress: () => navigation.navigate('Journals') },
      }}
    >
      {edited && (
        <EditScheduleSheet
          title={getTitle(edited)}
          schedule={edited}
          history={{ type: 'recurring_journal', id: edited.id }}
          onSave={changes => updateRecurringJournal(orgId, edited.id, changes)}
          onDelete={() => deleteRecurringJournal(orgId, edited.id)}
          onClose={() => setEdited(undefined)}
        />
      )}
    </ListScreen>
  );
}
