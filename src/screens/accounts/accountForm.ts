import { z } from 'zod';
import { CashFlowClass, Dimension, type Account } from '../../api/generated/api.schemas';
import { createOptionalOptionSchema } from '../../components';
import { toAccountOption } from '../../components/records';
import { accountBasicsSchema } from '../../components/records/accountSchema';
import { ACCOUNT_SUBTYPES } from '../../constants/accounts';
import { parseEnumValue } from '../../utils/routeParams';

export const accountSchema = accountBasicsSchema.extend({
  description: z.string().trim(),
  parent: createOptionalOptionSchema(),
  /** Empty for the subtype's default. */
  cashFlowClass: z.string(),
  /** Empty for none. */
  requiredDimension: z.string(),
  isControl: z.boolean(),
  isIntercompany: z.boolean(),
});

export type AccountValues = z.input<typeof accountSchema>;
export type ValidAccountValues = z.output<typeof accountSchema>;

export function getAccountValues(account: Account | undefined): AccountValues {
  return {
    code: account?.code ?? '',
    name: account?.name ?? '',
    subtype: account?.subtype ?? '',
    description: account?.description ?? '',
    parent: account?.parent ? toAccountOption(account.parent) : null,
    cashFlowClass: account?.cashFlowClass ?? '',
    requiredDimension: account?.requiredDimension ?? '',
    isControl: account?.isControl ?? false,
    isIntercompany: account?.isIntercompany ?? false,
  };
}

export function toAccountRequest({ parent, cashFlowClass, requiredDimension, ...values }: ValidAccountValues) {
  return {
    ...values,
    type: ACCOUNT_SUBTYPES[values.subtype].type,
    parentId: parent?.value ?? null,
    cashFlowClass: parseEnumValue(CashFlowClass, cashFlowClass),
    requiredDimension: parseEnumValue(Dimension, requiredDimension) ?? null,
  };
}
