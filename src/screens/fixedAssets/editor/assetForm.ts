import { z } from 'zod';
import {
  DepreciationMethod,
  type AssetBillLine,
  type FixedAsset,
  type FixedAssetChanges,
  type NewFixedAsset,
} from '../../../api/generated/api.schemas';
import {
  codeSchema,
  createAmountSchema,
  createDateSchema,
  createOptionalOptionSchema,
  nameSchema,
} from '../../../components';
import { toAccountOption, toOptionalRecordOption } from '../../../components/records';
import { isZero } from '../../../utils/money';

const MAX_LIFE_MONTHS = 1200;
const optionalAmountSchema = createAmountSchema({ isOptional: true, sign: 'nonNegative' });

export function isValidLife(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_LIFE_MONTHS;
}

export const assetSchema = z
  .object({
    name: nameSchema,
    code: codeSchema,
    cost: createAmountSchema(),
    salvage: optionalAmountSchema,
    inServiceDate: createDateSchema(),
    lifeMonths: z.string().trim().refine(isValidLife, 'Enter from 1 to 1,200 months.'),
    method: z.enum(DepreciationMethod),
    /** How the cost reaches the ledger. */
    source: z.enum(['payment', 'ledger', 'opening', 'bill']),
    paymentAccount: createOptionalOptionSchema(),
    acquisitionDate: createDateSchema({ isOptional: true }),
    openingDate: createDateSchema({ isOptional: true }),
    accumulated: optionalAmountSchema,
    assetAccount: createOptionalOptionSchema(),
    accumulatedAccount: createOptionalOptionSchema(),
    expenseAccount: createOptionalOptionSchema(),
    class: createOptionalOptionSchema(),
  })
  .superRefine(({ source, paymentAccount, openingDate }, context) => {
    if (source === 'payment' && !paymentAccount) {
      context.addIssue({ code: 'custom', path: ['paymentAccount'], message: 'Choose the account that paid.' });
    }
    if (source === 'opening' && !openingDate) {
      context.addIssue({ code: 'custom', path: ['openingDate'], message: 'Enter a date.' });
    }
  });

export type AssetValues = z.output<typeof assetSchema>;

export function getNewAssetValues(today: string, line?: AssetBillLine): AssetValues {
  return {
    name: line?.description ?? '',
    code: '',
    cost: line?.amount ?? '',
    salvage: '',
    inServiceDate: line?.date ?? today,
    lifeMonths: '',
    method: 'straight',
    source: line ? 'bill' : 'payment',
    paymentAccount: null,
    acquisitionDate: '',
    openingDate: '',
    accumulated: '',
    assetAccount: line?.isCapitalized ? toAccountOption(line.account) : null,
    accumulatedAccount: null,
    expenseAccount: null,
    class: null,
  };
}

export function getAssetValues(asset: FixedAsset): AssetValues {
  return {
    ...getNewAssetValues(asset.inServiceDate),
    name: asset.name,
    code: asset.code ?? '',
    cost: asset.cost,
    salvage: isZero(asset.salvage) ? '' : asset.salvage,
    lifeMonths: String(asset.lifeMonths),
    method: asset.method,
    source: 'ledger',
    assetAccount: toAccountOption(asset.assetAccount),
    accumulatedAccount: toAccountOption(asset.accumulatedAccount),
    expenseAccount: toAccountOption(asset.expenseAccount),
    class: toOptionalRecordOption(asset.class),
  };
}

/** The fields that a new asset and a changed one share. */
export function toEditableFields(values: AssetValues) {
  return {
    name: values.name,
    code: values.code || null,
    salvage: values.salvage || '0',
    inServiceDate: values.inServiceDate,
    lifeMonths: Number(values.lifeMonths),
    method: values.method,
    expenseAccountId: values.expenseAccount?.value,
    classId: values.class?.value ?? null,
  } satisfies Omit<FixedAssetChanges, 'version'>;
}

export function toNewAsset(values: AssetValues, entityId: string, line?: AssetBillLine): NewFixedAsset {
  const { source } = values;
  return {
    ...toEditableFields(values),
    entityId,
    cost: values.cost,
    assetAccountId: values.assetAccount?.value,
    accumulatedAccountId: values.accumulatedAccount?.value,
    acquisitionDate: values.acquisitionDate || undefined,
    paymentAccountId: source === 'payment' ? values.paymentAccount?.value : undefined,
    opening: source === 'opening' ? { date: values.openingDate, accumulated: values.accumulated || '0' } : undefined,
    billLineId: line?.id,
  };
}
