import Big from 'big.js';
import { useWatch, type Control } from 'react-hook-form';
import type { Entity, Job, RecordReference } from '../../../api/generated/api.schemas';
import { createJob, updateJob } from '../../../api/generated/jobs';
import {
  AmountField,
  FormAmountField,
  FormPickerField,
  FormRow,
  FormScreen,
  FormSection,
  FormTextField,
  showToast,
  TotalBar,
  useZodForm,
} from '../../../components';
import { createMemberSource, FormRecordPicker } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import { calculatePercent, formatMoney, formatPercent, isDecimal, sumAmounts } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';
import { CODE_HINT, getJobValues, jobSchema, listCategoryBudgets, toJobFields, type JobValues } from './jobForm';

interface BudgetProps {
  control: Control<JobValues>;
  currency: string;
}

function useBudgetTotals(control: Control<JobValues>) {
  const [revenue, budgetLabor, budgetMaterials, budgetExpenses, enteredCost] = useWatch({
    control,
    name: ['budgetRevenue', 'budgetLabor', 'budgetMaterials', 'budgetExpenses', 'budgetCost'],
  });
  const budgets = listCategoryBudgets({ budgetLabor, budgetMaterials, budgetExpenses });
  const isCostSummed = budgets.length > 0;
  return { revenue, isCostSummed, cost: isCostSummed ? sumAmounts(budgets.filter(isDecimal)) : enteredCost };
}

function TotalCostField({ control, currency }: BudgetProps) {
  const { cost, isCostSummed } = useBudgetTotals(control);
  const fieldProps = { label: 'Total cost', currency };
  return isCostSummed ? (
    <AmountField {...fieldProps} value={cost} onChange={() => {}} isDisabled />
  ) : (
    <FormAmountField {...fieldProps} control={control} name="budgetCost" />
  );
}

function PlannedMarginBar({ control, currency }: BudgetProps) {
  const { revenue, cost } = useBudgetTotals(control);
  if (!isDecimal(revenue) || !isDecimal(cost)) {
    return null;
  }
  const margin = Big(revenue).minus(cost);
  const value = joinFacts([formatMoney(margin, currency), formatPercent(calculatePercent(margin, revenue))]);
  return <TotalBar label="Planned margin" value={value} />;
}

function BudgetSection({ control, currency }: BudgetProps) {
  return (
    <FormSection
      title="Budget"
      icon="target"
      description="Budget costs by kind, or as one total. The job is flagged when its costs pass the total."
    >
      <FormAmountField control={control} currency={currency} name="budgetRevenue" label="Revenue" />
      <FormRow>
        <FormAmountField control={control} currency={currency} name="budgetLabor" label="Labor" />
        <FormAmountField control={control} currency={currency} name="budgetMaterials" label="Materials" />
      </FormRow>
      <FormRow>
        <FormAmountField control={control} currency={currency} name="budgetExpenses" label="Expenses" />
        <TotalCostField control={control} currency={currency} />
      </FormRow>
    </FormSection>
  );
}

interface JobEditorProps {
  entity: Entity;
  job?: Job;
  /** The project of a new job. */
  project?: RecordReference;
  onSaved: (job: Job) => void;
}

export function JobEditor({ entity, job, project, onSaved }: JobEditorProps) {
  const { orgId } = useOrganization();
  const form = useZodForm(jobSchema, getJobValues(job, project));
  const { control } = form;

  async function saveJob(values: JobValues) {
    const fields = toJobFields(values);
    const saved = await (job
      ? updateJob(orgId, job.id, { ...fields, version: job.version })
      : createJob(orgId, { ...fields, entityId: entity.id }));
    showToast(`${saved.name} was saved.`);
    onSaved(saved);
  }

  return (
    <FormScreen
      title={job ? 'Edit job' : 'New job'}
      subtitle={entity.name}
      form={form}
      footer={<PlannedMarginBar control={control} currency={entity.baseCurrency} />}
      submitActions={[{ label: 'Save', onSubmit: saveJob }]}
    >
      <FormSection>
        <FormRow stacksOnPhone>
          <FormTextField control={control} name="name" label="Name" />
          <FormTextField
            control={control}
            name="code"
            label="Code"
            isOptional
            hint={CODE_HINT}
            autoCapitalize="characters"
          />
        </FormRow>
        <FormRow stacksOnPhone>
          <FormRecordPicker
            control={control}
            name="customer"
            kind="customer"
            entityId={entity.id}
            isOptional
            hint={job?.customer ? 'What is already posted keeps its customer.' : undefined}
          />
          <FormRecordPicker control={control} name="project" kind="project" entityId={entity.id} isOptional />
        </FormRow>
        <FormPickerField
          control={control}
          name="manager"
          label="Manager"
          isOptional
          hint="Approval policies can send this job's spend to its manager."
          source={createMemberSource(orgId, entity.id)}
        />
      </FormSection>
      <BudgetSection control={control} currency={entity.baseCurrency} />
    </FormScreen>
  );
}
