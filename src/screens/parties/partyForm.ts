import { z } from 'zod';
import type { Party, PartyKind } from '../../api/generated/api.schemas';
import { codeSchema, createTextSchema, nameSchema, noteSchema } from '../../components';

const MAX_TERM_DAYS = 365;

export const partySchema = z.object({
  name: nameSchema,
  code: codeSchema,
  email: createTextSchema(254).refine(
    email => email === '' || z.email().safeParse(email).success,
    'Enter an e-mail address such as name@example.com.',
  ),
  phone: createTextSchema(40),
  address: noteSchema,
  currency: z.string(),
  paymentTermDays: z
    .string()
    .trim()
    .refine(text => /^\d*$/.test(text) && Number(text) <= MAX_TERM_DAYS, `Enter 0 to ${MAX_TERM_DAYS} days.`),
  /** Empty keeps the stored ID, which the form never receives. */
  taxId: createTextSchema(40),
  removesTaxId: z.boolean(),
  is1099: z.boolean(),
});

export type PartyValues = z.output<typeof partySchema>;

export function getPartyValues(party: Partial<Party> & { kind: PartyKind; currency: string }): PartyValues {
  return {
    name: party.name ?? '',
    code: party.code ?? '',
    email: party.email ?? '',
    phone: party.phone ?? '',
    address: party.address ?? '',
    currency: party.currency,
    paymentTermDays: party.paymentTermDays?.toString() ?? '',
    taxId: '',
    removesTaxId: false,
    is1099: party.is1099 ?? party.kind === 'contractor',
  };
}

/** Null clears a field, and undefined keeps it. */
export function toPartyRequest({
  name,
  currency,
  is1099,
  paymentTermDays,
  taxId,
  removesTaxId,
  ...texts
}: PartyValues) {
  return {
    name,
    currency,
    is1099,
    code: texts.code || null,
    email: texts.email || null,
    phone: texts.phone || null,
    address: texts.address || null,
    paymentTermDays: paymentTermDays === '' ? null : Number(paymentTermDays),
    taxId: removesTaxId ? null : taxId || undefined,
  };
}
