import { z } from 'zod';
import { AccountSubtype } from '../../api/generated/api.schemas';
import { codeSchema, nameSchema } from '../forms/schemas';

/** The fields that every new account needs. The subtype determines the type. */
export const accountBasicsSchema = z.object({
  code: codeSchema.min(1, 'Enter a code.'),
  name: nameSchema,
  subtype: z.string().pipe(z.enum(AccountSubtype, 'Choose a type.')),
});
