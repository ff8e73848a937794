import type {
  AccessPreview,
  AccessReview,
  Invitation,
  Member,
  MemberChanges,
  NewAccessPreview,
  NewInvitation,
  NewRole,
  PermissionCatalogue,
  Profile,
  Role,
} from '../../../src/api/generated/api.schemas';
import { US_ENTITY } from '../fixtures';
import { findRecord, type InMemoryServer } from '../InMemoryServer';

const GRANT = { hasAllEntities: false, entityIds: [US_ENTITY.id], entityNames: [US_ENTITY.name] };

export const CATALOGUE: PermissionCatalogue = {
  areas: [
    {
      name: 'Journal entries',
      permissions: [
        { key: 'journals.view', action: 'View', description: 'See journal entries' },
        { key: 'journals.create', action: 'Create', description: 'Prepare journal entries' },
        { key: 'journals.post', action: 'Post', description: 'Post journal entries' },
      ],
    },
    { name: 'Reports', permissions: [{ key: 'reports.view', action: 'View', description: 'See reports' }] },
  ],
  conflicts: [
    {
      key: 'prepare_and_post_journal',
      name: 'Prepare and post the same journal',
      risk: 'Nobody checks the entry.',
      first: { permissions: ['journals.create'] },
      second: { permissions: ['journals.post'] },
    },
  ],
};

function createRole(role: Pick<Role, 'id' | 'name' | 'permissions'>): Role {
  const allowedActions: Role['allowedActions'] = ['assign', 'copy', 'preview'];
  return { description: '', version: 1, isBuiltIn: true, memberCount: 0, allowedActions, ...role };
}

export function createMember(overrides: Partial<Member> = {}): Member {
  return {
    ...GRANT,
    userId: '00000000-0000-4000-8000-000000000031',
    name: 'Henrik Lindqvist',
    email: 'henrik@northgate.example',
    role: 'approver',
    roleName: 'Approver',
    approvalLimit: '500.00',
    isOwner: false,
    version: 3,
    allowedActions: ['edit', 'revoke', 'preview'],
    ...overrides,
  };
}

export function createInvitation(overrides: Partial<Invitation> = {}): Invitation {
  return {
    ...GRANT,
    id: '00000000-0000-4000-8000-000000000041',
    email: 'tom@northgate.example',
    role: 'viewer',
    roleName: 'Viewer',
    status: 'pending',
    invitedBy: { userId: '00000000-0000-4000-8000-000000000032', name: 'Daniel Reyes' },
    expiresAt: '2026-07-14T12:00:00Z',
    version: 1,
    allowedActions: ['resend', 'cancel'],
    ...overrides,
  };
}

export function createAccessReview(overrides: Partial<AccessReview> = {}): AccessReview {
  const members = [{ ...createMember(), name: 'Henrik Lindqvist', permissions: [], conflictNames: [] }];
  return { date: '2026-06-30', version: 4, members, signOffs: [], allowedActions: ['signOff'], ...overrides };
}

function registerPreviewHandlers(server: InMemoryServer, profile: Profile, roles: Role[]): void {
  let preview: (AccessPreview & Pick<Role, 'permissions'>) | undefined;
  server.on<NewAccessPreview>('POST /orgs/:orgId/access-previews', ({ body }): AccessPreview => {
    const { name, permissions } = findRecord(roles, ({ id }) => id === body.role);
    preview = { id: 'preview-1', roleName: name, permissions };
    return preview;
  });
  server.on('DELETE /orgs/:orgId/access-previews/:id', () => {
    preview = undefined;
  });
  server.on('GET /me', ({ headers }): Profile => {
    if (!preview || headers['x-preview-id'] !== preview.id) {
      return profile;
    }
    return { ...profile, memberships: [{ ...profile.memberships[0], permissions: preview.permissions, preview }] };
  });
}

export interface MemberRecords {
  members?: Member[];
  invitations?: Invitation[];
}

export function registerMemberHandlers(server: InMemoryServer, profile: Profile, records: MemberRecords = {}): void {
  let { members = [createMember()], invitations = [] } = records;
  const roles = [
    createRole({ id: 'approver', name: 'Approver', permissions: ['spend.approve'] }),
    createRole({ id: 'viewer', name: 'Viewer', permissions: ['journals.view', 'reports.view'] }),
  ];
  const findMember = (id: string) => findRecord(members, ({ userId }) => userId === id);

  server.on('GET /orgs/:orgId/members', () => ({ items: members }));
  server.on('GET /orgs/:orgId/member-options', () => ({ items: members }));
  server.on('GET /orgs/:orgId/members/:id', ({ params }) => findMember(params.id));
  server.on<MemberChanges>('PATCH /orgs/:orgId/members/:id', ({ params, body }) =>
    Object.assign(findMember(params.id), body),
  );
  server.on('DELETE /orgs/:orgId/members/:id', ({ params }) => {
    members = members.filter(({ userId }) => userId !== params.id);
  });

  server.on('GET /orgs/:orgId/invitations', () => ({ items: invitations }));
  server.on<NewInvitation>('POST /orgs/:orgId/invitations', ({ body }) => {
    invitations = [createInvitation({ email: body.email }), ...invitations];
    return invitations[0];
  });

  server.on('GET /orgs/:orgId/permissions', () => CATALOGUE);
  server.on('GET /orgs/:orgId/roles', () => ({ items: roles }));
  server.on<NewRole>('POST /orgs/:orgId/roles', ({ body: { name, permissions } }) => {
    const role = { ...createRole({ id: `role-${roles.length}`, name, permissions }), isBuiltIn: false };
    roles.push(role);
    return role;
  });
  registerPreviewHandlers(server, profile, roles);
}
