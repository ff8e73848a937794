import Big from 'big.js';
import { addDays, subMonths } from 'date-fns';
import { z } from 'zod';
import type { BankAccountKind, BankAccountOverview, Reconciliation } from '../../../api/generated/api.schemas';
import { startReconciliation, updateReconciliation } from '../../../api/generated/reconciliations';
import {
  createAmountSchema,
  createDateSchema,
  FormAmountField,
  FormDateField,
  FormSheet,
  Text,
  useZodForm,
} from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { toDate } from '../../../utils/dates';
import { getCurrencyDecimals } from '../../../utils/money';
import { getMonthRange } from '../../../utils/periods';

const schema = z.object({ periodEnd: createDateSchema(), statementBalance: createAmountSchema({ sign: 'any' }) });
type StatementValues = z.output<typeof schema>;

interface StatementSheetProps {
  title: string;
  submitLabel: string;
  account: { name: string; kind: BankAccountKind; currency: string };
  /** The balance is signed as in the API, or empty. */
  initialValues: StatementValues;
  onSubmit: (values: StatementValues) => Promise<unknown>;
  onClose: () => void;
}

function StatementSheet({ title, submitLabel, account, initialValues, onSubmit, onClose }: StatementSheetProps) {
  const isCard = account.kind === 'credit_card';
  // A card's statement prints what is owed as a positive amount.
  const flipCardSign = ({ periodEnd, statementBalance }: StatementValues) => ({
    periodEnd,
    statementBalance:
      isCard && statementBalance
        ? Big(0).minus(statementBalance).toFixed(getCurrencyDecimals(account.currency))
        : statementBalance,
  });
  const form = useZodForm(schema, flipCardSign(initialValues));
  return (
    <FormSheet
      {...{ title, form, onClose }}
      subtitle={account.name}
      submitActions={[{ label: submitLabel, onSubmit: values => onSubmit(flipCardSign(values)) }]}
    >
      <FormDateField control={form.control} name="periodEnd" label="Statement date" />
      <FormAmountField
        control={form.control}
        name="statementBalance"
        label={isCard ? 'Amount owed' : 'Statement balance'}
        currency={account.currency}
        allowsNegative
      />
      <Text variant="secondary">Copy both from the statement. Your progress is saved as you go.</Text>
    </FormSheet>
  );
}

/** The end of the first month that is not reconciled, or of last month for a first reconciliation. */
function suggestPeriodEnd({ reconciledThrough, statementDate }: BankAccountOverview, today: string): string {
  if (!reconciledThrough) {
    return statementDate ?? getMonthRange(subMonths(toDate(today), 1)).to;
  }
  const monthEnd = getMonthRange(addDays(toDate(reconciledThrough), 1)).to;
  return monthEnd < today ? monthEnd : today;
}

export function StartSheet({ account, onClose }: { account: BankAccountOverview; onClose: () => void }) {
  const { orgId, today } = useEntityScope(account.entityId);
  const navigation = useAppNavigation();
  const periodEnd = suggestPeriodEnd(account, today);
  const statementBalance = (account.statementDate === periodEnd && account.statementBalance) || '';

  async function startAndOpen(values: StatementValues) {
    const { id } = await startReconciliation(orgId, { ...values, bankAccountId: account.id });
    navigation.navigate('Reconciliation', { id });
  }

  return (
    <StatementSheet
      title="Reconcile"
      submitLabel="Start"
      initialValues={{ periodEnd, statementBalance }}
      onSubmit={startAndOpen}
      {...{ account, onClose }}
    />
  );
}

export function EditStatementSheet({
  reconciliation,
  onClose,
}: {
  reconciliation: Reconciliation;
  onClose: () => void;
}) {
  const { id, version, entityId, bankAccount, accountKind, currency, periodEnd, statementBalance } = reconciliation;
  const { orgId } = useEntityScope(entityId);
  return (
    <StatementSheet
      title="Edit statement"
      submitLabel="Save"
      account={{ name: bankAccount.name, kind: accountKind, currency }}
      initialValues={{ periodEnd, statementBalance }}
      onSubmit={values => updateReconciliation(orgId, id, { ...values, version })}
      onClose={onClose}
    />
  );
}
