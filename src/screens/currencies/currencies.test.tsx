import { fireEvent, screen } from '@testing-library/react-native';
import { GERMAN_ENTITY, US_ENTITY } from '../../../dev/server/fixtures';
import { registerBooksHandlers } from '../../../dev/server/handlers/books';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';
import type { CurrencyPair, RateQuote } from '../../api/generated/api.schemas';

const SAVE_ROUTE = 'POST /orgs/:orgId/fx';

const PAIR: CurrencyPair = {
  base: 'EUR',
  quote: 'USD',
  date: '2026-03-13',
  rate: '1.122',
  previousRate: '1.1',
  source: 'fetched',
};

async function renderCurrencies(rates: RateQuote[] = [], options: RenderOptions = {}) {
  const app = await renderScreen('Currencies', undefined, {
    ...options,
    setUp: server => {
      registerBooksHandlers(server, { rates });
      server.on('GET /orgs/:orgId/fx/pairs', () => ({ items: [PAIR], nextCursor: null }));
      server.on(SAVE_ROUTE, ({ body }) => body);
    },
  });
  await screen.findByText('EUR to USD');
  return app;
}

describe('currencies', () => {
  it('shows the change from the previous rate', async () => {
    await renderCurrencies();
    expect(screen.getByText('+2.00%')).toBeOnTheScreen();
  });

  it("flags a lookup that uses a prior date's rate", async () => {
    await renderCurrencies([{ ...PAIR, isPrior: true }]);
    pressButton(/Look up a rate/);
    expect(await screen.findByText(/prior rate from 13 Mar 2026 applies/)).toBeOnTheScreen();
  });

  it('says when a lookup finds no rate', async () => {
    await renderCurrencies();
    pressButton(/Look up a rate/);
    expect(await screen.findByText('There is no EUR to USD rate on or before this date.')).toBeOnTheScreen();
  });

  it("starts a new rate from the other entity's currency", async () => {
    await renderCurrencies([], { membership: { entities: [US_ENTITY, GERMAN_ENTITY] }, entity: US_ENTITY.id });
    pressButton('Add rate');
    expect(screen.getByRole('button', { name: 'From: EUR' })).toBeOnTheScreen();
  });

  it('leads to the revaluation', async () => {
    await renderCurrencies([], { isWide: true });
    pressButton('Revalue');
    expect(await screen.findByRole('button', { name: 'Gains and losses' })).toBeOnTheScreen();
  });

  it('saves a manual rate into the base currency', async () => {
    const { server } = await renderCurrencies();
    pressButton('Add rate');
    pressButton('From');
    fireEvent.press(screen.getByRole('radio', { name: /GBP/ }));
    enterText('Rate', '1.2712');
    pressButton('Save rate');
    await screen.findByText('The GBP to USD rate was saved.');
    expect(server.getRequests(SAVE_ROUTE)[0].body).toMatchObject({ base: 'GBP', quote: 'USD', rate: '1.2712' });
  });
});
