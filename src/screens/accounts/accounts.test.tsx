import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FREIGHT_ACCOUNT } from '../../../dev/server/booksFixtures';
import { registerBooksHandlers } from '../../../dev/server/handlers/books';
import type { InMemoryServer } from '../../../dev/server/InMemoryServer';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { AccountLedgerPage } from '../../api/generated/api.schemas';

const CREATE_ROUTE = 'POST /orgs/:orgId/accounts';
const UPDATE_ROUTE = 'PATCH /orgs/:orgId/accounts/:id';
const LEDGER_ROUTE = 'GET /orgs/:orgId/accounts/:id/ledger';

const EMPTY_LEDGER: AccountLedgerPage = {
  account: FREIGHT_ACCOUNT,
  currency: 'USD',
  isSummarized: false,
  items: [],
  nextCursor: null,
  totals: { openingBalance: '250.00', debit: '0.00', credit: '0.00', closingBalance: '250.00' },
};

function setUp(server: InMemoryServer) {
  registerBooksHandlers(server);
  server.on(LEDGER_ROUTE, () => EMPTY_LEDGER);
}

function chooseOption(field: RegExp, option: RegExp) {
  pressButton(field);
  fireEvent.press(screen.getByRole('radio', { name: option }));
}

describe('the chart of accounts', () => {
  it('shows a credit balance with its side', async () => {
    await renderScreen('Accounts', undefined, { setUp });
    expect(await screen.findByText(/^100\.00\sCr$/)).toBeOnTheScreen();
  });

  it('deactivates an account after a confirmation', async () => {
    const { server } = await renderScreen('Accounts', undefined, { setUp });
    fireEvent.press(await screen.findByRole('button', { name: 'Actions for 6200 Freight' }));
    pressButton('Deactivate');
    await screen.findByText('Deactivate 6200 Freight?');
    pressButton('Deactivate');
    await screen.findByText('6200 Freight is now inactive.');
    expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ active: false, version: 1 });
  });
});

describe('the account form', () => {
  it('derives the type from the subtype', async () => {
    const { server } = await renderScreen('NewAccount', undefined, { setUp });
    enterText('Code', '2150');
    enterText('Name', 'Fuel card');
    chooseOption(/^Type$/, /Credit cards/);
    pressButton('Save');
    await waitFor(() => expect(server.getRequests(CREATE_ROUTE)).toHaveLength(1));
    expect(server.getRequests(CREATE_ROUTE)[0].body).toMatchObject({ type: 'liability', subtype: 'credit_card' });
  });

  it('saves the required dimension', async () => {
    const { server } = await renderScreen('EditAccount', { id: FREIGHT_ACCOUNT.id }, { setUp });
    await screen.findByLabelText('Code');
    chooseOption(/^Every line must name/, /Job/);
    pressButton('Save');
    await waitFor(() => expect(server.getRequests(UPDATE_ROUTE)).toHaveLength(1));
    expect(server.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({ requiredDimension: 'job' });
  });
});

describe('the account ledger', () => {
  it('shows the closing balance of a period without entries', async () => {
    await renderScreen('AccountLedger', { accountId: FREIGHT_ACCOUNT.id }, { setUp });
    expect(await screen.findByRole('button', { name: /Closing balance/ })).toHaveTextContent(/250\.00\sDr/);
  });

  it('requests the dates and dimensions of its URL', async () => {
    const filters = { from: '2026-03-01', to: '2026-03-31', jobId: 'job-1' };
    const { server } = await renderScreen('AccountLedger', { accountId: FREIGHT_ACCOUNT.id, ...filters }, { setUp });
    await screen.findByText('No entries in this period');
    expect(server.getRequests(LEDGER_ROUTE)[0].query).toEqual(filters);
  });
});
