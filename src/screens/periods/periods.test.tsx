import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DRAFT_ENTRY, OPEN_PERIOD } from '../../../dev/server/booksFixtures';
import {
  CLOSE_BOARD,
  FAILED_DRAFTS_CHECK,
  OPEN_TASK,
  READY_MONTH,
  UNREADY_MONTH,
} from '../../../dev/server/closeFixtures';
import { GERMAN_ENTITY, US_ENTITY } from '../../../dev/server/fixtures';
import { registerBooksHandlers } from '../../../dev/server/handlers/books';
import type { InMemoryServer } from '../../../dev/server/InMemoryServer';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';
import type { Period, PeriodReadiness } from '../../api/generated/api.schemas';

const CLOSE_ROUTE = 'POST /orgs/:orgId/periods/:month/close';
const REOPEN_ROUTE = 'POST /orgs/:orgId/periods/:month/reopen';
const SIGN_OFF_ROUTE = 'POST /orgs/:orgId/close-tasks/:id/sign-off';

const CLOSED_PERIOD: Period = { ...OPEN_PERIOD, status: 'closed', allowedActions: ['reopen'] };

function registerHandlers(server: InMemoryServer, period: Period, readiness: PeriodReadiness) {
  registerBooksHandlers(server, { entries: [DRAFT_ENTRY] });
  server.on('GET /orgs/:orgId/close-board', () => CLOSE_BOARD);
  server.on('GET /orgs/:orgId/periods/:month', () => period);
  server.on('GET /orgs/:orgId/periods/:month/readiness', () => readiness);
  server.on('GET /orgs/:orgId/close-tasks', () => ({ items: [OPEN_TASK], owners: [OPEN_TASK.owner] }));
  server.on(CLOSE_ROUTE, () => CLOSED_PERIOD);
  server.on(REOPEN_ROUTE, () => OPEN_PERIOD);
  server.on(SIGN_OFF_ROUTE, () => OPEN_TASK);
}

async function openChecklist(period: Period, readiness = READY_MONTH, options: RenderOptions = {}) {
  const app = await renderScreen(
    'CloseChecklist',
    { entityId: US_ENTITY.id, month: '2026-03' },
    { ...options, setUp: server => registerHandlers(server, period, readiness) },
  );
  await screen.findByText(OPEN_TASK.title);
  return app;
}

async function openCloseDialog(readiness: PeriodReadiness) {
  const app = await openChecklist(OPEN_PERIOD, readiness);
  pressButton('Close period');
  return app;
}

describe('the board', () => {
  it("opens a cell's checklist", async () => {
    await renderScreen(
      'CloseCenter',
      { month: '2026-03' },
      { setUp: server => registerHandlers(server, OPEN_PERIOD, UNREADY_MONTH) },
    );
    fireEvent.press(await screen.findByRole('button', { name: `${US_ENTITY.name}, March 2026: 75%, Not ready` }));
    expect(await screen.findByText('Not ready to close')).toBeOnTheScreen();
  });
});

describe('the checklist', () => {
  it('opens a record that fails a check', async () => {
    await openChecklist(OPEN_PERIOD, UNREADY_MONTH);
    fireEvent.press(screen.getByText('Unbilled freight'));
    expect(await screen.findByRole('button', { name: 'Post' })).toBeOnTheScreen();
  });

  it('counts no unlisted records for a check that has none', async () => {
    const check = { ...FAILED_DRAFTS_CHECK, key: 'revaluation' as const, records: [] };
    await openChecklist(OPEN_PERIOD, { ...UNREADY_MONTH, checks: [check] });
    expect(screen.queryByText(/not listed here/)).not.toBeOnTheScreen();
  });

  it('tells an Accountant who closes a ready month', async () => {
    await openChecklist(OPEN_PERIOD, READY_MONTH, { membership: { permissions: ['periods.view'] } });
    expect(screen.getByText('Ask an Admin to close the month.')).toBeOnTheScreen();
  });

  it("opens Profit & Loss for the checklist's entity and month", async () => {
    const options = { membership: { entities: [US_ENTITY, GERMAN_ENTITY] }, entity: 'consolidated' };
    const { server } = await openChecklist(OPEN_PERIOD, READY_MONTH, options);
    fireEvent.press(screen.getByText('Profit & Loss'));
    const getQuery = () => server.getRequests('GET /orgs/:orgId/reports/profit-and-loss')[0]?.query;
    await waitFor(() =>
      expect(getQuery()).toMatchObject({ entity: US_ENTITY.id, from: '2026-03-01', to: '2026-03-31' }),
    );
  });

  it('signs off a task for its month', async () => {
    const { server } = await openChecklist(OPEN_PERIOD);
    fireEvent.press(screen.getByText(OPEN_TASK.title));
    pressButton('Sign off');
    fireEvent.changeText(screen.getByLabelText(/Comment/), 'Agreed');
    pressButton('Confirm sign-off');
    await screen.findByText('The task was signed off.');
    expect(server.getRequests(SIGN_OFF_ROUTE)[0].body).toEqual({ month: '2026-03', version: 2, comment: 'Agreed' });
  });
});

describe('closing a month', () => {
  it('is disabled until an unready month is acknowledged', async () => {
    await openCloseDialog(UNREADY_MONTH);
    expect(screen.getByRole('button', { name: 'Close month' })).toBeDisabled();
  });

  it('sends the confirmation for an acknowledged month', async () => {
    const { server } = await openCloseDialog(UNREADY_MONTH);
    fireEvent.press(screen.getByRole('checkbox'));
    pressButton('Close month');
    await screen.findByText('March 2026 closed');
    expect(server.getRequests(CLOSE_ROUTE)[0].body).toMatchObject({ confirmNotReady: true });
  });

  it('sends no confirmation for a ready month', async () => {
    const { server } = await openCloseDialog(READY_MONTH);
    pressButton('Close month');
    await screen.findByText('March 2026 closed');
    expect(server.getRequests(CLOSE_ROUTE)[0].body).toMatchObject({ confirmNotReady: false });
  });

  it('names the earlier months that close with it', async () => {
    await openCloseDialog({ ...READY_MONTH, earlierOpenMonths: ['2026-01', '2026-02'] });
    expect(screen.getByText('This also closes every open month from January 2026.')).toBeOnTheScreen();
  });
});

describe('reopening a month', () => {
  it('sends the reason', async () => {
    const { server } = await openChecklist(CLOSED_PERIOD);
    pressButton('Reopen');
    enterText('Reason', 'Late freight bill');
    pressButton('Reopen month');
    await screen.findByText('March 2026 is open again.');
    expect(server.getRequests(REOPEN_ROUTE)[0].body).toMatchObject({ reason: 'Late freight bill' });
  });

  it('says why an earlier month cannot be reopened', async () => {
    await openChecklist({ ...CLOSED_PERIOD, allowedActions: [] });
    expect(screen.getByText('Reopen the later months first.')).toBeOnTheScreen();
  });
});
