import { useGetJob } from '../../api/generated/jobs';
import { getListTimeEntriesQueryKey, listTimeEntries } from '../../api/generated/time';
import {
  ContextItem,
  ContextPeriod,
  ContextRow,
  FilterHeader,
  getListItems,
  ListScreen,
  PickerSheet,
  useListQuery,
} from '../../components';
import { ContextMember, useRecordSource } from '../../components/records';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { useCanOpenRoute } from '../../navigation/useAppNavigation';
import { parseDateRange } from '../../utils/routeParams';
import { useCanViewAllTime } from './timeQueries';
import { useEntryColumns } from './useEntryColumns';

const BILLING_TABS = [
  { value: '', label: 'All' },
  { value: 'yes', label: 'Billable' },
  { value: 'no', label: 'Not billable' },
];

const NO_FILTERS = { userId: undefined, jobId: undefined, from: undefined, to: undefined, billable: undefined };

interface ContextJobProps {
  jobId: string | undefined;
  /** The job's name on a listed entry, for a member who cannot open jobs. */
  listedName: string | undefined;
  onChange: (jobId: string | undefined) => void;
}

function ContextJob({ jobId, listedName, onChange }: ContextJobProps) {
  const { orgId, entityParam } = useEntityScope();
  const sheet = useDisclosure();
  const canReadJob = useHasPermission('jobs.view') && jobId !== undefined;
  const job = useGetJob(orgId, jobId ?? '', { query: { enabled: canReadJob && !listedName } }).data;
  const source = useRecordSource({
    kind: 'job',
    entityId: entityParam,
    filter: { includeInactive: true },
    allowsCreate: false,
  });
  const label = jobId ? listedName ?? job?.name ?? 'One job' : 'All jobs';
  return (
    <>
      <ContextItem icon="briefcase-outline" title="Job" label={label} onPress={sheet.open} />
      <PickerSheet
        {...sheet.props}
        title="Job"
        clearLabel="All jobs"
        source={source}
        value={jobId ? { value: jobId, label } : null}
        onChange={option => onChange(option?.value)}
      />
    </>
  );
}

export default function TimeEntriesScreen({ route, navigation }: RouteProps<'TimeEntries'>) {
  const { orgId, entityParam, fiscalStartMonth } = useEntityScope();
  const canViewAll = useCanViewAllTime();
  const search = useSearch();
  const { userId, jobId, billable: billing = '' } = route.params ?? {};
  const range = parseDateRange(route.params ?? {});
  const filters = { ...range, userId, jobId, billable: billing ? billing === 'yes' : undefined };
  const params = { ...filters, entity: entityParam, search: search.term };
  const query = useListQuery({
    queryKey: getListTimeEntriesQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listTimeEntries(orgId, { ...params, cursor }, undefined, signal),
  });
  const addAction = useCanOpenRoute()('NewTimeEntry') && {
    label: 'Add time',
    onPress: () => navigation.navigate('NewTimeEntry', { jobId }),
  };
  return (
    <ListScreen
      title="Time entries"
      actions={[addAction && { ...addAction, icon: 'plus', isPrimary: true }]}
      header={
        <FilterHeader
          tabs={BILLING_TABS}
          value={billing}
          onChange={value => navigation.setParams({ billable: value || undefined })}
        >
          <ContextPeriod
            value={range}
            fiscalStartMonth={fiscalStartMonth}
            onChange={({ from, to }) => navigation.setParams({ from, to })}
            onClear={() => navigation.setParams({ from: undefined, to: undefined })}
          />
          <ContextRow>
            {canViewAll && (
              <ContextMember
                title="Person"
                clearLabel="Everyone"
                userId={userId}
                onChange={id => navigation.setParams({ userId: id })}
              />
            )}
            <ContextJob
              jobId={jobId}
              listedName={getListItems(query.data)[0]?.job.name}
              onChange={id => navigation.setParams({ jobId: id })}
            />
          </ContextRow>
        </FilterHeader>
      }
      query={query}
      columns={useEntryColumns({ showsMember: canViewAll })}
      getKey={entry => entry.id}
      search={search}
      searchPlaceholder="Search job or note"
      onClearFilters={
        Object.values(filters).some(value => value !== undefined) && (() => navigation.setParams(NO_FILTERS))
      }
      onPressItem={({ id }) => navigation.navigate('TimeEntry', { id })}
      empty={{
        icon: 'clock-outline',
        title: 'No time yet',
        message: 'Hours on a job add to its labor cost as soon as they are saved.',
        action: addAction && { ...addAction, label: 'Create first time entry' },
      }}
    />
  );
}
