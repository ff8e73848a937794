import type { Period } from '../../api/generated/api.schemas';
import { useGetPeriodReadiness } from '../../api/generated/periods';
import { ActionRow, FactList, ListSkeleton, QueryBoundary, Sheet, type ActionList } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatMonth } from '../../utils/dates';
import { formatNumber } from '../../utils/money';
import { getMonthRange } from '../../utils/periods';
import { formatActorAndTime } from '../../utils/text';
import { ClosePeriodDialog, ReopenPeriodDialog } from './PeriodDialogs';
import { ReadinessChecks } from './ReadinessChecks';

interface PeriodSheetProps {
  period: Period;
  onClose: () => void;
}

function PeriodFacts({ period, onClose }: PeriodSheetProps) {
  const navigation = useAppNavigation();
  const canOpenJournals = useCanOpenRoute()('Journals');
  const describeCount = (count: number, status?: string) => {
    const openJournals = () => {
      onClose();
      navigation.push('Journals', { ...getMonthRange(period.month), status });
    };
    return { value: formatNumber(count), onPress: canOpenJournals && count > 0 ? openJournals : undefined };
  };
  const isClosed = period.status === 'closed';
  return (
    <FactList
      facts={[
        { label: 'Status', value: isClosed ? 'Closed' : 'Open' },
        { label: 'Entries', ...describeCount(period.entryCount) },
        { label: 'Drafts', ...describeCount(period.draftCount, 'draft') },
        { label: isClosed ? 'Closed' : 'Last closed', value: formatActorAndTime(period.closedBy, period.closedAt) },
        { label: 'Closing note', value: period.closeReason },
        { label: 'Closed although', value: period.failedChecks.join(' ') },
        { label: 'Last reopened', value: formatActorAndTime(period.reopenedBy, period.reopenedAt) },
        { label: 'Reason for reopening', value: period.reopenReason },
      ]}
    />
  );
}

/** One month's facts and readiness, with Close or Reopen. It is open while mounted. */
export function PeriodStatusSheet({ period, onClose }: PeriodSheetProps) {
  const { entityId, month, status, allowedActions } = period;
  const { orgId, name: entityName } = useEntityScope(entityId);
  const canClose = useHasPermission('periods.close');
  const dialog = useDisclosure();
  const isOpenMonth = status === 'open';
  const query = useGetPeriodReadiness(orgId, month, { entity: entityId }, { query: { enabled: isOpenMonth } });
  const dialogProps = { period, onClose: dialog.close, onDone: onClose };
  const actionProps = { needsConnection: true, onPress: dialog.open };
  const actions: ActionList = [
    isOpenMonth
      ? { ...actionProps, label: 'Close period', icon: 'lock-outline', isDisabled: !query.data }
      : {
          ...actionProps,
          label: 'Reopen',
          icon: 'lock-open-outline',
          variant: 'secondary',
          disabledReason: allowedActions.includes('reopen') ? undefined : 'Reopen the later months first.',
        },
  ];
  return (
    <Sheet
      isOpen
      title={formatMonth(month)}
      subtitle={entityName}
      onClose={onClose}
      footer={canClose && <ActionRow actions={actions} />}
    >
      <PeriodFacts period={period} onClose={onClose} />
      {isOpenMonth && (
        <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />} isCompact>
          {readiness => <ReadinessChecks readiness={readiness} entityId={entityId} onLeave={onClose} />}
        </QueryBoundary>
      )}
      {dialog.isOpen && isOpenMonth && query.data && <ClosePeriodDialog {...dialogProps} readiness={query.data} />}
      {dialog.isOpen && !isOpenMonth && <ReopenPeriodDialog {...dialogProps} />}
    </Sheet>
  );
}
