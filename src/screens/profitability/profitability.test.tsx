import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createProfitLine,
  createRanking,
  PREMISES_POOL,
  registerProfitabilityHandlers,
  type ProfitabilityData,
} from '../../../dev/server/handlers/profitability';
import { Refusal, type InMemoryServer } from '../../../dev/server/InMemoryServer';
import { getPage } from '../../../dev/server/pagination';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';
import type { SettingParams } from './routes';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const RANKING_ROUTE = 'GET /orgs/:orgId/reports/profitability';
const STATEMENT_ROUTE = 'GET /orgs/:orgId/reports/profitability/statement';

function createOptions(data: ProfitabilityData = {}): RenderOptions {
  return {
    setUp: server => {
      registerProfitabilityHandlers(server, data);
      server.on('GET /orgs/:orgId/pickers/:kind', request =>
        getPage([{ id: 'alder', name: 'Alder Clinics' }], request),
      );
    },
  };
}

async function openReport(params: SettingParams = {}, data?: ProfitabilityData, options?: RenderOptions) {
  const app = await renderScreen('Profitability', { ...MARCH, ...params }, { ...createOptions(data), ...options });
  await screen.findByText('Alder Clinics');
  return app;
}

async function expectLastQuery(server: InMemoryServer, route: `GET /${string}`, query: object) {
  await waitFor(() => expect(server.getRequests(route).at(-1)?.query).toMatchObject(query));
}

describe('the ranking', () => {
  it('says that it agrees with Profit & Loss', async () => {
    await openReport();
    expect(screen.getByText('Agrees with Profit & Loss')).toBeOnTheScreen();
  });

  it('warns when the check finds a difference', async () => {
    await openReport({}, { ranking: createRanking({ reconciliation: { netIncome: '3599.99', difference: '0.01' } }) });
    expect(screen.getByText(/differs from Profit & Loss by \$0\.01/)).toBeOnTheScreen();
  });

  it('hides profitable rows under Losing money', async () => {
    await openReport();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Losing money (1)' }));
    await waitFor(() => expect(screen.queryByText('Alder Clinics')).not.toBeOnTheScreen());
  });

  it('keeps Unassigned when a search matches nothing', async () => {
    await openReport();
    fireEvent.changeText(screen.getByPlaceholderText('Search customers'), 'Zenith');
    await screen.findByText('No customer matches.');
    expect(screen.getByText('Unassigned')).toBeOnTheScreen();
  });

  it('exports the rows that search and Losing money leave', async () => {
    const { server } = await renderScreen('Profitability', { ...MARCH, lossesOnly: 'true' }, createOptions());
    fireEvent.changeText(await screen.findByPlaceholderText('Search customers'), 'bir');
    pressButton('Export');
    fireEvent.press(await screen.findByText('CSV'));
    await expectLastQuery(server, RANKING_ROUTE, { search: 'bir', lossesOnly: 'true', format: 'csv' });
  });

  it('shows the empty state for books without figures', async () => {
    await renderScreen('Profitability', MARCH, createOptions({ ranking: createRanking({ rows: [] }) }));
    expect(await screen.findByText('No income or costs yet')).toBeOnTheScreen();
  });

  it("opens a row's statement under the same filters", async () => {
    const { server } = await openReport({ product: 'panel' });
    fireEvent.press(screen.getByText('Alder Clinics'));
    await expectLastQuery(server, STATEMENT_ROUTE, { ...MARCH, row: 'alder', product: 'panel' });
  });

  it('asks for allocation when its switch is turned on', async () => {
    const { server } = await openReport();
    fireEvent.press(screen.getByText('Allocate'));
    fireEvent(await screen.findByRole('switch', { name: 'Allocate overhead' }), 'valueChange', true);
    await expectLastQuery(server, RANKING_ROUTE, { allocate: 'true' });
  });
});

describe('the other layouts', () => {
  it('narrows the statement of a pivot cell to its column', async () => {
    const { server } = await openReport({ layout: 'pivot' });
    pressButton('Alder Clinics, LED panel: 5,000.00');
    await expectLastQuery(server, STATEMENT_ROUTE, { row: 'alder', product: 'panel' });
  });

  it('opens an Others cell as every value without a column', async () => {
    const { server } = await openReport({ layout: 'pivot' });
    pressButton('Alder Clinics, Others: 40.00');
    await expectLastQuery(server, STATEMENT_ROUTE, { row: 'alder', product: 'others:panel' });
  });

  it('leaves a cause without effect out of What changed', async () => {
    await renderScreen('Profitability', { ...MARCH, layout: 'change' }, createOptions());
    await screen.findByText('Step by step');
    expect(screen.queryByText('Mix')).not.toBeOnTheScreen();
  });

  it('filters by a row that is pressed under the curve', async () => {
    const { server } = await openReport({ layout: 'curve' });
    fireEvent.press(screen.getByText('Alder Clinics'));
    await expectLastQuery(server, RANKING_ROUTE, { customer: 'alder', dimension: 'product' });
  });

  it('exports the layout on screen', async () => {
    const { server } = await openReport({ layout: 'pivot', across: 'class' });
    pressButton('Export');
    fireEvent.press(await screen.findByText('CSV'));
    await expectLastQuery(server, `${RANKING_ROUTE}/pivot`, { across: 'class', format: 'csv' });
  });
});

