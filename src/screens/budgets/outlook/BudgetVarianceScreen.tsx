import { subMonths } from 'date-fns';
import { useGetBudgetVariance } from '../../../api/generated/budgets';
import { ContextSelect } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import type { RouteProps } from '../../../navigation/types';
import { formatMonth, isIsoDate, toDate, toIsoDate } from '../../../utils/dates';
import { getFiscalYearNumber } from '../budgetFigures';
import { OutlookScreen, type TableView } from './OutlookScreen';
import { TrendChart } from './TrendChart';

const OFFERED_MONTH_COUNT = 36;

const VIEWS: TableView[] = [
  { label: 'Month', includesColumn: key => key.startsWith('month') },
  { label: 'Year to date', includesColumn: key => !key.startsWith('month') },
];

export default function BudgetVarianceScreen({ route, navigation }: RouteProps<'BudgetVariance'>) {
  const { orgId, entityParam, today, fiscalStartMonth } = useEntityScope();
  const months = Array.from({ length: OFFERED_MONTH_COUNT }, (_, index) =>
    toIsoDate(subMonths(toDate(today), index)).slice(0, 7),
  );
  const monthParam = route.params?.month;
  // The current month is incomplete, so the report opens on the one before.
  const month = monthParam && isIsoDate(`${monthParam}-01`) ? monthParam : months[1];
  const year = getFiscalYearNumber(month, fiscalStartMonth);
  const params = { entity: entityParam, month };
  const selectMonth = (value: string) => navigation.setParams({ month: value });
  return (
    <OutlookScreen
      title="Budget against actual"
      query={useGetBudgetVariance(orgId, params)}
      exportRequest={{ url: `/orgs/${orgId}/reports/budget-variance`, params }}
      year={year}
      views={VIEWS}
      controls={
        <ContextSelect
          icon="calendar-blank-outline"
          title="Month"
          label={formatMonth(month)}
          options={months.map(value => ({ value, label: formatMonth(value) }))}
          value={month}
          onChange={selectMonth}
        />
      }
      chart={<TrendChart year={year} onPressMonth={selectMonth} />}
    />
  );
}
