import type { TimeOptions } from '../../../api/generated/api.schemas';
import { getGetTimeOptionsQueryKey, getTimeOptions } from '../../../api/generated/time';
import type { PickerSource } from '../../../components';
import { useConnectionStatus } from '../../../hooks/useConnectionStatus';
import { useOrganization } from '../../../hooks/useOrganization';
import { matchesSearch } from '../../../utils/text';
import { toJobOption, type JobOption } from './timeForm';

export function listEntityJobs(options: TimeOptions, entityId: string | undefined): JobOption[] {
  return options.jobs.filter(job => !entityId || job.entityId === entityId).map(toJobOption);
}

/** The active jobs of one entity, or of all. The search runs on the device unless `options` lacks some of them. */
export function useJobSource(options: TimeOptions, entityId: string | undefined): PickerSource<JobOption> {
  const { orgId } = useOrganization();
  const searchesServer = useConnectionStatus().isOnline && options.hasMoreJobs;
  const jobs = listEntityJobs(options, entityId);
  return {
    queryKey: [...getGetTimeOptionsQueryKey(orgId, { entity: entityId }), 'jobs', jobs.length, jobs[0]?.value],
    searchOptions: async (search, signal) => {
      if (searchesServer) {
        return listEntityJobs(await getTimeOptions(orgId, { entity: entityId, search }, undefined, signal), entityId);
      }
      return jobs.filter(({ label, description = '' }) => matchesSearch(`${label} ${description}`, search ?? ''));
    },
  };
}
