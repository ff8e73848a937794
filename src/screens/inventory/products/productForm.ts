import { z } from 'zod';
import { ProductKind, type Product, type ProductInput, type RecordReference } from '../../../api/generated/api.schemas';
import { codeSchema, createOptionalOptionSchema, nameSchema } from '../../../components';
import { toAccountOption } from '../../../components/records';
import { optionalNumberSchema } from '../fieldSchemas';

export const productSchema = z.object({
  kind: z.enum(ProductKind),
  name: nameSchema,
  code: codeSchema,
  unit: codeSchema,
  price: optionalNumberSchema,
  purchaseCost: optionalNumberSchema,
  reorderPoint: optionalNumberSchema,
  incomeAccount: createOptionalOptionSchema(),
  cogsAccount: createOptionalOptionSchema(),
  inventoryAccount: createOptionalOptionSchema(),
  active: z.boolean(),
});

export type ProductValues = z.output<typeof productSchema>;

export function getProductValues(product: Product | undefined): ProductValues {
  const toOption = (account: RecordReference | null | undefined) => (account ? toAccountOption(account) : null);
  return {
    kind: product?.kind ?? 'stocked',
    name: product?.name ?? '',
    code: product?.code ?? '',
    unit: product?.unit ?? '',
    price: product?.price ?? '',
    purchaseCost: product?.purchaseCost ?? '',
    reorderPoint: product?.reorderPoint ?? '',
    incomeAccount: toOption(product?.incomeAccount),
    cogsAccount: toOption(product?.cogsAccount),
    inventoryAccount: toOption(product?.inventoryAccount),
    active: product?.active ?? true,
  };
}

export function toProductInput(values: ProductValues, entityId: string): ProductInput {
  return {
    entityId,
    kind: values.kind,
    name: values.name,
    code: values.code || undefined,
    unit: values.unit || undefined,
    price: values.price || undefined,
    purchaseCost: values.purchaseCost || undefined,
    reorderPoint: values.reorderPoint || undefined,
    incomeAccountId: values.incomeAccount?.value,
    cogsAccountId: values.cogsAccount?.value,
    inventoryAccountId: values.inventoryAccount?.value,
    active: values.active,
  };
}
