import { SpendGrouping } from '../../../api/generated/api.schemas';
import { useGetSpendGroupReport } from '../../../api/generated/spend-reports';
import { ReportScreen } from '../../../components/report';
import type { RouteProps } from '../../../navigation/types';
import { parseEnumValue } from '../../../utils/routeParams';
import { useSpendReportFrame } from './useSpendReportFrame';

export default function SpendGroupScreen({ route }: RouteProps<'SpendGroup'>) {
  const { orgId, params, ...frame } = useSpendReportFrame('spend-group', route.params, {
    groupBy: parseEnumValue(SpendGrouping, route.params.groupBy) ?? 'account',
    group: route.params.group,
  });
  const query = useGetSpendGroupReport(orgId, params);
  return (
    <ReportScreen
      {...frame}
      title={query.data?.title ?? 'Requests'}
      query={query}
      empty={{
        icon: 'receipt-text-outline',
        title: 'No requests in this period',
        message: 'Choose other dates to see more.',
      }}
    />
  );
}
