import { useListInvitations, useListMembers } from '../../api/generated/members';
import { useListRoles } from '../../api/generated/roles';
import { SegmentedTabs } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { InvitationList } from './members/InvitationList';
import { MemberList } from './members/MemberList';
import { RoleList } from './roles/RoleList';
import { useCanViewMembers } from './useCanViewMembers';

export default function MembersScreen({ route, navigation }: RouteProps<'Members'>) {
  const { orgId, organizationName } = useOrganization();
  const canViewMembers = useCanViewMembers();
  const members = useListMembers(orgId, { query: { enabled: canViewMembers } });
  const invitations = useListInvitations(orgId, { query: { enabled: canViewMembers } });
  const roles = useListRoles(orgId);

  const tabs = [
    { value: 'members', label: 'Members', count: members.data?.items.length },
    { value: 'invitations', label: 'Invitations', count: invitations.data?.items.length },
    { value: 'roles', label: 'Roles', count: roles.data?.items.length },
  ];
  const tab = canViewMembers ? tabs.find(({ value }) => value === route.params?.tab)?.value ?? 'members' : 'roles';
  const frame = {
    title: 'Members and roles',
    subtitle: organizationName,
    header: canViewMembers && (
      <SegmentedTabs tabs={tabs} value={tab} onChange={value => navigation.setParams({ tab: value, id: undefined })} />
    ),
  };
  const pane = { openKey: route.params?.id, onChange: (id: string | undefined) => navigation.setParams({ id }) };

  if (tab === 'roles') {
    return <RoleList frame={frame} query={roles} pane={pane} />;
  }
  return tab === 'invitations' ? (
    <InvitationList frame={frame} query={invitations} />
  ) : (
    <MemberList frame={frame} query={members} pane={pane} />
  );
}
