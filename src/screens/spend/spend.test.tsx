import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GERMAN_ENTITY, US_ENTITY } from '../../../dev/server/fixtures';
import { registerSpendHandlers, type SpendRecords } from '../../../dev/server/handlers/spend';
import type { InMemoryServer } from '../../../dev/server/InMemoryServer';
import { createSpendRequestFixture, EMPLOYEE_PERMISSIONS, PAID_BATCH } from '../../../dev/server/spendFixtures';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderApp, renderScreen } from '../../../dev/testing/renderApp';

const EMPLOYEE = { permissions: EMPLOYEE_PERMISSIONS };
const PAYABLE_REQUEST = createSpendRequestFixture({ type: 'reimbursement', status: 'approved' });

const serveRecords = (records?: SpendRecords) => (server: InMemoryServer) => {
  registerSpendHandlers(server, records);
  server.on('GET /orgs/:orgId/pickers/bank-accounts', () => ({
    items: [
      { id: 'bank-1', code: 'USD', name: 'Operating account' },
      { id: 'bank-2', code: 'EUR', name: 'Euro account' },
    ],
  }));
};

describe('the request list', () => {
  it('says whom a request waits for', async () => {
    await renderScreen('Spend', undefined, {
      membership: EMPLOYEE,
      setUp: serveRecords({ requests: [createSpendRequestFixture()] }),
    });
    expect(await screen.findByText(/Waiting for Priya Raman/)).toBeOnTheScreen();
  });

  it('filters by the status tab', async () => {
    await renderScreen('Spend', undefined, {
      membership: EMPLOYEE,
      setUp: serveRecords({ requests: [createSpendRequestFixture()] }),
    });
    fireEvent.press(screen.getByRole('tab', { name: 'Rejected' }));
    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  it('offers a viewer no way to start a request', async () => {
    await renderScreen('Spend', undefined, { membership: { permissions: ['spend.view'] }, setUp: serveRecords() });
    await screen.findByText('No requests yet');
    expect(screen.queryByRole('button', { name: /Scan receipt|Create first request/ })).not.toBeOnTheScreen();
  });
});

describe("an employee's home", () => {
  it('opens on the money owed to them', async () => {
    await renderApp({ membership: EMPLOYEE, setUp: serveRecords({ requests: [PAYABLE_REQUEST] }) });
    expect(await screen.findByRole('button', { name: 'Owed to you' })).toHaveTextContent(/\$300\.00/);
  });

  it('has no sales shortcuts', async () => {
    await renderApp({ membership: EMPLOYEE, setUp: serveRecords() });
    await screen.findByText('Scan receipt');
    expect(screen.queryByText('Sales and purchases')).not.toBeOnTheScreen();
  });

  it('starts an invoice for a member who may create one', async () => {
    await renderApp({
      membership: { permissions: [...EMPLOYEE_PERMISSIONS, 'invoices.create'] },
      setUp: serveRecords(),
    });
    fireEvent.press(await screen.findByRole('button', { name: 'New invoice' }));
    expect(await screen.findByText('Fill in this line')).toBeOnTheScreen();
  });
});

describe('reimbursements', () => {
  it('pays from the only account in the base currency', async () => {
    const { server } = await renderScreen('Reimbursements', undefined, {
      setUp: serveRecords({ requests: [PAYABLE_REQUEST] }),
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Select all to pay' }));
    pressButton('Record payment');
    await screen.findByText('Operating account');
    fireEvent.press(screen.getAllByRole('button', { name: 'Record payment' })[0]);
    await screen.findByText('RB-0001 recorded');
    expect(server.getRequests('POST /orgs/:orgId/reimbursement-batches')[0].body).toMatchObject({
      bankAccountId: 'bank-1',
      requestIds: ['request-1'],
    });
  });

  it('blocks a payment across entities', async () => {
    const requests = [PAYABLE_REQUEST, { ...PAYABLE_REQUEST, id: 'request-2', entityId: GERMAN_ENTITY.id }];
    await renderScreen('Reimbursements', undefined, {
      membership: { entities: [US_ENTITY, GERMAN_ENTITY] },
      setUp: serveRecords({ requests }),
    });
    (await screen.findAllByRole('checkbox')).forEach(checkbox => fireEvent.press(checkbox));
    expect(screen.getByRole('button', { name: /Record payment/ })).toBeDisabled();
  });

  it('voids a payment after confirmation', async () => {
    await renderScreen('ReimbursementBatch', { id: PAID_BATCH.id }, { setUp: serveRecords({ batches: [PAID_BATCH] }) });
    fireEvent.press(await screen.findByRole('button', { name: 'Void' }));
    pressButton('Void payment');
    expect(await screen.findByText('RB-0001 was voided.')).toBeOnTheScreen();
  });
});

describe('rates and caps', () => {
  it('adds a mileage rate in the unit of the latest one', async () => {
    const { server } = await renderScreen('SpendSettings', undefined, { setUp: serveRecords() });
    server.on('POST /orgs/:orgId/allowance-rates', () => ({}));
    fireEvent.press(await screen.findByRole('button', { name: 'Add mileage rate' }));
    enterText('Rate', '0.75');
    pressButton('Add rate');
    await waitFor(() => expect(server.getRequests('POST /orgs/:orgId/allowance-rates')).toHaveLength(1));
    expect(server.getRequests('POST /orgs/:orgId/allowance-rates')[0].body).toMatchObject({
      unit: 'mile',
      rate: '0.75',
    });
  });
});
