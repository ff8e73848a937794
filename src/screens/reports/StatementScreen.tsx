import type { GetProfitAndLossParams, Report } from '../../api/generated/api.schemas';
import { ContextDate, ContextPeriod, ContextRow, ContextSelect, type QueryState } from '../../components';
import { ReportScreen, useReportPeriod } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDate, formatDateRange } from '../../utils/dates';
import type { StatementParams } from './routes';

const NONE = 'none';

const INTERVAL_OPTIONS = [
  { value: NONE, label: 'Total only' },
  { value: 'month', label: 'By month' },
  { value: 'quarter', label: 'By quarter' },
] as const;

const COMPARISON_OPTIONS = [
  { value: NONE, label: 'No comparison' },
  { value: 'prior_period', label: 'Prior period' },
  { value: 'prior_year', label: 'Prior year' },
] as const;

type StatementQuery = GetProfitAndLossParams & { from: string; to: string };

interface StatementScreenProps {
  title: string;
  /** The report's name in the API path. */
  name: string;
  useReport: (orgId: string, params: StatementQuery) => QueryState<Report>;
  params: StatementParams | undefined;
  /** The statement shows balances, so its start date matters only for columns. */
  isAsOfDate?: boolean;
}

function omitNone<Value extends string>(value: Value | undefined) {
  return value === NONE ? undefined : (value as Exclude<Value, typeof NONE> | undefined);
}

function ColumnSelects({ query, onChange }: { query: StatementQuery; onChange: (params: StatementParams) => void }) {
  return (
    <ContextRow>
      <ContextSelect
        icon="table"
        title="Columns"
        options={INTERVAL_OPTIONS}
        value={query.interval ?? NONE}
        onChange={interval => onChange({ interval: omitNone(interval) })}
      />

      <ContextSelect
        icon="compare-horizontal"
        title="Compare with"
        options={COMPARISON_OPTIONS}
        value={query.compare ?? NONE}
        onChange={compare => onChange({ compare: omitNone(compare) })}
      />
    </ContextRow>
  );
}

/** A statement with its dates, columns and comparison, all of which live in the URL. */
export function StatementScreen({ title, name, useReport, params, isAsOfDate = false }: StatementScreenProps) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { orgId, entityParam, fiscalStartMonth } = useEntityScope();
  const period = useReportPeriod(params);
  const query: StatementQuery = {
    entity: entityParam,
    ...period,
    interval: omitNone(INTERVAL_OPTIONS.find(option => option.value === params?.interval)?.value),
    compare: omitNone(COMPARISON_OPTIONS.find(option => option.value === params?.compare)?.value),
  };
  const setParams = (changes: StatementParams) => navigation.setParams(changes);
  const needsOnlyEndDate = isAsOfDate && !query.interval && query.compare !== 'prior_period';
  const dates = isAsOfDate ? `as of ${formatDate(period.to)}` : `for ${formatDateRange(period)}`;

  return (
    <ReportScreen
      title={title}
      query={useReport(orgId, query)}
      exportRequest={{ url: `/orgs/${orgId}/reports/${name}`, params: query }}
      controls={
        <>
          {needsOnlyEndDate ? (
            <ContextDate value={period.to} onChange={to => setParams({ from: undefined, to })} />
          ) : (
            <ContextPeriod value={period} onChange={setParams} fiscalStartMonth={fiscalStartMonth} />
          )}
          <ColumnSelects query={query} onChange={setParams} />
        </>
      }
      empty={{
        icon: 'file-chart-outline',
        title: 'Nothing to report yet',
        message: `This statement has no figures ${dates}. Posted entries appear here; drafts do not.`,
        action: canOpenRoute('NewJournalEntry') && {
          label: 'Create journal entry',
          onPress: () => navigation.push('NewJournalEntry'),
        },
      }}
    />
  );
}
