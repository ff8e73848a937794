import { screen } from '@testing-library/react-native';
import { createReport } from '../../../../dev/server/handlers/reports';
import { pressButton } from '../../../../dev/testing/actions';
import { renderScreen } from '../../../../dev/testing/renderApp';
import type { Report } from '../../../api/generated/api.schemas';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const GROUP_ROUTE = 'GET /orgs/:orgId/reports/spend-group';
const GROUP = { groupBy: 'vendor', group: 'name:city cabs' } as const;

const VENDOR_REPORT: Report = {
  ...createReport(),
  columns: [{ key: 'amount', label: 'Total', type: 'amount', range: MARCH }],
  rows: [
    {
      key: 'cabs',
      label: 'City Cabs',
      kind: 'detail',
      level: 0,
      values: { amount: '58.40' },
      drillDown: { type: 'spendGroup', ...GROUP },
    },
  ],
};

it("opens a vendor's requests for the same dates", async () => {
  const { server } = await renderScreen(
    'SpendReport',
    { groupBy: 'vendor', ...MARCH },
    {
      setUp: backend => {
        backend.on('GET /orgs/:orgId/reports/spend', () => VENDOR_REPORT);
        backend.on(GROUP_ROUTE, () => ({ ...VENDOR_REPORT, rows: [] }));
      },
    },
  );
  await screen.findByText('City Cabs');
  pressButton('City Cabs, Total: 58.40');
  await screen.findByText('No requests in this period');
  expect(server.getRequests(GROUP_ROUTE)[0].query).toMatchObject({ ...GROUP, ...MARCH });
});

it('says so when a period has no exceptions', async () => {
  await renderScreen('SpendExceptions', MARCH, {
    setUp: server => server.on('GET /orgs/:orgId/reports/spend-exceptions', () => ({ ...VENDOR_REPORT, rows: [] })),
  });
  expect(await screen.findByText('No exceptions in this period')).toBeOnTheScreen();
});
