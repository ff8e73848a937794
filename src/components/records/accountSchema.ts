import { z } from 'zod';
import { AccountSubtype } from '../../api/generated/api.schemas';

/** The fields that every new account needs. The subtype determines the type. */
export const accountBasicsSchema = z.object({
  code: z.string().trim().min(1, 'Enter a code.').max(40, 'Use at most 40 characters.'),
  name: z.string().trim().min(1, 'Enter a name.').max(200, 'Use at most 200 characters.'),
  subtype: z.string().pipe(z.enum(AccountSubtype, 'Choose a type.')),
});
