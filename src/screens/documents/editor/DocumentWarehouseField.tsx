import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { FormRecordPicker } from '../../../components/records';
import { useWarehouseOptions } from '../../inventory/useWarehouseOptions';
import type { DocumentValues } from './documentForm';
import type { EditorSubject } from './editorSubject';

/** Where an invoice's stocked products leave from, or where a credit note's come back to. Hidden without a choice. */
export function DocumentWarehouseField({
  subject: { entity, isCredit, original, lockedReason },
}: {
  subject: EditorSubject;
}) {
  const { control } = useFormContext<DocumentValues>();
  const hasProduct = useWatch({ control, name: 'lines', compute: lines => lines.some(line => line.product) });
  const { errors } = useFormState({ control, name: 'warehouse' });
  const warehouseCount = useWarehouseOptions(entity.id, hasProduct)?.length ?? 0;
  const hasChoice = isCredit ? Boolean(original) && warehouseCount > 0 : warehouseCount > 1;
  if (!errors.warehouse && !(hasProduct && hasChoice)) {
    return null;
  }
  const wording = isCredit
    ? { label: 'Return goods to', clearLabel: 'Nothing comes back', hint: 'Leave it empty to credit only the price.' }
    : { label: 'Ship from', clearLabel: 'None', hint: 'Stocked products leave this warehouse when you post.' };
  return (
    <FormRecordPicker
      {...wording}
      control={control}
      name="warehouse"
      kind="warehouse"
      entityId={entity.id}
      isOptional={isCredit}
      isDisabled={Boolean(lockedReason)}
    />
  );
}
