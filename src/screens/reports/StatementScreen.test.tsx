import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createReport, registerReportHandlers, SALES_ACCOUNT_ID } from '../../../dev/server/handlers/reports';
import { Refusal } from '../../../dev/server/InMemoryServer';
import { pressButton } from '../../../dev/testing/actions';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';
import type { Report } from '../../api/generated/api.schemas';

const REPORT_ROUTE = 'GET /orgs/:orgId/reports/profit-and-loss';
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

async function openReport(report: Report = createReport(), options: RenderOptions = {}) {
  const app = await renderScreen('ProfitAndLoss', MARCH, {
    setUp: server => registerReportHandlers(server, report),
    ...options,
  });
  await screen.findByText('4010 Product sales');
  return app;
}

it('shows the main total in the total bar', async () => {
  await openReport();
  expect(screen.getByText('$749.50')).toBeOnTheScreen();
});

it('hides the accounts of a collapsed section', async () => {
  await openReport();
  pressButton('Revenue');
  expect(screen.queryByText('4010 Product sales')).not.toBeOnTheScreen();
});

it('shows the subtotal on a collapsed section', async () => {
  await openReport();
  pressButton('Revenue');
  expect(screen.getByRole('button', { name: 'Revenue, Mar 2026: 1,000.00' })).toBeOnTheScreen();
});

it('asks the server for monthly columns', async () => {
  const { server } = await openReport();
  pressButton('Columns: Total only');
  fireEvent.press(await screen.findByRole('radio', { name: 'By month' }));
  await waitFor(() =>
    expect(server.getRequests(REPORT_ROUTE).at(-1)?.query).toMatchObject({ ...MARCH, interval: 'month' }),
  );
});

it('drills down for the dates of the pressed column', async () => {
  const report = createReport();
  const priorRange = { from: '2025-03-01', to: '2025-03-31' };
  report.columns.push({ key: 'prior', label: 'Mar 2025', type: 'amount', range: priorRange });
  report.rows[1].values.prior = '800.00';
  report.rows[1].drillDown = { type: 'entityBreakdown', line: 'revenue:4010', ranges: {} };
  const { server } = await openReport(report);

  pressButton('4010 Product sales, Mar 2025: 800.00');
  const getQuery = () => server.getRequests('GET /orgs/:orgId/reports/entity-breakdown')[0]?.query;
  await waitFor(() => expect(getQuery()).toEqual({ line: 'revenue:4010', ...priorRange }));
});

it("opens an account's ledger for the dates of the report", async () => {
  const { server } = await openReport();
  pressButton('4010 Product sales');
  const getRequest = () => server.getRequests('GET /orgs/:orgId/accounts/:id/ledger')[0];
  await waitFor(() =>
    expect(getRequest()).toMatchObject({ path: expect.stringContaining(SALES_ACCOUNT_ID), query: MARCH }),
  );
});

it('offers no ledger to a member who cannot see journals', async () => {
  await openReport(createReport(), { membership: { permissions: ['reports.view'] } });
  expect(screen.queryByRole('button', { name: /4010 Product sales/ })).not.toBeOnTheScreen();
});

it('hands an export to the file exporter', async () => {
  const { services } = await openReport();
  pressButton('Export');
  fireEvent.press(await screen.findByRole('button', { name: /Excel/ }));
  await waitFor(() => expect(services.exportedFiles.map(file => file.name)).toEqual(['profit-and-loss.xlsx']));
});

it('shows why an export was refused', async () => {
  const { server } = await openReport();
  server.refuse(REPORT_ROUTE, new Refusal(413, { code: 'too_large', message: 'Choose a shorter period.' }));
  pressButton('Export');
  fireEvent.press(await screen.findByRole('button', { name: /PDF/ }));
  expect(await screen.findByText('Choose a shorter period.')).toBeOnTheScreen();
});

it('hides Export from a member without the permission', async () => {
  await openReport(createReport(), { membership: { permissions: ['reports.view'] } });
  expect(screen.queryByRole('button', { name: 'Export' })).not.toBeOnTheScreen();
});

it('explains a rate of an earlier date on request', async () => {
  const text = 'An earlier EUR to USD rate was used.';
  await openReport(createReport({ notes: [{ kind: 'priorRate', text }] }));
  pressButton('Details');
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('names a missing rate', async () => {
  const message = 'There is no EUR to USD rate on or before 31 Mar 2026.';
  await renderScreen('ProfitAndLoss', MARCH, {
    setUp: server => server.refuse(REPORT_ROUTE, new Refusal(422, { code: 'rate_missing', message })),
  });
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('says what to do when the period has no entries', async () => {
  await renderScreen('ProfitAndLoss', MARCH, {
    setUp: server => registerReportHandlers(server, createReport({ rows: [] })),
  });
  expect(await screen.findByText('Nothing to report yet')).toBeOnTheScreen();
});

it('keeps the report on screen while offline', async () => {
  const { setOnline } = await openReport();
  await setOnline(false);
  expect(screen.getByText('4010 Product sales')).toBeOnTheScreen();
});

it('shows the progress of a slow export', async () => {
  const { server } = await openReport();
  server.on('GET /progress/:requestId', () => ({ stage: 'Reading events', completedCount: 450, totalCount: 1000 }));
  server.delay(REPORT_ROUTE);
  pressButton('Export');
  fireEvent.press(await screen.findByRole('button', { name: /PDF/ }));
  expect(await screen.findByText('Reading events… 40%')).toBeOnTheScreen();
});
