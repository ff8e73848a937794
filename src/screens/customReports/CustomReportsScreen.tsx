import type { CustomReport } from '../../api/generated/api.schemas';
import { useListCustomReports } from '../../api/generated/custom-reports';
import { ActionMenu, Badge, BadgeRow, ListScreen, type ColumnList } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { matchesSearch } from '../../utils/text';
import { TEMPLATES } from './templates';
import { PERIODS } from './vocabulary';

const COLUMNS: ColumnList<CustomReport> = [
  { key: 'name', title: 'Report', slot: 'title', flex: 2, render: report => report.name },
  { key: 'period', title: 'Opens on', render: report => PERIODS[report.definition.period ?? 'year_to_date'] },
  { key: 'owner', title: 'Made by', render: report => report.owner.name },
  {
    key: 'status',
    title: 'Visibility',
    slot: 'badge',
    width: 180,
    render: ({ isShared, isPinned }) => (
      <BadgeRow>
        {isShared ? <Badge label="Shared" /> : <Badge label="Only you" tone="neutral" />}
        {isPinned && <Badge label="Pinned" icon="pin" tone="neutral" />}
      </BadgeRow>
    ),
  },
];

export default function CustomReportsScreen({ navigation }: RouteProps<'CustomReports'>) {
  const query = useListCustomReports(useOrganization().orgId);
  const canManage = useHasPermission('reports.manage');
  const search = useSearch();
  const templateMenu = useDisclosure();
  const reports = query.data?.items
    .filter(report => matchesSearch(report.name, search.term ?? ''))
    .sort((first, second) => Number(second.isPinned) - Number(first.isPinned));
  const templateActions = Object.entries(TEMPLATES).map(([template, { name, description, icon }]) => ({
    ...{ label: name, description, icon },
    onPress: () => navigation.navigate('NewCustomReport', { template }),
  }));
  return (
    <ListScreen
      title="Custom reports"
      actions={[canManage && { label: 'New report', icon: 'plus', isPrimary: true, onPress: templateMenu.open }]}
      {...{ query, search }}
      items={reports}
      columns={COLUMNS}
      getKey={report => report.id}
      onPressItem={({ id }) => navigation.navigate('CustomReport', { id })}
      empty={{
        icon: 'file-chart-outline',
        title: 'No custom reports yet',
        message: canManage
          ? 'Choose your own rows, columns and formulas, then share the report with your team.'
          : 'Reports that your finance team shares appear here.',
        action: canManage && { label: 'Create first report', onPress: templateMenu.open },
      }}
    >
      <ActionMenu
        title="Start from"
        actions={[
          ...templateActions,
          {
            label: 'Blank report',
            description: 'Add every row yourself',
            icon: 'file-outline',
            onPress: () => navigation.navigate('NewCustomReport'),
          },
        ]}
        {...templateMenu.props}
      />
    </ListScreen>
  );
}
