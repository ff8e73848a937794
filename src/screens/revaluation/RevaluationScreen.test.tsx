import { screen } from '@testing-library/react-native';
import { US_ENTITY } from '../../../dev/server/fixtures';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { waitForRequestBody } from '../../../dev/testing/requests';
import type { Entity, RateQuote, Revaluation } from '../../api/generated/api.schemas';

const SAVE_RATE_ROUTE = 'POST /orgs/:orgId/fx';
const PRIOR_RATE: RateQuote = {
  base: 'EUR',
  quote: 'USD',
  rate: '1.1',
  date: '2026-03-10',
  isPrior: true,
  source: 'manual',
};
const WARNING = /^There is no EUR to USD rate for 31 Mar 2026/;

async function renderRevaluation(rate: RateQuote, entity: Entity = US_ENTITY) {
  const revaluation: Revaluation = {
    entityId: entity.id,
    month: '2026-03',
    date: '2026-03-31',
    reversalDate: '2026-04-01',
    currency: 'USD',
    status: 'up_to_date',
    canPost: true,
    gain: '0.00',
    adjustment: '0.00',
    rates: [rate],
    runs: [],
    items: [
      {
        kind: 'invoice',
        accountId: 'account-1',
        name: 'INV-0001',
        currency: 'EUR',
        amount: '400.00',
        bookedAmount: '440.00',
        revaluedAmount: '440.00',
        gain: '0.00',
        adjustment: '0.00',
      },
    ],
  };
  const app = await renderScreen(
    'Revaluation',
    { month: '2026-03' },
    {
      membership: { entities: [entity] },
      setUp: server => {
        server.on('GET /orgs/:orgId/revaluations/:month', () => revaluation);
        server.on(SAVE_RATE_ROUTE, ({ body }) => body);
      },
    },
  );
  await screen.findByText('INV-0001');
  return app;
}

it("warns of a rate from before the month's end", async () => {
  await renderRevaluation(PRIOR_RATE);
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

it("saves the missing rate for the month's last day", async () => {
  const { server } = await renderRevaluation(PRIOR_RATE);
  pressButton('Enter rate');
  enterText('Rate', '1.15');
  pressButton('Save rate');
  expect(await waitForRequestBody(server, SAVE_RATE_ROUTE)).toEqual({
    base: 'EUR',
    quote: 'USD',
    date: '2026-03-31',
    rate: '1.15',
  });
});

it('has no warning with a closing rate', async () => {
  await renderRevaluation({ ...PRIOR_RATE, date: '2026-03-31', isPrior: false });
  expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
});

it('has no warning once the month is closed', async () => {
  await renderRevaluation(PRIOR_RATE, { ...US_ENTITY, closedThrough: '2026-03-31' });
  expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
});
