import { useQueryClient } from '@tanstack/react-query';
import Big from 'big.js';
import type { Job, JobCategory, JobPerformance } from '../../../api/generated/api.schemas';
import { updateJob, useGetJob, useGetJobPerformance, useListJobTransactions } from '../../../api/generated/jobs';
import { invalidateAllQueries } from '../../../api/queryClient';
import {
  Badge,
  BadgeRow,
  Banner,
  Card,
  CardGrid,
  ChartCard,
  ConfirmDialog,
  DataTable,
  DetailScreen,
  EmptyState,
  FactGrid,
  ListSkeleton,
  QueryBoundary,
  Section,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatMoney, formatNumber, isNegative } from '../../../utils/money';
import { getMonthRange } from '../../../utils/periods';
import { joinFacts } from '../../../utils/text';
import { useOperationActions } from '../../inventory/operations/useOperationActions';
import { formatHours } from '../../time/timeDisplay';
import { FigureTiles, getStatusBadge, OVER_BUDGET_BADGE } from '../jobDisplay';
import { BudgetCard } from './BudgetCard';
import { CostChartCard } from './CostChartCard';
import { HoursCard } from './HoursCard';
import { useTransactionTable } from './useTransactionTable';

const RECENT_TRANSACTION_COUNT = 8;

function BudgetWarning({ job, performance: { cost } }: { job: Job; performance: JobPerformance }) {
  if (!cost.budget || !cost.remaining || !isNegative(cost.remaining)) {
    return null;
  }
  if (job.isOverBudget) {
    const excess = formatMoney(Big(cost.actual).minus(cost.budget), job.currency);
    return <Banner isInset tone="danger" message={`Costs are ${excess} over budget.`} />;
  }
  const excess = formatMoney(Big(cost.remaining).abs(), job.currency);
  return <Banner isInset tone="warning" message={`Committed spend will take this job ${excess} over budget.`} />;
}

function DetailsCard({ job }: { job: Job }) {
  const navigation = useAppNavigation();
  const { project } = job;
  const status = (
    <BadgeRow>
      <Badge {...getStatusBadge(job)} />
      {job.isOverBudget && <Badge {...OVER_BUDGET_BADGE} />}
    </BadgeRow>
  );
  return (
    <ChartCard title="Details" icon="briefcase-outline">
      <FactGrid
        facts={[
          { label: 'Status', value: status },
          { label: 'Customer', value: job.customer?.name ?? 'None' },
          { label: 'Manager', value: job.manager?.name ?? 'None' },
          project && {
            label: 'Project',
            value: project.name,
            onPress: () => navigation.navigate('Project', { id: project.id }),
          },
          { label: 'Entity', value: useOrganization().entities.find(({ id }) => id === job.entityId)?.name },
        ]}
      />
    </ChartCard>
  );
}

function RecentTransactions({ job, onPressAll }: { job: Job; onPressAll: () => void }) {
  const query = useListJobTransactions(useOrganization().orgId, job.id, { limit: RECENT_TRANSACTION_COUNT });
  const table = useTransactionTable(job.currency);
  return (
    <Section
      title="Latest transactions"
      icon="format-list-bulleted"
      action={Boolean(query.data?.items.length) && { label: 'See all', onPress: onPressAll }}
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />} isCompact>
        {({ items }) =>
          items.length > 0 ? (
            <DataTable {...table} items={items} />
          ) : (
            <Card>
              <EmptyState
                isCompact
                icon="format-list-bulleted"
                tone="neutral"
                title="No transactions yet"
                message="Time, spend and journal lines that name this job appear here."
              />
            </Card>
          )
        }
      </QueryBoundary>
    </Section>
  );
}

/** A member who may not see cost rates gets no hours, so their tile has the cost. */
function describeLabor({ hours, billableHours, labor }: JobPerformance, currency: string) {
  return hours && billableHours
    ? { label: 'Hours', value: formatNumber(hours), caption: `${formatHours(billableHours)} marked billable` }
    : { label: 'Labor', value: formatMoney(labor.actual, currency), caption: 'Part of the costs' };
}

