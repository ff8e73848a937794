import Big from 'big.js';
import type { ConsolidationAdjustment, ConsolidationAdjustmentLine } from '../../api/generated/api.schemas';
import { useGetConsolidationAdjustment, voidConsolidationAdjustment } from '../../api/generated/consolidation';
import {
  Amount,
  Badge,
  ConfirmDialog,
  DataTable,
  DetailScreen,
  RecordSummary,
  Section,
  showToast,
  type ColumnList,
} from '../../components';
import { formatAccountName } from '../../components/records';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOrganization } from '../../hooks/useOrganization';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { ENTRY_STATUS_BADGES } from '../journals/entryDisplay';

function AdjustmentBody({
  adjustment: { total, currency, memo, status, date, lines },
}: {
  adjustment: ConsolidationAdjustment;
}) {
  const columns: ColumnList<ConsolidationAdjustmentLine> = [
    { key: 'account', title: 'Account', slot: 'title', render: ({ account }) => formatAccountName(account) },
    { key: 'entity', title: 'Entity', flex: 2, render: ({ accountEntity }) => accountEntity.name },
    {
      key: 'amount',
      title: 'Amount',
      slot: 'amount',
      width: 140,
      render: ({ debit, credit }) => (
        <Amount value={Big(debit).minus(credit).toFixed()} currency={currency} side="balance" />
      ),
    },
  ];
  return (
    <>
      <RecordSummary
        figure={formatMoney(total, currency)}
        title={memo}
        badge={<Badge {...ENTRY_STATUS_BADGES[status]} />}
        facts={[
          { label: 'Date', value: formatDate(date) },
          { label: 'Appears in', value: status === 'void' ? 'No report' : 'Consolidated reports only' },
        ]}
      />
      <Section title={`Lines (${lines.length})`} icon="format-list-bulleted">
        <DataTable items={lines} columns={columns} getKey={(_, index) => String(index)} />
      </Section>
    </>
  );
}

/** One adjustment, on its own screen or beside the list. */
export function AdjustmentDetail({ id }: { id: string }) {
  const { orgId, organizationName } = useOrganization();
  const query = useGetConsolidationAdjustment(orgId, id);
  const dialog = useDisclosure();
  const canVoid = query.data?.allowedActions.includes('void');

  async function removeAdjustment(reason: string) {
    const { number } = await voidConsolidationAdjustment(orgId, id, { reason: reason || undefined });
    showToast(`${number} was voided.`);
  }

  return (
    <>
      <DetailScreen
        title={`Adjustment ${query.data?.number ?? ''}`.trim()}
        subtitle={organizationName}
        query={query}
        history={query.data && { type: 'consolidation_adjustment', id }}
        menuActions={[
          canVoid && { label: 'Void', icon: 'cancel', variant: 'danger', needsConnection: true, onPress: dialog.open },
        ]}
      >
        {adjustment => <AdjustmentBody adjustment={adjustment} />}
      </DetailScreen>
      <ConfirmDialog
        {...dialog.props}
        title={`Void ${query.data?.number}?`}
        message="It leaves the consolidated statements of every date. This can't be undone."
        confirmLabel="Void"
        variant="danger"
        reason={{ label: 'Reason', isOptional: true }}
        onConfirm={removeAdjustment}
      />
    </>
  );
}
