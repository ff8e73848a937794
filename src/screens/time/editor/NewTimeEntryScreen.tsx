import { useEntityScope } from '../../../hooks/useEntityScope';
import type { RouteProps } from '../../../navigation/types';
import { isIsoDate } from '../../../utils/dates';
import { useTimeOptionsQuery } from '../timeQueries';
import { DraftTimeEditor } from './DraftTimeEditor';
import { listEntityJobs } from './useJobSource';

export default function NewTimeEntryScreen({ route }: RouteProps<'NewTimeEntry'>) {
  const { date = '', jobId, userId } = route.params ?? {};
  const jobEntityId = useTimeOptionsQuery(userId).data?.jobs.find(job => job.id === jobId)?.entityId;
  const { entity, today } = useEntityScope(jobEntityId);
  return (
    <DraftTimeEditor
      // Cached options can predate the job. The form then starts again once they include it.
      key={jobEntityId}
      title="Add time"
      userId={userId}
      entityId={entity?.id}
      getInitialValues={(options, findRateRule) => {
        const job = listEntityJobs(options, entity?.id).find(({ value }) => value === jobId) ?? null;
        const costRate = findRateRule(job?.entityId)?.defaultRate ?? '';
        return {
          job,
          classId: '',
          date: isIsoDate(date) ? date : today,
          hours: '',
          costRate,
          billable: true,
          note: '',
        };
      }}
    />
  );
}
