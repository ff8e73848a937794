import { z } from 'zod';
import {
  IntercompanyKind,
  type Entity,
  type IntercompanySideInput,
  type NewIntercompanyTransaction,
} from '../../../api/generated/api.schemas';
import {
  createAmountSchema,
  createDateSchema,
  createOptionalOptionSchema,
  findAmountError,
  untrimmedNoteSchema,
} from '../../../components';
import { exchangeRateSchema } from '../../../components/records';
import { parseEnumValue } from '../../../utils/routeParams';
import { INTERCOMPANY_KINDS } from '../kinds';
import type { NewIntercompanyParams } from '../routes';

export const WEIGHT_DECIMAL_COUNT = 6;

const sideSchema = z.object({
  entityId: z.string().min(1, 'Choose an entity.'),
  account: createOptionalOptionSchema(),
  fxRate: exchangeRateSchema,
  weight: z.string(),
});

export const transactionSchema = z
  .object({
    kind: z.enum(IntercompanyKind),
    date: createDateSchema(),
    currency: z.string(),
    amount: createAmountSchema(),
    memo: untrimmedNoteSchema,
    from: sideSchema,
    to: z.array(sideSchema),
  })
  .superRefine(({ kind, from, to }, context) => {
    [from, ...to].forEach((side, index) => {
      const isFrom = index === 0;
      const addIssue = (field: keyof SideValues, message: string | false | undefined) =>
        message &&
        context.addIssue({ code: 'custom', path: [...(isFrom ? ['from'] : ['to', index - 1]), field], message });
      const { defaultAccount } = INTERCOMPANY_KINDS[kind][isFrom ? 'from' : 'to'];
      addIssue('account', !side.account && !defaultAccount && 'Choose an account.');
      addIssue(
        'weight',
        kind === 'shared_cost' && findAmountError(side.weight, { sign: isFrom ? 'nonNegative' : 'positive' }),
      );
    });
  });

export type SideValues = z.infer<typeof sideSchema>;
export type TransactionValues = z.infer<typeof transactionSchema>;

export function createSide(entityId: string): SideValues {
  return { entityId, account: null, fxRate: '', weight: '1' };
}

/** `entities` are at least two, and the first is the default for `from`. */
export function createValues(
  params: NewIntercompanyParams,
  entities: readonly Entity[],
  date: string,
): TransactionValues {
  const from = entities.find(({ id }) => id === params.fromId) ?? entities[0];
  const others = entities.filter(entity => entity !== from);
  const to = others.find(({ id }) => id === params.toId) ?? others[0];
  return {
    kind: parseEnumValue(IntercompanyKind, params.kind) ?? 'loan',
    date,
    currency: params.currency ?? from.baseCurrency,
    amount: params.amount ?? '',
    memo: '',
    from: createSide(from.id),
    to: [createSide(to.id)],
  };
}

export function toNewTransaction({ from, to, memo, ...values }: TransactionValues): NewIntercompanyTransaction {
  const toSideInput = ({ entityId, account, fxRate, weight }: SideValues): IntercompanySideInput => ({
    entityId,
    accountId: account?.value,
    fxRate: fxRate || undefined,
    weight: values.kind === 'shared_cost' ? weight : undefined,
  });
  return { ...values, memo: memo || undefined, from: toSideInput(from), to: to.map(toSideInput) };
}
