import { z } from 'zod';
import type { Product, PurchaseOrder, PurchaseOrderInput } from '../../../api/generated/api.schemas';
import { createDateSchema, createOptionalOptionSchema, createOptionSchema, noteSchema } from '../../../components';
import { toAccountOption, toOptionalRecordOption, toRecordOption } from '../../../components/records';
import { calculateLineAmount } from '../../documents/linePricing';
import { optionalNumberSchema, quantitySchema } from '../fieldSchemas';

const lineSchema = z
  .object({
    product: createOptionalOptionSchema(),
    description: noteSchema,
    qty: quantitySchema,
    unitCost: optionalNumberSchema.refine(cost => cost !== '', 'Enter a cost.'),
    account: createOptionalOptionSchema(),
    job: createOptionalOptionSchema(),
    class: createOptionalOptionSchema(),
  })
  .refine(line => line.product || line.description, {
    path: ['product'],
    message: 'Choose a product, or describe the line.',
  })
  .refine(line => line.product || !line.description || line.account, {
    path: ['account'],
    message: 'Choose an account.',
  });

export const orderSchema = z.object({
  vendor: createOptionSchema('Choose a vendor.'),
  warehouse: createOptionalOptionSchema(),
  date: createDateSchema(),
  expectedDate: createDateSchema({ isOptional: true }),
  currency: z.string(),
  notes: noteSchema,
  lines: z.array(lineSchema),
});

export type OrderValues = z.input<typeof orderSchema>;
export type ValidOrderValues = z.output<typeof orderSchema>;
export type OrderLineValues = OrderValues['lines'][number];

export function createOrderLine(product?: Product): OrderLineValues {
  return {
    product: toOptionalRecordOption(product),
    description: product?.name ?? '',
    qty: '1',
    unitCost: product?.purchaseCost ?? '',
    account: null,
    job: null,
    class: null,
  };
}

export function calculateOrderLineAmount({ qty, unitCost }: OrderLineValues, currency: string): string | undefined {
  return calculateLineAmount({ qty, unitPrice: unitCost, discountPercent: '' }, currency);
}

export function createBlankOrder(date: string, currency: string, product?: Product): OrderValues {
  return {
    vendor: null,
    warehouse: null,
    date,
    expectedDate: '',
    currency,
    notes: '',
    lines: [createOrderLine(product)],
  };
}

export function getOrderValues(order: PurchaseOrder): OrderValues {
  return {
    vendor: toRecordOption(order.vendor),
    warehouse: toOptionalRecordOption(order.warehouse),
    date: order.date,
    expectedDate: order.expectedDate ?? '',
    currency: order.currency,
    notes: order.notes ?? '',
    lines: order.lines.map(line => ({
      product: toOptionalRecordOption(line.product),
      description: line.description,
      qty: line.qty,
      unitCost: line.unitCost,
      account: toAccountOption(line.account),
      job: toOptionalRecordOption(line.job),
      class: toOptionalRecordOption(line.class),
    })),
  };
}

export function toOrderInput(values: ValidOrderValues, entityId: string): PurchaseOrderInput {
  return {
    entityId,
    vendorId: values.vendor.value,
    warehouseId: values.warehouse?.value,
    date: values.date,
    expectedDate: values.expectedDate || undefined,
    currency: values.currency,
    notes: values.notes || undefined,
    lines: values.lines.map(line => ({
      productId: line.product?.value,
      description: line.description,
      qty: line.qty,
      unitCost: line.unitCost,
      accountId: line.account?.value,
      jobId: line.job?.value,
      classId: line.class?.value,
    })),
  };
}
