import { z } from 'zod';
import type { Job, NewJob, RecordReference } from '../../../api/generated/api.schemas';
import { codeSchema, createAmountSchema, createOptionalOptionSchema, nameSchema } from '../../../components';
import { toOptionalRecordOption } from '../../../components/records';

export const CODE_HINT = 'Records with the same code in several entities are one row in consolidated reports.';

const budgetSchema = createAmountSchema({ isOptional: true, sign: 'nonNegative' });

export const jobSchema = z.object({
  name: nameSchema,
  code: codeSchema,
  customer: createOptionalOptionSchema(),
  project: createOptionalOptionSchema(),
  manager: createOptionalOptionSchema(),
  budgetRevenue: budgetSchema,
  budgetLabor: budgetSchema,
  budgetMaterials: budgetSchema,
  budgetExpenses: budgetSchema,
  budgetCost: budgetSchema,
});

export type JobValues = z.output<typeof jobSchema>;

type CategoryBudgets = Partial<Record<'budgetLabor' | 'budgetMaterials' | 'budgetExpenses', string | null>>;

/** The cost budgets that are filled in. With any of them, the total is their sum. */
export function listCategoryBudgets({ budgetLabor, budgetMaterials, budgetExpenses }: CategoryBudgets): string[] {
  return [budgetLabor, budgetMaterials, budgetExpenses].filter((budget): budget is string => Boolean(budget));
}

export function getJobValues(job: Job | undefined, project?: RecordReference): JobValues {
  return {
    name: job?.name ?? '',
    code: job?.code ?? '',
    customer: toOptionalRecordOption(job?.customer),
    project: toOptionalRecordOption(job ? job.project : project),
    manager: job?.manager ? { value: job.manager.userId, label: job.manager.name } : null,
    budgetRevenue: job?.budgetRevenue ?? '',
    budgetLabor: job?.budgetLabor ?? '',
    budgetMaterials: job?.budgetMaterials ?? '',
    budgetExpenses: job?.budgetExpenses ?? '',
    budgetCost: (job && listCategoryBudgets(job).length === 0 && job.budgetCost) || '',
  };
}

export function toJobFields(values: JobValues): Omit<NewJob, 'entityId'> {
  return {
    name: values.name,
    code: values.code || null,
    customerId: values.customer?.value ?? null,
    projectId: values.project?.value ?? null,
    managerId: values.manager?.value ?? null,
    budgetRevenue: values.budgetRevenue || null,
    budgetLabor: values.budgetLabor || null,
    budgetMaterials: values.budgetMaterials || null,
    budgetExpenses: values.budgetExpenses || null,
    budgetCost: (listCategoryBudgets(values).length === 0 && values.budgetCost) || null,
  };
}
