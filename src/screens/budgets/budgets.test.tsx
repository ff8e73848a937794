import { screen, waitFor } from '@testing-library/react-native';
import { US_ENTITY } from '../../../dev/server/fixtures';
import { createBudget, registerBudgetHandlers } from '../../../dev/server/handlers/budgets';
import { Refusal, type InMemoryServer } from '../../../dev/server/InMemoryServer';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';

const SAVE_ROUTE = 'PATCH /orgs/:orgId/budgets';
const JANUARY_CHANGE = { accountId: 'account-6310', month: '2026-01', amount: '1250', previousAmount: '1000.00' };

function openBudgets(budget = createBudget()) {
  return renderScreen('Budgets', { year: '2026' }, { setUp: server => registerBudgetHandlers(server, budget) });
}

async function openEditor({ isWide = false } = {}) {
  const params = { entityId: US_ENTITY.id, year: '2026', accountId: 'account-6310' };
  const app = await renderScreen('EditBudget', params, { setUp: server => registerBudgetHandlers(server), isWide });
  await screen.findByText('6310 Travel');
  return app;
}

async function saveIntoConflict(server: InMemoryServer) {
  enterText('January 2026', '1250');
  registerBudgetHandlers(server, createBudget('900.00'));
  server.refuse(SAVE_ROUTE, new Refusal(409, { code: 'budget_conflict', message: 'Someone else changed it.' }));
  pressButton('Save 1 change');
  await screen.findByText('Someone else saved 1 amount that you also changed.');
  pressButton('Compare');
  await screen.findByText(/Theirs: 900.00/);
}

it('deducts actual and committed from what is left', async () => {
  await openBudgets();
  expect(await screen.findByText('350.00 left')).toBeOnTheScreen();
});

it('offers to create a budget for a year without one', async () => {
  await openBudgets(createBudget(null));
  expect(await screen.findByText('No budget for 2026')).toBeOnTheScreen();
});

it('offers no editing without the edit action', async () => {
  await openBudgets({ ...createBudget(), allowedActions: [] });
  await screen.findByText('6310 Travel');
  expect(screen.queryByRole('button', { name: 'Edit budget' })).not.toBeOnTheScreen();
});

it('saves only the changed cell, with the amount that it replaces', async () => {
  const { server } = await openEditor();
  enterText('January 2026', '1,250');
  pressButton('Save 1 change');
  await waitFor(() => expect(server.getRequests(SAVE_ROUTE)[0]?.body).toMatchObject({ cells: [JANUARY_CHANGE] }));
});

it('names the cell whose text blocks saving', async () => {
  await openEditor();
  enterText('March 2026', 'abc');
  expect(screen.getByText('6310 Travel, March 2026: Enter a number like 1234.50.')).toBeOnTheScreen();
});

it('updates the net income in the grid as a cell is typed', async () => {
  await openEditor({ isWide: true });
  enterText('4010 Product sales, February 2026', '5000');
  expect(screen.getByText('4,000.00')).toBeOnTheScreen();
});

it('keeps my amount over theirs only after I choose to', async () => {
  const { server } = await openEditor();
  await saveIntoConflict(server);
  pressButton('Keep mine');
  pressButton('Save 1 change');
  const expected = { cells: [{ ...JANUARY_CHANGE, previousAmount: '900.00' }] };
  await waitFor(() => expect(server.getRequests(SAVE_ROUTE)[1]?.body).toMatchObject(expected));
});

it('shows their amount when I choose it', async () => {
  const { server } = await openEditor();
  await saveIntoConflict(server);
  pressButton('Use theirs');
  expect(screen.getByLabelText('January 2026')).toHaveDisplayValue('900.00');
});

it('undoes a spread', async () => {
  const { server } = await openEditor();
  server.on('POST /orgs/:orgId/budgets/spread/preview', () => ({ amounts: Array<string>(12).fill('100.00') }));
  pressButton('Spread');
  enterText('Annual amount', '1200');
  pressButton('Fill 12 months');
  await screen.findByRole('button', { name: 'Save 12 changes' });
  pressButton('Undo');
  expect(screen.getByLabelText('January 2026')).toHaveDisplayValue('1,000.00');
});
