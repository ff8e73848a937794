import { useGetEntityBreakdown } from '../../api/generated/reports';
import { ContextItem } from '../../components';
import { ReportScreen, useReportPeriod } from '../../components/report';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { formatDateRange } from '../../utils/dates';
import { localizeText } from '../../utils/localizeText';

export default function EntityBreakdownScreen({ route }: RouteProps<'EntityBreakdown'>) {
  const { orgId } = useOrganization();
  const period = useReportPeriod(route.params);
  const { line, accountsOf } = route.params;
  const params = { line, accountsOf, ...period };
  const query = useGetEntityBreakdown(orgId, params);
  const dates = query.data ? localizeText(query.data.subtitle) : formatDateRange(period);
  return (
    <ReportScreen
      title={query.data?.title ?? 'Consolidated figure'}
      subtitle={(accountsOf && query.data?.scope) || 'By entity'}
      query={query}
      exportRequest={{ url: `/orgs/${orgId}/reports/entity-breakdown`, params }}
      controls={<ContextItem icon="calendar-blank-outline" title="Period" label={dates} />}
      empty={{ icon: 'domain', title: 'Nothing to break down', message: 'No entity has an amount for these dates.' }}
    />
  );
}
