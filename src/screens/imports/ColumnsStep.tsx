import { useState } from 'react';
import { View } from 'react-native';
import type { ImportColumn, ImportKindDescription, ImportLayout } from '../../api/generated/api.schemas';
import { Banner, Card, Icon, mergeClasses, SelectField, Text, tw, type Option } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { formatCount, joinFacts } from '../../utils/text';
import { StepLayout } from './StepLayout';
import type { ImportFlow } from './useImportFlow';

const NO_FIELD = 'none';

/** Column indexes by field key. */
type Mapping = Record<string, number>;

function getDetectedMapping(layout: ImportLayout): Mapping {
  return Object.fromEntries(layout.columns.flatMap(({ field, index }) => (field ? [[field, index]] : [])));
}

function formatMapping(mapping: Mapping): string {
  const pairs = Object.entries(mapping).map(([key, index]) => `${key}:${index}`);
  return pairs.sort().join(',');
}

/** A field moves to the column, and the column gives up the field that it had. */
function assignField(mapping: Mapping, columnIndex: number, fieldKey: string): Mapping {
  const otherColumns = Object.fromEntries(Object.entries(mapping).filter(([, index]) => index !== columnIndex));
  return fieldKey === NO_FIELD ? otherColumns : { ...otherColumns, [fieldKey]: columnIndex };
}

function listFieldOptions({ fields }: ImportKindDescription): Option[] {
  return [
    ...fields.map(({ key, label, description, isRequired }) => ({
      value: key,
      label,
      description: isRequired ? `Required. ${description}` : description,
    })),
    { value: NO_FIELD, label: "Don't import" },
  ];
}

function listHeaderOptions({ leadingRows }: ImportLayout): Option[] {
  return [
    { value: '0', label: 'No column names', description: 'The file starts with data' },
    ...leadingRows.map(({ row, text }) => ({ value: String(row), label: `Row ${row}`, description: text })),
  ];
}

interface ColumnRowProps {
  column: ImportColumn;
  fieldKey: string | undefined;
  options: Option[];
  onChange: (fieldKey: string) => void;
}

function ColumnRow({ column, fieldKey, options, onChange }: ColumnRowProps) {
  const isWide = useIsWide();
  return (
    <View
      style={mergeClasses('flex-row items-center gap-2 border-b border-border px-3 py-2.5', isWide && 'gap-4 px-4')}
    >
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="subtitle" color={fieldKey ? 'text' : 'textSecondary'} numberOfLines={2}>
          {column.name}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {joinFacts(column.examples) || 'Empty in the first rows'}
        </Text>
      </View>
      <Icon name={fieldKey ? 'arrow-right' : 'minus'} size={18} color={fieldKey ? 'success' : 'inputBorder'} />
      <SelectField
        isLabelHidden
        label={`Import “${column.name}” as`}
        options={options}
        value={fieldKey ?? NO_FIELD}
        onChange={onChange}
        style={isWide ? tw`w-64` : tw`flex-1`}
      />
    </View>
  );
}

interface ColumnsStepProps {
  kind: ImportKindDescription;
  flow: ImportFlow;
  layout: ImportLayout;
  missingMessage?: string;
}

export function ColumnsStep({ kind, flow, layout, missingMessage }: ColumnsStepProps) {
  const [edit, setEdit] = useState<{ layout: ImportLayout; mapping: Mapping }>();
  const mapping = edit?.layout === layout ? edit.mapping : getDetectedMapping(layout);
  const isChanged = formatMapping(mapping) !== formatMapping(getDetectedMapping(layout));
  const valueColumns = layout.columns.filter(column => column.isImported && !column.field);
  const fieldOptions = listFieldOptions(kind);
  const confirmColumns = () =>
    flow.confirmColumns(isChanged ? { headerRow: layout.headerRow, mapping: formatMapping(mapping) } : undefined);
  return (
    <StepLayout
      title="Confirm the columns"
      description={joinFacts([flow.file?.name, layout.sheet, formatCount(layout.rowCount, 'row')])}
      actions={[
        { label: 'Back', variant: 'secondary', onPress: flow.goBack },
        {
          label: 'Continue',
          needsConnection: true,
          disabledReason: missingMessage && !isChanged ? 'A required column is missing' : undefined,
          onPress: confirmColumns,
        },
      ]}
    >
      {missingMessage && !isChanged ? <Banner isInset tone="warning" message={missingMessage} /> : null}
      <SelectField
        label="Column names are in"
        options={listHeaderOptions(layout)}
        placeholder={`Row ${layout.headerRow}`}
        value={String(layout.headerRow)}
        onChange={row => flow.chooseHeaderRow(Number(row))}
        style={tw`max-w-96`}
      />
      {valueColumns.length > 0 && (
        <Banner
          isInset
          message={`${formatCount(valueColumns.length, 'column is', 'columns are')} imported by name: ${valueColumns
            .map(column => column.name)
            .join(', ')}.`}
        />
      )}
      <Card isPadded={false}>
        <View style={tw`-mb-px`}>
          {layout.columns
            .filter(column => !valueColumns.includes(column))
            .map(column => (
              <ColumnRow
                key={column.index}
                column={column}
                fieldKey={Object.keys(mapping).find(key => mapping[key] === column.index)}
                options={fieldOptions}
                onChange={fieldKey => setEdit({ layout, mapping: assignField(mapping, column.index, fieldKey) })}
              />
            ))}
        </View>
      </Card>
    </StepLayout>
  );
}
