import type { TimeEntry } from '../../api/generated/api.schemas';
import { deleteTimeEntry, useGetTimeEntry } from '../../api/generated/time';
import {
  Badge,
  Banner,
  ConfirmDialog,
  DetailScreen,
  RecordSummary,
  showToast,
  type BadgeProps,
} from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDate, formatMonth } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatHourlyRate, formatHours } from './timeDisplay';

function getBadge({ deleted, billable }: TimeEntry): BadgeProps {
  if (deleted) {
    return { label: 'Deleted', tone: 'danger' };
  }
  return billable ? { label: 'Billable' } : { label: 'Not billable', tone: 'neutral' };
}

function EntrySummary({ entry }: { entry: TimeEntry }) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { job, journalEntry, costRate, laborCost, currency, date, postingDate } = entry;
  return (
    <>
      <RecordSummary
        figure={formatHours(entry.hours)}
        badge={<Badge {...getBadge(entry)} />}
        facts={[
          {
            label: 'Job',
            value: job.name,
            onPress: canOpenRoute('Job') ? () => navigation.navigate('Job', { id: job.id }) : undefined,
          },
          { label: 'Class', value: entry.class?.name },
          { label: 'Person', value: entry.member.name },
          { label: 'Date', value: formatDate(date) },
          { label: 'Note', value: entry.note },
          { label: 'Rate', value: costRate && `${formatHourlyRate(costRate, currency)} an hour` },
          { label: 'Labor cost', value: laborCost && formatMoney(laborCost, currency) },
          journalEntry && {
            label: 'Journal entry',
            value: journalEntry.name,
            onPress: canOpenRoute('JournalEntry')
              ? () => navigation.navigate('JournalEntry', { id: journalEntry.id })
              : undefined,
          },
        ]}
      />
      {postingDate !== date && (
        <Banner
          isInset
          icon="calendar-lock-outline"
          message={`${formatMonth(date)} was closed, so the cost was posted on ${formatDate(postingDate)}.`}
        />
      )}
    </>
  );
}

export default function TimeEntryScreen({ route, navigation }: RouteProps<'TimeEntry'>) {
  const { orgId, entities } = useOrganization();
  const { id } = route.params;
  const query = useGetTimeEntry(orgId, id);
  const deletion = useDisclosure();

  async function deleteEntry() {
    await deleteTimeEntry(orgId, id);
    showToast('The time was deleted.');
    navigation.goBack();
  }

  return (
    <DetailScreen
      title="Time entry"
      subtitle={entities.find(entity => entity.id === query.data?.entityId)?.name}
      query={query}
      history={query.data !== undefined && { type: 'time_entry', id }}
      getPinnedActions={({ allowedActions }) => [
        allowedActions.includes('delete') && {
          label: 'Delete',
          variant: 'dangerOutline',
          needsConnection: true,
          onPress: deletion.open,
        },
        allowedActions.includes('edit') && {
          label: 'Edit',
          needsConnection: true,
          onPress: () => navigation.navigate('EditTimeEntry', { id }),
        },
      ]}
    >
      {entry => (
        <>
          <EntrySummary entry={entry} />
          <ConfirmDialog
            {...deletion.props}
            title="Delete this time?"
            message={`${formatHours(entry.hours)} comes off ${
              entry.job.name
            }, and a reversing entry takes back its cost.`}
            confirmLabel="Delete time"
            variant="danger"
            onConfirm={deleteEntry}
          />
        </>
      )}
    </DetailScreen>
  );
}
