import { useGetApprovalTimesReport } from '../../../api/generated/spend-reports';
import { ReportScreen } from '../../../components/report';
import type { RouteProps } from '../../../navigation/types';
import { useSpendReportFrame } from './useSpendReportFrame';

export default function ApprovalTimesScreen({ route }: RouteProps<'ApprovalTimes'>) {
  const { orgId, params, ...frame } = useSpendReportFrame('approval-times', route.params, {});
  const query = useGetApprovalTimesReport(orgId, params);
  return (
    <ReportScreen
      {...frame}
      title="Time to approve"
      query={query}
      empty={{
        icon: 'timer-sand',
        title: 'No approvals in this period',
        message: 'Once requests are approved, you see here how long each approver takes.',
      }}
    />
  );
}
