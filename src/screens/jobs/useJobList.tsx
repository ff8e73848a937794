import { View } from 'react-native';
import type { Job, ListJobsParams } from '../../api/generated/api.schemas';
import { getListJobsQueryKey, listJobs } from '../../api/generated/jobs';
import { Amount, Badge, ListRow, Text, tw, useListQuery, type ColumnList } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { joinFacts } from '../../utils/text';
import { BudgetUsage, describeMargin, getStatusBadge, OVER_BUDGET_BADGE, useFigureColumns } from './jobDisplay';

/** The ListScreen props of a list of jobs. */
export function useJobList(params: ListJobsParams) {
  const navigation = useAppNavigation();
  const { orgId, entities } = useOrganization();
  const { isConsolidated } = useEntityScope();
  const query = useListQuery({
    queryKey: getListJobsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listJobs(orgId, { ...params, cursor }, undefined, signal),
  });
  const listFacts = (job: Job) => [
    job.code,
    job.customer?.name,
    isConsolidated && entities.length > 1 && entities.find(({ id }) => id === job.entityId)?.name,
  ];
  const columns: ColumnList<Job> = [
    {
      key: 'name',
      title: 'Job',
      slot: 'title',
      flex: 3,
      isBlock: true,
      getSortValue: job => job.name,
      render: job => (
        <>
          <Text weight="medium" color="primary">
            {job.name}
          </Text>
          <Text variant="secondary">{joinFacts(listFacts(job))}</Text>
        </>
      ),
    },
    {
      key: 'status',
      title: 'Status',
      slot: 'badge',
      width: 124,
      render: job => <Badge {...(job.isOverBudget ? OVER_BUDGET_BADGE : getStatusBadge(job))} />,
    },
    ...useFigureColumns<Job>(),
  ];
  const renderItem = (job: Job, { onPress }: { onPress: (() => void) | undefined }) => (
    <ListRow
      title={job.name}
      amount={<Amount value={job.actuals.margin} currency={job.currency} showsSymbol={isConsolidated} />}
      facts={[...listFacts(job), job.status === 'done' && 'Done']}
      secondaryAmount={describeMargin(job.actuals)}
      onPress={onPress}
    >
      {job.budgetCost && (
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`flex-1`}>
            <BudgetUsage record={job} />
          </View>
          {job.isOverBudget && <Badge {...OVER_BUDGET_BADGE} />}
        </View>
      )}
    </ListRow>
  );
  return {
    query,
    columns,
    renderItem,
    getKey: (job: Job) => job.id,
    onPressItem: ({ id }: Job) => navigation.navigate('Job', { id }),
  };
}
