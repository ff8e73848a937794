import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import {
  Banner,
  Button,
  FormSection,
  ListSkeleton,
  QueryBoundary,
  Text,
  TextLink,
  type QueryState,
} from '../../../components';
import { formatMoney, isZero } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { DOCUMENT_SIDES } from '../../documents/documentSides';
import { listAllocationRows, sumAllocations } from '../allocation';
import { AllocationRowField } from '../AllocationRowField';
import type { OpenDocuments } from '../useOpenDocuments';
import type { PaymentPlan, PaymentSubject, PaymentValues } from './paymentForm';

const COLLAPSED_ROW_COUNT = 10;

interface AllocationSectionProps {
  subject: PaymentSubject;
  plan: PaymentPlan;
  query: QueryState<OpenDocuments>;
}

export function AllocationSection({ subject, plan, query }: AllocationSectionProps) {
  const { getValues, setValue } = useFormContext<PaymentValues>();
  const [isExpanded, setIsExpanded] = useState(false);
  const { rows, currency, unallocated, otherCurrencies } = plan;
  const { party, enteredAllocations } = getValues();
  const pluralName = subject.isRefund ? 'credits' : DOCUMENT_SIDES[subject.side].title.toLowerCase();
  const visibleRows = rows.filter(
    ({ document }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || document.id in plan.amounts,
  );

  function setAllocation(documentId: string, amount: string) {
    const amounts = { ...plan.amounts, [documentId]: amount };
    setValue('enteredAllocations', amounts, { shouldDirty: true });
    // An amount that the user typed is what the bank shows, so only an untouched one follows the allocations.
    if (!getValues('isAmountEntered')) {
      const total = sumAllocations(
        listAllocationRows(
          rows.map(row => row.document),
          amounts,
        ),
      );
      setValue('amount', isZero(total) ? '' : total, { shouldDirty: true, shouldValidate: !isZero(total) });
    }
  }

  return (
    <FormSection title={`Open ${pluralName}`} icon="format-list-checks">
      <QueryBoundary isCompact query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({ documents, isTruncated }) => (
          <>
            {isTruncated && (
              <Banner
                isInset
                tone="warning"
                message={`Only the oldest ${formatCount(
                  documents.length,
                  'document',
                )} are listed. To settle a newer one, start from that document.`}
              />
            )}
            {rows.length === 0 ? (
              <Text color="textSecondary">{`${party?.label} has no open ${pluralName} in ${currency}.`}</Text>
            ) : (
              <View>
                {visibleRows.map(row => (
                  <AllocationRowField
                    key={row.document.id}
                    row={row}
                    onChange={amount => setAllocation(row.document.id, amount)}
                  />
                ))}
              </View>
            )}
            {visibleRows.length < rows.length && (
              <Button label={`Show all ${rows.length}`} variant="secondary" onPress={() => setIsExpanded(true)} />
            )}
            {enteredAllocations && (
              <TextLink label="Allocate automatically" onPress={() => setValue('enteredAllocations', null)} />
            )}
            {otherCurrencies.length > 0 && (
              <Text variant="secondary">{`Change the currency to see the ${pluralName} in ${otherCurrencies.join(
                ', ',
              )}.`}</Text>
            )}
            {!subject.isRefund && unallocated.gt(0) && (
              <Banner
                isInset
                tone="info"
                message={`${formatMoney(unallocated, currency)} stays as a credit on the account of ${
                  party?.label
                }, to apply or refund later.`}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </FormSection>
  );
}
