import { fireEvent, screen } from '@testing-library/react-native';
import { registerPartyHandlers } from '../../../dev/server/handlers/parties';
import { CUSTOMER } from '../../../dev/server/partyFixtures';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';

const UPDATE_ROUTE = 'PATCH /orgs/:orgId/parties/:id';
const REMINDER_ROUTE = 'POST /orgs/:orgId/parties/:id/reminders';
const options = { setUp: registerPartyHandlers };

async function openReminderSheet() {
  const result = await renderScreen('Party', { id: CUSTOMER.id }, options);
  fireEvent.press(await screen.findByRole('button', { name: 'Log reminder' }));
  await screen.findByText('Only your team sees it.');
  return result;
}

describe('the customer list', () => {
  it('shows the overdue amount', async () => {
    await renderScreen('Customers', undefined, options);
    expect(await screen.findByText('$1,000.00 overdue')).toBeOnTheScreen();
  });
});

describe("a party's page", () => {
  it('shows the full tax ID only after Reveal', async () => {
    await renderScreen('Party', { id: CUSTOMER.id }, options);
    await screen.findByText('•••••6789');
    fireEvent.press(screen.getByText('Reveal'));
    expect(await screen.findByText('12-3456789')).toBeOnTheScreen();
  });

  it('does not request the account for a member who may not see invoices', async () => {
    const membership = { permissions: ['parties.view' as const] };
    const { server } = await renderScreen('Party', { id: CUSTOMER.id }, { ...options, membership });
    await screen.findByText('accounts@alder.example');
    expect(server.getRequests('GET /orgs/:orgId/parties/:id/account')).toEqual([]);
  });
});

describe('the party editor', () => {
  it('keeps the stored tax ID when its field is left empty', async () => {
    const { server } = await renderScreen('EditParty', { id: CUSTOMER.id }, options);
    await screen.findByText('Leave it empty to keep •••••6789.');
    enterText('Name', 'Alder Health');
    pressButton('Save');
    await screen.findByText('Alder Clinics was saved.');
    expect(server.getRequests(UPDATE_ROUTE)[0].body).not.toHaveProperty('taxId');
  });
});

describe('logging a reminder', () => {
  it('needs a note or an e-mail', async () => {
    await openReminderSheet();
    pressButton('Save reminder');
    expect(await screen.findByText('Write down what was said, or send the e-mail.')).toBeOnTheScreen();
  });

  it('sends no e-mail unless it is switched on', async () => {
    const { server } = await openReminderSheet();
    enterText('Note', 'Called');
    pressButton('Save reminder');
    await screen.findByText('The reminder was logged.');
    expect(server.getRequests(REMINDER_ROUTE)[0].body).toMatchObject({ note: 'Called', sendsEmail: false });
  });
});
