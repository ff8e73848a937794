import Big from 'big.js';
import type { IntercompanyTransaction } from '../../api/generated/api.schemas';
import { useGetIntercompanyTransaction, voidIntercompanyTransaction } from '../../api/generated/intercompany';
import { Badge, Banner, ConfirmDialog, DetailScreen, RecordSummary, Section, showToast } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/dates';
import { formatMoney, sumAmounts } from '../../utils/money';
import { ENTRY_STATUS_BADGES } from '../journals/entryDisplay';
import { EntityEntries } from './EntityEntries';
import { INTERCOMPANY_KINDS } from './kinds';

function listPartyFacts({ kind, fromEntity, shares, amount, currency }: IntercompanyTransaction) {
  const { from, to } = INTERCOMPANY_KINDS[kind];
  const fromFact = { label: from.role, value: fromEntity.name };
  if (kind !== 'shared_cost') {
    return [fromFact, { label: to.role, value: shares[0].counterparty.name }];
  }
  const keptAmount = Big(amount).minus(sumAmounts(shares.map(share => share.amount)));
  const allShares = [{ counterparty: fromEntity, amount: keptAmount }, ...shares];
  return [
    fromFact,
    ...allShares.map(share => ({
      label: `Share of ${share.counterparty.name}`,
      value: formatMoney(share.amount, currency),
    })),
  ];
}

function TransactionBody({ transaction }: { transaction: IntercompanyTransaction }) {
  const navigation = useAppNavigation();
  const canOpenEntry = useCanOpenRoute()('JournalEntry');
  return (
    <>
      <RecordSummary
        figure={formatMoney(transaction.amount, transaction.currency)}
        title={transaction.memo ?? INTERCOMPANY_KINDS[transaction.kind].description}
        badge={<Badge {...ENTRY_STATUS_BADGES[transaction.status]} />}
        facts={[{ label: 'Date', value: formatDate(transaction.date) }, ...listPartyFacts(transaction)]}
      >
        {transaction.status === 'void' && <Banner isInset tone="neutral" message="It was reversed in every entity." />}
      </RecordSummary>
      <Section title="In each entity's books" icon="book-open-outline">
        <EntityEntries
          entries={transaction.entries}
          onOpenEntry={canOpenEntry ? id => navigation.push('JournalEntry', { id }) : undefined}
        />
      </Section>
    </>
  );
}

/** One transaction with all of its entries, on its own screen or beside the list. */
export function TransactionDetail({ id }: { id: string }) {
  const { orgId, organizationName } = useOrganization();
  const query = useGetIntercompanyTransaction(orgId, id);
  const { data } = query;
  const voidDialog = useDisclosure();

  async function submitVoid(reason: string) {
    const { number } = await voidIntercompanyTransaction(orgId, id, { reason: reason || undefined });
    showToast(`${number} was voided.`);
  }

  return (
    <>
      <DetailScreen
        title={data ? `${INTERCOMPANY_KINDS[data.kind].label} ${data.number}` : 'Intercompany transaction'}
        subtitle={organizationName}
        query={query}
        history={data && { type: 'intercompany_transaction', id }}
        menuActions={[
          data?.allowedActions.includes('void') && {
            label: 'Void',
            icon: 'cancel',
            variant: 'danger',
            needsConnection: true,
            onPress: voidDialog.open,
          },
        ]}
      >
        {transaction => <TransactionBody transaction={transaction} />}
      </DetailScreen>
      <ConfirmDialog
        {...voidDialog.props}
        title={`Void ${data?.number}?`}
        message="Every entity's entry is reversed on the same date, in a month that all of them have open. This can't be undone."
        reason={{ label: 'Reason', isOptional: true }}
        confirmLabel="Void"
        variant="danger"
        onConfirm={submitVoid}
      />
    </>
  );
}
