import { subMonths } from 'date-fns';
import type { Report } from '../../api/generated/api.schemas';
import { useGetParty, useGetPartyAccount, useGetPartyStatement } from '../../api/generated/parties';
import { ContextPeriod, ContextSelect } from '../../components';
import { ReportScreen } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import { useOrganization } from '../../hooks/useOrganization';
import { useReportDate } from '../../hooks/useReportDate';
import type { RouteProps } from '../../navigation/types';
import { formatDate, toDate } from '../../utils/dates';
import { getMonthRange } from '../../utils/periods';
import { parseDateRange } from '../../utils/routeParams';

const DEFAULT_PRIOR_MONTH_COUNT = 3;

/** A phone has room for two columns, so the date joins the label. */
function moveDatesToLabels(report: Report): Report {
  return {
    ...report,
    columns: report.columns.filter(column => column.key !== 'date'),
    rows: report.rows.map(row =>
      row.values.date ? { ...row, label: `${row.label}\n${formatDate(row.values.date)}` } : row,
    ),
  };
}

export default function PartyStatementScreen({ route, navigation }: RouteProps<'PartyStatement'>) {
  const { id, currency } = route.params;
  const { orgId } = useOrganization();
  const party = useGetParty(orgId, id).data;
  const currencies = useGetPartyAccount(orgId, id).data?.currencies ?? [];
  const { fiscalStartMonth } = useEntityScope(party?.entityId);
  const reportDate = useReportDate(party?.entityId);
  const defaultStart = getMonthRange(subMonths(toDate(reportDate), DEFAULT_PRIOR_MONTH_COUNT)).from;
  const period = parseDateRange(route.params) ?? { from: defaultStart, to: reportDate };
  const params = { ...period, currency };
  const query = useGetPartyStatement(orgId, id, params, {
    query: { select: useIsWide() ? undefined : moveDatesToLabels },
  });
  return (
    <ReportScreen
      title="Statement of account"
      subtitle={party?.name}
      query={query}
      exportRequest={{ url: `/orgs/${orgId}/parties/${id}/statement`, params }}
      controls={
        <>
          <ContextPeriod
            value={period}
            fiscalStartMonth={fiscalStartMonth}
            onChange={range => navigation.setParams(range)}
          />
          {currencies.length > 1 && (
            <ContextSelect
              icon="swap-horizontal"
              title="Currency"
              options={currencies.map(code => ({ value: code, label: code }))}
              value={currency ?? currencies[0]}
              onChange={code => navigation.setParams({ currency: code })}
            />
          )}
        </>
      }
      empty={{ icon: 'file-chart-outline', title: 'No activity and no balance', message: 'Choose a longer period.' }}
    />
  );
}
