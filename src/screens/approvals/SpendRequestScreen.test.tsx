import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createInboxRequest } from '../../../dev/server/approvalFixtures';
import { registerApprovalHandlers } from '../../../dev/server/handlers/approvals';
import { createSpendRequestFixture, MEALS_ACCOUNT, WAITING_APPROVAL } from '../../../dev/server/spendFixtures';
import { enterText, pressButton, pressSheetButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { SpendRequestDetail } from '../../api/generated/api.schemas';

async function openRequest(request: SpendRequestDetail, ...others: SpendRequestDetail[]) {
  let spend!: ReturnType<typeof registerApprovalHandlers>;
  const app = await renderScreen(
    'SpendRequest',
    { id: request.id },
    {
      setUp: server => {
        spend = registerApprovalHandlers(server, { requests: [request, ...others] });
      },
    },
  );
  await screen.findByText('Requested by');
  return { ...app, ...spend };
}

async function sendBackChangedRequest() {
  const { updateRequest } = await openRequest(createInboxRequest());
  pressButton('Send back');
  enterText('What should change?', 'Add the guests');
  updateRequest('request-1', { amount: '950.00' });
  pressSheetButton('Send back SR-0001?', 'Send back');
  await screen.findByText('$950.00');
  await waitFor(() => expect(screen.queryByText('Send back SR-0001?')).not.toBeOnTheScreen());
}

it('says by how much a request exceeds the budget', async () => {
  const usage = { budget: '1000.00', spent: '400.00', committed: '300.00', pending: '100.00', requested: '250.00' };
  await openRequest(
    createInboxRequest({ budgets: [{ account: MEALS_ACCOUNT, month: '2026-03', ...usage, remaining: '-50.00' }] }),
  );
  expect(screen.getByText('$50.00 over the budget of $1,000.00')).toBeOnTheScreen();
});

it('names the policy version that routed the request', async () => {
  await openRequest(createInboxRequest({ approval: { ...WAITING_APPROVAL, policyName: 'Meals', policyVersion: 4 } }));
  expect(screen.getByText('Policy: Meals, version 4')).toBeOnTheScreen();
});

it('warns that an approval above the limit is only a sign-off', async () => {
  await openRequest(createInboxRequest({ isAboveOwnLimit: true }));
  expect(screen.getByText(/counts as a sign-off/)).toBeOnTheScreen();
});

it('tells a member who may decide that it waits for someone else', async () => {
  await openRequest(createInboxRequest({ approval: WAITING_APPROVAL }));
  expect(screen.getByText('Waiting for Priya Raman. You can decide it too.')).toBeOnTheScreen();
});

it('opens the request that a flag refers to', async () => {
  const flags = [
    { kind: 'duplicate' as const, message: 'Possible duplicate of SR-0002', relatedRequestId: 'request-2' },
  ];
  await openRequest(createInboxRequest({ flags }), createInboxRequest({ id: 'request-2', number: 'SR-0002' }));
  fireEvent.press(screen.getByRole('link', { name: /Possible duplicate/ }));
  expect(await screen.findByRole('heading', { name: 'Expense SR-0002' })).toBeOnTheScreen();
});

it('offers both remedies when nobody can approve', async () => {
  const approval = { ...WAITING_APPROVAL, waitingFor: [], blockedMessage: 'Nobody can approve this yet.' };
  await openRequest(createSpendRequestFixture({ approval }));
  expect(screen.getByRole('button', { name: 'Invite an approver' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
});

it('explains a posting date that differs from the request date', async () => {
  await openRequest(createSpendRequestFixture({ status: 'approved', entryId: 'entry-1', postingDate: '2026-04-01' }));
  expect(screen.getByText('March 2026 was closed, so this was posted on 1 Apr 2026.')).toBeOnTheScreen();
});

it('says that it reloaded after a version conflict', async () => {
  await sendBackChangedRequest();
  expect(screen.getByText(/SR-0001 changed after you saw it/)).toBeOnTheScreen();
});

it('keeps the typed reason after a version conflict', async () => {
  await sendBackChangedRequest();
  pressButton('Send back');
  expect(screen.getByLabelText('What should change?')).toHaveDisplayValue('Add the guests');
});

it('turns a withdrawn request into a draft', async () => {
  await openRequest(createSpendRequestFixture());
  pressButton('Withdraw');
  pressSheetButton('Withdraw SR-0001?', 'Withdraw');
  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

it('shows the route of a draft before it is submitted', async () => {
  await openRequest(createSpendRequestFixture({ status: 'draft', approval: null, allowedActions: ['submit'] }));
  pressButton('Submit');
  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});
