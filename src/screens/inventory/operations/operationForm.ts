import { z } from 'zod';
import type { NewStockOperation } from '../../../api/generated/api.schemas';
import { createDateSchema, createOptionalOptionSchema, createOptionSchema, noteSchema } from '../../../components';
import { optionalNumberSchema, quantitySchema } from '../fieldSchemas';

export const EDITOR_KINDS = { transfer: 'transfer', job_issue: 'job_issue', opening: 'opening' } as const;

export type EditorKind = keyof typeof EDITOR_KINDS;

export function createOperationSchema(kind: EditorKind) {
  const createPickerSchema = (isRequired: boolean, message: string) =>
    createOptionalOptionSchema().refine(option => !isRequired || option !== null, message);
  const lineSchema = z.object({
    product: createOptionSchema('Choose a product.'),
    qty: quantitySchema,
    unitCost: optionalNumberSchema.refine(cost => kind !== 'opening' || cost !== '', 'Enter what one unit cost.'),
  });
  return z.object({
    date: createDateSchema(),
    warehouse: createOptionSchema('Choose a warehouse.'),
    destinationWarehouse: createPickerSchema(kind === 'transfer', 'Choose where the stock goes.'),
    job: createPickerSchema(kind === 'job_issue', 'Choose a job.'),
    note: noteSchema,
    lines: z.array(lineSchema),
  });
}

type OperationSchema = ReturnType<typeof createOperationSchema>;
export type OperationValues = z.input<OperationSchema>;
export type ValidOperationValues = z.output<OperationSchema>;

export function toNewOperation(values: ValidOperationValues, kind: EditorKind, entityId: string): NewStockOperation {
  return {
    entityId,
    kind,
    date: values.date,
    warehouseId: values.warehouse.value,
    destinationWarehouseId: values.destinationWarehouse?.value,
    jobId: values.job?.value,
    note: values.note || undefined,
    lines: values.lines.map(({ product, qty, unitCost }) => ({
      productId: product.value,
      qty,
      unitCost: unitCost || undefined,
    })),
  };
}
