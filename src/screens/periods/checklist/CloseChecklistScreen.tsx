import { View } from 'react-native';
import type { Period, PeriodReadiness } from '../../../api/generated/api.schemas';
import { useListCloseTasks } from '../../../api/generated/close-tasks';
import { useGetPeriod, useGetPeriodReadiness } from '../../../api/generated/periods';
import { DetailScreen, tw, type Action } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useIsWide } from '../../../hooks/useIsWide';
import { useHasPermission } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { formatMonth, isIsoDate } from '../../../utils/dates';
import { TaskSection } from '../tasks/TaskSection';
import { useClosePackage } from '../useClosePackage';
import { CheckSections } from './CheckSections';
import { ClosePeriodDialog, ReopenPeriodDialog } from './PeriodDialogs';
import { PeriodFacts, ReadinessCard } from './PeriodSummary';
import { ReviewSection } from './ReviewSection';

function getMainAction({ status, allowedActions }: Period, onPress: () => void): Action {
  if (status === 'open') {
    return { label: 'Close period', icon: 'lock-outline', needsConnection: true, onPress };
  }
  const disabledReason = allowedActions.includes('reopen') ? undefined : 'Reopen the later months first.';
  return {
    label: 'Reopen',
    icon: 'lock-open-outline',
    variant: 'secondary',
    needsConnection: true,
    disabledReason,
    onPress,
  };
}

function usePeriodQuery(entityId: string, month: string) {
  const { orgId } = useEntityScope(entityId);
  const period = useGetPeriod(orgId, month, { entity: entityId });
  const readiness = useGetPeriodReadiness(orgId, month, { entity: entityId });
  const data: { period: Period; readiness: PeriodReadiness } | undefined = period.data &&
    readiness.data && { period: period.data, readiness: readiness.data };
  return {
    data,
    error: readiness.error ?? period.error,
    fetchStatus: readiness.fetchStatus,
    dataUpdatedAt: readiness.dataUpdatedAt,
    refetch: () => Promise.all([period.refetch(), readiness.refetch()]),
  };
}

export default function CloseChecklistScreen({ route }: RouteProps<'CloseChecklist'>) {
  const { entityId, month } = route.params;
  const { orgId, name } = useEntityScope(entityId);
  const isWide = useIsWide();
  const canClose = useHasPermission('periods.close');
  const query = usePeriodQuery(entityId, month);
  const taskQuery = useListCloseTasks(orgId, { entity: entityId, month });
  const packageAction = useClosePackage(entityId, month);
  const [closeDialog, reopenDialog] = [useDisclosure(), useDisclosure()];
  const openTaskCount = taskQuery.data?.items.filter(task => !task.signedOffAt).length ?? 0;
  return (
    <DetailScreen
      title={isIsoDate(`${month}-01`) ? `${formatMonth(month)} close` : 'Close checklist'}
      subtitle={name}
      history={{ type: 'period', id: entityId }}
      query={{ ...query, refetch: () => Promise.all([query.refetch(), taskQuery.refetch()]) }}
      getPinnedActions={({ period }) => [
        packageAction && { ...packageAction, variant: 'secondary' },
        canClose && getMainAction(period, period.status === 'open' ? closeDialog.open : reopenDialog.open),
      ]}
      isFullWidth
    >
      {({ period, readiness }) => (
        <View style={isWide ? tw`flex-row items-start gap-6` : tw`gap-4`}>
          <View style={[tw`gap-4`, isWide && tw`flex-3`]}>
            <ReadinessCard period={period} readiness={readiness} />
            <CheckSections period={period} readiness={readiness} />
          </View>
          <View style={[tw`gap-4`, isWide && tw`flex-2`]}>
            <ReviewSection period={period} />
            <TaskSection period={period} query={taskQuery} />
            <PeriodFacts period={period} />
          </View>
          {closeDialog.isOpen && (
            <ClosePeriodDialog {...{ period, readiness, openTaskCount }} onClose={closeDialog.close} />
          )}
          {reopenDialog.isOpen && <ReopenPeriodDialog period={period} onClose={reopenDialog.close} />}
        </View>
      )}
    </DetailScreen>
  );
}
