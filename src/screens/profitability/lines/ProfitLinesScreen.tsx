import Big from 'big.js';
import { useState } from 'react';
import type { Dimension, ProfitDimension, ProfitLine, Report } from '../../../api/generated/api.schemas';
import {
  getListProfitabilityLinesQueryKey,
  listProfitabilityLines,
  useGetProfitabilityStatement,
} from '../../../api/generated/profitability';
import {
  BulkBar,
  ContextStrip,
  getListItems,
  ListScreen,
  SegmentedTabs,
  showToast,
  TotalBar,
  useListQuery,
} from '../../../components';
import { useEntityColumn } from '../../../components/records';
import { useReportExport } from '../../../components/report';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useSelection, type Selection } from '../../../hooks/useSelection';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatMoney } from '../../../utils/money';
import { ENTRY_SOURCES } from '../../journals/entrySources';
import { PeriodSelect } from '../controls/contextItems';
import { FilterChips } from '../controls/FilterChips';
import type { SettingParams } from '../routes';
import { findRow } from '../rows';
import { toFlagParam, useSettings } from '../settings';
import { ACCOUNT_KEY_PREFIX, DIMENSIONS, UNASSIGNED_KEY } from '../vocabulary';
import { AssignSheet, formatLineTotal } from './AssignSheet';
import { getLineTitle, listLineColumns } from './lineColumns';

const TABS = [
  { value: 'open', label: 'To assign' },
  { value: 'all', label: 'All lines' },
] as const;

/** A line reaches a project through its job, and always has an entity. */
// prettier-ignore
const ASSIGNED_DIMENSIONS: Record<ProfitDimension, Dimension | undefined> = {
  customer: 'customer', job: 'job', project: 'job', product: 'product', class: 'class', entity: undefined,
};

function useOpenSource() {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  return ({ source, sourceId, entry }: ProfitLine) => {
    const { route } = ENTRY_SOURCES[source];
    if (route && sourceId && canOpenRoute(route)) {
      navigation.push(route, { id: sourceId });
    } else if (entry) {
      navigation.push('JournalEntry', { id: entry.id });
    } else {
      showToast("Your role sees labor only as a month's total for each job.", 'info');
    }
  };
}

/** The lines' effect on the margin. The statement shows costs, which follow its revenue, as positive amounts. */
function getLineTotal(statement: Report, accountKey: string | undefined): string {
  if (!accountKey) {
    return statement.totals.margin;
  }
  const findIndex = (key: string) => statement.rows.findIndex(row => row.key === key);
  const amount = findRow(statement, accountKey)?.values.amount ?? '0';
  return findIndex(accountKey) < findIndex('total:revenue') ? amount : Big(amount).neg().toFixed();
}

function AssignBar({
  lines,
  dimension,
  selection,
}: {
  lines: ProfitLine[];
  dimension: Dimension;
  selection: Selection;
}) {
  const [linesToAssign, setLinesToAssign] = useState<ProfitLine[]>();
  const isOneEntity = lines.length > 0 && lines.every(line => line.entityId === lines[0].entityId);
  const action = {
    label: `Assign to a ${dimension}`,
    onPress: () => setLinesToAssign(lines),
    needsConnection: true,
    disabledReason: isOneEntity ? undefined : 'Select lines of one entity at a time.',
  };
  return (
    <>
      <BulkBar
        selectedCount={lines.length}
        summary={isOneEntity ? formatLineTotal(lines) : undefined}
        actions={[action]}
        onClear={selection.clear}
      />
      {linesToAssign && (
        <AssignSheet
          lines={linesToAssign}
          dimension={dimension}
          onAssigned={selection.clear}
          onClose={() => setLinesToAssign(undefined)}
        />
      )}
    </>
  );
}

function useLineQueries({ params = {} }: RouteProps<'ProfitLines'>['route']) {
  const settings = useSettings(params);
  const { orgId } = settings;
  const rowParams = { ...settings.selection, dimension: settings.dimension, row: params.row };
  const lineParams = { ...rowParams, account: params.account, openOnly: params.openOnly === 'true' };
  const query = useListQuery({
    queryKey: getListProfitabilityLinesQueryKey(orgId, lineParams),
    fetchPage: (cursor, signal) => listProfitabilityLines(orgId, { ...lineParams, cursor }, undefined, signal),
  });
  const statement = useGetProfitabilityStatement(orgId, rowParams).data;
  const exporter = useReportExport({ url: `/orgs/${orgId}/reports/profitability/lines`, params: lineParams });
  return { settings, query, statement, ...exporter, ...lineParams };
}

/** The journal lines behind a figure. Those of Unassigned can be selected and assigned. */
export default function ProfitLinesScreen({ route, navigation }: RouteProps<'ProfitLines'>) {
  const { settings, query, statement, exportAction, exportSheet, row, account, openOnly } = useLineQueries(route);
  const props = { settings, onChange: (changes: SettingParams) => navigation.setParams(changes) };
  const selection = useSelection();
  const canAssign = useHasPermission('journals.post') && row === UNASSIGNED_KEY;
  const dimension = canAssign ? ASSIGNED_DIMENSIONS[settings.dimension] : undefined;
  const isSelectable = (line: ProfitLine) => line.allowedActions.includes('assign') && !!dimension && !line[dimension];
  const lines = getListItems(query.data);
  const selectedLines = lines.filter(line => selection.keys.has(line.id) && isSelectable(line));
  const accountKey = account && ACCOUNT_KEY_PREFIX + account;
  const { noun, icon } = DIMENSIONS[settings.dimension];
  return (
    <ListScreen
      title={statement && row ? statement.title : 'Lines'}
      subtitle={
        (accountKey && findRow(statement, accountKey)?.label) || (account ? 'One account' : 'Income and expense lines')
      }
      actions={[exportAction]}
      query={query}
      columns={listLineColumns(lines, useEntityColumn(), !account)}
      getKey={line => line.id}
      getItemLabel={getLineTitle}
      onPressItem={useOpenSource()}
      selection={dimension && selection}
      isSelectable={isSelectable}
      header={
        <>
          <ContextStrip>
            <PeriodSelect {...props} />
          </ContextStrip>
          {dimension && (
            <SegmentedTabs
              tabs={TABS}
              value={openOnly ? 'open' : 'all'}
              onChange={tab => navigation.setParams({ openOnly: toFlagParam(tab === 'open') })}
            />
          )}
          <FilterChips {...props} settings={{ ...settings, isAllocated: false }} labels={statement?.filters} />
        </>
      }
      keepsFooterWhenEmpty
      footer={
        <>
          {dimension && <AssignBar lines={selectedLines} {...{ dimension, selection }} />}
          {statement && !openOnly && selectedLines.length === 0 && (
            <TotalBar
              label="Effect on margin"
              value={formatMoney(getLineTotal(statement, accountKey), statement.currency)}
            />
          )}
        </>
      }
      empty={
        openOnly
          ? {
              icon: 'check-all',
              tone: 'success',
              title: 'Nothing to assign',
              message: `No line that can be moved is missing a ${noun}.`,
            }
          : { icon, tone: 'neutral', title: 'No lines', message: 'Nothing is posted here for these dates.' }
      }
    >
      {exportSheet}
    </ListScreen>
  );
}
