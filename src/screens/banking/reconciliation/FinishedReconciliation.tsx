import type { Reconciliation } from '../../../api/generated/api.schemas';
import { undoReconciliation, useGetReconciliationReport } from '../../../api/generated/reconciliations';
import { Banner, ConfirmDialog, ContextItem, HistorySheet } from '../../../components';
import { ReportScreen } from '../../../components/report';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatDate } from '../../../utils/dates';
import { formatActorAndTime } from '../../../utils/text';

export function FinishedReconciliation({ reconciliation }: { reconciliation: Reconciliation }) {
  const { orgId } = useOrganization();
  const { id, bankAccount, periodEnd, finishedBy, finishedAt } = reconciliation;
  const undoDialog = useDisclosure();
  const historySheet = useDisclosure();
  return (
    <ReportScreen
      title="Reconciliation report"
      subtitle={bankAccount.name}
      query={useGetReconciliationReport(orgId, id)}
      exportRequest={{ url: `/orgs/${orgId}/reconciliations/${id}/report`, params: {} }}
      menuActions={[
        { label: 'History', icon: 'history', onPress: historySheet.open },
        reconciliation.allowedActions.includes('undo') && {
          label: 'Undo reconciliation',
          icon: 'undo',
          needsConnection: true,
          onPress: undoDialog.open,
        },
      ]}
      controls={<ContextItem icon="calendar-check-outline" title="Statement date" label={formatDate(periodEnd)} />}
      header={
        <Banner
          tone="success"
          icon="lock-outline"
          message={`Finished by ${formatActorAndTime(finishedBy, finishedAt)}`}
        />
      }
      empty={{ icon: 'scale-balance', title: 'Nothing to report' }}
    >
      <HistorySheet record={{ type: 'reconciliation', id }} subtitle={bankAccount.name} {...historySheet.props} />
      <ConfirmDialog
        {...undoDialog.props}
        title={`Undo the reconciliation to ${formatDate(periodEnd)}?`}
        message="It is in progress again with all of its matches, and its entries can be voided. The audit trail keeps your reason."
        reason={{ label: 'Reason' }}
        confirmLabel="Undo"
        variant="danger"
        onConfirm={reason => undoReconciliation(orgId, id, { reason })}
      />
    </ReportScreen>
  );
}
