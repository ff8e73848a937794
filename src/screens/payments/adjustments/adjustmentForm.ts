import { z } from 'zod';
import { createAmountSchema, createDateSchema } from '../../../components';

export const adjustmentSchema = z.object({ amount: createAmountSchema(), date: createDateSchema() });
