import { useState } from 'react';
import { View } from 'react-native';
import type { Project } from '../../api/generated/api.schemas';
import { useGetProject } from '../../api/generated/jobs';
import { DetailScreen, ListScreen, mergeClasses } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatNumber } from '../../utils/money';
import { joinFacts } from '../../utils/text';
import { FigureTiles } from './jobDisplay';
import { NamedRecordSheet } from './NamedRecordSheet';
import { useJobList } from './useJobList';

function ProjectJobs({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { id, entityId, overBudgetJobCount } = project;
  const [editedProject, setEditedProject] = useState<Project>();
  const addAction = useHasPermission('jobs.create') &&
    project.active && {
      needsConnection: true,
      onPress: () => navigation.navigate('NewJob', { entityId, projectId: id }),
    };
  const jobsTile = {
    label: 'Jobs',
    value: formatNumber(project.jobCount),
    caption: overBudgetJobCount > 0 ? `${overBudgetJobCount} over budget` : 'None over budget',
  };
  return (
    <ListScreen
      {...useJobList({ entity: entityId, projectId: id })}
      title={project.name}
      subtitle={joinFacts([project.code, useEntityScope(entityId).name, !project.active && 'Archived'])}
      history={{ type: 'project', id }}
      actions={[
        project.allowedActions.includes('edit') && {
          label: 'Edit',
          icon: 'pencil-outline',
          needsConnection: true,
          onPress: () => setEditedProject(project),
        },
        addAction && { ...addAction, label: 'New job', icon: 'plus', isPrimary: true },
      ]}
      listHeader={
        project.jobCount > 0 && (
          <View style={mergeClasses(isWide ? 'px-6 pt-4' : 'border-b border-border px-4 py-3')}>
            <FigureTiles record={project} extraTile={jobsTile} />
          </View>
        )
      }
      empty={{
        icon: 'briefcase-outline',
        title: 'No jobs in this project',
        message: 'Create a job here, or choose this project on an existing one.',
        action: addAction && { ...addAction, label: 'Create first job' },
      }}
    >
      {editedProject && (
        <NamedRecordSheet kind="project" target={editedProject} onClose={() => setEditedProject(undefined)} />
      )}
    </ListScreen>
  );
}

export default function ProjectScreen({ route }: RouteProps<'Project'>) {
  const query = useGetProject(useOrganization().orgId, route.params.id);
  if (query.data) {
    return <ProjectJobs project={query.data} />;
  }
  return (
    <DetailScreen title="Project" query={query}>
      {() => null}
    </DetailScreen>
  );
}
