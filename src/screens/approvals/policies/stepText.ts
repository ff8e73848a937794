import type { ApprovalPolicyStep, ApproverKind, Quorum } from '../../../api/generated/api.schemas';

interface StepForm {
  kind: ApproverKind;
  quorum: Quorum;
  /** Follows "ask". The members or the role come after it. */
  label: string;
  description: string;
}

export const STEP_FORMS: StepForm[] = [
  { kind: 'members', quorum: 'any', label: 'any one of', description: 'Members you name; one approval is enough' },
  { kind: 'members', quorum: 'all', label: 'each of', description: 'Members you name; all must approve' },
  { kind: 'role', quorum: 'any', label: 'any', description: 'One member with a role' },
  { kind: 'role', quorum: 'all', label: 'every', description: 'All members with a role' },
  {
    kind: 'requester_manager',
    quorum: 'any',
    label: "the requester's manager",
    description: 'As set under Members and roles',
  },
  {
    kind: 'job_manager',
    quorum: 'any',
    label: "the job's manager",
    description: 'With several jobs, one manager is enough',
  },
  {
    kind: 'job_manager',
    quorum: 'all',
    label: "each job's manager",
    description: 'With several jobs, all must approve',
  },
];

/** A requester has one manager, so that step reads the same under either quorum. */
export function findStepForm({ kind, quorum }: Pick<StepForm, 'kind' | 'quorum'>): StepForm {
  const forms = STEP_FORMS.filter(form => form.kind === kind);
  return forms.find(form => form.quorum === quorum) ?? forms[0];
}

export function joinMemberNames(names: readonly string[], quorum: Quorum): string {
  return names.join(quorum === 'all' ? ' and ' : ' or ');
}

/** "Ada or Ben", "any Approver" */
export function describeStep(step: ApprovalPolicyStep): string {
  if (step.kind === 'members') {
    const names = step.members.map(member => member.name);
    return joinMemberNames(names, step.quorum);
  }
  const { label } = findStepForm(step);
  return step.kind === 'role' ? `${label} ${step.roleName}` : label;
}
