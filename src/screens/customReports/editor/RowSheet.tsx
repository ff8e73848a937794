import type { CustomReportRow } from '../../../api/generated/api.schemas';
import { FormSheet, FormSwitch, FormTextField, Text, useZodForm } from '../../../components';
import { ROW_KINDS } from '../vocabulary';
import { AccountFields } from './AccountFields';
import { putRow } from './definitionEdits';
import { FormulaFields } from './FormulaFields';
import type { ItemSheetProps } from './itemSheetProps';
import { useItemCheck } from './preview';
import { RemoveButton } from './RemoveButton';
import { rowSchema, toRow, toRowValues, type RowValues } from './rowForm';

export function RowSheet(props: ItemSheetProps<CustomReportRow>) {
  const { item: row, definition, onChange, onClose } = props;
  const form = useZodForm(rowSchema, toRowValues(row));
  const checkRow = useItemCheck('rows', row.key);

  async function applyRow(values: RowValues) {
    const changed = putRow(definition, toRow(values));
    await checkRow(changed);
    onChange(changed);
  }

  return (
    <FormSheet
      title={`${ROW_KINDS[row.kind].label} row`}
      {...{ form, onClose }}
      headerControl={<RemoveButton part="rows" {...props} />}
      submitActions={[{ label: 'Apply', needsConnection: false, onSubmit: applyRow }]}
    >
      <FormTextField control={form.control} name="label" label="Row name" />
      {row.kind === 'accounts' && <AccountFields form={form} />}
      {row.kind === 'formula' && <FormulaFields {...{ form, definition }} />}
      {row.kind === 'subtotal' && (
        <Text variant="secondary">
          Adds up the account rows since the last heading or subtotal. Costs after income are subtracted, and so are
          liabilities after assets.
        </Text>
      )}
      {row.kind !== 'heading' && (
        <FormSwitch
          control={form.control}
          name="isHidden"
          label="Hide this row"
          description="Formulas and subtotals still use it."
        />
      )}
    </FormSheet>
  );
}
