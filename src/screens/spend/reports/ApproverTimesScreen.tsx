import { useGetApproverTimesReport } from '../../../api/generated/spend-reports';
import { ReportScreen } from '../../../components/report';
import type { RouteProps } from '../../../navigation/types';
import { useSpendReportFrame } from './useSpendReportFrame';

export default function ApproverTimesScreen({ route }: RouteProps<'ApproverTimes'>) {
  const { orgId, params, ...frame } = useSpendReportFrame('approver-times', route.params, {
    approverId: route.params.approverId,
  });
  const query = useGetApproverTimesReport(orgId, params);
  return (
    <ReportScreen
      {...frame}
      title={query.data?.title ?? 'Approvals'}
      query={query}
      empty={{ icon: 'timer-sand', title: 'No approvals in this period', message: 'Choose other dates to see more.' }}
    />
  );
}