function JobOverview({ job, performance }: { job: Job; performance: JobPerformance }) {
  const navigation = useAppNavigation();
  const openTransactions = (category?: JobCategory) => navigation.navigate('JobTransactions', { id: job.id, category });
  const { entity } = useEntityScope();
  // The report follows the entity switcher.
  const canOpenStatement = useCanOpenRoute()('ProfitStatement') && (!entity || entity.id === job.entityId);
  const lastMonth = performance.months.at(-1);
  const openStatement = () =>
    navigation.navigate('ProfitStatement', {
      dimension: 'job',
      row: job.id,
      from: performance.months[0].month,
      to: lastMonth && getMonthRange(lastMonth.month).to,
    });
  return (
    <>
      <BudgetWarning job={job} performance={performance} />
      <FigureTiles
        record={job}
        onPressRevenue={() => openTransactions('revenue')}
        onPressCost={() => openTransactions()}
        onPressMargin={canOpenStatement && lastMonth ? openStatement : undefined}
        extraTile={{
          ...describeLabor(performance, job.currency),
          onPress: () => openTransactions('labor'),
        }}
      />
      <CardGrid minItemWidth={400} maxColumnCount={2}>
        <BudgetCard performance={performance} currency={job.currency} onPressCategory={openTransactions} />
        <CostChartCard performance={performance} currency={job.currency} />
        <DetailsCard job={job} />
        {performance.memberHours.length > 0 && <HoursCard jobId={job.id} performance={performance} />}
      </CardGrid>
      <RecentTransactions job={job} onPressAll={() => openTransactions()} />
    </>
  );
}

function StatusDialog({ job, ...visibility }: { job: Job; isOpen: boolean; onClose: () => void }) {
  const { orgId } = useOrganization();
  const isDone = job.status === 'done';
  return (
    <ConfirmDialog
      {...visibility}
      title={isDone ? 'Reopen this job?' : 'Mark this job as done?'}
      message={
        isDone
          ? 'People can choose it for time and spend again.'
          : 'It takes no more time and leaves the job pickers. Its figures stay in every report, and you can reopen it.'
      }
      confirmLabel={isDone ? 'Reopen' : 'Mark as done'}
      onConfirm={() => updateJob(orgId, job.id, { version: job.version, status: isDone ? 'active' : 'done' })}
    />
  );
}

export default function JobScreen({ route, navigation }: RouteProps<'Job'>) {
  const queryClient = useQueryClient();
  const canOpenRoute = useCanOpenRoute();
  const { orgId } = useOrganization();
  const { id } = route.params;
  const query = useGetJob(orgId, id);
  const performanceQuery = useGetJobPerformance(orgId, id);
  const statusDialog = useDisclosure();
  const job = query.data;
  const isActive = job?.status === 'active';
  const { jobIssue } = useOperationActions({ entityId: job?.entityId, jobId: id });
  const canEdit = job?.allowedActions.includes('edit');
  return (
    <DetailScreen
      title={job?.name ?? 'Job'}
      subtitle={(job && joinFacts([job.code, job.customer?.name])) || ''}
      isFullWidth
      query={{ ...query, refetch: () => invalidateAllQueries(queryClient) }}
      history={job !== undefined && { type: 'job', id }}
      actions={[
        canEdit && {
          label: 'Edit',
          icon: 'pencil-outline',
          needsConnection: true,
          onPress: () => navigation.navigate('EditJob', { id }),
        },
      ]}
      menuActions={[
        isActive &&
          canOpenRoute('NewTimeEntry') && {
            label: 'Add time',
            icon: 'clock-outline',
            onPress: () => navigation.navigate('NewTimeEntry', { jobId: id }),
          },
        isActive && jobIssue,
        canEdit && {
          label: isActive ? 'Mark as done' : 'Reopen',
          icon: isActive ? 'check-circle-outline' : 'restore',
          needsConnection: true,
          onPress: statusDialog.open,
        },
      ]}
    >
      {loadedJob => (
        <>
          <QueryBoundary query={performanceQuery}>
            {performance => <JobOverview job={loadedJob} performance={performance} />}
          </QueryBoundary>
          <StatusDialog job={loadedJob} {...statusDialog.props} />
        </>
      )}
    </DetailScreen>
  );
}
