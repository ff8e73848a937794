import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { registerSpendHandlers } from '../../../dev/server/handlers/spend';
import { Refusal } from '../../../dev/server/InMemoryServer';
import { EMPLOYEE_PERMISSIONS } from '../../../dev/server/spendFixtures';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';

const CREATE = 'POST /orgs/:orgId/spend';

async function openEditorOffline(isWide = false) {
  const app = await renderScreen('Spend', undefined, {
    isWide,
    membership: { permissions: EMPLOYEE_PERMISSIONS },
    setUp: server => registerSpendHandlers(server),
  });
  await screen.findByText('No requests yet');
  await app.setOnline(false);
  pressButton('Scan receipt');
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo' }));
  await screen.findByDisplayValue('Harbor Office Supply');
  return app;
}

async function queueReceipt(isWide = false) {
  const app = await openEditorOffline(isWide);
  pressButton('Submit');
  await screen.findByText('Not sent yet (1)');
  return app;
}

async function refuseReceipt() {
  const app = await queueReceipt();
  app.server.refuse(CREATE, new Refusal(422, { code: 'invalid', message: 'This category needs a job.' }));
  await app.setOnline(true);
  await screen.findByText('Refused');
  return app;
}

it('offers the cached categories without a connection', async () => {
  await openEditorOffline();
  fireEvent.press(screen.getByLabelText(/^Category/));
  expect(await screen.findByText('6510 Meals')).toBeOnTheScreen();
});

it('sends a draft with its picture after a restart', async () => {
  const { server, restartApp } = await queueReceipt();
  server.isReachable = true;
  await restartApp();
  await screen.findByText('1 draft sent.');
  expect(server.getRequests('POST /orgs/:orgId/attachments')[0].body).toEqual({
    uri: expect.stringContaining('file:///documents/'),
  });
});

it("shows the server's reason on a refused draft", async () => {
  await refuseReceipt();
  expect(screen.getByText('This category needs a job.')).toBeOnTheScreen();
});

it('sends a refused draft once it is edited', async () => {
  const { server } = await refuseReceipt();
  fireEvent.press(screen.getByText('Harbor Office Supply'));
  pressButton('Edit');
  await screen.findByLabelText('Enlarge the receipt');
  enterText('Total', '280.25');
  pressButton('Submit');
  await screen.findByText('Submitted for approval');
  expect(server.getRequests(CREATE)[1].body).toMatchObject({ lines: [{ amount: '280.25' }] });
});

it("removes a deleted draft's picture from the device", async () => {
  const { services } = await queueReceipt();
  fireEvent.press(screen.getByText('Harbor Office Supply'));
  pressButton('Delete');
  await screen.findByText('Delete this draft?');
  pressButton('Delete');
  await waitFor(() => expect(services.fileStore.files.size).toBe(0));
});

it('warns before signing out with an unsent draft', async () => {
  await queueReceipt(true);
  fireEvent.press(screen.getByText('Sign out'));
  expect(await screen.findByText(/You have 1 unsent draft\./)).toBeOnTheScreen();
});
