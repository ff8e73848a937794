import type { Role } from '../../../api/generated/api.schemas';
import { Avatar, Badge, getListItems, ListScreen, OptionSheet, type Column } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useSearch } from '../../../hooks/useSearch';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatCount, matchesSearch } from '../../../utils/text';
import type { TabWithPaneProps } from '../tabProps';
import { RoleDetail } from './RoleDetail';

const COLUMNS: Column<Role>[] = [
  {
    key: 'avatar',
    title: '',
    slot: 'leading',
    render: ({ isBuiltIn }) => <Avatar icon={isBuiltIn ? 'shield-account-outline' : 'shield-key-outline'} />,
  },
  { key: 'name', title: 'Role', slot: 'title', flex: 1, render: ({ name }) => name },
  { key: 'description', title: 'Description', slot: 'hidden', flex: 3, render: ({ description }) => description },
  { key: 'members', title: 'Held by', width: 110, render: ({ memberCount }) => formatCount(memberCount, 'member') },
  {
    key: 'permissions',
    title: 'Allows',
    width: 120,
    render: ({ permissions }) => formatCount(permissions.length, 'permission'),
  },
  {
    key: 'kind',
    title: '',
    slot: 'badge',
    width: 80,
    render: ({ isBuiltIn }) => !isBuiltIn && <Badge label="Custom" />,
  },
];

export function RoleList({ frame, query, pane }: TabWithPaneProps<Role>) {
  const navigation = useAppNavigation();
  const search = useSearch();
  const sourceSheet = useDisclosure();
  const roles = getListItems(query.data);
  const canCreate = useHasPermission('roles.manage') && roles.length > 0;
  return (
    <ListScreen
      {...frame}
      actions={[
        canCreate && {
          label: 'New role',
          icon: 'plus',
          isPrimary: true,
          needsConnection: true,
          onPress: sourceSheet.open,
        },
      ]}
      query={query}
      items={roles.filter(({ name, description }) => matchesSearch(`${name} ${description}`, search.text))}
      columns={COLUMNS}
      getKey={role => role.id}
      search={search}
      searchPlaceholder="Search roles"
      onPressItem={({ id }) => navigation.navigate('Role', { id })}
      recordPane={{ ...pane, render: id => <RoleDetail id={id} onDeleted={() => pane.onChange(undefined)} /> }}
      empty={{ icon: 'shield-account-outline', title: 'No roles' }}
    >
      <OptionSheet
        {...sourceSheet.props}
        title="Start from a copy of"
        options={roles.map(({ id, name, description }) => ({ value: id, label: name, description }))}
        value={undefined}
        onChange={copyOf => navigation.navigate('NewRole', { copyOf })}
      />
    </ListScreen>
  );
}
