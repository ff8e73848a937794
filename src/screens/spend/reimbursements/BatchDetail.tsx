import { View } from 'react-native';
import type { BatchStatus, ReimbursementBatch } from '../../../api/generated/api.schemas';
import { useGetReimbursementBatch, voidReimbursementBatch } from '../../../api/generated/reimbursements';
import {
  Amount,
  Avatar,
  Badge,
  Card,
  ConfirmDialog,
  DetailScreen,
  FigureRow,
  ListRow,
  RecordSummary,
  Section,
  showToast,
  Text,
  tw,
  type BadgeProps,
} from '../../../components';
import { useReportExport } from '../../../components/report/useReportExport';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { groupByPayee } from './payees';

export const BATCH_STATUS_BADGES: Record<BatchStatus, BadgeProps> = {
  paid: { label: 'Paid', tone: 'success' },
  void: { label: 'Void', tone: 'neutral' },
};

function BatchSummary({ batch }: { batch: ReimbursementBatch }) {
  const navigation = useAppNavigation();
  const canOpenEntry = useCanOpenRoute()('JournalEntry');
  return (
    <RecordSummary
      figure={formatMoney(batch.total, batch.currency)}
      title={formatCount(batch.items.length, 'reimbursement')}
      badge={<Badge {...BATCH_STATUS_BADGES[batch.status]} />}
      facts={[
        { label: 'Payment date', value: formatDate(batch.date) },
        { label: 'Paid from', value: batch.bankAccount.name },
        { label: 'Recorded by', value: batch.paidBy.name },
        canOpenEntry && {
          label: 'Posting',
          value: 'Open journal entry',
          onPress: () => navigation.navigate('JournalEntry', { id: batch.entryId }),
        },
      ]}
    />
  );
}

function Transfers({ batch: { items, currency } }: { batch: ReimbursementBatch }) {
  const navigation = useAppNavigation();
  const transfers = groupByPayee(items);
  return (
    <Section title={`Transfers (${transfers.length})`} icon="bank-transfer-out">
      {transfers.map(transfer => (
        <Card key={transfer.payee.userId} isPadded={false}>
          <View style={tw`flex-row items-center gap-3 border-b border-border bg-primaryTint px-4 py-2.5`}>
            <Avatar name={transfer.payee.name} />
            <FigureRow
              style={tw`flex-1`}
              figure={
                <Amount variant="subtitle" weight="bold" value={transfer.total} currency={currency} showsSymbol />
              }
            >
              <Text variant="subtitle">{transfer.payee.name}</Text>
            </FigureRow>
          </View>
          {transfer.items.map(({ request, amount }) => (
            <ListRow
              key={request.id}
              title={request.name}
              facts={[request.code]}
              amount={<Amount value={amount} currency={currency} />}
              onPress={() => navigation.navigate('SpendRequest', { id: request.id })}
            />
          ))}
        </Card>
      ))}
    </Section>
  );
}

/** One reimbursement payment, on its own screen or beside the list. */
export function BatchDetail({ id }: { id: string }) {
  const { orgId } = useOrganization();
  const query = useGetReimbursementBatch(orgId, id);
  const canPay = useHasPermission('spend.pay');
  const { exportAction, exportSheet } = useReportExport({
    url: `/orgs/${orgId}/reimbursement-batches/${id}/payment-list`,
  });
  const voidDialog = useDisclosure();
  const number = query.data?.number;

  async function voidBatch(reason: string) {
    await voidReimbursementBatch(orgId, id, { reason: reason || undefined });
    showToast(`${number} was voided.`);
  }

  return (
    <>
      <DetailScreen
        title={number ? `Payment ${number}` : 'Payment'}
        subtitle={useEntityScope(query.data?.entityId).name}
        query={query}
        history={query.data && { type: 'reimbursement_batch', id }}
        getPinnedActions={({ status, allowedActions }) => [
          allowedActions.includes('void') && {
            label: 'Void',
            variant: 'dangerOutline',
            needsConnection: true,
            onPress: voidDialog.open,
          },
          canPay && status === 'paid' && exportAction && { ...exportAction, label: 'Export list' },
        ]}
      >
        {batch => (
          <>
            <BatchSummary batch={batch} />
            <Transfers batch={batch} />
          </>
        )}
      </DetailScreen>
      {exportSheet}
      <ConfirmDialog
        title={`Void ${number}?`}
        message="This reverses the payment in the books and puts its reimbursements back on the list to pay. It doesn't recall a bank transfer, and it can't be undone."
        reason={{ label: 'Reason', isOptional: true }}
        confirmLabel="Void payment"
        variant="danger"
        onConfirm={voidBatch}
        {...voidDialog.props}
      />
    </>
  );
}
