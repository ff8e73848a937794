import type { TimeOptions } from '../../../api/generated/api.schemas';
import { Banner, DetailScreen, EmptyState, showToast } from '../../../components';
import { useMemberName } from '../../../components/records';
import { useChooseEntity } from '../../../hooks/useChooseEntity';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { Draft } from '../../../store/drafts/types';
import { formatShortDate } from '../../../utils/dates';
import { useDraftEditor } from '../../drafts/useDraftEditor';
import { formatHours } from '../timeDisplay';
import { useTimeOptionsQuery } from '../timeQueries';
import type { TimeDraftPayload } from './draftPayload';
import { TimeEditor } from './TimeEditor';
import { getSubmittedRate, type RateRuleLookup, type TimeValues, type ValidTimeValues } from './timeForm';
import { listEntityJobs } from './useJobSource';

interface DraftTimeEditorProps {
  title: string;
  /** Absent for the member's own time. */
  userId: string | undefined;
  /** Limits the jobs to one entity. */
  entityId: string | undefined;
  /** The unsent draft that the form edits. */
  draft?: Draft<TimeDraftPayload>;
  getInitialValues: (options: TimeOptions, findRateRule: RateRuleLookup) => TimeValues;
}

function NoJobsState() {
  const navigation = useAppNavigation();
  const chooseEntity = useChooseEntity();
  const canCreate = useHasPermission('jobs.create');
  const openEditor = () => chooseEntity(entity => navigation.navigate('NewJob', { entityId: entity.id }));
  return (
    <EmptyState
      icon="briefcase-outline"
      title="No active jobs"
      message={canCreate ? 'Time is entered on a job.' : 'Time is entered on a job. Ask your finance team to add one.'}
      action={canCreate && { label: 'Create first job', needsConnection: true, onPress: openEditor }}
    />
  );
}

/** The form for new time, which saves through the offline queue. */
export function DraftTimeEditor({ title, userId, entityId, draft, getInitialValues }: DraftTimeEditorProps) {
  const navigation = useAppNavigation();
  const scopeName = useEntityScope(entityId).name;
  const memberName = useMemberName(userId);
  const query = useTimeOptionsQuery(userId);
  const { saveDraft } = useDraftEditor<TimeDraftPayload>('time', draft?.id);
  const options = query.data;
  if (!options || (!draft && !options.hasMoreJobs && listEntityJobs(options, entityId).length === 0)) {
    return (
      <DetailScreen title={title} subtitle={scopeName} leading="close" query={query}>
        {() => <NoJobsState />}
      </DetailScreen>
    );
  }
  const findRateRule: RateRuleLookup = (id = entityId) => options.rateRules.find(rule => rule.entityId === id);

  async function saveEntry(values: ValidTimeValues) {
    const { job, classId, date, hours, billable, note } = values;
    const costRate = getSubmittedRate(values.costRate, findRateRule(job.entityId));
    const body = {
      jobId: job.value,
      classId: classId || undefined,
      userId,
      date,
      hours,
      costRate,
      billable,
      note: note || undefined,
    };
    const saved = await saveDraft({
      entityId: job.entityId,
      payload: { body, values },
      summary: { title: job.label, facts: [memberName ?? 'Time', formatShortDate(date)], figure: formatHours(hours) },
    });
    if (saved) {
      showToast(`${formatHours(hours)} added to ${job.label}.`);
    } else {
      showToast("Saved on this device. It will be sent when you're back online.", 'info');
    }
    navigation.goBack();
  }

  return (
    <TimeEditor
      {...{ title, options, entityId, findRateRule }}
      subtitle={memberName ? `For ${memberName}` : scopeName}
      header={draft?.refusalMessage && <Banner tone="danger" message={draft.refusalMessage} />}
      initialValues={getInitialValues(options, findRateRule)}
      submitAction={{ label: 'Save', needsConnection: false, onSubmit: saveEntry }}
    />
  );
}
