import type { ApprovalConditions } from '../../../api/generated/api.schemas';
import type { IconName } from '../../../components';

export type ConditionKey = keyof ApprovalConditions;

interface ConditionDefinition {
  /** Its name in the "Add condition" menu. */
  label: string;
  /** Follows "When" or "and", and precedes the value. */
  phrase: string;
  icon: IconName;
  input: 'amount' | 'choices' | 'none';
}

export const CONDITIONS: Record<ConditionKey, ConditionDefinition> = {
  types: { label: 'Type', phrase: 'the type is', icon: 'shape-outline', input: 'choices' },
  amountOver: { label: 'Amount over', phrase: 'the amount is over', icon: 'cash-plus', input: 'amount' },
  amountUpTo: { label: 'Amount up to', phrase: 'the amount is up to', icon: 'cash-minus', input: 'amount' },
  entities: { label: 'Entity', phrase: 'the entity is', icon: 'domain', input: 'choices' },
  accounts: { label: 'Account', phrase: 'a line is charged to', icon: 'file-tree-outline', input: 'choices' },
  vendors: { label: 'Vendor', phrase: 'the vendor is', icon: 'store-outline', input: 'choices' },
  jobs: { label: 'Job', phrase: 'a line is for the job', icon: 'briefcase-outline', input: 'choices' },
  classes: { label: 'Class', phrase: 'a line is in the class', icon: 'tag-outline', input: 'choices' },
  requesters: { label: 'Requester', phrase: 'the requester is', icon: 'account-outline', input: 'choices' },
  isOverBudget: { label: 'Over budget', phrase: 'it goes over budget', icon: 'chart-donut', input: 'none' },
};

export const CONDITION_KEYS = Object.keys(CONDITIONS) as ConditionKey[];
