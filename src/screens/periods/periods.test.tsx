import { fireEvent, screen } from '@testing-library/react-native';
import { OPEN_PERIOD } from '../../../dev/server/booksFixtures';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { Period, PeriodReadiness } from '../../api/generated/api.schemas';

const CLOSE_ROUTE = 'POST /orgs/:orgId/periods/:month/close';
const REOPEN_ROUTE = 'POST /orgs/:orgId/periods/:month/reopen';

const READY: PeriodReadiness = { month: '2026-03', isReady: true, checks: [], earlierOpenMonths: [] };
const NOT_READY: PeriodReadiness = {
  ...READY,
  isReady: false,
  checks: [
    { key: 'drafts', label: 'Drafts', message: '2 drafts.', status: 'failed', failureCount: 2, isRequired: true },
  ],
};
const CLOSED_PERIOD: Period = { ...OPEN_PERIOD, status: 'closed', allowedActions: ['reopen'] };

async function openMonth(period: Period, readiness = READY) {
  const app = await renderScreen('Periods', undefined, {
    setUp: server => {
      server.on('GET /orgs/:orgId/periods', () => ({ items: [period], nextCursor: null }));
      server.on('GET /orgs/:orgId/periods/:month/readiness', () => readiness);
      server.on(CLOSE_ROUTE, () => CLOSED_PERIOD);
      server.on(REOPEN_ROUTE, () => OPEN_PERIOD);
    },
  });
  fireEvent.press(await screen.findByText('March 2026'));
  return app;
}

async function openCloseDialog(readiness: PeriodReadiness) {
  const app = await openMonth(OPEN_PERIOD, readiness);
  await screen.findByText(/ready to close/i);
  pressButton('Close period');
  return app;
}

describe('closing a month', () => {
  it('is disabled until an unready month is acknowledged', async () => {
    await openCloseDialog(NOT_READY);
    expect(screen.getByRole('button', { name: 'Close month' })).toBeDisabled();
  });

  it('sends the confirmation for an acknowledged month', async () => {
    const { server } = await openCloseDialog(NOT_READY);
    fireEvent.press(screen.getByRole('checkbox'));
    pressButton('Close month');
    await screen.findByText('March 2026 closed');
    expect(server.getRequests(CLOSE_ROUTE)[0].body).toMatchObject({ confirmNotReady: true });
  });

  it('sends no confirmation for a ready month', async () => {
    const { server } = await openCloseDialog(READY);
    pressButton('Close month');
    await screen.findByText('March 2026 closed');
    expect(server.getRequests(CLOSE_ROUTE)[0].body).toMatchObject({ confirmNotReady: false });
  });

  it('names the earlier months that close with it', async () => {
    await openCloseDialog({ ...READY, earlierOpenMonths: ['2026-01', '2026-02'] });
    expect(screen.getByText('This also closes every open month from January 2026.')).toBeOnTheScreen();
  });
});

describe('reopening a month', () => {
  it('sends the reason', async () => {
    const { server } = await openMonth(CLOSED_PERIOD);
    pressButton('Reopen');
    enterText('Reason', 'Late freight bill');
    pressButton('Reopen month');
    await screen.findByText('March 2026 is open again.');
    expect(server.getRequests(REOPEN_ROUTE)[0].body).toMatchObject({ reason: 'Late freight bill' });
  });

  it('says why an earlier month cannot be reopened', async () => {
    await openMonth({ ...CLOSED_PERIOD, allowedActions: [] });
    expect(screen.getByText('Reopen the later months first.')).toBeOnTheScreen();
  });
});
