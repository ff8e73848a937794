import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { Report } from '../../api/generated/api.schemas';

const RECEIVABLES_ROUTE = 'GET /orgs/:orgId/reports/ar-aging';
const REVALUATION_ROUTE = 'GET /orgs/:orgId/revaluations/2026-03';

const AGING: Report = {
  title: 'Receivables aging',
  scope: 'Northgate Inc.',
  subtitle: 'As of 31 Mar 2026',
  currency: 'USD',
  labelHeading: 'Customer',
  columns: [{ key: 'total', label: 'Total', type: 'amount' }],
  rows: [
    {
      key: 'customer-1',
      kind: 'detail',
      label: 'Alder Clinics',
      level: 0,
      values: { total: '1000.00' },
      drillDown: { type: 'partyAging', isVendor: false, partyId: 'customer-1', asOf: '2026-03-31' },
    },
  ],
  summary: [
    { key: 'total', label: 'Total', amount: '1000.00' },
    { key: 'notYetDue', label: 'Not yet due', amount: '1000.00' },
  ],
  totals: {},
  notes: [],
};

const REVALUED_AGING: Report = {
  ...AGING,
  rows: [
    ...AGING.rows,
    {
      key: 'revaluation-entity-1',
      kind: 'detail',
      label: 'Revaluation (Northgate Inc.)',
      level: 0,
      values: { total: '50.00' },
      drillDown: { type: 'revaluation', entityId: 'entity-1', month: '2026-03' },
    },
  ],
  summary: [
    { key: 'total', label: 'Total', amount: '1050.00' },
    { key: 'notYetDue', label: 'Not yet due', amount: '1000.00' },
    { key: 'revaluation', label: 'Revaluation', amount: '50.00' },
  ],
};

it("opens a customer's documents as of the same date", async () => {
  const { server } = await renderScreen(
    'ReceivablesAging',
    { to: '2026-03-31' },
    { setUp: backend => backend.on(RECEIVABLES_ROUTE, () => AGING) },
  );
  fireEvent.press(await screen.findByText('Alder Clinics'));
  await waitFor(() =>
    expect(server.getRequests(RECEIVABLES_ROUTE).at(-1)?.query).toMatchObject({
      partyId: 'customer-1',
      to: '2026-03-31',
    }),
  );
});

it('names the date on which no bill was open', async () => {
  await renderScreen(
    'PayablesAging',
    { to: '2026-03-31' },
    {
      setUp: server => server.on('GET /orgs/:orgId/reports/ap-aging', () => ({ ...AGING, rows: [] })),
    },
  );
  expect(await screen.findByText('No bills were open on 31 Mar 2026.')).toBeOnTheScreen();
});

it('includes the revaluation in the total but not in the amount past due', async () => {
  await renderScreen(
    'ReceivablesAging',
    { to: '2026-03-31' },
    { isWide: true, setUp: server => server.on(RECEIVABLES_ROUTE, () => REVALUED_AGING) },
  );
  expect(await screen.findByText('$1,050.00')).toBeOnTheScreen();
  expect(screen.getByText('$0.00')).toBeOnTheScreen();
});

it("opens the month's revaluation from its row", async () => {
  const { server } = await renderScreen(
    'ReceivablesAging',
    { to: '2026-03-31' },
    { setUp: backend => backend.on(RECEIVABLES_ROUTE, () => REVALUED_AGING) },
  );
  fireEvent.press(await screen.findByText('Revaluation (Northgate Inc.)'));
  await waitFor(() => expect(server.getRequests(REVALUATION_ROUTE)).toHaveLength(1));
});