describe('saved views', () => {
  it('applies a view that is pressed', async () => {
    const { server } = await openReport();
    pressButton('Views: Saved views');
    fireEvent.press(await screen.findByText('Jobs after overhead'));
    await expectLastQuery(server, RANKING_ROUTE, { dimension: 'job', allocate: 'true' });
  });

  it('saves the settings on screen', async () => {
    const { server } = await openReport({ dimension: 'class', customer: 'alder' });
    pressButton('Views: Saved views');
    fireEvent.press(await screen.findByText('Save this view'));
    await screen.findByLabelText('Name');
    enterText('Name', 'Alder by class');
    pressButton('Save');
    const settings = { ...MARCH, dimension: 'class', filters: { customer: 'alder' } };
    await waitFor(() =>
      expect(server.getRequests('POST /orgs/:orgId/profitability-views')[0]?.body).toMatchObject({ settings }),
    );
  });

  it('offers a viewer no way to save', async () => {
    await openReport({}, {}, { membership: { permissions: ['reports.view'] } });
    pressButton('Views: Saved views');
    await screen.findByText('Jobs after overhead');
    expect(screen.queryByText('Save this view')).not.toBeOnTheScreen();
  });
});

describe("a row's statement", () => {
  it('explains an allocated amount', async () => {
    await renderScreen('ProfitStatement', { ...MARCH, row: 'alder', allocate: 'true' }, createOptions());
    fireEvent.press(await screen.findByText('750.00'));
    expect(await screen.findByText(/^75\.0% of USD 1,000\.00, by revenue/)).toBeOnTheScreen();
  });

  it("opens an account's lines", async () => {
    const { server } = await renderScreen('ProfitStatement', { ...MARCH, row: 'alder' }, createOptions());
    fireEvent.press(await screen.findByText('9,000.00'));
    await expectLastQuery(server, 'GET /orgs/:orgId/profitability-lines', { row: 'alder', account: 'revenue:4010' });
  });
});

describe('unassigned lines', () => {
  const openLines = (data?: ProfitabilityData) =>
    renderScreen('ProfitLines', { ...MARCH, row: 'unassigned' }, createOptions(data));

  async function openAssignSheet(data?: ProfitabilityData) {
    const app = await openLines(data);
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Select March rent' }));
    pressButton('Assign to a customer');
    await screen.findByText('Assign 1 line');
    return app;
  }

  it('offers no checkbox on an assigned line', async () => {
    const reclassification = { id: 'entry', label: 'JE-0003' };
    await openLines({ lines: [createProfitLine({ state: 'assigned', reclassification, allowedActions: [] })] });
    await screen.findByText('Assigned in JE-0003');
    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });

  it('warns that a closed month will not change', async () => {
    await openAssignSheet({ lines: [createProfitLine({ isMonthClosed: true })] });
    expect(screen.getByText(/^1 line is in a closed month/)).toBeOnTheScreen();
  });

  it("shows the server's refusal in the sheet", async () => {
    const { server } = await openAssignSheet();
    server.refuse(
      'POST /orgs/:orgId/reclassifications',
      new Refusal(409, { code: 'line_not_open', message: 'Already assigned.' }),
    );
    pressButton(/^Customer/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Alder Clinics' }));
    pressButton('Post and assign');
    expect(await screen.findByText('Already assigned.')).toBeOnTheScreen();
  });
});

describe('overhead pools', () => {
  it('invites the first pool', async () => {
    await renderScreen('OverheadPools', undefined, createOptions({ pools: [] }));
    expect(await screen.findByText('Create first pool')).toBeOnTheScreen();
  });

  it('says when fixed shares miss 100%', async () => {
    const shares = [{ value: { id: 'alder', name: 'Alder Clinics' }, percent: '60' }];
    const pools = [{ ...PREMISES_POOL, driver: 'fixed', shareDimension: 'customer', shares } as const];
    await renderScreen('EditOverheadPool', { id: PREMISES_POOL.id }, createOptions({ pools }));
    expect(await screen.findByText('The shares total 60%. They must total 100%.')).toBeOnTheScreen();
  });

  it('saves no shares for another driver', async () => {
    const { server } = await renderScreen('EditOverheadPool', { id: PREMISES_POOL.id }, createOptions());
    fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
    const expected = { name: 'Premises', driver: 'revenue', accountIds: ['rent'], version: 1 };
    await waitFor(() => expect(server.getRequests('PATCH /orgs/:orgId/overhead-pools/:id')[0]?.body).toEqual(expected));
  });
});
