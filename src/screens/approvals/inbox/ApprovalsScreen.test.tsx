import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { COLLEAGUE, createInboxRequest } from '../../../../dev/server/approvalFixtures';
import { GERMAN_ENTITY, US_ENTITY } from '../../../../dev/server/fixtures';
import { registerApprovalHandlers, type ApprovalRecords } from '../../../../dev/server/handlers/approvals';
import { createSpendRequestFixture, REQUESTER } from '../../../../dev/server/spendFixtures';
import { enterText, pressButton, pressSheetButton } from '../../../../dev/testing/actions';
import { renderScreen, type RenderOptions } from '../../../../dev/testing/renderApp';

const LIST_ROUTE = 'GET /orgs/:orgId/spend';
const REJECT_ROUTE = 'POST /orgs/:orgId/spend/:id/reject';

const DINNER = createInboxRequest();
const TRAIN = createInboxRequest({
  id: 'request-2',
  number: 'SR-0002',
  description: 'Train to Hamburg',
  amount: '184.20',
  currency: 'EUR',
  groupAmount: '194.98',
});

async function openInbox(records: ApprovalRecords, options: RenderOptions = {}) {
  let spend!: ReturnType<typeof registerApprovalHandlers>;
  const setUp: RenderOptions['setUp'] = server => {
    spend = registerApprovalHandlers(server, records);
  };
  const app = await renderScreen('Approvals', undefined, { ...options, setUp });
  await screen.findByText(/Client dinner|all caught up/);
  return { ...app, ...spend };
}

function selectRequest(number: string) {
  fireEvent.press(screen.getByRole('checkbox', { name: new RegExp(`Select ${number}`) }));
}

it('totals the inbox in the group currency', async () => {
  await openInbox({ requests: [DINNER, TRAIN] });
  expect(await screen.findByText('$494.98')).toBeOnTheScreen();
});

it('tells an Approver that they have no limit', async () => {
  await openInbox({ requests: [] }, { membership: { role: 'approver', approvalLimit: null } });
  expect(screen.getByText(/^You have no approval limit yet/)).toBeOnTheScreen();
});

it('has no notice for an Approver with a limit', async () => {
  await openInbox({ requests: [] }, { membership: { role: 'approver', approvalLimit: '500.00' } });
  expect(screen.queryByText(/^You have no approval limit yet/)).not.toBeOnTheScreen();
});

it('names a vendor once when it is also the description', async () => {
  await openInbox({ requests: [createInboxRequest({ vendorName: 'Client dinner' })] });
  expect(screen.getAllByText(/Client dinner/)).toHaveLength(1);
});

it('spans every entity while the switcher shows one', async () => {
  const options = { membership: { entities: [US_ENTITY, GERMAN_ENTITY] }, entity: GERMAN_ENTITY.id };
  const { server } = await openInbox({ requests: [DINNER] }, options);
  expect(server.getRequests(LIST_ROUTE)[0].query.entity).toBe('consolidated');
});

it('removes a request that is approved from its card', async () => {
  await openInbox({ requests: [DINNER] });
  pressButton('Approve');
  await screen.findByText('$300.00 is posted on 14 Mar 2026.');
  pressSheetButton('Approve SR-0001?', 'Approve');
  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

it("hides Approve on the member's own request", async () => {
  await openInbox({ requests: [createSpendRequestFixture()] });
  fireEvent.press(await screen.findByRole('tab', { name: 'Yours (1)' }));
  await screen.findByText('Waiting for Priya Raman');
  expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
});

it('does not reject an expense until the approver says who bears it', async () => {
  const { server } = await openInbox({ requests: [DINNER] });
  pressButton('Reject');
  enterText('Reason', 'Personal');
  pressSheetButton('Reject SR-0001?', 'Reject');
  await screen.findByText('Choose one.');
  expect(server.getRequests(REJECT_ROUTE)).toEqual([]);
});

it('rejects an expense as not incurred', async () => {
  const { server } = await openInbox({ requests: [DINNER] });
  pressButton('Reject');
  enterText('Reason', 'Refunded');
  fireEvent.press(screen.getByRole('radio', { name: /not incurred/ }));
  pressSheetButton('Reject SR-0001?', 'Reject');
  await screen.findByText("You're all caught up");
  expect(server.getRequests(REJECT_ROUTE)[0].body).toEqual({ version: 2, comment: 'Refunded', isNotIncurred: true });
});

it('reports a result for each request of a bulk decision', async () => {
  const { updateRequest } = await openInbox({ requests: [DINNER, TRAIN] });
  selectRequest('SR-0001');
  selectRequest('SR-0002');
  // The bulk bar follows the cards.
  fireEvent.press(screen.getAllByRole('button', { name: 'Approve' })[2]);
  updateRequest(TRAIN.id, { amount: '900.00' });
  pressSheetButton('Approve 2 requests?', 'Approve');
  const results = within(await screen.findByLabelText('1 of 2 decided'));
  expect(results.getByText('SR-0001 was approved')).toBeOnTheScreen();
  expect(results.getByText('SR-0002 was not decided. It changed after you saw it.')).toBeOnTheScreen();
});

it('sends the chosen filters to the server', async () => {
  const { server } = await openInbox({ requests: [DINNER] });
  pressButton('Filter');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Purchase' }));
  pressButton('Apply');
  await waitFor(() =>
    expect(server.getRequests(LIST_ROUTE).at(-1)?.query).toMatchObject({ view: 'inbox', type: 'purchase' }),
  );
});

it('names the member whom the approver stands in for', async () => {
  const dates = { startDate: '2020-01-01', endDate: '2099-01-31' };
  await openInbox({
    delegations: [{ id: 'delegation-1', delegator: COLLEAGUE, delegate: REQUESTER, ...dates, allowedActions: [] }],
  });
  expect(await screen.findByText('You approve for Tom Becker until 31 Jan 2099.')).toBeOnTheScreen();
});

it('shows a request that the server announces', async () => {
  const { requests, services } = await openInbox({});
  requests.push(DINNER);
  services.socketConnector.sockets[0].onMessage('{"type":"changed"}');
  expect(await screen.findByRole('tab', { name: 'To approve (1)' })).toBeOnTheScreen();
});
