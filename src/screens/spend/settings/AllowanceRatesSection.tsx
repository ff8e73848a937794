import { z } from 'zod';
import type { AllowanceKind, AllowanceRate, Entity, SpendOptions } from '../../../api/generated/api.schemas';
import { createAllowanceRate, deleteAllowanceRate } from '../../../api/generated/spend-settings';
import {
  Badge,
  createAmountSchema,
  createDateSchema,
  FormAmountField,
  FormDateField,
  FormRow,
  FormSelectField,
  FormSheet,
  showToast,
  useZodForm,
} from '../../../components';
import { ALLOWANCE_KINDS, formatAllowanceRate } from '../../../components/spend';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { formatDate } from '../../../utils/dates';
import { findAllowanceRate } from '../editor/requestForm';
import { SettingList } from './SettingList';

const RATE_DECIMAL_COUNT = 4;
const MILE_COUNTRIES = ['US', 'GB'];

const DISTANCE_UNITS = [
  { value: 'km', label: 'Kilometer' },
  { value: 'mile', label: 'Mile' },
];

const rateSchema = z.object({
  rate: createAmountSchema({ maxDecimals: RATE_DECIMAL_COUNT }),
  unit: z.string(),
  effectiveDate: createDateSchema(),
});

interface AllowanceRateSheetProps {
  entity: Entity;
  kind: AllowanceKind;
  latestRate: AllowanceRate | undefined;
  onClose: () => void;
}

function AllowanceRateSheet({ entity, kind, latestRate, onClose }: AllowanceRateSheetProps) {
  const { orgId, today } = useEntityScope(entity.id);
  const isMileage = kind === 'mileage';
  const distanceUnit = latestRate?.unit ?? (MILE_COUNTRIES.includes(entity.country) ? 'mile' : 'km');
  const form = useZodForm(rateSchema, { rate: '', unit: isMileage ? distanceUnit : 'day', effectiveDate: today });
  const { control } = form;

  async function addRate(values: z.output<typeof rateSchema>) {
    await createAllowanceRate(orgId, { ...values, kind, entityId: entity.id });
    showToast('The rate was added.');
  }

  return (
    <FormSheet
      title={`New ${ALLOWANCE_KINDS[kind].label.toLowerCase()} rate`}
      subtitle={entity.name}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Add rate', onSubmit: addRate }]}
    >
      <FormRow>
        <FormAmountField
          control={control}
          name="rate"
          label={isMileage ? 'Rate' : 'Rate per day'}
          currency={entity.baseCurrency}
          maxDecimals={isMileage ? RATE_DECIMAL_COUNT : undefined}
        />
        {isMileage && <FormSelectField control={control} name="unit" label="Per" options={DISTANCE_UNITS} />}
      </FormRow>
      <FormDateField
        control={control}
        name="effectiveDate"
        label="From"
        hint="It applies to claims dated from this day until the next rate."
      />
    </FormSheet>
  );
}

interface AllowanceRatesSectionProps {
  entity: Entity;
  kind: AllowanceKind;
  options: SpendOptions;
}

export function AllowanceRatesSection({ entity, kind, options }: AllowanceRatesSectionProps) {
  const { orgId, today } = useEntityScope(entity.id);
  const sheet = useDisclosure();
  const { label, icon } = ALLOWANCE_KINDS[kind];
  const rates = options.allowanceRates.filter(rate => rate.kind === kind);
  const currentRate = findAllowanceRate(options, kind, today);
  const rows = rates.map(rate => ({
    id: rate.id,
    title: formatAllowanceRate(rate, entity.baseCurrency),
    fact: `From ${formatDate(rate.effectiveDate)}`,
    badge:
      rate === currentRate ? (
        <Badge label="Current" tone="success" />
      ) : (
        rate.effectiveDate > today && <Badge label="Upcoming" />
      ),
  }));
  return (
    <>
      <SettingList
        title={label}
        icon={icon}
        addLabel={`Add ${label.toLowerCase()} rate`}
        emptyText={`Add a rate so that members can claim ${label.toLowerCase()}.`}
        deletionMessage="Saved requests keep their amounts. New claims for these dates use the rate before it, if there is one."
        rows={rows}
        onAdd={sheet.open}
        onDelete={id => deleteAllowanceRate(orgId, id)}
      />
      {sheet.isOpen && (
        <AllowanceRateSheet entity={entity} kind={kind} latestRate={rates.at(0)} onClose={sheet.close} />
      )}
    </>
  );
}
