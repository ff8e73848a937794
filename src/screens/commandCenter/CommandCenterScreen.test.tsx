import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Kpi, Permission } from '../../api/generated/api.schemas';
import { registerAttentionHandler, registerKpiHandlers } from '../../../dev/server/handlers/insights';
import {
  createCommandCenter,
  registerCommandCenterHandler,
  registerReportHandlers,
} from '../../../dev/server/handlers/reports';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';

const TRADING_FIGURES = createCommandCenter({
  hasEntries: true,
  cash: { value: '1284310.40', change: '51767.00', changePercent: '4.2', trend: ['1284310.40'] },
  netIncome: { value: '96420.00', change: '-1870.00', changePercent: '-1.9', trend: ['96420.00'] },
});

const KPIS: Kpi[] = [
  {
    source: { type: 'built_in', kind: 'current_ratio' },
    isLowerBetter: false,
    value: '1.80',
    target: '2',
    trend: [],
    inputs: [],
  },
  {
    source: { type: 'built_in', kind: 'days_sales_outstanding' },
    isLowerBetter: true,
    value: '28',
    target: '30',
    trend: [],
    inputs: [],
  },
];

async function openCommandCenter(figures = createCommandCenter(), options: RenderOptions = {}) {
  const app = await renderScreen('CommandCenter', undefined, {
    ...options,
    setUp: (server, backend) => {
      registerCommandCenterHandler(server, figures);
      registerReportHandlers(server);
      options.setUp?.(server, backend);
    },
  });
  await screen.findByText('Net income MTD');
  return app;
}

it('compares cash with the end of last month', async () => {
  await openCommandCenter(TRADING_FIGURES);
  expect(screen.getByText('+4.2% vs 28 Feb')).toBeOnTheScreen();
});

it('compares net income with the same days of last month', async () => {
  await openCommandCenter(TRADING_FIGURES);
  expect(screen.getByText('−$1,870 vs 1–10 Feb')).toBeOnTheScreen();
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

it('hides the first steps on request once an entry is posted', async () => {
  await openCommandCenter(TRADING_FIGURES);
  fireEvent.press(await screen.findByText('Hide'));
  await waitFor(() => expect(screen.queryByText('Get your books started')).not.toBeOnTheScreen());
});

it('tells a viewer that the books are empty', async () => {
  await openCommandCenter(createCommandCenter(), { membership: { permissions: ['reports.view'] } });
  expect(screen.getByText('The books are empty')).toBeOnTheScreen();
});

it('offers no step to a viewer who can only read bank accounts', async () => {
  const permissions: Permission[] = ['reports.view', 'banking.view', 'reconciliations.view'];
  await openCommandCenter(createCommandCenter(), { membership: { permissions } });
  expect(screen.queryByText('Add a bank account')).not.toBeOnTheScreen();
});

it('leads from the first steps to the other companies', async () => {
  await openCommandCenter();
  pressButton('Other companies');
  expect(await screen.findByRole('button', { name: 'Add entity' })).toBeOnTheScreen();
});

it('lists only the open items that have a count', async () => {
  const totals = { overdueInvoices: { count: 2, amount: '580.00' }, overdueBills: { count: 0, amount: '0.00' } };
  await openCommandCenter(TRADING_FIGURES, { setUp: server => registerAttentionHandler(server, totals) });
  await screen.findByText('2 overdue invoices');
  expect(screen.queryByText(/overdue bill/)).not.toBeOnTheScreen();
});

describe('KPIs', () => {
  async function openKpis() {
    const { server } = await openCommandCenter(TRADING_FIGURES, {
      setUp: backend => registerKpiHandlers(backend, KPIS),
    });
    await screen.findByText('Current ratio');
    return () => server.getRequests('PATCH /orgs/:orgId/kpis')[0]?.body;
  }

  it('judges a target by the direction of its KPI', async () => {
    await openKpis();
    expect(screen.getAllByText(/^(Meets|Misses)/).map(text => text.props.children)).toEqual([
      'Misses target of 2.00',
      'Meets target of 30 days',
    ]);
  });

  it('keeps the targets when the order changes', async () => {
    const getSavedBody = await openKpis();
    pressButton('Customize');
    pressButton('Move Current ratio down');
    pressButton('Save');
    const items = [
      { source: { kind: 'days_sales_outstanding' }, target: '30' },
      { source: { kind: 'current_ratio' }, target: '2' },
    ];
    await waitFor(() => expect(getSavedBody()).toMatchObject({ items }));
  });

  it('removes a target that is cleared', async () => {
    const getSavedBody = await openKpis();
    fireEvent.press(screen.getByText('Current ratio'));
    enterText('Target', '');
    pressButton('Save target');
    await waitFor(() => expect(getSavedBody()).toMatchObject({ items: [{ target: null }, { target: '30' }] }));
  });
});
