import { JobCategory } from '../../../api/generated/api.schemas';
import {
  getListJobTransactionsQueryKey,
  listJobTransactions,
  useGetJob,
  useGetJobPerformance,
} from '../../../api/generated/jobs';
import { ListScreen, SegmentedTabs, TotalBar, useListQuery } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { formatMoney } from '../../../utils/money';
import { parseEnumValue } from '../../../utils/routeParams';
import { JOB_CATEGORY_LABELS } from '../jobDisplay';
import { useTransactionTable } from './useTransactionTable';

const TABS = [
  { value: '', label: 'All' },
  ...Object.entries(JOB_CATEGORY_LABELS).map(([value, label]) => ({ value, label })),
];

function TotalFooter({ id, category }: { id: string; category: JobCategory | undefined }) {
  const { orgId } = useOrganization();
  const job = useGetJob(orgId, id).data;
  const performance = useGetJobPerformance(orgId, id).data;
  if (!job || !performance) {
    return null;
  }
  const formatTotal = (amount: string) => formatMoney(amount, job.currency);
  if (category) {
    return <TotalBar label={JOB_CATEGORY_LABELS[category]} value={formatTotal(performance[category].actual)} />;
  }
  const breakdown = [
    ...Object.values(JobCategory).map(key => ({
      label: JOB_CATEGORY_LABELS[key],
      value: formatTotal(performance[key].actual),
    })),
    { label: 'Total cost', value: formatTotal(performance.cost.actual) },
  ];
  return <TotalBar label="Margin" value={formatTotal(job.actuals.margin)} breakdown={breakdown} />;
}

export default function JobTransactionsScreen({ route, navigation }: RouteProps<'JobTransactions'>) {
  const { orgId } = useOrganization();
  const { id } = route.params;
  const category = parseEnumValue(JobCategory, route.params.category);
  const job = useGetJob(orgId, id).data;
  const query = useListQuery({
    queryKey: getListJobTransactionsQueryKey(orgId, id, { category }),
    fetchPage: (cursor, signal) => listJobTransactions(orgId, id, { category, cursor }, undefined, signal),
  });
  const setCategory = (value?: string) => navigation.setParams({ category: value || undefined });
  return (
    <ListScreen
      {...useTransactionTable(job?.currency)}
      title="Transactions"
      subtitle={job?.name ?? 'Job'}
      header={<SegmentedTabs tabs={TABS} value={category ?? ''} onChange={setCategory} />}
      footer={<TotalFooter id={id} category={category} />}
      query={query}
      onClearFilters={category && (() => setCategory())}
      empty={{ icon: 'format-list-bulleted', tone: 'neutral', title: 'Nothing is posted to this job yet' }}
    />
  );
}
