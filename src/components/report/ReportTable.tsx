import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Report, ReportRow } from '../../api/generated/api.schemas';
import { sizes } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { localizeText } from '../../utils/localizeText';
import { useRefreshControl } from '../layout/ScrollBody';
import { useScrollEdge } from '../layout/useScrollEdge';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { mergeClasses, tw } from '../tw';
import { FrozenCell, FrozenColumnList } from './FrozenColumnList';
import { LabelCell, ReportTableRow, type ReportTableRowProps } from './ReportTableRow';
import { CELL_PADDING, planTableLayout, type TableLayout } from './tableLayout';
import { listSummarySectionKeys, listVisibleRows } from './visibleRows';

interface ReportTableProps {
  report: Report;
  canOpen: (row: ReportRow) => boolean;
  onOpen: NonNullable<ReportTableRowProps['onOpen']>;
  getCellBackground?: ReportTableRowProps['getCellBackground'];
  onRefresh?: () => Promise<unknown>;
}

interface HeaderRowProps {
  labelHeading: string;
  layout: TableLayout;
  /** Absent when the report has no sections. */
  onToggleAll?: () => void;
  hasCollapsedSections: boolean;
}

function HeaderRow({ labelHeading, layout, onToggleAll, hasCollapsedSections }: HeaderRowProps) {
  const heading = (
    <Text variant="secondary" weight="medium" color="text">
      {labelHeading}
    </Text>
  );
  const labelStyle = tw`min-h-11 grow flex-row items-center gap-1 pl-4`;
  return (
    <View role="row" style={tw`flex-row border-b border-primaryBorder bg-primaryTint pr-2`}>
      <LabelCell layout={layout} classes="bg-primaryTint" isHeader>
        {onToggleAll ? (
          <Touchable
            aria-label={`${labelHeading}: ${hasCollapsedSections ? 'expand' : 'collapse'} all`}
            onPress={onToggleAll}
            style={labelStyle}
          >
            {heading}
            <Icon name={hasCollapsedSections ? 'unfold-more-horizontal' : 'unfold-less-horizontal'} size={18} />
          </Touchable>
        ) : (
          <View style={labelStyle}>{heading}</View>
        )}
      </LabelCell>
      {layout.columns.map(({ column, width, isNumeric, paddingLeft }) => (
        <View
          key={column.key}
          role="columnheader"
          style={[tw`justify-center py-1`, { width, paddingLeft, paddingRight: CELL_PADDING }]}
        >
          <Text variant="secondary" weight="medium" color="text" align={isNumeric ? 'right' : 'left'}>
            {localizeText(column.label)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Footnotes({ report, maxWidth }: { report: Report; maxWidth: number }) {
  const hasAmounts = report.columns.some(column => column.type === 'amount');
  const notes = report.notes.filter(note => note.kind === 'information').map(note => localizeText(note.text));
  const texts = hasAmounts ? [`Amounts are in ${report.currency}.`, ...notes] : notes;
  return (
    <View role="row" style={tw`flex-row`}>
      <FrozenCell role="cell" style={[tw`flex-1 px-4 py-3`, { maxWidth }]}>
        <Text variant="secondary">{texts.join(' ')}</Text>
      </FrozenCell>
    </View>
  );
}

function useCollapsedSections(rows: readonly ReportRow[]) {
  const [collapsedKeys, setCollapsedKeys] = useState<ReadonlySet<string>>(new Set());
  const toggleSection = useCallback((key: string) => {
    setCollapsedKeys(keys => new Set(keys.has(key) ? [...keys].filter(other => other !== key) : [...keys, key]));
  }, []);
  const summaryKeys = listSummarySectionKeys(rows);
  const toggleAll = () => setCollapsedKeys(new Set(collapsedKeys.size > 0 ? [] : summaryKeys));
  return { collapsedKeys, toggleSection, toggleAll: summaryKeys.length > 0 ? toggleAll : undefined };
}

/** A report's columns and rows. It fills its parent, and scrolls sideways under the labels when it is wider. */
export function ReportTable({ report, canOpen, onOpen, getCellBackground, onRefresh }: ReportTableProps) {
  const isWide = useIsWide();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const measured = useMeasuredWidth();
  const width = measured.width || windowWidth;
  const layout = useMemo(
    () => planTableLayout(report, { width, gutter: sizes.gutter, fontScale, isWide }),
    [report, width, fontScale, isWide],
  );
  const { collapsedKeys, toggleSection, toggleAll } = useCollapsedSections(report.rows);
  const rows = useMemo(() => listVisibleRows(report.rows, collapsedKeys), [report.rows, collapsedKeys]);
  const { onScroll, scrollEdge } = useScrollEdge(layout.contentWidth - width);

  return (
    <View
      onLayout={measured.onLayout}
      style={mergeClasses('flex-1 overflow-hidden bg-surface', isWide && 'rounded-card border border-border')}
    >
      <FrozenColumnList
        label={report.title}
        items={rows}
        getKey={row => row.key}
        renderItem={row => (
          <ReportTableRow
            row={row}
            currency={report.currency}
            layout={layout}
            isCollapsed={collapsedKeys.has(row.key)}
            onToggle={toggleSection}
            getCellBackground={getCellBackground}
            onOpen={canOpen(row) ? onOpen : undefined}
          />
        )}
        header={
          <HeaderRow
            labelHeading={report.labelHeading}
            layout={layout}
            onToggleAll={toggleAll}
            hasCollapsedSections={collapsedKeys.size > 0}
          />
        }
        footer={<Footnotes report={report} maxWidth={width} />}
        contentWidth={layout.contentWidth}
        onScroll={onScroll}
        refreshControl={useRefreshControl(onRefresh)}
      />
      {scrollEdge}
    </View>
  );
}
