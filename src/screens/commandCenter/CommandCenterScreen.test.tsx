import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createCommandCenter,
  registerCommandCenterHandler,
  registerReportHandlers,
} from '../../../dev/server/handlers/reports';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';

const TRADING_FIGURES = createCommandCenter({
  hasEntries: true,
  cash: { value: '1284310.40', change: '51767.00', changePercent: '4.2', trend: ['1284310.40'] },
  netIncome: { value: '96420.00', change: '-1870.00', changePercent: '-1.9', trend: ['96420.00'] },
});

async function openCommandCenter(figures = createCommandCenter(), options: RenderOptions = {}) {
  const app = await renderScreen('CommandCenter', undefined, {
    ...options,
    setUp: server => {
      registerCommandCenterHandler(server, figures);
      registerReportHandlers(server);
    },
  });
  await screen.findByText('Net income MTD');
  return app;
}

it('compares cash with the end of last month', async () => {
  await openCommandCenter(TRADING_FIGURES);
  expect(screen.getByText('+4.2% on 28 Feb')).toBeOnTheScreen();
});

it('compares net income with the same days of last month', async () => {
  await openCommandCenter(TRADING_FIGURES);
  expect(screen.getByText('−$1,870 on 1–10 Feb')).toBeOnTheScreen();
});

it('opens Profit & Loss for the dates of the net income tile', async () => {
  const { server } = await openCommandCenter(TRADING_FIGURES);
  fireEvent.press(screen.getByText('Net income MTD'));
  const getQuery = () => server.getRequests('GET /orgs/:orgId/reports/profit-and-loss')[0]?.query;
  await waitFor(() =>
    expect(getQuery()).toMatchObject({ from: '2026-03-01', to: '2026-03-10', compare: 'prior_period' }),
  );
});

it('shows zero tiles for empty books', async () => {
  await openCommandCenter();
  expect(screen.getAllByText('$0')).toHaveLength(4);
});

it('offers first steps for empty books', async () => {
  await openCommandCenter();
  expect(screen.getByText('Get your books started')).toBeOnTheScreen();
});

it('offers no first steps once an entry is posted', async () => {
  await openCommandCenter(TRADING_FIGURES);
  expect(screen.queryByText('Get your books started')).not.toBeOnTheScreen();
});

it('tells a viewer that the books are empty', async () => {
  await openCommandCenter(createCommandCenter(), { membership: { permissions: ['reports.view'] } });
  expect(screen.getByText('The books are empty')).toBeOnTheScreen();
});
