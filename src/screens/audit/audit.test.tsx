import { fireEvent, screen } from '@testing-library/react-native';
import { US_ENTITY } from '../../../dev/server/fixtures';
import { createAuditEvent, registerAuditHandlers, type AuditData } from '../../../dev/server/handlers/audit';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { AuditVerification } from '../../api/generated/api.schemas';

const LIST_ROUTE = 'GET /orgs/:orgId/audit';
const VERIFY_ROUTE = 'POST /orgs/:orgId/audit/verify';

const EDIT = createAuditEvent({
  before: {},
  after: {},
  changes: [{ label: 'Line 2 quantity', before: '8', after: '10' }],
});
const CREATION = createAuditEvent({
  action: 'create',
  predicate: 'created account',
  after: {},
  changes: [{ label: 'Subtype', after: 'Cost of sales' }],
});
const TAMPERED: AuditVerification = {
  valid: false,
  eventCount: 12,
  verifiedAt: '2026-06-30T12:00:00Z',
  problems: [{ kind: 'event_altered', message: 'Event 2 of Northgate Inc. was altered.', event: EDIT }],
};

function renderLog(data: AuditData) {
  return renderScreen('AuditTrail', undefined, { setUp: server => registerAuditHandlers(server, data) });
}

describe('the log', () => {
  it('shows an edit with its difference', async () => {
    await renderLog({ events: [EDIT] });
    expect(await screen.findByText('Ada Byron edited account 6200 Freight')).toBeOnTheScreen();
    expect(screen.getByLabelText('Line 2 quantity: from 8 to 10')).toBeOnTheScreen();
  });

  it("shows a new record's values when its event is opened", async () => {
    await renderLog({ events: [CREATION] });
    fireEvent.press(await screen.findByText(/created account/));
    expect(await screen.findByText('Cost of sales')).toBeOnTheScreen();
  });

  it('sends the chosen filter to the server', async () => {
    const { server } = await renderLog({ events: [EDIT] });
    fireEvent.press(await screen.findByLabelText('Filter: Everyone · All records'));
    fireEvent.press(await screen.findByLabelText(/^Record type/));
    fireEvent.press(await screen.findByText('Account'));
    fireEvent.press(screen.getByText('Apply'));
    expect(await screen.findByLabelText('Filter: Everyone · Account')).toBeOnTheScreen();
    expect(server.getRequests(LIST_ROUTE).at(-1)?.query).toMatchObject({ entityType: 'account' });
  });

  it('offers to clear filters that match nothing', async () => {
    await renderScreen(
      'AuditTrail',
      { action: 'void' },
      { setUp: server => registerAuditHandlers(server, { events: [] }) },
    );
    fireEvent.press(await screen.findByText('Clear filters'));
    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });
});

describe('Verify', () => {
  it('shows its result in the banner', async () => {
    await renderLog({ events: [EDIT, CREATION] });
    fireEvent.press(await screen.findByText('Verify'));
    expect(await screen.findByText(/^2 events checked .* None was altered\.$/)).toBeOnTheScreen();
  });

  it('shows progress while it runs', async () => {
    const { server } = await renderLog({ events: [EDIT] });
    server.on('GET /progress/:requestId', () => ({
      stage: 'Checking events',
      completedCount: 2000,
      totalCount: 48211,
    }));
    server.delay(VERIFY_ROUTE);
    fireEvent.press(await screen.findByText('Verify'));
    expect(
      await screen.findByText('Verifying… 2,000 of 48,211 events checked.', {}, { timeout: 5000 }),
    ).toBeOnTheScreen();
  });

  it('names the altered event', async () => {
    await renderLog({ events: [], verification: TAMPERED });
    expect(await screen.findByText('Event 2 of Northgate Inc. was altered.')).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Details'));
    expect(await screen.findByText('Ada Byron edited account 6200 Freight')).toBeOnTheScreen();
  });
});

describe('History', () => {
  it("opens from a record's app bar with that record's events", async () => {
    const entityId = US_ENTITY.id;
    const event = createAuditEvent({ recordId: entityId, predicate: 'edited entity', recordName: 'Northgate Inc.' });
    await renderScreen(
      'EditEntity',
      { entityId },
      { setUp: server => registerAuditHandlers(server, { events: [event, EDIT] }) },
    );
    fireEvent.press(await screen.findByLabelText('History'));
    expect(await screen.findByText('Ada Byron edited entity Northgate Inc.')).toBeOnTheScreen();
    expect(screen.queryByText(/6200 Freight/)).not.toBeOnTheScreen();
  });
});
