import { useGetForecast } from '../../../api/generated/budgets';
import { useEntityScope } from '../../../hooks/useEntityScope';
import type { RouteProps } from '../../../navigation/types';
import { getFiscalYearNumber } from '../budgetFigures';
import { ContextFiscalYear } from '../ContextFiscalYear';
import { OutlookScreen, type TableView } from './OutlookScreen';
import { TrendChart } from './TrendChart';

const MONTH_KEY = /^\d{4}-\d{2}$/;

const VIEWS: TableView[] = [
  { label: 'Full year', includesColumn: key => !MONTH_KEY.test(key) },
  { label: 'By month', includesColumn: key => MONTH_KEY.test(key) },
];

export default function ForecastScreen({ route, navigation }: RouteProps<'Forecast'>) {
  const { orgId, entityParam, today, fiscalStartMonth } = useEntityScope();
  const currentYear = getFiscalYearNumber(today, fiscalStartMonth);
  const year = Number(route.params?.year) || currentYear;
  const params = { entity: entityParam, year };
  return (
    <OutlookScreen
      title="Forecast"
      query={useGetForecast(orgId, params)}
      exportRequest={{ url: `/orgs/${orgId}/reports/forecast`, params }}
      year={year}
      views={VIEWS}
      controls={
        <ContextFiscalYear
          {...{ year, currentYear, fiscalStartMonth }}
          onChange={value => navigation.setParams({ year: value })}
        />
      }
      chart={<TrendChart year={year} isCumulative />}
    />
  );
}
