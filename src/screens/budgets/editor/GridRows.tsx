import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { BudgetRow } from '../../../api/generated/api.schemas';
import { IconButton, mergeClasses, Text, tw } from '../../../components';
import { FrozenCell } from '../../../components/report/FrozenColumnList';
import { formatMonth } from '../../../utils/dates';
import { useDisplayFormats } from '../../../utils/displayFormats';
import { formatAmount, sumAmounts } from '../../../utils/money';
import { formatAccount } from '../budgetFigures';
import { listValues, type CellUpdate, type RowEdits } from './budgetDraft';
import { GridCell, LABEL_WIDTH, type GridNavigation } from './GridCell';

export const YEAR_EXTRA_WIDTH = 16;

interface RowFrameProps {
  label: string;
  yearText: string;
  cellWidth: number;
  background: string;
  isStrong?: boolean;
  isHeader?: boolean;
  action?: ReactNode;
  children: ReactNode;
}

function TextCell({ text, width, isHeader }: { text: string; width: number; isHeader?: boolean }) {
  return (
    <View role={isHeader ? 'columnheader' : 'cell'} style={[tw`justify-center px-2`, { width }]}>
      <Text variant="secondary" weight="medium" color="text" align="right">
        {text}
      </Text>
    </View>
  );
}

function RowFrame({ label, yearText, cellWidth, background, isStrong, isHeader, action, children }: RowFrameProps) {
  return (
    <View role="row" style={mergeClasses('min-h-10 flex-row border-b border-border', background)}>
      <FrozenCell
        role={isHeader ? 'columnheader' : 'rowheader'}
        style={[
          mergeClasses('grow flex-row items-center border-r border-border pl-4 pr-1', background),
          { width: LABEL_WIDTH },
        ]}
      >
        <Text weight={isStrong ? 'medium' : 'regular'} numberOfLines={2} style={tw`flex-1`}>
          {label}
        </Text>
        {action}
      </FrozenCell>
      <TextCell text={yearText} width={cellWidth + YEAR_EXTRA_WIDTH} isHeader={isHeader} />
      {children}
    </View>
  );
}

/** The header, or a row of totals. `texts` has the year's text and then each month's. */
export function TextRow(props: {
  label: string;
  texts: string[];
  cellWidth: number;
  background: string;
  isHeader?: boolean;
}) {
  const [yearText, ...monthTexts] = props.texts;
  return (
    <RowFrame {...props} yearText={yearText} isStrong>
      {monthTexts.map((text, index) => (
        <TextCell key={index} text={text} width={props.cellWidth} isHeader={props.isHeader} />
      ))}
    </RowFrame>
  );
}

interface AccountRowProps {
  row: BudgetRow;
  rowIndex: number;
  edits: RowEdits | undefined;
  months: readonly string[];
  currency: string;
  cellWidth: number;
  navigation: GridNavigation;
  onChange: (update: CellUpdate) => void;
  onSpread: (row: BudgetRow) => void;
}

function EditableRow(props: AccountRowProps) {
  useDisplayFormats();
  const { row, rowIndex, edits, months, currency, cellWidth, navigation, onChange, onSpread } = props;
  const label = formatAccount(row);
  const values = listValues(row, edits);
  return (
    <RowFrame
      label={label}
      yearText={values.some(Boolean) ? formatAmount(sumAmounts(values), currency) : ''}
      cellWidth={cellWidth}
      background="bg-surface"
      action={
        <IconButton
          icon="call-split"
          size="small"
          label={`Spread an annual amount: ${label}`}
          onPress={() => onSpread(row)}
        />
      }
    >
      {values.map((value, monthIndex) => (
        <GridCell
          key={months[monthIndex]}
          {...{ rowIndex, monthIndex, value, currency, navigation }}
          label={`${label}, ${formatMonth(months[monthIndex])}`}
          width={cellWidth}
          isEdited={edits?.[monthIndex] !== undefined}
          onChange={nextValue => onChange({ row, monthIndex, value: nextValue })}
        />
      ))}
    </RowFrame>
  );
}

export const AccountRow = memo(EditableRow);
