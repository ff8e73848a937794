import { useMemo, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { FormRow, FormSelectField, FormTextField, Text } from '../../components';
import { CURRENCY_OPTIONS } from '../../constants/currencies';
import {
  COUNTRY_OPTIONS,
  FISCAL_START_OPTIONS,
  getCountryDefaults,
  getTimeZoneOptions,
  type EntityValues,
} from './entityForm';

interface EntityFieldsProps {
  form: UseFormReturn<EntityValues, unknown, EntityValues>;
  /** An existing entity's currency and time zone do not follow its country. */
  isExisting?: boolean;
}

export function EntityFields({ form, isExisting = false }: EntityFieldsProps) {
  const { control } = form;
  const [country, timeZone] = useWatch({ control, name: ['country', 'timeZone'] });
  const timeZoneOptions = useMemo(() => getTimeZoneOptions(country, timeZone), [country, timeZone]);
  const chosenFields = useRef(new Set(isExisting ? ['baseCurrency', 'timeZone'] : []));

  function applyCountryDefaults(newCountry: string) {
    const defaults = getCountryDefaults(newCountry);
    for (const name of ['baseCurrency', 'timeZone'] as const) {
      if (!chosenFields.current.has(name)) {
        form.setValue(name, defaults[name]);
      }
    }
  }

  return (
    <>
      <FormTextField control={control} name="name" label="Legal name" autoCapitalize="words" />
      <FormSelectField
        control={control}
        name="country"
        label="Country"
        options={COUNTRY_OPTIONS}
        onValueChange={applyCountryDefaults}
      />
      <FormSelectField
        control={control}
        name="timeZone"
        label="Time zone"
        options={timeZoneOptions}
        onValueChange={() => chosenFields.current.add('timeZone')}
      />
      <FormRow>
        <FormSelectField
          control={control}
          name="baseCurrency"
          label="Base currency"
          options={CURRENCY_OPTIONS}
          onValueChange={() => chosenFields.current.add('baseCurrency')}
        />
        <FormSelectField
          control={control}
          name="fiscalStartMonth"
          label="Fiscal year starts"
          options={FISCAL_START_OPTIONS}
        />
      </FormRow>
      <Text variant="secondary">The base currency is fixed once the entity has its first record.</Text>
    </>
  );
}
