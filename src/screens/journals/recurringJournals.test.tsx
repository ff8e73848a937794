import { screen } from '@testing-library/react-native';
import { POSTED_ENTRY } from '../../../dev/server/booksFixtures';
import { RECURRING_JOURNAL } from '../../../dev/server/closeFixtures';
import { registerBooksHandlers } from '../../../dev/server/handlers/books';
import { pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';

const CREATE_ROUTE = 'POST /orgs/:orgId/recurring-journals';

it('repeats a month-end entry from the next month end', async () => {
  const entry = { ...POSTED_ENTRY, date: '2026-04-30' };
  const { server } = await renderScreen(
    'JournalEntry',
    { id: entry.id },
    {
      setUp: testServer => {
        registerBooksHandlers(testServer, { entries: [entry] });
        testServer.on(CREATE_ROUTE, () => RECURRING_JOURNAL);
      },
    },
  );
  await screen.findByRole('button', { name: 'Duplicate' });
  pressButton('More actions');
  pressButton('Repeat');
  await screen.findByRole('button', { name: 'Start repeating' });
  pressButton('Start repeating');
  await screen.findByText('The first draft is dated 31 May 2026.');
  expect(server.getRequests(CREATE_ROUTE)[0].body).toEqual({
    templateId: entry.id,
    frequency: 'monthly',
    startDate: '2026-05-31',
  });
});

it("says why a schedule's draft was not made", async () => {
  const items = [{ ...RECURRING_JOURNAL, failureMessage: '6120 Utilities is inactive.' }];
  await renderScreen('RecurringJournals', undefined, {
    setUp: server => server.on('GET /orgs/:orgId/recurring-journals', () => ({ items, nextCursor: null })),
  });
  expect(await screen.findByText(/30 Apr 2026 draft of Unbilled utilities wasn't made. 6120/)).toBeOnTheScreen();
});
