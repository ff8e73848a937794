import type { Project } from '../../api/generated/api.schemas';
import { getListProjectsQueryKey, listProjects } from '../../api/generated/jobs';
import { Amount, ListRow, ListScreen, Text, useListQuery, type ColumnList } from '../../components';
import { useEntityColumn } from '../../components/records';
import type { RouteProps } from '../../navigation/types';
import { formatCount } from '../../utils/text';
import { BudgetUsage, describeMargin, useFigureColumns } from './jobDisplay';
import { useNamedRecordList } from './useNamedRecordList';

function JobCount({ project: { jobCount, overBudgetJobCount } }: { project: Project }) {
  return (
    <>
      {formatCount(jobCount, 'job')}
      {overBudgetJobCount > 0 && <Text color="danger">{`, ${overBudgetJobCount} over budget`}</Text>}
    </>
  );
}

export default function ProjectsScreen({ route, navigation }: RouteProps<'Projects'>) {
  const { orgId, params, listProps, sheet } = useNamedRecordList({
    kind: 'project',
    view: route.params?.view,
    onViewChange: view => navigation.setParams({ view }),
    empty: {
      icon: 'folder-outline',
      title: 'No projects yet',
      message: 'A project groups related jobs and adds up their budgets and margins.',
    },
  });
  const query = useListQuery({
    queryKey: getListProjectsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listProjects(orgId, { ...params, cursor }, undefined, signal),
  });
  const entityColumn = useEntityColumn<Project>();
  const columns: ColumnList<Project> = [
    { key: 'name', title: 'Project', slot: 'title', render: ({ name }) => name, getSortValue: ({ name }) => name },
    entityColumn,
    { key: 'jobs', title: 'Jobs', flex: 1.4, render: project => <JobCount project={project} /> },
    ...useFigureColumns<Project>(),
  ];
  return (
    <ListScreen
      {...listProps}
      title="Projects"
      query={query}
      columns={columns}
      onPressItem={({ id }) => navigation.navigate('Project', { id })}
      renderItem={(project, { onPress }) => (
        <ListRow
          title={project.name}
          amount={
            <Amount value={project.actuals.margin} currency={project.currency} showsSymbol={Boolean(entityColumn)} />
          }
          facts={[<JobCount project={project} />, entityColumn && entityColumn.render(project)]}
          secondaryAmount={describeMargin(project.actuals)}
          onPress={onPress}
        >
          {project.budgetCost && <BudgetUsage record={project} />}
        </ListRow>
      )}
    >
      {sheet}
    </ListScreen>
  );
}
