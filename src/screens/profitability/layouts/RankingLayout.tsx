import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { ProfitabilityReport, ReportRow } from '../../../api/generated/api.schemas';
import {
  Badge,
  CardGrid,
  Chip,
  mergeClasses,
  SearchField,
  Text,
  tw,
  useRefreshControl,
  type Sort,
} from '../../../components';
import { sortItems } from '../../../components/lists/columns';
import { ColumnRow, TableHeader, TableTotalRow } from '../../../components/lists/Table';
import { useStagedItems } from '../../../components/lists/useStagedItems';
import { sizes } from '../../../constants/theme';
import { useGutter, useIsWide } from '../../../hooks/useIsWide';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { localizeText } from '../../../utils/localizeText';
import { isZero } from '../../../utils/money';
import { matchesSearch } from '../../../utils/text';
import { findLargestMagnitude, findRow, isLoss, listAssignedRows } from '../rows';
import { toFlagParam } from '../settings';
import { useOpenStatement } from '../useOpenStatement';
import { DIMENSIONS, TOTAL_KEY, UNASSIGNED_KEY } from '../vocabulary';
import { BridgeChartCard, KeyFigures, MonthlyChartCard } from './Dashboard';
import type { LayoutProps } from './layoutProps';
import { formatTotals, listRankingColumns } from './rankingColumns';
import { RankingRow, UnassignedRow } from './RankingRow';

/** The list's first item on a wide screen, which sticks to the top. */
const HEADER_ITEM = 'header';
const STICKY_INDEXES = [0];

function AgreementBadge({ report: { reconciliation } }: { report: ProfitabilityReport }) {
  const agrees = reconciliation && isZero(reconciliation.difference);
  return agrees ? <Badge tone="success" icon="check" label="Agrees with Profit & Loss" /> : null;
}

function ListHeader({ report, settings, onChange, search, isEmpty }: LayoutProps & { isEmpty: boolean }) {
  const isWide = useIsWide();
  const { noun, plural } = DIMENSIONS[settings.dimension];
  const lossCount = listAssignedRows(report).filter(isLoss).length;
  const dashboardProps = { ranking: report, settings, onChange };
  const isNarrowed = Boolean(search.term) || settings.showsLossesOnly;
  return (
    <View style={isWide ? tw`gap-4 px-6 pb-3 pt-4` : tw`gap-2 border-b border-border bg-surface px-4 py-2`}>
      {isWide && <KeyFigures {...dashboardProps} />}
      {isWide && (
        <CardGrid minItemWidth={400}>
          <BridgeChartCard {...dashboardProps} />
          <MonthlyChartCard {...dashboardProps} />
        </CardGrid>
      )}
      <View style={tw`flex-row items-center gap-2`}>
        <SearchField
          placeholder={`Search ${plural}`}
          value={search.text}
          onChangeText={search.setText}
          style={mergeClasses('flex-1', isWide && 'max-w-80')}
        />
        <Chip
          label={`Losing money (${lossCount})`}
          isSelected={settings.showsLossesOnly}
          onPress={() => onChange({ lossesOnly: toFlagParam(!settings.showsLossesOnly) })}
        />
        {isWide && (
          <View style={tw`ml-auto`}>
            <AgreementBadge report={report} />
          </View>
        )}
      </View>
      {isEmpty && (
        <Text role="status" variant="secondary">
          {isNarrowed ? `No ${noun} matches.` : `No line has a ${noun} yet. Open Unassigned to assign them.`}
        </Text>
      )}
    </View>
  );
}

function Footnotes({ report }: { report: ProfitabilityReport }) {
  const notes = report.notes.filter(note => note.kind === 'information').map(note => localizeText(note.text));
  const isWide = useIsWide();
  return (
    <View style={[tw`items-start gap-2 py-3`, { paddingHorizontal: useGutter() }]}>
      {!isWide && <AgreementBadge report={report} />}
      <Text variant="secondary">{[`Amounts are in ${report.currency}.`, ...notes].join(' ')}</Text>
    </View>
  );
}

function useRankedRows({ report, settings, search }: LayoutProps, tableWidth: number) {
  const { isAllocated, compare, showsLossesOnly } = settings;
  const [sort, setSort] = useState<Sort>({ key: 'margin', direction: 'desc' });
  const columns = useMemo(
    () => listRankingColumns(report, { isAllocated, compare }, tableWidth),
    [report, isAllocated, compare, tableWidth],
  );
  const rows = useMemo(() => {
    const isShown = (row: ReportRow) =>
      matchesSearch(row.label, search.term ?? '') && (!showsLossesOnly || isLoss(row));
    return sortItems(listAssignedRows(report).filter(isShown), columns, sort);
  }, [report, columns, sort, search.term, showsLossesOnly]);
  const fullScale = useMemo(() => findLargestMagnitude(listAssignedRows(report), 'margin'), [report]);
  return {
    columns,
    rows,
    fullScale,
    sorting: { sort, onSortChange: setSort, sortableKeys: columns.map(({ key }) => key) },
  };
}

/** Every row by margin: bars on a phone, and a sortable table under the key figures on a wide screen. */
export function RankingLayout(props: LayoutProps) {
  const { report, settings } = props;
  const { currency } = report;
  const isWide = useIsWide();
  const openStatement = useOpenStatement(settings);
  const { width, onLayout } = useMeasuredWidth();
  const { columns, rows, fullScale, sorting } = useRankedRows(props, width && width - 2 * sizes.wideGutter);
  const total = findRow(report, TOTAL_KEY);
  const unassignedRows = report.rows.filter(row => row.key === UNASSIGNED_KEY);
  const items: (ReportRow | typeof HEADER_ITEM)[] = [
    ...(isWide ? ([HEADER_ITEM] as const) : []),
    ...rows,
    ...unassignedRows,
  ];
  const stagedItems = useStagedItems(items);

  function renderItem(item: (typeof items)[number]) {
    if (item === HEADER_ITEM) {
      return <TableHeader columns={columns} sorting={sorting} style={tw`mx-6 rounded-t-card border border-border`} />;
    }
    const onPress = () => openStatement(item.key);
    if (isWide) {
      return <ColumnRow isTable {...{ columns, item, onPress }} style={tw`mx-6 border-l border-r`} />;
    }
    const { noun } = DIMENSIONS[settings.dimension];
    return item.key === UNASSIGNED_KEY ? (
      <UnassignedRow row={item} {...{ currency, noun, onPress }} onAllocate={props.onOpenAllocation} />
    ) : (
      <RankingRow row={item} {...{ currency, fullScale, onPress }} />
    );
  }

  return (
    <View onLayout={onLayout} style={tw`flex-1`}>
      <FlashList
        {...stagedItems}
        keyExtractor={item => (item === HEADER_ITEM ? item : item.key)}
        getItemType={item => (item === HEADER_ITEM ? item : 'row')}
        renderItem={({ item }) => renderItem(item)}
        stickyHeaderIndices={isWide ? STICKY_INDEXES : undefined}
        ListHeaderComponent={<ListHeader {...props} isEmpty={rows.length === 0} />}
        ListFooterComponent={
          <>
            {isWide && total && (
              <View style={tw`mx-6 overflow-hidden rounded-b-card border-l border-r border-primary`}>
                <TableTotalRow columns={columns} totals={formatTotals(total, currency)} />
              </View>
            )}
            <Footnotes report={report} />
          </>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={useRefreshControl(props.onRefresh)}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
    </View>
  );
}
