import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { AllowanceKind, Entity } from '../../../api/generated/api.schemas';
import {
  Amount,
  Avatar,
  Banner,
  FormDateField,
  FormRow,
  FormSection,
  FormTextField,
  Text,
  tw,
} from '../../../components';
import { ALLOWANCE_KINDS, formatAllowanceRate } from '../../../components/spend';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatDate, isIsoDate } from '../../../utils/dates';
import { useSpendOptions } from '../spendOptions';
import { CategoryField } from './CategoryField';
import { LineValueField } from './LineValueField';
import { calculateTotal, findAllowanceRate, type RequestValues } from './requestForm';

const TRIP_EXAMPLES: Record<AllowanceKind, string> = {
  mileage: 'Office to the customer and back',
  per_diem: 'Trade fair in Chicago',
};

interface AllowanceSectionProps {
  entity: Entity;
  kind: AllowanceKind;
  isSplit: boolean;
}

function AllowanceTotal({ entity, kind, isSplit }: AllowanceSectionProps) {
  const navigation = useAppNavigation();
  const canAddRate = useCanOpenRoute()('SpendSettings');
  const { control } = useFormContext<RequestValues>();
  const [date, currency, lines] = useWatch({ control, name: ['date', 'currency', 'lines'] });
  const options = useSpendOptions(entity.id);
  const rate = findAllowanceRate(options, kind, date);
  const { label, icon } = ALLOWANCE_KINDS[kind];
  if (!options || !isIsoDate(date) || (rate && isSplit)) {
    return null;
  }
  if (!rate) {
    const openRates = () => navigation.navigate('SpendSettings', { entityId: entity.id });
    return (
      <Banner
        isInset
        tone="warning"
        message={`There is no ${label.toLowerCase()} rate for ${formatDate(date)}.${
          canAddRate ? '' : ' Ask an Accountant to add one.'
        }`}
        action={canAddRate ? { label: 'Add a rate', onPress: openRates } : undefined}
      />
    );
  }
  return (
    <View style={tw`flex-row items-center gap-3 rounded-card bg-primaryTint p-3`}>
      <Avatar icon={icon} />
      <View style={tw`flex-1`}>
        <Text weight="medium">{formatAllowanceRate(rate, currency)}</Text>
        <Text variant="secondary">Rate since {formatDate(rate.effectiveDate)}</Text>
      </View>
      <Amount
        variant="headline"
        value={calculateTotal({ date, currency, lines }, options)}
        currency={currency}
        showsSymbol
      />
    </View>
  );
}

/** The top of a mileage or per diem claim, which has no vendor and no receipt. */
export function AllowanceSection({ entity, kind, isSplit }: AllowanceSectionProps) {
  const { control } = useFormContext<RequestValues>();
  return (
    <FormSection>
      <FormTextField control={control} name="description" label="Trip" placeholder={TRIP_EXAMPLES[kind]} />
      <FormRow>
        <FormDateField control={control} name="date" label="Date" />
        {!isSplit && <LineValueField entityId={entity.id} index={0} amountLabel="Total" />}
      </FormRow>
      <AllowanceTotal entity={entity} kind={kind} isSplit={isSplit} />
      {!isSplit && <CategoryField entityId={entity.id} index={0} />}
    </FormSection>
  );
}
