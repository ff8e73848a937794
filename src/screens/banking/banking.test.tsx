import { fireEvent, screen } from '@testing-library/react-native';
import { BANK_ACCOUNT, OPEN_RECONCILIATION } from '../../../dev/server/bankingFixtures';
import { MATCH_ROUTE, registerBankingHandlers, START_ROUTE } from '../../../dev/server/handlers/banking';
import { Refusal, type InMemoryServer } from '../../../dev/server/InMemoryServer';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { BankAccountOverview } from '../../api/generated/api.schemas';

async function renderAccount(changes: Partial<BankAccountOverview> = {}) {
  const setUp = (server: InMemoryServer) => registerBankingHandlers(server, { ...BANK_ACCOUNT, ...changes });
  const app = await renderScreen('BankAccount', { id: BANK_ACCOUNT.id }, { setUp });
  await screen.findByText('Clear match: same amount, reference quoted');
  return app;
}

it('records the payment that a suggestion names', async () => {
  const { server } = await renderAccount();
  pressButton('Record payment');
  await screen.findByText('Payment recorded.');
  expect(server.getRequests(MATCH_ROUTE)[0].body).toMatchObject({ kind: 'document', recordIds: ['invoice-1'] });
});

it('shows why the server refused a match', async () => {
  const { server } = await renderAccount();
  server.refuse(MATCH_ROUTE, new Refusal(409, { code: 'already_matched', message: 'This line is already matched.' }));
  pressButton('Record payment');
  expect(await screen.findByText('This line is already matched.')).toBeOnTheScreen();
});

it('offers to reconcile once every line is matched', async () => {
  const setUp = (server: InMemoryServer) => {
    registerBankingHandlers(server);
    server.on('GET /orgs/:orgId/bank-accounts/:id/lines', () => ({ items: [], nextCursor: null, unambiguousCount: 0 }));
  };
  await renderScreen('BankAccount', { id: BANK_ACCOUNT.id }, { setUp });
  await screen.findByText('Nothing to match');
  fireEvent.press(screen.getByText('Reconcile'));
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('offers an import when the feed has an error', async () => {
  await renderAccount({ feedStatus: 'error' });
  expect(await screen.findByText(/^The bank feed has stopped\. Import a statement/)).toBeOnTheScreen();
});

it("sends a card's amount owed as a negative balance", async () => {
  const { server } = await renderAccount({ kind: 'credit_card' });
  pressButton('Reconcile');
  await screen.findByLabelText('Amount owed');
  enterText('Amount owed', '120.50');
  pressButton('Start');
  await screen.findByText('Difference');
  expect(server.getRequests(START_ROUTE)[0].body).toMatchObject({ statementBalance: '-120.50' });
});

it('blocks Finish while there is a difference', async () => {
  await renderScreen(
    'Reconciliation',
    { id: OPEN_RECONCILIATION.id },
    { setUp: server => registerBankingHandlers(server) },
  );
  expect(await screen.findByRole('button', { name: 'Finish' })).toBeDisabled();
});
