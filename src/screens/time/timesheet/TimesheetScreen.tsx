import type { Timesheet } from '../../../api/generated/api.schemas';
import { copyPreviousWeek } from '../../../api/generated/time';
import { ConfirmDialog, QueryBoundary, RefreshErrorBanner, Screen, ScrollBody, showToast } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useIsWide } from '../../../hooks/useIsWide';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { isIsoDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { UnsentDraftsSection } from '../../drafts/UnsentDraftsSection';
import { useDrafts } from '../../drafts/useDrafts';
import { formatHours, sumHours } from '../timeDisplay';
import { useTimeOptionsQuery, useWeekQuery } from '../timeQueries';
import { WeekContent } from './WeekContent';
import { WeekHeader } from './WeekHeader';

function CopyWeekDialog({ week, ...visibility }: { week: Timesheet; isOpen: boolean; onClose: () => void }) {
  const { orgId } = useOrganization();
  const { entryCount = 0, hours = '0', entityIds = [] } = week.copyable ?? {};

  async function copyWeek() {
    const { entries } = await copyPreviousWeek(orgId, { date: week.from, userId: week.userId, entityIds });
    showToast(`${formatHours(sumHours(entries))} copied.`);
  }

  const addition = `${formatCount(entryCount, 'entry', 'entries')} of ${formatHours(hours)} in all`;
  return (
    <ConfirmDialog
      {...visibility}
      title="Copy last week?"
      message={`This adds ${addition} on the same weekdays, without their notes, and posts their cost. A job that already has time on a day is skipped.`}
      confirmLabel="Copy"
      onConfirm={copyWeek}
    />
  );
}

/** Adding time and the unsent drafts do not wait for the week, which may not be cached when the device is offline. */
export default function TimesheetScreen({ route, navigation }: RouteProps<'Timesheet'>) {
  const { today } = useEntityScope();
  const { date: dateParam = '', userId } = route.params ?? {};
  const date = isIsoDate(dateParam) ? dateParam : today;
  const query = useWeekQuery(date, userId);
  useTimeOptionsQuery();
  const isWide = useIsWide();
  const copyDialog = useDisclosure();
  const canAddOwnTime = useHasPermission('time.create');
  const canAddTime = useHasPermission('time.manage') || (canAddOwnTime && !userId);
  const addTime = (day: string, jobId?: string) => navigation.navigate('NewTimeEntry', { date: day, jobId, userId });
  const copyAction = Boolean(query.data?.copyable) && {
    label: 'Copy last week',
    icon: 'content-copy' as const,
    needsConnection: true,
    onPress: copyDialog.open,
  };
  return (
    <Screen
      title="Timesheet"
      dataUpdatedAt={query.dataUpdatedAt}
      actions={[
        !isWide && copyAction,
        canAddTime && { label: 'Add time', icon: 'plus', isPrimary: true, onPress: () => addTime(date) },
      ]}
      header={
        <>
          <RefreshErrorBanner query={query} />
          <WeekHeader
            date={date}
            userId={userId}
            copyAction={copyAction}
            onChange={changes => navigation.setParams(changes)}
          />
        </>
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <UnsentDraftsSection drafts={useDrafts('time')} />
        <QueryBoundary query={query}>
          {week => (
            <>
              <WeekContent
                {...{ week, date, copyAction }}
                onSelectDay={day => navigation.setParams({ date: day })}
                onAddTime={addTime}
              />
              <CopyWeekDialog week={week} {...copyDialog.props} />
            </>
          )}
        </QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
