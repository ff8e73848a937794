import { useGetFixedAssetRollForward } from '../../../api/generated/fixed-assets';
import { ContextPeriod } from '../../../components';
import { ReportScreen, useReportPeriod } from '../../../components/report';
import { useEntityScope } from '../../../hooks/useEntityScope';
import type { RouteProps } from '../../../navigation/types';
import { useNoAssetsState } from './useNoAssetsState';

export default function RollForwardScreen({ route, navigation }: RouteProps<'FixedAssetRollForward'>) {
  const { orgId, entityParam, fiscalStartMonth } = useEntityScope();
  const period = useReportPeriod(route.params);
  const params = { entity: entityParam, ...period };
  return (
    <ReportScreen
      title="Fixed asset roll-forward"
      query={useGetFixedAssetRollForward(orgId, params)}
      exportRequest={{ url: `/orgs/${orgId}/reports/fixed-asset-roll-forward`, params }}
      controls={
        <ContextPeriod
          value={period}
          onChange={range => navigation.setParams(range)}
          fiscalStartMonth={fiscalStartMonth}
        />
      }
      empty={useNoAssetsState(period.to)}
    />
  );
}
