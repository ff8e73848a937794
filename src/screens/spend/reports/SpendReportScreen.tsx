import { SpendGrouping } from '../../../api/generated/api.schemas';
import { useGetSpendReport } from '../../../api/generated/spend-reports';
import { ContextSelect } from '../../../components';
import { ReportScreen } from '../../../components/report';
import type { RouteProps } from '../../../navigation/types';
import { parseEnumValue } from '../../../utils/routeParams';
import { useSpendReportFrame } from './useSpendReportFrame';

const GROUPING_OPTIONS = Object.values(SpendGrouping).map(value => ({ value, label: `By ${value}` }));

export default function SpendReportScreen({ route, navigation }: RouteProps<'SpendReport'>) {
  const groupBy = parseEnumValue(SpendGrouping, route.params?.groupBy) ?? 'account';
  const { orgId, params, controls, exportRequest } = useSpendReportFrame('spend', route.params, { groupBy });
  return (
    <ReportScreen
      title="Spend analysis"
      query={useGetSpendReport(orgId, params)}
      exportRequest={exportRequest}
      controls={
        <>
          {controls}
          <ContextSelect
            icon="shape-outline"
            title="Group"
            options={GROUPING_OPTIONS}
            value={groupBy}
            onChange={value => navigation.setParams({ groupBy: value })}
          />
        </>
      }
      empty={{
        icon: 'chart-bar',
        title: 'No spend in this period',
        message: 'Requests are counted here once they are submitted. Choose other dates to see more.',
      }}
    />
  );
}
