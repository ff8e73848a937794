import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { registerInsightHandlers, RENT_ACCOUNT, RENT_INSIGHT } from '../../../dev/server/handlers/insights';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';

const RENT_PARAMS = { line: RENT_INSIGHT.line, month: '2026-03' };

it('opens an insight for the month of the list', async () => {
  const { server } = await renderScreen(
    'Insights',
    { month: '2020-03' },
    { setUp: backend => registerInsightHandlers(backend, { items: [RENT_INSIGHT] }) },
  );
  fireEvent.press(await screen.findByText('Rent rose 60%'));
  await screen.findByText('What is behind it');
  expect(server.getRequests('GET /orgs/:orgId/insights/detail')[0].query).toMatchObject({
    line: RENT_INSIGHT.line,
    month: '2020-03',
  });
});

it('offers to create a budget for a month without one', async () => {
  await renderScreen(
    'Insights',
    { basis: 'budget' },
    { setUp: server => registerInsightHandlers(server, { hasBase: false }) },
  );
  expect(await screen.findByText('Create first budget')).toBeOnTheScreen();
});

it("saves an explanation for the insight's account", async () => {
  const { server } = await renderScreen('Insight', RENT_PARAMS);
  fireEvent.press(await screen.findByText('Add explanation'));
  enterText('Explanation', 'Second floor added.');
  pressButton('Save explanation');
  await waitFor(() =>
    expect(server.getRequests('POST /orgs/:orgId/insight-explanations')[0]?.body).toEqual({
      ...RENT_ACCOUNT,
      month: '2026-03',
      note: 'Second floor added.',
    }),
  );
});

it('offers a viewer no explanation form', async () => {
  await renderScreen('Insight', RENT_PARAMS, { membership: { permissions: ['reports.view'] } });
  await screen.findByText('What is behind it');
  expect(screen.queryByText('Add explanation')).not.toBeOnTheScreen();
});
