import { z } from 'zod';
import { createAmountSchema } from '../../components';

/** Of quantities and unit prices. */
export const DECIMAL_COUNT = 6;

export const optionalNumberSchema = createAmountSchema({
  isOptional: true,
  sign: 'nonNegative',
  maxDecimals: DECIMAL_COUNT,
});
export const quantitySchema = z
  .string()
  .min(1, 'Enter a quantity.')
  .pipe(createAmountSchema({ maxDecimals: DECIMAL_COUNT }));
