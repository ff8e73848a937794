import { createOptionalOptionSchema } from '../../components';
import type { RecordOption } from '../../components/records';

export const DIMENSIONS = ['customer', 'job', 'product', 'class'] as const;

type DimensionValues = Record<(typeof DIMENSIONS)[number], RecordOption | null>;

export const NO_DIMENSIONS: DimensionValues = { customer: null, job: null, product: null, class: null };

export const dimensionSchemas = {
  customer: createOptionalOptionSchema<RecordOption>(),
  job: createOptionalOptionSchema<RecordOption>(),
  product: createOptionalOptionSchema<RecordOption>(),
  class: createOptionalOptionSchema<RecordOption>(),
};

export function toDimensionIds(values: DimensionValues) {
  return {
    customerId: values.customer?.value,
    jobId: values.job?.value,
    productId: values.product?.value,
    classId: values.class?.value,
  };
}
