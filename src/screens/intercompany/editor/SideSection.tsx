import { useFormContext, useWatch } from 'react-hook-form';
import { FormAmountField, FormRow, FormSection, FormSelectField } from '../../../components';
import { FormExchangeRateField, FormRecordPicker } from '../../../components/records';
import { toEntityOption, useActiveEntities } from '../../../hooks/useActiveEntities';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { calculatePercent, formatPercent, isDecimal, sumAmounts } from '../../../utils/money';
import { INTERCOMPANY_KINDS } from '../kinds';
import { WEIGHT_DECIMAL_COUNT, type TransactionValues } from './transactionForm';

type SideName = 'from' | `to.${number}`;

function WeightField({ name }: { name: SideName }) {
  const { control } = useFormContext<TransactionValues>();
  const [from, to, weight] = useWatch({ control, name: ['from', 'to', `${name}.weight`] });
  const total = sumAmounts([from, ...to].map(side => side.weight));
  const percent = isDecimal(weight ?? '') ? calculatePercent(weight, total) : null;
  return (
    <FormAmountField
      control={control}
      name={`${name}.weight`}
      label="Share"
      maxDecimals={WEIGHT_DECIMAL_COUNT}
      trailing={percent ? formatPercent(percent) : undefined}
      hint={name === 'from' ? 'In any unit, such as percent, staff or floor area.' : undefined}
    />
  );
}

/** One entity's part: who it is, the account that it uses, and its rate. */
export function SideSection({ name, onRemove }: { name: SideName; onRemove?: () => void }) {
  const { control, setValue } = useFormContext<TransactionValues>();
  const [kind, date, currency, entityId] = useWatch({
    control,
    name: ['kind', 'date', 'currency', `${name}.entityId`],
  });
  const { role, accountLabel, accountFilter, defaultAccount } =
    INTERCOMPANY_KINDS[kind][name === 'from' ? 'from' : 'to'];
  const { currency: baseCurrency } = useEntityScope(entityId);

  function clearEntityFields() {
    setValue(`${name}.account`, null);
    setValue(`${name}.fxRate`, '');
  }

  return (
    <FormSection
      title={role}
      icon={name === 'from' ? 'tray-arrow-up' : 'tray-arrow-down'}
      action={onRemove && { label: 'Remove', onPress: onRemove }}
    >
      <FormRow stacksOnPhone>
        <FormSelectField
          control={control}
          name={`${name}.entityId`}
          label="Entity"
          options={useActiveEntities().map(toEntityOption)}
          onValueChange={clearEntityFields}
        />
        <FormRecordPicker
          control={control}
          name={`${name}.account`}
          kind="account"
          entityId={entityId}
          label={accountLabel}
          filter={accountFilter}
          placeholder={defaultAccount}
          clearLabel={defaultAccount}
        />
      </FormRow>
      {kind === 'shared_cost' && <WeightField name={name} />}
      <FormExchangeRateField name={`${name}.fxRate`} {...{ control, currency, baseCurrency, date }} />
    </FormSection>
  );
}
