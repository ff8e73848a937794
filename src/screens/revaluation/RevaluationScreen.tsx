import { format, subMonths } from 'date-fns';
import type { Revaluation } from '../../api/generated/api.schemas';
import { postRevaluation, useGetRevaluation } from '../../api/generated/revaluations';
import {
  ActionBar,
  ConfirmDialog,
  ContextSelect,
  ContextStrip,
  QueryBoundary,
  Screen,
  ScrollBody,
  showSuccess,
} from '../../components';
import { isMissingRateError, MissingRateState } from '../../components/report';
import { sizes } from '../../constants/theme';
import { toEntityOption } from '../../hooks/useActiveEntities';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDate, formatMonth, isIsoDate, toDate } from '../../utils/dates';
import { getMonthRange } from '../../utils/periods';
import { ItemSections } from './ItemSections';
import { describeGain, RevaluationSummary, RunSection } from './RevaluationSummary';

const LISTED_MONTH_COUNT = 24;

function listMonthOptions(today: string) {
  return Array.from({ length: LISTED_MONTH_COUNT }, (_, index) => {
    const date = subMonths(toDate(today), index);
    return { value: format(date, 'yyyy-MM'), label: formatMonth(date) };
  });
}

function PostBar({ revaluation }: { revaluation: Revaluation }) {
  const { orgId } = useOrganization();
  const dialog = useDisclosure();
  const { entityId, month, date, reversalDate, adjustment, currency, blocker, runs } = revaluation;

  async function submitRevaluation() {
    await postRevaluation(orgId, month, { entityId });
    showSuccess(`${formatMonth(date)} revalued`);
  }

  const label = runs.length > 0 ? 'Post the difference' : 'Post revaluation';
  return (
    <>
      <ActionBar
        maxWidth={sizes.contentMaxWidth}
        actions={[{ label, needsConnection: true, disabledReason: blocker ?? undefined, onPress: dialog.open }]}
      />
      <ConfirmDialog
        {...dialog.props}
        title={`Revalue ${formatMonth(date)}?`}
        message={`An unrealized ${describeGain(adjustment, currency)} is posted on ${formatDate(
          date,
        )}, and reversed on ${formatDate(reversalDate)}.`}
        confirmLabel="Post"
        onConfirm={submitRevaluation}
      />
    </>
  );
}

export default function RevaluationScreen({ route, navigation }: RouteProps<'Revaluation'>) {
  const { orgId, organizationName, entities } = useOrganization();
  const canOpenReport = useCanOpenRoute()('ExchangeGains');
  const entity = useEntityScope(route.params?.entityId).entity ?? entities[0];
  const { today } = useEntityScope(entity.id);
  const monthOptions = listMonthOptions(today);
  const latestEndedMonth = monthOptions[getMonthRange(today).to === today ? 0 : 1].value;
  const month = route.params?.month && isIsoDate(`${route.params.month}-01`) ? route.params.month : latestEndedMonth;
  const monthName = formatMonth(`${month}-01`);
  const query = useGetRevaluation(orgId, month, { entity: entity.id });
  const isRateMissing = isMissingRateError(query.error);
  const revaluation = isRateMissing ? undefined : query.data;
  const lastRun = revaluation?.runs[revaluation.runs.length - 1];
  return (
    <Screen
      title="Revaluation"
      subtitle={organizationName}
      dataUpdatedAt={query.dataUpdatedAt}
      history={lastRun && { type: 'revaluation', id: lastRun.id }}
      actions={[
        canOpenReport && {
          label: 'Gains and losses',
          icon: 'file-chart-outline',
          onPress: () => navigation.push('ExchangeGains'),
        },
      ]}
      header={
        <ContextStrip>
          <ContextSelect
            icon="office-building-outline"
            title="Entity"
            options={entities.map(toEntityOption)}
            value={entity.id}
            onChange={entityId => navigation.setParams({ entityId })}
          />
          <ContextSelect
            icon="calendar-month-outline"
            title="Month"
            label={monthName}
            options={monthOptions}
            value={month}
            onChange={value => navigation.setParams({ month: value })}
          />
        </ContextStrip>
      }
      footer={revaluation?.status === 'needed' && revaluation.canPost && <PostBar revaluation={revaluation} />}
    >
      {isRateMissing ? (
        <MissingRateState error={query.error} />
      ) : (
        <QueryBoundary
          query={query}
          isEmpty={({ items, runs }) => items.length === 0 && runs.length === 0}
          empty={{
            icon: 'swap-horizontal',
            title: 'Nothing to revalue',
            message: `${entity.name} had no invoices, bills, bank or intercompany balances open in another currency at the end of ${monthName}.`,
          }}
        >
          {data => (
            <ScrollBody isNarrow onRefresh={query.refetch}>
              <RevaluationSummary revaluation={data} />
              <ItemSections revaluation={data} />
              {data.runs.length > 0 && <RunSection runs={data.runs} />}
            </ScrollBody>
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}
