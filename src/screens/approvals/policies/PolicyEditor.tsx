import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { ApprovalPolicy, PolicyTrial } from '../../../api/generated/api.schemas';
import { createApprovalPolicy, updateApprovalPolicy } from '../../../api/generated/approval-policies';
import { FormScreen, FormSection, FormSwitch, FormTextField, showToast, useZodForm } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatCount } from '../../../utils/text';
import { ConditionsSection } from './ConditionsSection';
import { createPolicyValues, policySchema, toPolicyInput, toPolicyValues, type PolicyValues } from './policyForm';
import { PolicyTrialSheet } from './PolicyTrialSheet';
import { Sentence, SentenceSelect, Words } from './Sentence';
import { StepsSection } from './StepsSection';

const DAY_COUNTS = [1, 2, 3, 4, 5, 7, 10, 14, 30];

interface DelaySentenceProps {
  control: Control<PolicyValues>;
  name: 'remindAfterDays' | 'escalateAfterDays';
  phrase: string;
}

function DelaySentence({ control, name, phrase }: DelaySentenceProps) {
  const { field, fieldState } = useController({ control, name });
  const dayCounts = [...new Set([...DAY_COUNTS, field.value])].sort((first, second) => first - second);
  return (
    <Sentence error={fieldState.error?.message}>
      <Words>{phrase}</Words>
      <SentenceSelect
        title={phrase}
        options={dayCounts.map(count => ({ value: String(count), label: formatCount(count, 'day') }))}
        value={String(field.value)}
        onChange={value => field.onChange(Number(value))}
      />
    </Sentence>
  );
}

/** Edits `policy`, or creates one without it. */
export function PolicyEditor({ policy, onSaved }: { policy?: ApprovalPolicy; onSaved: () => void }) {
  const { orgId, organizationName } = useOrganization();
  const form = useZodForm(policySchema, policy ? toPolicyValues(policy) : createPolicyValues());
  const { control } = form;
  const [trial, setTrial] = useState<PolicyTrial>();

  async function savePolicy(values: PolicyValues) {
    const input = toPolicyInput(values);
    await (policy
      ? updateApprovalPolicy(orgId, policy.id, { ...input, version: policy.version })
      : createApprovalPolicy(orgId, input));
    showToast('The policy was saved. Requests already submitted keep their route.');
    onSaved();
  }

  const testPolicy = (values: PolicyValues) => setTrial({ policyId: policy?.id, policy: toPolicyInput(values) });

  return (
    <FormScreen
      title={policy ? 'Edit policy' : 'New policy'}
      subtitle={policy ? `Version ${policy.version}` : organizationName}
      history={policy && { type: 'approval_policy', id: policy.id }}
      form={form}
      submitActions={[
        { label: 'Test this policy', variant: 'secondary', onSubmit: testPolicy, isDryRun: true },
        { label: 'Save policy', onSubmit: savePolicy },
      ]}
    >
      <FormSection>
        <FormTextField control={control} name="name" label="Name" placeholder="Large purchases" />
        <FormSwitch control={control} name="active" label="In use" description="A policy that is off routes nothing." />
      </FormSection>
      <ConditionsSection control={control} />
      <StepsSection control={control} />
      <FormSection title="If a step is not decided" icon="clock-alert-outline">
        <DelaySentence control={control} name="remindAfterDays" phrase="Remind its approvers after" />
        <DelaySentence control={control} name="escalateAfterDays" phrase="Open it to Admins after" />
      </FormSection>
      {trial && <PolicyTrialSheet trial={trial} onClose={() => setTrial(undefined)} />}
    </FormScreen>
  );
}
