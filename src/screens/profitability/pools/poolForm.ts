import { z } from 'zod';
import {
  AllocationDriver,
  Dimension,
  type OverheadPool,
  type OverheadPoolDefinition,
} from '../../../api/generated/api.schemas';
import { createOptionalOptionSchema, findAmountError, nameSchema } from '../../../components';
import { toRecordOption } from '../../../components/records';

export const PERCENT_DECIMALS = 2;

export const poolSchema = z
  .object({
    name: nameSchema,
    accountIds: z.array(z.string()).min(1, 'Choose at least one account.'),
    driver: z.enum(AllocationDriver),
    shareDimension: z.enum(Dimension),
    shares: z.array(z.object({ value: createOptionalOptionSchema(), percent: z.string() })),
  })
  .superRefine(({ driver, shareDimension, shares }, context) => {
    // The shares stay in the form while another driver is chosen, but do not count.
    (driver === 'fixed' ? shares : []).forEach(({ value, percent }, index) => {
      const errors = {
        value: value ? undefined : `Choose a ${shareDimension}.`,
        percent: findAmountError(percent, { maxDecimals: PERCENT_DECIMALS }),
      };
      for (const [field, message] of Object.entries(errors)) {
        if (message) {
          context.addIssue({ code: 'custom', path: ['shares', index, field], message });
        }
      }
    });
  });

export type PoolInput = z.input<typeof poolSchema>;
export type PoolValues = z.output<typeof poolSchema>;

export function createShare(): PoolInput['shares'][number] {
  return { value: null, percent: '' };
}

export function toPoolInput(pool: OverheadPool | undefined): PoolInput {
  const shares = pool?.shares.map(({ value, percent }) => ({ value: toRecordOption(value), percent })) ?? [];
  return {
    name: pool?.name ?? '',
    accountIds: pool?.accounts.map(account => account.id) ?? [],
    driver: pool?.driver ?? 'revenue',
    shareDimension: pool?.shareDimension ?? 'class',
    shares: shares.length > 0 ? shares : [createShare()],
  };
}

export function toPoolDefinition({
  name,
  accountIds,
  driver,
  shareDimension,
  shares,
}: PoolValues): OverheadPoolDefinition {
  if (driver !== 'fixed') {
    return { name, accountIds, driver };
  }
  const shareInputs = shares.flatMap(({ value, percent }) => (value ? { valueId: value.value, percent } : []));
  return { name, accountIds, driver, shareDimension, shares: shareInputs };
}
