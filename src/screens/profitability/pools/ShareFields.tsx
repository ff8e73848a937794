import Big from 'big.js';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Dimension } from '../../../api/generated/api.schemas';
import { Banner, FormAmountField, FormSection, FormSelectField, LineEditor } from '../../../components';
import { FormRecordPicker } from '../../../components/records';
import { formatNumber, sumAmounts } from '../../../utils/money';
import { DIMENSIONS } from '../vocabulary';
import { createShare, type PoolInput, type PoolValues } from './poolForm';

interface ShareFieldsProps {
  form: UseFormReturn<PoolInput, unknown, PoolValues>;
  entityId: string;
}

const DIMENSION_OPTIONS = Object.values(Dimension).map(value => ({ value, label: DIMENSIONS[value].label }));

function ShareTotal({ form }: Pick<ShareFieldsProps, 'form'>) {
  const total = sumAmounts(useWatch({ control: form.control, name: 'shares' }).map(share => share.percent));
  return Big(total).eq(100) ? (
    <Banner isInset tone="success" message="The shares total 100%." />
  ) : (
    <Banner isInset tone="warning" message={`The shares total ${formatNumber(total)}%. They must total 100%.`} />
  );
}

/** The fixed percentages. Renders nothing while the pool has another driver. */
export function ShareFields({ form, entityId }: ShareFieldsProps) {
  const { control } = form;
  const [driver, dimension] = useWatch({ control, name: ['driver', 'shareDimension'] });
  if (driver !== 'fixed') {
    return null;
  }
  const { label, noun } = DIMENSIONS[dimension];
  return (
    <>
      <FormSection>
        {' '}
        <FormSelectField
          control={control}
          name="shareDimension"
          label="Percentages by"
          hint={`The pool is allocated in reports by ${noun}, and stays unassigned in the others.`}
          options={DIMENSION_OPTIONS}
          onValueChange={value => value !== dimension && form.setValue('shares', [createShare()])}
        />
        <ShareTotal form={form} />
      </FormSection>
      <LineEditor
        form={form}
        name="shares"
        title="Shares"
        addLabel="Add share"
        createLine={createShare}
        describeLine={share => ({ title: share.value?.label ?? `Choose a ${noun}`, amount: `${share.percent || 0}%` })}
        columns={[
          {
            key: 'value',
            title: label,
            flex: 3,
            render: index => (
              <FormRecordPicker control={control} name={`shares.${index}.value`} kind={dimension} entityId={entityId} />
            ),
          },
          {
            key: 'percent',
            title: 'Percent',
            align: 'right',
            render: index => <FormAmountField control={control} name={`shares.${index}.percent`} label="Percent" />,
          },
        ]}
      />
    </>
  );
}
