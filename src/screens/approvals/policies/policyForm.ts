import { z } from 'zod';
import {
  ApproverKind,
  Quorum,
  type ApprovalConditions,
  type ApprovalConditionsInput,
  type ApprovalPolicy,
  type ApprovalPolicyInput,
  type RecordReference,
  type SpendType,
} from '../../../api/generated/api.schemas';
import { findAmountError, type Option } from '../../../components';
import { formatAccountName } from '../../../components/records';
import { SPEND_TYPES } from '../../../components/spend';
import { CONDITION_KEYS, CONDITIONS, type ConditionKey } from './conditions';

export const MAX_STEP_COUNT = 10;

/** One choice of a condition. Records that share a name across entities are one choice with several IDs. */
export interface ConditionChoice extends Option {
  ids: string[];
}

const conditionSchema = z
  .object({ key: z.enum(CONDITION_KEYS), amount: z.string(), choices: z.array(z.custom<ConditionChoice>()) })
  .superRefine(({ key, amount, choices }, context) => {
    const { input } = CONDITIONS[key];
    const amountError = input === 'amount' && findAmountError(amount, { sign: 'nonNegative' });
    if (amountError) {
      context.addIssue({ code: 'custom', path: ['amount'], message: amountError });
    }
    // The server reads an empty list as no restriction, which would widen the policy unnoticed.
    if (input === 'choices' && choices.length === 0) {
      context.addIssue({
        code: 'custom',
        path: ['choices'],
        message: 'Choose at least one, or remove this condition.',
      });
    }
  });

const stepSchema = z
  .object({ kind: z.enum(ApproverKind), quorum: z.enum(Quorum), memberIds: z.array(z.string()), roleId: z.string() })
  .refine(step => step.kind !== 'members' || step.memberIds.length > 0, {
    path: ['memberIds'],
    message: 'Choose who approves.',
  })
  .refine(step => step.kind !== 'role' || step.roleId !== '', { path: ['roleId'], message: 'Choose a role.' });

export const policySchema = z.object({
  name: z.string().trim().min(1, 'Give the policy a name.'),
  active: z.boolean(),
  conditions: z.array(conditionSchema),
  steps: z.array(stepSchema),
  remindAfterDays: z.number(),
  escalateAfterDays: z.number(),
});

export type PolicyValues = z.output<typeof policySchema>;
export type ConditionValues = PolicyValues['conditions'][number];
export type StepValues = PolicyValues['steps'][number];

export function createStep(): StepValues {
  return { kind: 'members', quorum: 'any', memberIds: [], roleId: '' };
}

export function createCondition(key: ConditionKey): ConditionValues {
  return { key, amount: '', choices: [] };
}

export function createPolicyValues(): PolicyValues {
  const conditions = [createCondition('amountOver')];
  return { name: '', active: true, conditions, steps: [createStep()], remindAfterDays: 2, escalateAfterDays: 5 };
}

export function toChoice(id: string, label: string): ConditionChoice {
  return { value: id, label, ids: [id] };
}

export function groupRecords(key: ConditionKey, records: readonly RecordReference[]): ConditionChoice[] {
  const idsByLabel = new Map<string, string[]>();
  for (const record of records) {
    const label = key === 'accounts' ? formatAccountName(record) : record.name;
    idsByLabel.set(label, [...(idsByLabel.get(label) ?? []), record.id]);
  }
  return [...idsByLabel].map(([label, ids]) => ({ value: label, label, ids }));
}

function toConditionValues(key: ConditionKey, conditions: ApprovalConditions): ConditionValues | undefined {
  const blank = createCondition(key);
  const withChoices = (choices: ConditionChoice[]) => (choices.length > 0 ? { ...blank, choices } : undefined);
  switch (key) {
    case 'amountOver':
    case 'amountUpTo':
      return conditions[key] ? { ...blank, amount: conditions[key] } : undefined;
    case 'isOverBudget':
      return conditions.isOverBudget ? blank : undefined;
    case 'types':
      return withChoices(conditions.types.map(type => toChoice(type, SPEND_TYPES[type].name)));
    case 'entities':
      return withChoices(conditions.entities.map(({ id, name }) => toChoice(id, name)));
    case 'requesters':
      return withChoices(conditions.requesters.map(({ userId, name }) => toChoice(userId, name)));
    default:
      return withChoices(groupRecords(key, conditions[key]));
  }
}

export function toPolicyValues(policy: ApprovalPolicy): PolicyValues {
  const { name, active, remindAfterDays, escalateAfterDays } = policy;
  const conditions = CONDITION_KEYS.flatMap(key => toConditionValues(key, policy.conditions) ?? []);
  const steps = policy.steps.map(({ kind, quorum, members, roleId }) => {
    return { kind, quorum, memberIds: members.map(member => member.userId), roleId: roleId ?? '' };
  });
  return { name, active, conditions, steps, remindAfterDays, escalateAfterDays };
}

function toConditionsInput(conditions: readonly ConditionValues[]): ApprovalConditionsInput {
  const findCondition = (key: ConditionKey) => conditions.find(condition => condition.key === key);
  const listIds = (key: ConditionKey) => findCondition(key)?.choices.flatMap(choice => choice.ids) ?? [];
  return {
    types: listIds('types') as SpendType[],
    amountOver: findCondition('amountOver')?.amount,
    amountUpTo: findCondition('amountUpTo')?.amount,
    entityIds: listIds('entities'),
    accountIds: listIds('accounts'),
    vendorIds: listIds('vendors'),
    jobIds: listIds('jobs'),
    classIds: listIds('classes'),
    requesterIds: listIds('requesters'),
    isOverBudget: findCondition('isOverBudget') !== undefined,
  };
}

export function toPolicyInput({ conditions, steps, ...policy }: PolicyValues): ApprovalPolicyInput {
  return {
    ...policy,
    conditions: toConditionsInput(conditions),
    steps: steps.map(({ kind, quorum, memberIds, roleId }) => ({
      kind,
      quorum,
      memberIds: kind === 'members' ? memberIds : undefined,
      roleId: kind === 'role' ? roleId : undefined,
    })),
  };
}
