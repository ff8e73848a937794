import { ContextPeriod } from '../../../components';
import { useReportPeriod } from '../../../components/report';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { DateRange } from '../../../utils/dates';

/** The query parameters, export request and period control of the spend report at `reports/{name}`. */
export function useSpendReportFrame<TParams extends object>(
  name: string,
  routeParams: Partial<DateRange> | undefined,
  ownParams: TParams,
) {
  const navigation = useAppNavigation();
  const { orgId, entityParam, fiscalStartMonth } = useEntityScope();
  const period = useReportPeriod(routeParams);
  const params = { entity: entityParam, ...period, ...ownParams };
  const controls = (
    <ContextPeriod value={period} onChange={range => navigation.setParams(range)} fiscalStartMonth={fiscalStartMonth} />
  );
  return { orgId, params, controls, exportRequest: { url: `/orgs/${orgId}/reports/${name}`, params } };
}
