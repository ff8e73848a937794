import { useGetConsolidationWorksheet } from '../../api/generated/reports';
import { ContextDate, ContextPeriod, SegmentedTabs } from '../../components';
import { ReportScreen, useReportPeriod } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { CONSOLIDATED } from '../../store/sessionStore';

const NO_FIGURES = { title: 'Nothing to consolidate yet', message: 'No entity has posted entries for these dates.' };
const NO_RATES = {
  title: 'Nothing is translated',
  message: 'No figure up to this date is in another currency than the group’s.',
};

const VIEWS = [
  { value: 'profit_and_loss', label: 'Profit & Loss', shortLabel: 'Profit', empty: NO_FIGURES },
  { value: 'balance_sheet', label: 'Balance Sheet', shortLabel: 'Balances', empty: NO_FIGURES },
  { value: 'rates', label: 'Rates used', shortLabel: 'Rates', empty: NO_RATES },
  { value: 'reserve', label: 'Translation reserve', shortLabel: 'Reserve', empty: NO_RATES },
] as const;

export default function WorksheetScreen({ route, navigation }: RouteProps<'ConsolidationWorksheet'>) {
  const { orgId, organizationName, hasPartialScope } = useOrganization();
  const { fiscalStartMonth, currency } = useEntityScope(CONSOLIDATED);
  const isWide = useIsWide();
  const period = useReportPeriod(route.params, CONSOLIDATED);
  const view = VIEWS.find(({ value }) => value === route.params?.view) ?? VIEWS[0];
  const params = { view: view.value, ...period };
  return (
    <ReportScreen
      title="Consolidation worksheet"
      subtitle={`${organizationName}, in ${currency}`}
      query={useGetConsolidationWorksheet(orgId, params)}
      exportRequest={{ url: `/orgs/${orgId}/reports/consolidation-worksheet`, params }}
      actions={[
        !hasPartialScope && {
          label: 'Adjustments',
          icon: 'tune',
          onPress: () => navigation.push('ConsolidationAdjustments'),
        },
      ]}
      controls={
        view.value === 'profit_and_loss' ? (
          <ContextPeriod
            value={period}
            onChange={range => navigation.setParams(range)}
            fiscalStartMonth={fiscalStartMonth}
          />
        ) : (
          <ContextDate value={period.to} onChange={to => navigation.setParams({ from: undefined, to })} />
        )
      }
      header={
        <SegmentedTabs
          tabs={VIEWS.map(({ value, label, shortLabel }) => ({ value, label: isWide ? label : shortLabel }))}
          value={view.value}
          onChange={value => navigation.setParams({ view: value })}
        />
      }
      isEmpty={report => !report.rows.some(row => row.kind === 'detail')}
      empty={{ icon: 'table-large', ...view.empty }}
    />
  );
}
