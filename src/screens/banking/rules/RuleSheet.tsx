import { z } from 'zod';
import { BankRuleDirection, type BankLine, type BankRule } from '../../../api/generated/api.schemas';
import { createBankRule, updateBankRule } from '../../../api/generated/bank-rules';
import {
  createOptionSchema,
  FormRow,
  FormSelectField,
  FormSheet,
  FormTextField,
  HistoryButton,
  showToast,
  useZodForm,
} from '../../../components';
import {
  FormRecordPicker,
  toAccountOption,
  toOptionalRecordOption,
  type RecordOption,
} from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { isNegative } from '../../../utils/money';
import { DIMENSIONS, dimensionSchemas, NO_DIMENSIONS, toDimensionIds } from '../dimensionFields';

export const DIRECTION_LABELS: Record<BankRuleDirection, string> = {
  out: 'Money out',
  in: 'Money in',
  any: 'Money in or out',
};

const schema = z.object({
  phrase: z.string().trim().min(2, 'Enter at least two letters or digits.'),
  direction: z.enum(BankRuleDirection),
  account: createOptionSchema<RecordOption>('Choose an account.'),
  ...dimensionSchemas,
});

function getRuleValues(rule: BankRule): z.input<typeof schema> {
  return {
    phrase: rule.phrase,
    direction: rule.direction,
    account: toAccountOption(rule.account),
    customer: toOptionalRecordOption(rule.customer),
    job: toOptionalRecordOption(rule.job),
    product: toOptionalRecordOption(rule.product),
    class: toOptionalRecordOption(rule.class),
  };
}

function getNewValues(line: BankLine | undefined): z.input<typeof schema> {
  // The digits of a description change from one line to the next.
  const [phrase = ''] = line?.description.match(/\p{L}\D*/u) ?? [];
  const direction = line && !isNegative(line.amount) ? 'in' : 'out';
  return { phrase: phrase.trim(), direction, account: null, ...NO_DIMENSIONS };
}

interface RuleSheetProps {
  entityId: string;
  /** The rule to edit. */
  rule?: BankRule;
  /** A line that the new rule should cover. */
  sampleLine?: BankLine;
  onClose: () => void;
}

export function RuleSheet({ entityId, rule, sampleLine, onClose }: RuleSheetProps) {
  const { orgId, name: entityName } = useEntityScope(entityId);
  const form = useZodForm(schema, rule ? getRuleValues(rule) : getNewValues(sampleLine));
  const { control } = form;
  const dimensionPickers = DIMENSIONS.map(kind => (
    <FormRecordPicker key={kind} {...{ control, kind, entityId }} name={kind} isOptional />
  ));

  async function saveRule(values: z.output<typeof schema>) {
    const { phrase, direction, account } = values;
    const data = { entityId, phrase, direction, accountId: account.value, ...toDimensionIds(values) };
    await (rule ? updateBankRule(orgId, rule.id, { ...data, version: rule.version }) : createBankRule(orgId, data));
    showToast('The rule was saved.');
  }

  return (
    <FormSheet
      title={rule ? 'Edit rule' : 'New rule'}
      subtitle={entityName}
      headerControl={rule && <HistoryButton record={{ type: 'bank_rule', id: rule.id }} subtitle={rule.phrase} />}
      {...{ form, onClose }}
      submitActions={[{ label: 'Save rule', onSubmit: saveRule }]}
    >
      <FormTextField control={control} name="phrase" label="When the description has" autoCorrect={false} />
      <FormSelectField
        control={control}
        name="direction"
        label="And the line is"
        options={Object.entries(DIRECTION_LABELS).map(([value, label]) => ({ value, label }))}
      />
      <FormRecordPicker
        {...{ control, entityId }}
        name="account"
        label="Suggest the account"
        kind="account"
        filter={{ excludeControl: true }}
      />
      <FormRow>{dimensionPickers.slice(0, 2)}</FormRow>
      <FormRow>{dimensionPickers.slice(2)}</FormRow>
    </FormSheet>
  );
}
