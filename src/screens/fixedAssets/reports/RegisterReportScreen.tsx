import { useGetFixedAssetRegister } from '../../../api/generated/fixed-assets';
import { ContextDate } from '../../../components';
import { ReportScreen, useReportPeriod } from '../../../components/report';
import { useEntityScope } from '../../../hooks/useEntityScope';
import type { RouteProps } from '../../../navigation/types';
import { useNoAssetsState } from './useNoAssetsState';

export default function RegisterReportScreen({ route, navigation }: RouteProps<'FixedAssetRegister'>) {
  const { orgId, entityParam } = useEntityScope();
  const { to } = useReportPeriod(route.params);
  const params = { entity: entityParam, to };
  return (
    <ReportScreen
      title="Fixed asset register"
      query={useGetFixedAssetRegister(orgId, params)}
      exportRequest={{ url: `/orgs/${orgId}/reports/fixed-asset-register`, params }}
      controls={<ContextDate value={to} onChange={date => navigation.setParams({ to: date })} />}
      empty={useNoAssetsState(to)}
    />
  );
}
