import { useState } from 'react';
import type { Period, PeriodReadiness } from '../../../api/generated/api.schemas';
import { closePeriod, reopenPeriod } from '../../../api/generated/periods';
import { Banner, Checkbox, ConfirmDialog, showSuccess, showToast } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { formatDate, formatMonth } from '../../../utils/dates';
import { localizeText } from '../../../utils/localizeText';
import { getMonthRange } from '../../../utils/periods';
import { formatCount } from '../../../utils/text';
import { formatPassedCount } from '../closeDisplay';

interface PeriodDialogProps {
  period: Period;
  onClose: () => void;
}

export function ClosePeriodDialog(props: PeriodDialogProps & { readiness: PeriodReadiness; openTaskCount: number }) {
  const { period, readiness, openTaskCount, onClose } = props;
  const { entityId, month } = period;
  const { orgId, name: entityName, today } = useEntityScope(entityId);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const monthName = formatMonth(month);
  const lastDay = getMonthRange(month).to;
  const [firstOpenMonth] = readiness.earlierOpenMonths;
  const failedChecks = readiness.checks.filter(check => check.isRequired && check.status === 'failed');

  async function closeMonth(reason: string) {
    const confirmNotReady = isAcknowledged || firstOpenMonth !== undefined;
    await closePeriod(orgId, month, { entityId, reason: reason || undefined, confirmNotReady });
    showSuccess(`${monthName} closed`);
  }

  return (
    <ConfirmDialog
      isOpen
      title={`Close ${monthName}?`}
      message={`Nothing dated ${formatDate(
        lastDay,
      )} or earlier can then be posted in ${entityName}, and the exchange rates for those dates are frozen.`}
      confirmLabel="Close month"
      reason={{ label: 'Note', isOptional: true }}
      disabledReason={readiness.isReady || isAcknowledged ? undefined : 'Tick the box to close anyway.'}
      onConfirm={closeMonth}
      onClose={onClose}
    >
      {readiness.isReady && (
        <Banner isInset tone="success" message={`The month is ready: ${formatPassedCount(readiness.health)}.`} />
      )}
      {lastDay >= today && <Banner isInset tone="warning" message={`${monthName} hasn't ended yet.`} />}
      {firstOpenMonth && (
        <Banner
          isInset
          tone="warning"
          message={`This also closes every open month from ${formatMonth(firstOpenMonth)}.`}
        />
      )}
      {openTaskCount > 0 && (
        <Banner
          isInset
          tone="warning"
          message={`${formatCount(openTaskCount, 'task is', 'tasks are')} not signed off.`}
        />
      )}
      {failedChecks.map(check => (
        <Banner key={check.key} isInset tone="danger" message={localizeText(check.message)} />
      ))}
      {!readiness.isReady && (
        <Checkbox
          label="Close it although it isn't ready"
          description="Your confirmation is stored with the failed checks."
          value={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      )}
    </ConfirmDialog>
  );
}

export function ReopenPeriodDialog({ period: { entityId, month }, onClose }: PeriodDialogProps) {
  const { orgId } = useEntityScope(entityId);

  async function reopenMonth(reason: string) {
    await reopenPeriod(orgId, month, { entityId, reason });
    showToast(`${formatMonth(month)} is open again.`);
  }

  return (
    <ConfirmDialog
      isOpen
      title={`Reopen ${formatMonth(month)}?`}
      message="Entries can be posted to it again, so figures you already reported may change. Your reason goes in the audit trail."
      confirmLabel="Reopen month"
      reason={{ label: 'Reason', placeholder: 'For example, a late freight bill' }}
      onConfirm={reopenMonth}
      onClose={onClose}
    />
  );
}
