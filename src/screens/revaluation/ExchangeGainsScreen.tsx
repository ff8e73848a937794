import { useGetExchangeGains } from '../../api/generated/reports';
import { ContextPeriod } from '../../components';
import { ReportScreen, useReportPeriod } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import type { RouteProps } from '../../navigation/types';
import { useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDateRange } from '../../utils/dates';

export default function ExchangeGainsScreen({ route, navigation }: RouteProps<'ExchangeGains'>) {
  const { orgId, entityParam, fiscalStartMonth } = useEntityScope();
  const canOpenRevaluation = useCanOpenRoute()('Revaluation');
  const period = useReportPeriod(route.params);
  const params = { entity: entityParam, ...period };
  return (
    <ReportScreen
      title="Exchange gains and losses"
      query={useGetExchangeGains(orgId, params)}
      exportRequest={{ url: `/orgs/${orgId}/reports/exchange-gains`, params }}
      controls={
        <ContextPeriod
          value={period}
          onChange={range => navigation.setParams(range)}
          fiscalStartMonth={fiscalStartMonth}
        />
      }
      empty={{
        icon: 'swap-horizontal',
        title: 'No exchange gains or losses',
        message: `None was realized by a payment or posted by a revaluation in ${formatDateRange(period)}.`,
        action: canOpenRevaluation && {
          label: 'Open revaluation',
          variant: 'secondary',
          onPress: () => navigation.push('Revaluation'),
        },
      }}
    />
  );
}
