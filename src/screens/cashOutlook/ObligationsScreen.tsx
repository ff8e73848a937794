import { useGetUpcomingObligations } from '../../api/generated/cash-outlook';
import { ContextItem } from '../../components';
import { ReportScreen } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { localizeText } from '../../utils/localizeText';

export default function ObligationsScreen() {
  const { orgId, entityParam } = useEntityScope();
  const params = { entity: entityParam };
  const query = useGetUpcomingObligations(orgId, params);
  return (
    <ReportScreen
      title="Upcoming obligations"
      query={query}
      exportRequest={{ url: `/orgs/${orgId}/reports/upcoming-obligations`, params }}
      controls={
        <ContextItem
          icon="calendar-clock-outline"
          title="Period"
          label={localizeText(query.data?.subtitle ?? 'Next 30 days')}
        />
      }
      empty={{
        icon: 'calendar-check-outline',
        tone: 'success',
        title: 'Nothing to pay within 30 days',
        message: 'Open bills and approved reimbursements appear here as they fall due.',
      }}
    />
  );
}
