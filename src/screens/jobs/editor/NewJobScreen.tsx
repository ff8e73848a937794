import { useGetProject } from '../../../api/generated/jobs';
import { DetailScreen } from '../../../components';
import { EntityGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { JobEditor } from './JobEditor';

export default function NewJobScreen({ route, navigation }: RouteProps<'NewJob'>) {
  const { entityId, projectId = '' } = route.params ?? {};
  const projectQuery = useGetProject(useOrganization().orgId, projectId, { query: { enabled: projectId !== '' } });
  const project = projectQuery.data;
  if (projectId && !project) {
    return (
      <DetailScreen title="New job" leading="close" query={projectQuery}>
        {() => null}
      </DetailScreen>
    );
  }
  return (
    <EntityGate title="New job" entityId={project?.entityId ?? entityId}>
      {entity => (
        <JobEditor entity={entity} project={project} onSaved={({ id }) => navigation.replace('Job', { id })} />
      )}
    </EntityGate>
  );
}
