import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import {
  ProfitDimension,
  type AllocationExplanation,
  type ProfitabilityReport,
  type ReportColumn,
  type ReportRow,
} from '../../api/generated/api.schemas';
import { getGetProfitabilityStatementQueryOptions } from '../../api/generated/profitability';
import { Banner, Chip, Text, tw } from '../../components';
import { ReportScreen } from '../../components/report';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useGutter, useIsWide } from '../../hooks/useIsWide';
import { useHasPermission } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDateRange } from '../../utils/dates';
import { parseEnumValue } from '../../utils/routeParams';
import { AllocationExplanationSheet } from './AllocationExplanationSheet';
import { AllocationSheet } from './controls/AllocationSheet';
import { AllocationItem, ComparisonSelect, PeriodSelect } from './controls/contextItems';
import { FilterChips } from './controls/FilterChips';
import { toExportRequest } from './queries';
import type { SettingParams, StatementParams } from './routes';
import { useSettings, type Settings } from './settings';
import { ACCOUNT_KEY_PREFIX, DIMENSION_NAMES, DIMENSIONS, UNASSIGNED_KEY } from './vocabulary';

/** Turns the row into a filter, and ranks what it is made of. */
function SplitChips({ settings, rowKey }: { settings: Settings; rowKey: string }) {
  const navigation = useAppNavigation();
  const { isConsolidated } = useEntityScope();
  const filters = { ...settings.filters, [DIMENSIONS[settings.dimension].filterName]: rowKey };
  const dimensions = DIMENSION_NAMES.filter(
    dimension => !filters[DIMENSIONS[dimension].filterName] && (dimension !== 'entity' || isConsolidated),
  );
  const params = { ...settings.period, ...filters, compare: settings.params.compare };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={tw`grow-0 border-b border-border bg-surface`}
      contentContainerStyle={[tw`items-center gap-2 py-2`, { paddingHorizontal: useGutter() }]}
    >
      <Text variant="secondary">Split by</Text>
      {dimensions.map(dimension => (
        <Chip
          key={dimension}
          label={DIMENSIONS[dimension].label}
          accessibilityLabel={`Split by ${DIMENSIONS[dimension].noun}`}
          onPress={() => navigation.push('Profitability', { ...params, dimension })}
        />
      ))}
    </ScrollView>
  );
}

function useStatementDrillDown(params: StatementParams, allocations: readonly AllocationExplanation[] = []) {
  const navigation = useAppNavigation();
  const canOpenLines = useCanOpenRoute()('ProfitLines');
  const [explainedKey, setExplainedKey] = useState<string>();
  const findAllocation = (key: string | undefined) => allocations.find(allocation => allocation.rowKey === key);
  const isAccount = (row: ReportRow) => row.key.startsWith(ACCOUNT_KEY_PREFIX);
  const canOpen = (row: ReportRow) =>
    findAllocation(row.key) !== undefined || (canOpenLines && (isAccount(row) || row.key === 'margin'));
  function onOpen(row: ReportRow, column?: ReportColumn) {
    if (!findAllocation(row.key)) {
      const account = isAccount(row) ? row.key.slice(ACCOUNT_KEY_PREFIX.length) : undefined;
      navigation.push('ProfitLines', { ...params, ...column?.range, account });
    } else if (column?.key === 'prior') {
      // Only the main period's amounts come with explanations.
      navigation.push('ProfitStatement', { ...params, ...column.range });
    } else {
      setExplainedKey(row.key);
    }
  }
  const closeExplanation = () => setExplainedKey(undefined);
  return { drillDown: { canOpen, onOpen }, explained: findAllocation(explainedKey), closeExplanation };
}

/** A phone has room for the two periods only. */
function omitChangeColumn(report: ProfitabilityReport): ProfitabilityReport {
  return { ...report, columns: report.columns.filter(column => column.range) };
}

/** One row's own Profit & Loss. */
export default function ProfitStatementScreen({ route, navigation }: RouteProps<'ProfitStatement'>) {
  const { params = {} } = route;
  const isWide = useIsWide();
  const settings = useSettings(params);
  const { orgId, selection, allocation, dimension, compare } = settings;
  const props = { settings, onChange: (changes: SettingParams) => navigation.setParams(changes) };
  const options = getGetProfitabilityStatementQueryOptions(orgId, {
    ...selection,
    ...allocation,
    dimension,
    compare,
    row: params.row,
    pivotAcross: parseEnumValue(ProfitDimension, params.pivotAcross),
  });
  const query = useQuery({ ...options, select: isWide ? undefined : omitChangeColumn });
  const allocationSheet = useDisclosure();
  const { drillDown, explained, closeExplanation } = useStatementDrillDown(params, query.data?.allocations);
  const canAssign =
    useHasPermission('journals.post') && params.row === UNASSIGNED_KEY && Boolean(query.data?.rows.length);
  const { label, noun, icon } = DIMENSIONS[dimension];
  return (
    <ReportScreen
      title={query.data?.title ?? label}
      {...{ query, drillDown }}
      exportRequest={toExportRequest(options.queryKey)}
      controls={
        <>
          <PeriodSelect {...props} />
          <ComparisonSelect {...props} />
          {isWide && <AllocationItem settings={settings} onPress={allocationSheet.open} />}
        </>
      }
      header={
        <>
          <FilterChips {...props} labels={query.data?.filters} />
          {params.row && <SplitChips settings={settings} rowKey={params.row} />}
          {canAssign && (
            <Banner
              message={`These lines have no ${noun}.`}
              action={{
                label: 'Assign lines',
                onPress: () => navigation.push('ProfitLines', { ...params, openOnly: 'true' }),
              }}
            />
          )}
        </>
      }
      empty={{
        icon,
        tone: 'neutral',
        title: 'No figures',
        message: `Nothing is posted here for ${formatDateRange(settings.period)}.`,
      }}
    >
      <AllocationSheet {...props} {...allocationSheet.props} />
      {explained && query.data && (
        <AllocationExplanationSheet allocation={explained} currency={query.data.currency} onClose={closeExplanation} />
      )}
    </ReportScreen>
  );
}
