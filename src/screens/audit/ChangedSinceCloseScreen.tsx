import { useGetChangedSinceClose } from '../../api/generated/audit';
import { ContextPeriod } from '../../components';
import { ReportScreen } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import type { RouteProps } from '../../navigation/types';
import { isIsoDate } from '../../utils/dates';

export default function ChangedSinceCloseScreen({ route, navigation }: RouteProps<'ChangedSinceClose'>) {
  const { orgId, entityParam, fiscalStartMonth } = useEntityScope();
  const { from = '', to = '' } = route.params ?? {};
  const range = isIsoDate(from) && isIsoDate(to) ? { from, to } : undefined;
  const params = { entity: entityParam, ...range };
  const query = useGetChangedSinceClose(orgId, params);
  return (
    <ReportScreen
      title="Changed since close"
      query={query}
      exportRequest={{ url: `/orgs/${orgId}/reports/changed-since-close`, params }}
      controls={
        <ContextPeriod
          value={range}
          fiscalStartMonth={fiscalStartMonth}
          onChange={period => navigation.setParams(period)}
          onClear={() => navigation.setParams({ from: undefined, to: undefined })}
        />
      }
      empty={{
        icon: 'calendar-lock-outline',
        title: 'Nothing changed after a close',
        message: 'When a closed month is reopened, what touches it is listed here with its effect on the figures.',
      }}
    />
  );
}
