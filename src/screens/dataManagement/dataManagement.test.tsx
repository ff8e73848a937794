import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { registerDataManagementHandlers, SUMMARY } from '../../../dev/server/handlers/dataManagement';
import { Refusal } from '../../../dev/server/InMemoryServer';
import { pressButton } from '../../../dev/testing/actions';
import { renderApp, renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';
import { useDraftStore, writeDraft } from '../../store/drafts/draftStore';
import type { Draft } from '../../store/drafts/types';

const EXPORT_ROUTE = 'GET /orgs/:orgId/export';
const DELETE_ROUTE = 'DELETE /orgs/:orgId';
const NAME = { organizationName: "Lena's Bakery" };
const SCHEDULED = { ...NAME, deletionDate: '2027-02-09' };
const EMPLOYEE = { role: 'employee', isOwner: false, permissions: ['spend.create' as const] };
const PROFILE = { email: 'maya@example.com' };
const DRAFT: Omit<Draft, 'id' | 'userId'> = {
  kind: 'time',
  orgId: 'another-organization',
  entityId: 'entity',
  queuedAtMs: 0,
  revisionId: 'revision',
  summary: { title: 'Survey', facts: [] },
  payload: {},
  files: [],
  completedSteps: [],
  hasUnknownOutcome: false,
};

async function openScreen(
  name: 'Settings' | 'ExportData' | 'DeleteOrganization' | 'DeleteAccount',
  membership: RenderOptions['membership'] = NAME,
) {
  const app = await renderScreen(name, undefined, {
    membership,
    profile: PROFILE,
    setUp: (server, { profile }) => registerDataManagementHandlers(server, profile),
  });
  await screen.findByText(/^(Your data|What you get|What happens)$/);
  return app;
}

async function confirmWithText(buttonName: string, text: string, confirmLabel: string) {
  pressButton(buttonName);
  fireEvent.changeText(await screen.findByLabelText(/^Type “.*” to confirm$/), text);
  pressButton(confirmLabel);
}

describe('Settings', () => {
  it('leads an Admin to the export', async () => {
    await openScreen('Settings');
    pressButton(/^Export data/);
    expect(await screen.findByText('A copy of everything')).toBeOnTheScreen();
  });

  it('offers a custom role that manages the organization only the deletion of its account', async () => {
    await openScreen('Settings', { role: 'custom-role', permissions: ['organization.manage'] });
    expect(screen.getAllByText(/^(Export data|Delete \w+)$/)).toEqual([screen.getByText('Delete account')]);
  });
});

describe('Export data', () => {
  it('shows the size of the attachments', async () => {
    await openScreen('ExportData');
    expect(screen.getByText('86 (12.0 MB)')).toBeOnTheScreen();
  });

  it('points to a computer instead of starting an archive that is too large for a phone', async () => {
    await renderScreen('ExportData', undefined, {
      setUp: server => server.on('GET /orgs/:orgId/data-summary', () => ({ ...SUMMARY, attachmentByteCount: 2 ** 30 })),
    });
    await screen.findByText('Export from a computer');
    expect(screen.queryByText('Export everything')).toBeNull();
  });

  it('hands the archive to the device', async () => {
    const { services } = await openScreen('ExportData');
    pressButton('Export everything');
    await screen.findByText('The export is complete.');
    expect(services.exportedFiles.map(({ name }) => name)).toEqual(['ledgerspan-export-2027-01-10.zip']);
  });

  it("shows the server's progress", async () => {
    const { server } = await openScreen('ExportData');
    server.on('GET /progress/:id', () => ({ stage: 'Exporting records', completedCount: 2000, totalCount: 8000 }));
    server.delay(EXPORT_ROUTE);
    pressButton('Export everything');
    expect(await screen.findByText('Exporting records… 2,000 of 8,000', {}, { timeout: 5000 })).toBeOnTheScreen();
  });

  it('delivers no file for a stopped export', async () => {
    const { server, services } = await openScreen('ExportData');
    const respond = server.delay(EXPORT_ROUTE);
    pressButton('Export everything');
    await waitFor(() => expect(server.getRequests(EXPORT_ROUTE)).toHaveLength(1));
    await screen.findByText('Stop export');
    pressButton('Stop export');
    respond();
    await screen.findByText('Export everything');
    pressButton('Export everything');
    await screen.findByText('The export is complete.');
    expect(services.exportedFiles).toHaveLength(1);
  });

  it('reports a download that broke off', async () => {
    const { server } = await openScreen('ExportData');
    server.fail(EXPORT_ROUTE);
    pressButton('Export everything');
    expect(await screen.findByText(/^The export didn't finish\./)).toBeOnTheScreen();
  });
});

describe('Delete organization', () => {
  it('sends nothing while the typed name differs', async () => {
    const { server } = await openScreen('DeleteOrganization');
    await confirmWithText('Delete…', 'Bakery', 'Delete in 30 days');
    await screen.findByText("This doesn't match “Lena's Bakery”.");
    expect(server.getRequests(DELETE_ROUTE)).toEqual([]);
  });

  it.each(["Lena's Bakery", 'Lena’s Bakery '])('shows the date once “%s” is typed', async typedName => {
    await openScreen('DeleteOrganization');
    await confirmWithText('Delete…', typedName, 'Delete in 30 days');
    expect(await screen.findByText('Scheduled for 9 Feb 2027')).toBeOnTheScreen();
  });

  it("shows the server's refusal", async () => {
    const { server } = await openScreen('DeleteOrganization');
    server.refuse(DELETE_ROUTE, new Refusal(409, { code: 'entity_locked', message: 'These books are busy.' }));
    await confirmWithText('Delete…', "Lena's Bakery", 'Delete in 30 days');
    expect(await screen.findByText('These books are busy.')).toBeOnTheScreen();
  });

  it('cancels a scheduled deletion', async () => {
    await openScreen('DeleteOrganization', SCHEDULED);
    pressButton('Cancel deletion');
    expect(await screen.findByText("Delete Lena's Bakery")).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  it('tells an employee the date', async () => {
    await openScreen('Settings', { ...SCHEDULED, ...EMPLOYEE });
    const message = "Lena's Bakery will be deleted on 9 Feb 2027. An Admin can cancel this.";
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('leads an Admin to the cancellation', async () => {
    await openScreen('Settings', SCHEDULED);
    pressButton('Review');
    expect(await screen.findByRole('button', { name: 'Cancel deletion' })).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  it('tells an owner the remedy', async () => {
    await openScreen('DeleteAccount');
    expect(screen.getByText(/transfer ownership to them, or delete the organization/)).toBeOnTheScreen();
  });

  it('is disabled for an owner', async () => {
    await openScreen('DeleteAccount');
    expect(screen.getByRole('button', { name: 'Delete account…' })).toBeDisabled();
  });

  it('ends on the sign-in screen', async () => {
    await openScreen('DeleteAccount', EMPLOYEE);
    await confirmWithText('Delete account…', 'Maya@example.com', 'Delete my account');
    expect(await screen.findByRole('heading', { name: /^Sign in/ })).toBeOnTheScreen();
  });

  it("discards the user's unsent drafts, and nobody else's", async () => {
    const { profile } = await openScreen('DeleteAccount', EMPLOYEE);
    for (const userId of [profile.id, 'colleague']) {
      await act(() => writeDraft({ ...DRAFT, id: `draft-of-${userId}`, userId }));
    }
    await confirmWithText('Delete account…', PROFILE.email, 'Delete my account');
    await waitFor(() => expect(useDraftStore.getState().drafts.map(({ userId }) => userId)).toEqual(['colleague']));
  });

  it('is offered to a user without an organization', async () => {
    const { server } = await renderApp({
      profile: { ...PROFILE, memberships: [] },
      setUp: (backend, { profile }) => registerDataManagementHandlers(backend, profile),
    });
    await confirmWithText('Delete account', PROFILE.email, 'Delete my account');
    await screen.findByText('Your account was deleted.');
    expect(server.getRequests('DELETE /me').map(({ body }) => body)).toEqual([PROFILE]);
  });
});
