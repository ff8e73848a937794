import type { AreaRoutes } from '../../navigation/types';

export type AccessParams = {
  Members: { tab?: string; id?: string } | undefined;
  InviteMember: undefined;
  Member: { userId: string };
  EditMember: { userId: string };
  NewRole: { copyOf: string };
  Role: { id: string };
  EditRole: { id: string };
  AccessReview: { date?: string } | undefined;
  DutyConflicts: { from?: string; to?: string } | undefined;
  Devices: undefined;
};

const MEMBERS_CHILD = { parent: 'Members', hidesTabBar: true } as const;

export const accessRoutes: AreaRoutes<AccessParams> = {
  Members: {
    path: 'members',
    title: 'Members and roles',
    permissions: ['members.view', 'members.manage', 'roles.manage'],
    load: () => import('./MembersScreen'),
  },
  InviteMember: {
    ...MEMBERS_CHILD,
    path: 'members/invite',
    title: 'Invite member',
    permissions: ['members.manage'],
    load: () => import('./members/InviteMemberScreen'),
  },
  Member: {
    ...MEMBERS_CHILD,
    path: 'members/:userId',
    title: 'Member',
    permissions: ['members.view', 'members.manage'],
    load: () => import('./members/MemberScreen'),
  },
  EditMember: {
    ...MEMBERS_CHILD,
    path: 'members/:userId/edit',
    title: 'Change access',
    permissions: ['members.manage'],
    load: () => import('./members/EditMemberScreen'),
  },
  NewRole: {
    ...MEMBERS_CHILD,
    path: 'roles/:copyOf/copy',
    title: 'New role',
    permissions: ['roles.manage'],
    load: () => import('./roles/NewRoleScreen'),
  },
  Role: {
    ...MEMBERS_CHILD,
    path: 'roles/:id',
    title: 'Role',
    permissions: ['members.view', 'members.manage', 'roles.manage'],
    load: () => import('./roles/RoleScreen'),
  },
  EditRole: {
    ...MEMBERS_CHILD,
    path: 'roles/:id/edit',
    title: 'Edit role',
    permissions: ['roles.manage'],
    load: () => import('./roles/EditRoleScreen'),
  },
  AccessReview: {
    path: 'access-review',
    title: 'Access review',
    permissions: ['access_reviews.view'],
    load: () => import('./reviews/AccessReviewScreen'),
  },
  DutyConflicts: {
    path: 'conflicting-duties',
    title: 'Conflicting duties',
    permissions: ['access_reviews.view'],
    load: () => import('./reviews/DutyConflictsScreen'),
  },
  Devices: {
    path: 'profile/devices',
    title: 'Signed-in devices',
    parent: 'Profile',
    load: () => import('./DevicesScreen'),
  },
};
