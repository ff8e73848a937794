import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { registerReportHandlers } from '../../../dev/server/handlers/reports';
import { renderScreen } from '../../../dev/testing/renderApp';

it('opens a statement', async () => {
  await renderScreen('ReportsHome', undefined, { setUp: server => registerReportHandlers(server) });
  fireEvent.press(await screen.findByText('Income, expenses and net income'));
  expect(await screen.findByText('4010 Product sales')).toBeOnTheScreen();
});

it('leaves out reports that do not match the search', async () => {
  await renderScreen('ReportsHome');
  fireEvent.changeText(await screen.findByLabelText('Find a report'), 'liabilities');
  expect(screen.queryByText('Income, expenses and net income')).not.toBeOnTheScreen();
});

it('lists a starred report under Favorites', async () => {
  await renderScreen('ReportsHome');
  const star = await screen.findByLabelText('Add Trial Balance to favorites');
  await waitFor(() => expect(star).toBeEnabled());
  fireEvent.press(star);
  await screen.findByText('Favorites');
  expect(screen.getAllByText("Every account's debit or credit")).toHaveLength(2);
});
