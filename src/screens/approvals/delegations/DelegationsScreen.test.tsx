import { fireEvent, screen } from '@testing-library/react-native';
import { registerApprovalHandlers } from '../../../../dev/server/handlers/approvals';
import { Refusal } from '../../../../dev/server/InMemoryServer';
import { APPROVER, REQUESTER } from '../../../../dev/server/spendFixtures';
import { pressButton } from '../../../../dev/testing/actions';
import { renderScreen } from '../../../../dev/testing/renderApp';

const CREATE_ROUTE = 'POST /orgs/:orgId/delegations';

async function fillDelegation() {
  const app = await renderScreen('Delegations', undefined, {
    setUp: server => registerApprovalHandlers(server),
  });
  fireEvent.press((await screen.findAllByRole('button', { name: 'Delegate approvals' }))[0]);
  fireEvent.press(await screen.findByRole('button', { name: /Who approves meanwhile/ }));
  fireEvent.press(screen.getByRole('radio', { name: /Priya Raman/ }));
  return app;
}

it("delegates the member's own approvals by default", async () => {
  const { server } = await fillDelegation();
  server.on(CREATE_ROUTE, () => ({ delegator: REQUESTER, delegate: APPROVER }));
  pressButton('Delegate');
  await screen.findByText('Priya Raman approves for you on those days.');
  expect(server.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
    delegatorId: REQUESTER.userId,
    delegateId: APPROVER.userId,
  });
});

it('shows why the server refused the delegate', async () => {
  const { server } = await fillDelegation();
  const fieldErrors = { delegateId: 'Approvals would come back to the same person.' };
  server.refuse(CREATE_ROUTE, new Refusal(422, { code: 'invalid', message: 'Check the fields.', fieldErrors }));
  pressButton('Delegate');
  expect(await screen.findByText(fieldErrors.delegateId)).toBeOnTheScreen();
});
