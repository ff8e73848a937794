import { useController, useFieldArray, type Control } from 'react-hook-form';
import { ActionMenu, Button, FormAmountField, FormSection, IconButton, tw } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useGroupCurrency } from '../useGroupCurrency';
import { ConditionChoices } from './ConditionChoices';
import { CONDITION_KEYS, CONDITIONS, type ConditionKey } from './conditions';
import { createCondition, type PolicyValues } from './policyForm';
import { Sentence, Words } from './Sentence';

interface ConditionSentenceProps {
  control: Control<PolicyValues>;
  index: number;
  conditionKey: ConditionKey;
  onRemove: () => void;
}

function ConditionSentence({ control, index, conditionKey, onRemove }: ConditionSentenceProps) {
  const { label, phrase, input } = CONDITIONS[conditionKey];
  const currency = useGroupCurrency();
  const { field, fieldState } = useController({ control, name: `conditions.${index}.choices` });
  const removeButton = (
    <IconButton
      icon="close"
      size="small"
      color="textSecondary"
      label={`Remove condition: ${label}`}
      onPress={onRemove}
    />
  );
  return (
    <Sentence error={fieldState.error?.message} trailing={removeButton}>
      <Words>{`${index === 0 ? 'When' : 'and'} ${phrase}`}</Words>
      {input === 'amount' && (
        <FormAmountField
          control={control}
          name={`conditions.${index}.amount`}
          label={label}
          isLabelHidden
          currency={currency}
          isFitted
        />
      )}
      {input === 'choices' && (
        <ConditionChoices conditionKey={conditionKey} value={field.value} onChange={field.onChange} />
      )}
    </Sentence>
  );
}

export function ConditionsSection({ control }: { control: Control<PolicyValues> }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'conditions' });
  const menu = useDisclosure();
  const unusedKeys = CONDITION_KEYS.filter(key => !fields.some(field => field.key === key));
  const menuActions = unusedKeys.map(key => {
    const { label, icon } = CONDITIONS[key];
    return { label, icon, onPress: () => append(createCondition(key), { shouldFocus: false }) };
  });
  return (
    <FormSection title="Which requests" icon="filter-outline">
      {fields.length === 0 && <Words>Every request that no earlier policy covers.</Words>}
      {fields.map(({ id, key }, index) => (
        <ConditionSentence key={id} control={control} index={index} conditionKey={key} onRemove={() => remove(index)} />
      ))}
      {unusedKeys.length > 0 && (
        <Button
          label="Add condition"
          icon="plus"
          variant="text"
          size="small"
          onPress={menu.open}
          style={tw`-ml-2 self-start`}
        />
      )}
      <ActionMenu title="Add condition" actions={menuActions} {...menu.props} />
    </FormSection>
  );
}
