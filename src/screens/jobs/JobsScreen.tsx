import type { ListJobsParams } from '../../api/generated/api.schemas';
import { useCountJobs } from '../../api/generated/jobs';
import { FilterHeader, ListScreen } from '../../components';
import { ContextMember } from '../../components/records';
import { useChooseEntity } from '../../hooks/useChooseEntity';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { useJobList } from './useJobList';

const VIEW_FILTERS: Record<string, ListJobsParams> = {
  active: { status: 'active' },
  'over-budget': { status: 'active', isOverBudget: true },
  done: { status: 'done' },
  all: {},
};

export default function JobsScreen({ route, navigation }: RouteProps<'Jobs'>) {
  const { orgId, entityParam } = useEntityScope();
  const chooseEntity = useChooseEntity();
  const search = useSearch();
  const { view: viewParam = '', managerId } = route.params ?? {};
  const view = Object.keys(VIEW_FILTERS).includes(viewParam) ? viewParam : 'active';
  const list = useJobList({ ...VIEW_FILTERS[view], managerId, entity: entityParam, search: search.term });
  const counts = useCountJobs(orgId, { entity: entityParam }).data;
  // The counts cover every manager.
  const shownCounts = managerId ? undefined : counts;
  const hasJobs = counts !== undefined && counts.activeCount + counts.doneCount > 0;
  const createAction = useHasPermission('jobs.create') && {
    needsConnection: true,
    onPress: () => chooseEntity(entity => navigation.navigate('NewJob', { entityId: entity.id })),
  };
  return (
    <ListScreen
      {...list}
      title="Jobs"
      actions={[createAction && { ...createAction, label: 'New job', icon: 'plus', isPrimary: true }]}
      header={
        <FilterHeader
          value={view}
          onChange={nextView => navigation.setParams({ view: nextView })}
          tabs={[
            { value: 'active', label: 'Active', count: shownCounts?.activeCount },
            { value: 'over-budget', label: 'Over budget', count: shownCounts?.overBudgetCount },
            { value: 'done', label: 'Done' },
            { value: 'all', label: 'All' },
          ]}
        >
          <ContextMember
            title="Manager"
            clearLabel="All managers"
            userId={managerId}
            onChange={userId => navigation.setParams({ managerId: userId })}
          />
        </FilterHeader>
      }
      search={search}
      searchPlaceholder="Search job or customer"
      onClearFilters={
        hasJobs &&
        (view !== 'all' || Boolean(managerId)) &&
        (() => navigation.setParams({ view: 'all', managerId: undefined }))
      }
      empty={{
        icon: 'briefcase-outline',
        title: 'No jobs yet',
        message: 'A job collects the revenue, time and costs of one piece of work, against its budget.',
        action: createAction && { ...createAction, label: 'Create first job' },
      }}
    />
  );
}
