import { useState } from 'react';
import type { RateQuote } from '../../api/generated/api.schemas';
import {
  Banner,
  Card,
  DateField,
  FormRow,
  ListSkeleton,
  QueryBoundary,
  SelectField,
  Sheet,
  Text,
} from '../../components';
import { RateSheet, useRateLookup } from '../../components/records';
import { CURRENCY_OPTIONS } from '../../constants/currencies';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { formatDate } from '../../utils/dates';
import { formatRate } from '../../utils/money';
import { joinFacts } from '../../utils/text';
import { formatPair, RATE_SOURCE_LABELS } from './rateDisplay';

function LookupResult({ rate }: { rate: RateQuote }) {
  return (
    <Card>
      <Text variant="headline">{`1 ${rate.base} = ${formatRate(rate.rate)} ${rate.quote}`}</Text>
      <Text variant="secondary">
        {joinFacts([formatDate(rate.date), RATE_SOURCE_LABELS[rate.source], rate.via && `Derived through ${rate.via}`])}
      </Text>
    </Card>
  );
}

interface RateLookupSheetProps {
  pair?: { base: string; quote: string };
  onClose: () => void;
}

/** Shows the rate that a document of a date would use. It is open while mounted. */
export function RateLookupSheet({ pair, onClose }: RateLookupSheetProps) {
  const { currency, today } = useEntityScope();
  const defaultPair = { base: currency === 'EUR' ? 'USD' : 'EUR', quote: currency };
  const [params, setParams] = useState({ ...(pair ?? defaultPair), date: today });
  const { query, tableRate, isMissing } = useRateLookup(params);
  const rateSheet = useDisclosure();
  const addAction = useHasPermission('currencies.edit') ? { label: 'Add rate', onPress: rateSheet.open } : undefined;
  const bindField = (name: keyof typeof params) => ({
    value: params[name],
    onChange: (value: string) => setParams({ ...params, [name]: value }),
  });
  const warning = isMissing
    ? `There is no ${formatPair(params)} rate on or before this date.`
    : tableRate?.isPrior && `This date has no rate, so the prior rate from ${formatDate(tableRate.date)} applies.`;
  return (
    <Sheet title="Look up a rate" isOpen onClose={onClose}>
      <FormRow>
        <SelectField label="From" options={CURRENCY_OPTIONS} {...bindField('base')} />
        <SelectField label="To" options={CURRENCY_OPTIONS} {...bindField('quote')} />
      </FormRow>
      <DateField label="Date" {...bindField('date')} />
      {!query.isEnabled && <Banner isInset message="Choose two different currencies and a date." />}
      {query.isEnabled && !isMissing && (
        <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />} isCompact>
          {rate => <LookupResult rate={rate} />}
        </QueryBoundary>
      )}
      {warning && <Banner isInset tone="warning" message={warning} action={addAction} />}
      {rateSheet.isOpen && <RateSheet initialValues={params} onClose={rateSheet.close} />}
    </Sheet>
  );
}
