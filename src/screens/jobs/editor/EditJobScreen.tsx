import { useGetJob } from '../../../api/generated/jobs';
import { EditGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { JobEditor } from './JobEditor';

export default function EditJobScreen({ route, navigation }: RouteProps<'EditJob'>) {
  const query = useGetJob(useOrganization().orgId, route.params.id);
  return (
    <EditGate title="Edit job" query={query} lockedMessage="Your role doesn't let you edit jobs.">
      {(job, entity) => <JobEditor entity={entity} job={job} onSaved={() => navigation.goBack()} />}
    </EditGate>
  );
}
