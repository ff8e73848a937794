import { useGetCashProjection } from '../../api/generated/cash-outlook';
import { ContextItem } from '../../components';
import { ReportScreen } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import type { RouteProps } from '../../navigation/types';
import { localizeText } from '../../utils/localizeText';

export default function CashProjectionWeekScreen({ route }: RouteProps<'CashProjectionWeek'>) {
  const { orgId, entityParam } = useEntityScope();
  const params = { entity: entityParam, week: Number(route.params.week) };
  const query = useGetCashProjection(orgId, params);
  const title = `Week ${route.params.week}`;
  return (
    <ReportScreen
      title={title}
      subtitle="Cash projection"
      query={query}
      exportRequest={{ url: `/orgs/${orgId}/reports/cash-projection`, params }}
      controls={
        <ContextItem
          icon="calendar-blank-outline"
          title="Period"
          label={query.data ? localizeText(query.data.subtitle) : title}
        />
      }
      empty={{
        icon: 'calendar-check-outline',
        title: 'A quiet week',
        message: 'No open item is expected in these days.',
      }}
    />
  );
}
