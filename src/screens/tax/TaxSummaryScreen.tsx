import type { Entity } from '../../api/generated/api.schemas';
import { useGetTaxSummary } from '../../api/generated/tax';
import { ContextPeriod } from '../../components';
import { EntityGate } from '../../components/records';
import { ReportScreen, useReportPeriod } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDateRange } from '../../utils/dates';
import type { TaxParams } from './routes';

const TITLE = 'Tax summary';

/** `entity` replaces the entity in the switcher. */
function TaxSummary({ entity, dates }: { entity?: Entity; dates: TaxParams['TaxSummary'] }) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { orgId, entityParam, fiscalStartMonth } = useEntityScope(entity?.id);
  const period = useReportPeriod(dates);
  const params = { entity: entityParam, ...period };
  return (
    <ReportScreen
      title={TITLE}
      subtitle={entity?.name}
      query={useGetTaxSummary(orgId, params)}
      exportRequest={{ url: `/orgs/${orgId}/reports/tax-summary`, params }}
      controls={
        <ContextPeriod
          value={period}
          onChange={range => navigation.setParams({ ...range })}
          fiscalStartMonth={fiscalStartMonth}
        />
      }
      empty={{
        icon: 'percent-outline',
        title: 'No tax in this period',
        message: `No invoice or bill with a tax code was posted for ${formatDateRange(period)}.`,
        action: canOpenRoute('TaxCodes') && {
          label: 'View tax codes',
          variant: 'secondary',
          onPress: () => navigation.push('TaxCodes'),
        },
      }}
    />
  );
}

export default function TaxSummaryScreen({ route }: RouteProps<'TaxSummary'>) {
  const { entities } = useOrganization();
  const { isConsolidated, currency } = useEntityScope();
  // Tax is never translated, so a group with several currencies has no consolidated summary.
  if (isConsolidated && entities.some(({ baseCurrency }) => baseCurrency !== currency)) {
    return (
      <EntityGate title={TITLE} entityId={undefined}>
        {entity => <TaxSummary entity={entity} dates={route.params} />}
      </EntityGate>
    );
  }
  return <TaxSummary dates={route.params} />;
}
