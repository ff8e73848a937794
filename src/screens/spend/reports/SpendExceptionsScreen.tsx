import { useGetSpendExceptionsReport } from '../../../api/generated/spend-reports';
import { ReportScreen } from '../../../components/report';
import type { RouteProps } from '../../../navigation/types';
import { useSpendReportFrame } from './useSpendReportFrame';

export default function SpendExceptionsScreen({ route }: RouteProps<'SpendExceptions'>) {
  const { orgId, params, ...frame } = useSpendReportFrame('spend-exceptions', route.params, {});
  const query = useGetSpendExceptionsReport(orgId, params);
  return (
    <ReportScreen
      {...frame}
      title="Spend exceptions"
      query={query}
      empty={{
        icon: 'shield-check-outline',
        tone: 'success',
        title: 'No exceptions in this period',
        message:
          'Requests approved with a flag or by a delegate, escalations and rejected company expenses are listed here.',
      }}
    />
  );
}
