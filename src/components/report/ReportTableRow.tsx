import { memo, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ReportColumn, ReportRow } from '../../api/generated/api.schemas';
import { sizes, type ColorName } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useDisplayFormats } from '../../utils/displayFormats';
import { localizeText } from '../../utils/localizeText';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { mergeClasses, tw } from '../tw';
import { FrozenCell } from './FrozenColumnList';
import { CELL_PADDING, formatRowCell, type TableLayout } from './tableLayout';

const ROW_STYLES = {
  section: { background: 'bg-surface', weight: 'bold', color: 'primary' },
  detail: { background: 'bg-surface', weight: 'regular', color: 'text' },
  subtotal: { background: 'bg-background', weight: 'medium', color: 'text' },
  total: { background: 'bg-primarySurface', weight: 'bold', color: 'text' },
} as const;

export interface ReportTableRowProps {
  row: ReportRow;
  currency: string;
  layout: TableLayout;
  isCollapsed: boolean;
  onToggle: (sectionKey: string) => void;
  /** Absent when the row opens nothing. Without `column`, the row's label was pressed. */
  onOpen?: (row: ReportRow, column?: ReportColumn) => void;
  /** Shades a cell, as in a heat map. */
  getCellBackground?: (row: ReportRow, column: ReportColumn) => string | undefined;
}

interface CellBodyProps {
  onPress?: () => void;
  label?: string;
  isExpanded?: boolean;
  style: StyleProp<ViewStyle>;
}

function CellBody({ onPress, label, isExpanded, style, children }: PropsWithChildren<CellBodyProps>) {
  const bodyStyle = [mergeClasses('min-h-11 grow flex-row items-center py-1.5', useIsWide() && 'min-h-10'), style];
  return onPress ? (
    <Touchable onPress={onPress} aria-label={label} aria-expanded={isExpanded} style={bodyStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={bodyStyle}>{children}</View>
  );
}

/** The frozen first cell of a row, which the header row has too. */
export function LabelCell(props: PropsWithChildren<{ layout: TableLayout; classes: string; isHeader?: boolean }>) {
  const { layout, classes } = props;
  return (
    <FrozenCell
      role={props.isHeader ? 'columnheader' : 'rowheader'}
      style={[
        mergeClasses('grow', classes, layout.scrollsSideways && 'border-r border-border'),
        { width: layout.labelWidth },
      ]}
    >
      {props.children}
    </FrozenCell>
  );
}

function RowLabel({ row, layout, isCollapsed, onToggle, onOpen }: ReportTableRowProps) {
  const isWide = useIsWide();
  const { background, weight, color } = ROW_STYLES[row.kind];
  const isSection = row.kind === 'section';
  const indent = row.level * (isWide ? 16 : layout.scrollsSideways ? 4 : 10);
  return (
    <LabelCell layout={layout} classes={background}>
      <CellBody
        onPress={isSection ? () => onToggle(row.key) : onOpen && (() => onOpen(row))}
        isExpanded={isSection ? !isCollapsed : undefined}
        style={[tw`gap-1 pr-1`, { paddingLeft: sizes.gutter + indent }]}
      >
        <Text weight={isSection && row.level > 0 ? 'medium' : weight} color={color} style={tw`shrink`}>
          {localizeText(row.label)}
        </Text>
        {isSection && <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} size={18} color="primary" />}
      </CellBody>
    </LabelCell>
  );
}

function Row(props: ReportTableRowProps) {
  useDisplayFormats();
  const { row, currency, layout, onToggle, onOpen } = props;
  const { background, weight } = ROW_STYLES[row.kind];
  return (
    <View role="row" style={mergeClasses('flex-row border-b border-border pr-2', background)}>
      <RowLabel {...props} />
      {layout.columns.map(({ column, width, isNumeric, paddingLeft }) => {
        const value = row.values[column.key];
        const text = formatRowCell(row, column, currency);
        // Most cells of a pivot are empty, and rendering their contents would slow its scrolling.
        if (!text) {
          return <View key={column.key} role="cell" style={{ width }} />;
        }
        const opensDetail = onOpen && column.range;
        const expandsSection = row.kind === 'section';
        const isLoss = row.kind === 'total' && isNumeric && value?.startsWith('-');
        const backgroundColor = props.getCellBackground?.(row, column);
        const color: ColorName = isLoss ? 'dangerText' : opensDetail && !backgroundColor ? 'primary' : 'text';
        return (
          <View key={column.key} role="cell" style={{ width, backgroundColor }}>
            <CellBody
              onPress={opensDetail ? () => onOpen(row, column) : expandsSection ? () => onToggle(row.key) : undefined}
              label={`${row.label}, ${column.label}: ${text}`}
              style={[isNumeric && tw`justify-end`, { paddingLeft, paddingRight: CELL_PADDING }]}
            >
              <Text weight={row.kind === 'section' ? 'medium' : weight} color={color} style={tw`shrink`}>
                {text}
              </Text>
            </CellBody>
          </View>
        );
      })}
    </View>
  );
}

export const ReportTableRow = memo(Row);
