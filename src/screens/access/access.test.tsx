import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ORG_ID } from '../../../dev/server/fixtures';
import { createAuditEvent, registerAuditHandlers } from '../../../dev/server/handlers/audit';
import {
  createAccessReview,
  createInvitation,
  createMember,
  registerMemberHandlers,
  type MemberRecords,
} from '../../../dev/server/handlers/members';
import { Refusal } from '../../../dev/server/InMemoryServer';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';
import type { AccessReview, Device } from '../../api/generated/api.schemas';
import { listMembers } from '../../api/generated/members';
import { httpClient } from '../../api/httpClient';
import { useSessionStore } from '../../store/sessionStore';

const { userId } = createMember();

function createMemberOptions(records?: MemberRecords): RenderOptions {
  return { setUp: (server, { profile }) => registerMemberHandlers(server, profile, records) };
}

async function pressWhenShown(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function chooseRole(name: string) {
  await pressWhenShown(/^Role/);
  await pressWhenShown(new RegExp(`^${name}`), 'radio');
}

describe('members', () => {
  it('marks an Approver without a limit', async () => {
    await renderScreen('Members', undefined, createMemberOptions({ members: [createMember({ approvalLimit: null })] }));
    expect(await screen.findByText('Needs a limit')).toBeOnTheScreen();
  });

  it('marks a member whose end date has passed', async () => {
    await renderScreen(
      'Members',
      undefined,
      createMemberOptions({ members: [createMember({ endDate: '2020-01-31' })] }),
    );
    expect(await screen.findByText('Access ended')).toBeOnTheScreen();
  });

  it('offers no invitation to someone who only sees members', async () => {
    await renderScreen('Members', undefined, {
      ...createMemberOptions(),
      membership: { permissions: ['members.view'] },
    });
    await screen.findByText('Henrik Lindqvist');
    expect(screen.queryByRole('button', { name: 'Invite member' })).not.toBeOnTheScreen();
  });

  it('offers no change for a member who allows none', async () => {
    await renderScreen('Member', { userId }, createMemberOptions({ members: [createMember({ allowedActions: [] })] }));
    await screen.findByText('henrik@northgate.example');
    expect(screen.queryByRole('button', { name: 'Change access' })).not.toBeOnTheScreen();
  });

  it('clears the limit when the new role approves nothing', async () => {
    const { server } = await renderScreen('EditMember', { userId }, createMemberOptions());
    await chooseRole('Viewer');
    pressButton('Save');
    await screen.findByText('Access for Henrik Lindqvist was changed.');
    const [{ body }] = server.getRequests('PATCH /orgs/:orgId/members/:id');
    expect(body).toMatchObject({ role: 'viewer', approvalLimit: null, version: 3 });
  });

  it('marks the field of a grant that the server refuses', async () => {
    const { server } = await renderScreen('EditMember', { userId }, createMemberOptions());
    const fieldErrors = { approvalLimit: 'Above your own.' };
    server.refuse(
      'PATCH /orgs/:orgId/members/:id',
      new Refusal(403, { code: 'forbidden', message: 'No.', fieldErrors }),
    );
    await pressWhenShown('Save');
    expect(await screen.findByText('Above your own.')).toBeOnTheScreen();
  });
});

describe('invitations', () => {
  it('lists an invitation after it is sent', async () => {
    await renderScreen('InviteMember', undefined, createMemberOptions());
    await chooseRole('Viewer');
    enterText('E-mail', 'ada@example.com');
    pressButton('Send invitation');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('requires a role', async () => {
    await renderScreen('InviteMember', undefined, createMemberOptions());
    await pressWhenShown('Send invitation');
    expect(await screen.findByText('Choose a role.')).toBeOnTheScreen();
  });

  it('explains an invitation whose sender lost access', async () => {
    const invitations = [createInvitation({ status: 'suspended' })];
    await renderScreen('Members', { tab: 'invitations' }, createMemberOptions({ invitations }));
    fireEvent.press(await screen.findByText('tom@northgate.example'));
    expect(await screen.findByText(/^Daniel Reyes can no longer give this access/)).toBeOnTheScreen();
  });

  it("opens an invitation's History from its sheet", async () => {
    const invitation = createInvitation();
    const { server } = await renderScreen(
      'Members',
      { tab: 'invitations' },
      createMemberOptions({ invitations: [invitation] }),
    );
    const event = createAuditEvent({ recordId: invitation.id, predicate: 'resent invitation', recordName: 'Tom' });
    registerAuditHandlers(server, { events: [event] });
    fireEvent.press(await screen.findByText('tom@northgate.example'));
    fireEvent.press(await screen.findByLabelText('History'));
    expect(await screen.findByText('Ada Byron resent invitation Tom')).toBeOnTheScreen();
  });
});

describe('role editor', () => {
  it('saves the copied permissions with those that were added', async () => {
    const { server } = await renderScreen('NewRole', { copyOf: 'viewer' }, createMemberOptions());
    await pressWhenShown('Prepare journal entries', 'checkbox');
    enterText('Name', 'Bookkeeper');
    pressButton('Save role');
    await screen.findByText('Custom');
    const [{ body }] = server.getRequests('POST /orgs/:orgId/roles');
    expect(body).toMatchObject({ permissions: ['journals.view', 'reports.view', 'journals.create'] });
  });

  it('does not open for a built-in role', async () => {
    await renderScreen('EditRole', { id: 'viewer' }, createMemberOptions());
    expect(await screen.findByText("You can't edit Viewer")).toBeOnTheScreen();
  });

  it('warns when both duties of a conflict are chosen', async () => {
    await renderScreen('NewRole', { copyOf: 'viewer' }, createMemberOptions());
    await pressWhenShown('Everything in Journal entries', 'checkbox');
    expect(screen.getByText('Conflicting duties: Prepare and post the same journal.')).toBeOnTheScreen();
  });

  it('leaves a permission that the editor lacks out of the copy', async () => {
    const membership = { permissions: ['roles.manage' as const, 'journals.view' as const] };
    await renderScreen('NewRole', { copyOf: 'viewer' }, { ...createMemberOptions(), membership });
    expect(await screen.findByRole('checkbox', { name: 'See reports', checked: false })).toBeDisabled();
  });
});

describe('preview', () => {
  async function startViewerPreview() {
    const app = await renderScreen('Role', { id: 'viewer' }, createMemberOptions());
    await pressWhenShown('Preview as');
    await screen.findByText('Previewing as Viewer');
    return app;
  }

  it("sends the preview with the organization's requests", async () => {
    const { server } = await startViewerPreview();
    await listMembers(ORG_ID);
    expect(server.getRequests('GET /orgs/:orgId/members').pop()?.headers['x-preview-id']).toBe('preview-1');
  });

  it("ends with the Admin's own access", async () => {
    const { server } = await startViewerPreview();
    pressButton('Exit preview');
    await waitFor(() => expect(server.getRequests('DELETE /orgs/:orgId/access-previews/:id')).toHaveLength(1));
    expect(server.getRequests('DELETE /orgs/:orgId/access-previews/:id')[0].headers['x-preview-id']).toBeUndefined();
  });

  it('drops the cache', async () => {
    await startViewerPreview();
    expect(useSessionStore.getState().cacheVersion).toBe(1);
  });
});

describe('access change', () => {
  it('drops the cache when a successful response has another fingerprint', async () => {
    const { server, profile } = await renderScreen('Members', undefined, createMemberOptions());
    await screen.findByText('Henrik Lindqvist');
    Object.assign(profile.memberships[0], { permissions: ['members.view'], accessFingerprint: 'narrowed' });
    const adapter: typeof server.adapter = async config => ({
      ...(await server.adapter(config)),
      headers: { 'x-access-fingerprint': 'narrowed' },
    });
    await act(() =>
      httpClient.get(`/orgs/${ORG_ID}/members`, { adapter, headers: server.getRequests('GET /me')[0].headers }),
    );
    await waitFor(() => expect(useSessionStore.getState().cacheVersion).toBe(1));
  });
});

describe('access review', () => {
  function renderReview(review: AccessReview) {
    return renderScreen('AccessReview', undefined, {
      setUp: server => {
        server.on('GET /orgs/:orgId/access-review', () => review);
        server.on('POST /orgs/:orgId/access-review/sign-offs', () => ({}));
      },
    });
  }

  it('signs off the version that was read', async () => {
    const { server } = await renderReview(createAccessReview());
    await pressWhenShown('Sign off review');
    await pressWhenShown('Sign off');
    await screen.findByText('Review signed off');
    const [{ body }] = server.getRequests('POST /orgs/:orgId/access-review/sign-offs');
    expect(body).toMatchObject({ date: '2026-06-30', version: 4 });
  });

  it('says when access changed after the sign-off', async () => {
    const signedBy = { userId, name: 'Maya Okafor' };
    const signOff = { id: '1', date: '2026-06-30', reviewVersion: 3, memberCount: 1, note: '', signedBy };
    await renderReview(createAccessReview({ signOffs: [{ ...signOff, signedAt: '2026-06-30T09:00:00Z' }] }));
    expect(await screen.findByText(/Access has changed since\.$/)).toBeOnTheScreen();
  });
});

describe('devices', () => {
  it('signs out the chosen device', async () => {
    const time = '2026-06-30T09:00:00Z';
    const device = {
      client: 'ios',
      address: '192.0.2.1',
      signedInAt: time,
      lastUsedAt: time,
      isCurrent: false,
    } as const;
    const items: Device[] = [{ ...device, id: 'phone', name: 'Ledgerspan for iOS' }];
    const { server } = await renderScreen('Devices', undefined, {
      setUp: backend => {
        backend.on('GET /me/devices', () => ({ items }));
        backend.on('DELETE /me/devices/:id', () => undefined);
      },
    });
    fireEvent.press(await screen.findByText('Ledgerspan for iOS'));
    await pressWhenShown('Sign out');
    await screen.findByText('Ledgerspan for iOS was signed out.');
    expect(server.getRequests('DELETE /me/devices/phone')).toHaveLength(1);
  });
});
