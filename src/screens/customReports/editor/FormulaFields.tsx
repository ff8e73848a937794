import { useRef } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import type { CustomReportDefinition } from '../../../api/generated/api.schemas';
import { Banner, Button, Chip, FormSelectField, FormTextField, tw } from '../../../components';
import { formatRowCell } from '../../../components/report/tableLayout';
import { FORMATS, isSourceColumn, listOptions } from '../vocabulary';
import { putRow } from './definitionEdits';
import { findFault, usePreview } from './preview';
import { toRow, type RowValues } from './rowForm';

const SYMBOLS = [
  { label: '+', text: ' + ', name: 'Plus' },
  { label: '−', text: ' - ', name: 'Minus' },
  { label: '×', text: ' * ', name: 'Times' },
  { label: '÷', text: ' / ', name: 'Divided by' },
  { label: '(', text: '(', name: 'Open parenthesis' },
  { label: ')', text: ')', name: 'Close parenthesis' },
];

interface FormulaFieldsProps {
  form: UseFormReturn<RowValues>;
  definition: CustomReportDefinition;
}

/** The formula's result, or its fault, as it is typed. */
function FormulaResult({ form, definition }: FormulaFieldsProps) {
  const { control } = form;
  const [key, formula, format, label] = useWatch({ control, name: ['key', 'formula', 'format', 'label'] });
  const hasFieldError = Boolean(useFormState({ control }).errors.formula);
  const row = toRow({ ...form.getValues(), formula, format, label: label.trim() || 'This row', isHidden: false });
  const candidate = putRow(definition, row);
  const { data: report, error } = usePreview(candidate, formula.trim() !== '');
  const fault = findFault(error);
  if (!formula.trim() || hasFieldError) {
    return null;
  }
  if (fault?.field === 'formula' && candidate.rows[fault.index]?.key === key) {
    return <Banner isInset tone="warning" message={fault.message} />;
  }
  const result = report?.rows.find(candidateRow => candidateRow.key === key);
  const column = report?.columns.find(
    ({ key: columnKey }) => columnKey === definition.columns.find(isSourceColumn)?.key,
  );
  if (!report || !result || !column) {
    return null;
  }
  const text = formatRowCell(result, column, report.currency) || 'no figure, such as after dividing by zero';
  return <Banner isInset tone="success" icon="calculator" message={`${column.label}: ${text}`} />;
}

export function FormulaFields({ form, definition }: FormulaFieldsProps) {
  const { control } = form;
  /** Counted from the end, so that it stays right while text is inserted before it. */
  const cursorOffset = useRef(0);
  const otherRows = definition.rows.filter(row => row.kind !== 'heading' && row.key !== form.getValues('key'));

  function insertText(text: string) {
    const formula = form.getValues('formula');
    const index = Math.max(formula.length - cursorOffset.current, 0);
    form.setValue('formula', formula.slice(0, index) + text + formula.slice(index), { shouldDirty: true });
    form.clearErrors('formula');
  }

  return (
    <>
      <FormTextField
        control={control}
        name="formula"
        label="Formula"
        placeholder="[Revenue] - [Cost of sales]"
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        onSelectionChange={({ nativeEvent }) => {
          cursorOffset.current = form.getValues('formula').length - nativeEvent.selection.end;
        }}
      />
      <FormulaResult {...{ form, definition }} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {SYMBOLS.map(({ label, text, name }) => (
          <View key={name} style={tw`flex-1`}>
            <Button
              label={label}
              accessibilityLabel={name}
              variant="secondary"
              size="small"
              onPress={() => insertText(text)}
            />
          </View>
        ))}
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {otherRows.map(({ key, label }) => (
          <Chip
            key={key}
            label={label}
            accessibilityLabel={`Insert ${label}`}
            onPress={() => insertText(`[${label}]`)}
          />
        ))}
      </View>
      <FormSelectField control={control} name="format" label="Show as" options={listOptions(FORMATS)} />
    </>
  );
}
