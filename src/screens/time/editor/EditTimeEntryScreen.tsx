import type { TimeEntry, TimeRateRule } from '../../../api/generated/api.schemas';
import { updateTimeEntry, useGetTimeEntry } from '../../../api/generated/time';
import { DetailScreen, showToast } from '../../../components';
import { EditGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useTimeOptionsQuery } from '../timeQueries';
import { TimeEditor } from './TimeEditor';
import { getSubmittedRate, type ValidTimeValues } from './timeForm';

const TITLE = 'Edit time';

function SavedTimeEditor({ entry }: { entry: TimeEntry }) {
  const navigation = useAppNavigation();
  const { orgId } = useOrganization();
  const optionsQuery = useTimeOptionsQuery();
  const { entityId, currency, date, hours, billable } = entry;
  if (!optionsQuery.data) {
    return (
      <DetailScreen title={TITLE} leading="close" query={optionsQuery}>
        {() => null}
      </DetailScreen>
    );
  }
  // The entry's own rate stands in for the cost rate: it stays unless the member changes it.
  const rateRule: TimeRateRule = {
    entityId,
    currency,
    hasCostRate: true,
    canSetRate: entry.allowedActions.includes('set_rate'),
    defaultRate: entry.costRate,
  };

  async function saveEntry({ job, classId, costRate, ...fields }: ValidTimeValues) {
    const changes = {
      ...fields,
      jobId: job.value,
      classId: classId || null,
      costRate: getSubmittedRate(costRate, rateRule),
    };
    await updateTimeEntry(orgId, entry.id, { ...changes, version: entry.version });
    showToast('Your changes were saved.');
    navigation.goBack();
  }

  const job = { value: entry.jobId, label: entry.job.name, entityId };
  return (
    <TimeEditor
      title={TITLE}
      subtitle={entry.member.name}
      options={optionsQuery.data}
      entityId={entityId}
      savedClass={entry.class}
      initialValues={{
        job,
        classId: entry.class?.id ?? '',
        date,
        hours,
        billable,
        costRate: entry.costRate ?? '',
        note: entry.note ?? '',
      }}
      findRateRule={() => rateRule}
      submitAction={{ label: 'Save', onSubmit: saveEntry }}
    />
  );
}

export default function EditTimeEntryScreen({ route }: RouteProps<'EditTimeEntry'>) {
  const query = useGetTimeEntry(useOrganization().orgId, route.params.id);
  return (
    <EditGate title={TITLE} query={query} lockedMessage="It has been deleted, or it is someone else's time.">
      {entry => <SavedTimeEditor entry={entry} />}
    </EditGate>
  );
}
