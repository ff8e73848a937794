import type { Member } from '../../../api/generated/api.schemas';
import { Avatar, Badge, getListItems, ListScreen, type Column } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import { useSearch } from '../../../hooks/useSearch';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { matchesSearch } from '../../../utils/text';
import { describeEntities, describeLimit, getMemberBadge, getMemberName } from '../grants';
import type { TabWithPaneProps } from '../tabProps';
import { MemberDetail } from './MemberDetail';
import { useInviteAction } from './useInviteAction';

function buildColumns(today: string, currency: string | null | undefined): Column<Member>[] {
  const renderBadge = (member: Member) => {
    const badge = getMemberBadge(member, today);
    return badge && <Badge {...badge} />;
  };
  return [
    { key: 'avatar', title: '', slot: 'leading', render: member => <Avatar name={getMemberName(member)} /> },
    { key: 'name', title: 'Member', slot: 'title', flex: 1.5, render: getMemberName, getSortValue: getMemberName },
    { key: 'email', title: 'E-mail', slot: 'hidden', flex: 2.6, render: ({ email }) => email },
    {
      key: 'role',
      title: 'Role',
      flex: 1.2,
      render: ({ roleName }) => roleName,
      getSortValue: ({ roleName }) => roleName,
    },
    { key: 'entities', title: 'Entities', flex: 1.4, render: describeEntities },
    { key: 'manager', title: 'Manager', slot: 'hidden', flex: 1.3, render: ({ manager }) => manager?.name },
    {
      key: 'limit',
      title: 'Limit',
      slot: 'hidden',
      align: 'right',
      width: 90,
      render: member => describeLimit(member, currency),
    },
    { key: 'status', title: '', slot: 'badge', width: 120, render: renderBadge },
  ];
}

export function MemberList({ frame, query, pane }: TabWithPaneProps<Member>) {
  const navigation = useAppNavigation();
  const search = useSearch();
  const inviteAction = useInviteAction();
  const columns = buildColumns(useEntityScope().today, useOrganization().groupCurrency);
  const isMatch = ({ name, email, roleName }: Member) =>
    matchesSearch(`${name ?? ''} ${email} ${roleName}`, search.text);
  return (
    <ListScreen
      {...frame}
      actions={[inviteAction]}
      query={query}
      items={getListItems(query.data).filter(isMatch)}
      columns={columns}
      getKey={member => member.userId}
      search={search}
      searchPlaceholder="Search by name, e-mail or role"
      onPressItem={({ userId }) => navigation.navigate('Member', { userId })}
      recordPane={{
        ...pane,
        render: userId => <MemberDetail userId={userId} onRevoked={() => pane.onChange(undefined)} />,
      }}
      empty={{ icon: 'account-group-outline', title: 'No members yet', action: inviteAction }}
    />
  );
}
