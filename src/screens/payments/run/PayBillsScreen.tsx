import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import type { DocumentSummary, Entity } from '../../../api/generated/api.schemas';
import { createPaymentRun } from '../../../api/generated/payments';
import {
  Banner,
  Chip,
  FormScreen,
  FormSection,
  ListSkeleton,
  QueryBoundary,
  showSuccess,
  TotalBar,
  tw,
  useZodForm,
} from '../../../components';
import { EntityGate } from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatMoney, sumAmounts } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { listAllocationRows, type AllocationAmounts, type AllocationRow } from '../allocation';
import { AllocationRowField } from '../AllocationRowField';
import { BankFields, bankFieldsSchema, createBankValues, toBankInput } from '../BankFields';
import { useOpenDocuments } from '../useOpenDocuments';
import { groupRows, MAX_RUN_PAYMENT_COUNT, planRunPayments } from './paymentRun';

const TITLE = 'Pay bills';
const runSchema = bankFieldsSchema.extend({ amounts: z.record(z.string(), z.string()) });

type RunPayments = ReturnType<typeof planRunPayments>;

function findRunError(rows: AllocationRow[], payments: RunPayments): string | undefined {
  if (rows.some(row => row.error)) {
    return 'Check the highlighted amounts.';
  }
  if (payments.length > MAX_RUN_PAYMENT_COUNT) {
    return `A run has at most ${MAX_RUN_PAYMENT_COUNT} payments.`;
  }
  return payments.length === 0 ? 'Select the bills to pay.' : undefined;
}

function formatRunTotal(payments: RunPayments, baseCurrency: string): string {
  const totals = [...new Set(payments.map(({ currency }) => currency))].map(code =>
    formatMoney(sumAmounts(payments.filter(({ currency }) => currency === code).map(({ amount }) => amount)), code),
  );
  return totals.join(' + ') || formatMoney('0', baseCurrency);
}

interface BillSelectionProps {
  rows: AllocationRow[];
  amounts: AllocationAmounts;
  onChange: (amounts: AllocationAmounts) => void;
}

function BillSelection({ rows, amounts, onChange }: BillSelectionProps) {
  const bills = rows.map(row => row.document);
  const overdueBills = bills.filter(bill => bill.daysOverdue);
  const selectBills = (selected: DocumentSummary[]) =>
    onChange(Object.fromEntries(selected.map(({ id, balance }) => [id, balance])));
  return (
    <>
      <FormSection
        title="Open bills"
        icon="format-list-checks"
        description="Each vendor gets one payment per currency. Other currencies take the table rate of the date."
      >
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Chip label={`All ${bills.length}`} onPress={() => selectBills(bills)} />
          {overdueBills.length > 0 && (
            <Chip label={`${overdueBills.length} overdue`} onPress={() => selectBills(overdueBills)} />
          )}
          <Chip label="None" onPress={() => selectBills([])} />
        </View>
      </FormSection>
      {groupRows(rows).map(group => (
        <FormSection key={group[0].document.id} title={group[0].document.party.name} icon="store-outline">
          <View>
            {group.map(row => (
              <AllocationRowField
                key={row.document.id}
                row={row}
                onChange={amount => onChange({ ...amounts, [row.document.id]: amount })}
              />
            ))}
          </View>
        </FormSection>
      ))}
    </>
  );
}

function PaymentRunEditor({ entity }: { entity: Entity }) {
  const navigation = useAppNavigation();
  const { orgId, today } = useEntityScope(entity.id);
  const query = useOpenDocuments('purchases', { entity: entity.id, isCredit: false, sort: 'due_first' });
  const form = useZodForm(runSchema, { ...createBankValues(today), amounts: {} });
  const amounts = useWatch({ control: form.control, name: 'amounts' });
  const rows = listAllocationRows(query.data?.documents ?? [], amounts);
  const payments = planRunPayments(rows);
  const paymentCountText = formatCount(payments.length, 'payment');

  async function saveRun(values: z.output<typeof runSchema>) {
    const sharedInput = { entityId: entity.id, ...toBankInput(values) };
    await createPaymentRun(orgId, { payments: payments.map(payment => ({ ...sharedInput, ...payment })) });
    showSuccess(`${paymentCountText} recorded`);
    navigation.popTo('VendorPayments');
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={entity.name}
      form={form}
      footer={<TotalBar label={paymentCountText} value={formatRunTotal(payments, entity.baseCurrency)} />}
      submitActions={[{ label: 'Record payments', disabledReason: findRunError(rows, payments), onSubmit: saveRun }]}
    >
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton />}
        isEmpty={({ documents }) => documents.length === 0}
        empty={{
          icon: 'check-circle-outline',
          title: 'No bills to pay',
          message: 'Posted bills appear here until they are paid.',
        }}
      >
        {({ documents, isTruncated }) => (
          <>
            {isTruncated && (
              <Banner
                isInset
                tone="warning"
                message={`Only the ${formatCount(
                  documents.length,
                  'bill',
                )} due first are listed. The rest appear as these are paid, or can be paid from the bill itself.`}
              />
            )}
            <FormSection title="Pay from" icon="bank-outline">
              <BankFields entityId={entity.id} />
            </FormSection>
            <BillSelection
              {...{ rows, amounts }}
              onChange={next => form.setValue('amounts', next, { shouldDirty: true })}
            />
          </>
        )}
      </QueryBoundary>
    </FormScreen>
  );
}

export default function PayBillsScreen({ route }: RouteProps<'PayBills'>) {
  return (
    <EntityGate title={TITLE} entityId={route.params?.entityId}>
      {entity => <PaymentRunEditor entity={entity} />}
    </EntityGate>
  );
}
