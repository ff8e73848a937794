import { useState } from 'react';
import type { Budget, Entity } from '../../api/generated/api.schemas';
import { useGetBudget } from '../../api/generated/budgets';
import {
  ContextSelect,
  ContextStrip,
  EmptyState,
  ListSkeleton,
  QueryBoundary,
  RefreshErrorBanner,
  Screen,
  SegmentedTabs,
  TotalBar,
  type AppBarAction,
} from '../../components';
import { useReportExport } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { formatMoney } from '../../utils/money';
import { useImportAction } from '../imports/useImportAction';
import { AccountSheet } from './AccountSheet';
import { BudgetBody } from './BudgetBody';
import { filterRows, formatFiscalYear, getFiscalYearNumber, sumRows } from './budgetFigures';
import { ContextFiscalYear } from './ContextFiscalYear';

const VIEW_TABS = [
  { value: 'progress', label: 'Against actuals' },
  { value: 'months', label: 'By month' },
] as const;

function ExpenseBar({ budget: { rows, currency } }: { budget: Budget }) {
  const { budget = '0', actual, committed, remaining } = sumRows(filterRows(rows, 'expense'));
  const breakdown = [
    { label: 'Budgeted expenses', value: formatMoney(budget, currency) },
    { label: 'Spent', value: formatMoney(actual, currency) },
    { label: 'Committed', value: formatMoney(committed, currency) },
  ];
  return <TotalBar label="Left to spend" value={formatMoney(remaining, currency)} breakdown={breakdown} />;
}

interface BudgetControlsProps {
  entity: Entity;
  year: number;
  currentYear: number;
  onChange: (params: { entityId?: string; year?: string }) => void;
}

function BudgetControls({ entity, year, currentYear, onChange }: BudgetControlsProps) {
  const { entities } = useOrganization();
  const { isConsolidated } = useEntityScope();
  return (
    <ContextStrip>
      {isConsolidated && entities.length > 1 && (
        <ContextSelect
          icon="domain"
          title="Entity"
          options={entities.map(({ id, name }) => ({ value: id, label: name }))}
          value={entity.id}
          onChange={entityId => onChange({ entityId })}
        />
      )}
      <ContextFiscalYear
        {...{ year, currentYear }}
        fiscalStartMonth={entity.fiscalStartMonth}
        onChange={value => onChange({ year: value })}
      />
    </ContextStrip>
  );
}

function EntityBudget({ entity, route: { params }, navigation }: RouteProps<'Budgets'> & { entity: Entity }) {
  const isWide = useIsWide();
  const { orgId, today } = useEntityScope(entity.id);
  const currentYear = getFiscalYearNumber(today, entity.fiscalStartMonth);
  const year = Number(params?.year) || currentYear;
  const queryParams = { entity: entity.id, year };
  const query = useGetBudget(orgId, queryParams);
  const budget = query.data;
  const [openAccountId, setOpenAccountId] = useState<string>();
  const openRow = budget?.rows.find(row => row.account.id === openAccountId);
  const hasAmounts = budget !== undefined && sumRows(budget.rows).budget !== undefined;
  const view = params?.view === 'months' ? 'months' : 'progress';

  const { exportAction, exportSheet } = useReportExport({ url: `/orgs/${orgId}/reports/budget`, params: queryParams });
  const importAction = useImportAction('budgets', 'Import a file', entity.id);
  const editAction: AppBarAction | false = Boolean(budget?.allowedActions.includes('edit')) && {
    label: hasAmounts ? 'Edit budget' : 'Create budget',
    icon: 'pencil-outline',
    isPrimary: true,
    needsConnection: true,
    onPress: () => {
      setOpenAccountId(undefined);
      navigation.navigate('EditBudget', { entityId: entity.id, year: String(year), accountId: openAccountId });
    },
  };
  const empty = {
    icon: 'target',
    title: `No budget for ${formatFiscalYear(year, entity.fiscalStartMonth)}`,
    message: editAction
      ? "Type it in, start from last year's actuals, or import a spreadsheet. Approvers then see what each request leaves."
      : 'An accountant or an admin can set one.',
    action: editAction,
    secondaryAction: importAction,
  } as const;

  return (
    <Screen
      title="Budgets"
      actions={[editAction, importAction, exportAction]}
      menuActions={[
        hasAmounts && {
          label: 'Budget against actual',
          icon: 'chart-bar',
          onPress: () => navigation.push('BudgetVariance'),
        },
        hasAmounts && {
          label: 'Forecast',
          icon: 'trending-up',
          onPress: () => navigation.push('Forecast', { year: String(year) }),
        },
      ]}
      history={budget?.id ? { type: 'budget', id: budget.id } : false}
      dataUpdatedAt={query.dataUpdatedAt}
      header={
        <>
          <BudgetControls {...{ entity, year, currentYear }} onChange={changes => navigation.setParams(changes)} />
          {hasAmounts && (
            <SegmentedTabs tabs={VIEW_TABS} value={view} onChange={value => navigation.setParams({ view: value })} />
          )}
          <RefreshErrorBanner query={query} />
        </>
      }
      footer={!isWide && hasAmounts && <ExpenseBar budget={budget} />}
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton />} empty={empty} isEmpty={() => !hasAmounts}>
        {data => (
          <BudgetBody
            budget={data}
            isMonthly={view === 'months'}
            onOpenAccount={setOpenAccountId}
            onRefresh={query.refetch}
          />
        )}
      </QueryBoundary>
      {budget && openRow && (
        <AccountSheet
          budget={budget}
          row={openRow}
          editAction={editAction}
          onClose={() => setOpenAccountId(undefined)}
        />
      )}
      {exportSheet}
    </Screen>
  );
}

/** A budget belongs to one entity, so under Consolidated the screen has an entity choice of its own. */
export default function BudgetsScreen(props: RouteProps<'Budgets'>) {
  const { entities } = useOrganization();
  const chosenEntity = entities.find(({ id }) => id === props.route.params?.entityId) ?? entities.at(0);
  const entity = useEntityScope().entity ?? chosenEntity;
  return entity ? (
    <EntityBudget {...props} entity={entity} />
  ) : (
    <Screen title="Budgets">
      <EmptyState icon="domain" title="No entity yet" message="A budget belongs to an entity. Add one first." />
    </Screen>
  );
}
