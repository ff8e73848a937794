import { Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { mergeClasses, tw } from '../tw';
import { getCellStyle, getNextSort, isRightAligned, type Column, type ColumnLayout, type Sort } from './columns';
import { ListRow } from './ListRow';
import { RowFrame, type RowFrameProps } from './RowFrame';

const INDENT_WIDTH = 16;

const cellsStyle = tw`min-h-10 flex-row items-center gap-4`;

function getTableColumns<TItem>(columns: readonly Column<TItem>[]) {
  return columns.filter(column => !column.isPhoneOnly);
}

export interface Sorting {
  sort: Sort | undefined;
  sortableKeys: readonly string[];
  onSortChange: (sort: Sort) => void;
}

function HeaderCell({ column, sorting }: { column: ColumnLayout; sorting?: Sorting }) {
  const style = [
    mergeClasses('flex-row items-center gap-1 self-stretch', isRightAligned(column) && 'justify-end'),
    getCellStyle(column),
  ];
  const title = (
    <Text variant="secondary" weight="medium" color="text" numberOfLines={1} style={tw`shrink`}>
      {column.title}
    </Text>
  );
  if (!sorting?.sortableKeys.includes(column.key)) {
    return <View style={style}>{title}</View>;
  }
  const direction = sorting.sort?.key === column.key ? sorting.sort.direction : undefined;
  return (
    <Touchable
      aria-label={`Sort by ${column.title}${direction ? `, now ${direction}ending` : ''}`}
      onPress={() => sorting.onSortChange(getNextSort(column, sorting.sort))}
      highlight="opacity"
      style={style}
    >
      {title}
      {direction && <Icon name={direction === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} />}
    </Touchable>
  );
}

interface TableHeaderProps<TItem> extends Pick<RowFrameProps, 'leadingControl' | 'trailingControl'> {
  columns: readonly Column<TItem>[];
  sorting?: Sorting;
  style?: StyleProp<ViewStyle>;
}

export function TableHeader<TItem>({ columns, sorting, style, ...frameProps }: TableHeaderProps<TItem>) {
  return (
    <RowFrame {...frameProps} isHighlighted style={style} contentStyle={cellsStyle}>
      {getTableColumns(columns).map(column => (
        <HeaderCell key={column.key} column={column} sorting={sorting} />
      ))}
    </RowFrame>
  );
}

interface TableCellProps<TItem> {
  column: Column<TItem>;
  item: TItem;
  isLink: boolean;
  indent: number;
}

function TableCell<TItem>({ column, item, isLink, indent }: TableCellProps<TItem>) {
  const { slot } = column;
  const isRight = isRightAligned(column);
  const content = column.render(item);
  return (
    <View style={[mergeClasses('py-2', isRight && 'items-end'), getCellStyle(column)]}>
      {column.isBlock || slot === 'badge' || slot === 'leading' ? (
        content
      ) : (
        <Text
          weight={slot === 'title' || slot === 'amount' ? 'medium' : 'regular'}
          color={slot === 'title' && isLink ? 'primary' : 'text'}
          align={isRight ? 'right' : 'left'}
          numberOfLines={isRight || column.isUntruncated ? undefined : 2}
          style={slot === 'title' && { paddingLeft: indent }}
        >
          {content}
        </Text>
      )}
    </View>
  );
}

interface ColumnRowProps<TItem> extends RowFrameProps {
  columns: readonly Column<TItem>[];
  item: TItem;
  isTable: boolean;
  indentLevel?: number;
}

/** One item as a table row or as a dense row. */
export function ColumnRow<TItem>({ columns, item, isTable, indentLevel = 0, ...frameProps }: ColumnRowProps<TItem>) {
  const indent = indentLevel * INDENT_WIDTH;
  if (isTable) {
    return (
      <RowFrame {...frameProps} contentStyle={cellsStyle}>
        {getTableColumns(columns).map(column => (
          <TableCell key={column.key} {...{ column, item, indent }} isLink={Boolean(frameProps.onPress)} />
        ))}
      </RowFrame>
    );
  }
  const renderSlot = (slot: Column<TItem>['slot']) =>
    columns.filter(column => (column.slot ?? 'fact') === slot).map(column => column.render(item));
  const badges = renderSlot('badge').filter(Boolean);
  return (
    <ListRow
      {...frameProps}
      style={[frameProps.style, { paddingLeft: indent }]}
      leading={renderSlot('leading')[0]}
      title={renderSlot('title')[0]}
      amount={renderSlot('amount').find(Boolean)}
      secondaryAmount={renderSlot('secondaryAmount').find(Boolean)}
      facts={renderSlot('fact')}
      isUntruncated={columns.some(column => column.isUntruncated)}
      badge={badges.length > 0 && badges.map((badge, index) => <Fragment key={index}>{badge}</Fragment>)}
    />
  );
}

/** The navy last row of a table. `totals` holds the text for each column key. */
export function TableTotalRow<TItem>(props: { columns: readonly Column<TItem>[]; totals: Record<string, ReactNode> }) {
  return (
    <View style={[tw`bg-primary px-4`, cellsStyle]}>
      {getTableColumns(props.columns).map(column => (
        <View key={column.key} style={getCellStyle(column)}>
          <Text weight="medium" color="onPrimary" align={isRightAligned(column) ? 'right' : 'left'}>
            {props.totals[column.key]}
          </Text>
        </View>
      ))}
    </View>
  );
}
