import { fireEvent, screen } from '@testing-library/react-native';
import { createPolicyFixture } from '../../../../dev/server/approvalFixtures';
import { registerApprovalHandlers } from '../../../../dev/server/handlers/approvals';
import type { InMemoryServer } from '../../../../dev/server/InMemoryServer';
import { APPROVER } from '../../../../dev/server/spendFixtures';
import { enterText, pressButton } from '../../../../dev/testing/actions';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { waitForRequestBody } from '../../../../dev/testing/requests';
import type { PolicyTrialResult } from '../../../api/generated/api.schemas';
import { toPolicyInput, toPolicyValues } from './policyForm';

const CREATE_ROUTE = 'POST /orgs/:orgId/approval-policies';
const UPDATE_ROUTE = 'PATCH /orgs/:orgId/approval-policies/:id';
const MOVE_ROUTE = 'POST /orgs/:orgId/approval-policies/:id/move';

const POLICY = createPolicyFixture();
const TRIAL_RESULT: PolicyTrialResult = {
  requestCount: 12,
  matchingCount: 1,
  routedCount: 1,
  changedCount: 1,
  changes: [
    {
      requestId: 'request-1',
      number: 'SR-0001',
      date: '2026-03-14',
      description: 'Survey equipment',
      requester: APPROVER,
      amount: '2480.00',
      currency: 'USD',
      currentSteps: ['An approver'],
      proposedSteps: ['Priya Raman', 'An Admin'],
    },
  ],
};

function setUp(server: InMemoryServer) {
  registerApprovalHandlers(server, {
    policies: [POLICY, createPolicyFixture({ id: 'policy-2', position: 2, name: 'Travel' })],
  });
  ([CREATE_ROUTE, UPDATE_ROUTE, MOVE_ROUTE] as const).forEach(route => server.on(route, () => POLICY));
  server.on('POST /orgs/:orgId/approval-policies/preview', () => TRIAL_RESULT);
}

async function openEditor() {
  const app = await renderScreen('EditApprovalPolicy', { id: POLICY.id }, { setUp });
  await screen.findByRole('button', { name: 'Step 1 members: Priya Raman' });
  return app;
}

it('moves a policy up by one position', async () => {
  const { server } = await renderScreen('ApprovalPolicies', undefined, { setUp });
  fireEvent.press(await screen.findByRole('button', { name: 'Move Travel up' }));
  expect(await waitForRequestBody(server, MOVE_ROUTE)).toEqual({ position: 1 });
});

it('keeps the conditions of a policy that is switched off', async () => {
  const { server } = await renderScreen('ApprovalPolicies', undefined, { setUp });
  fireEvent(await screen.findByLabelText('Use Large purchases'), 'valueChange', false);
  expect(await waitForRequestBody(server, UPDATE_ROUTE)).toMatchObject({
    active: false,
    version: 3,
    conditions: { amountOver: '1000.00' },
  });
});

it('saves the sentences of a new policy', async () => {
  const { server } = await renderScreen('NewApprovalPolicy', undefined, { setUp });
  enterText('Name', 'Managers first');
  enterText('Amount over', '250');
  fireEvent.press(await screen.findByRole('button', { name: 'Step 1 asks: any one of' }));
  fireEvent.press(screen.getByRole('radio', { name: /the requester's manager/ }));
  pressButton('Save policy');
  expect(await waitForRequestBody(server, CREATE_ROUTE)).toMatchObject({
    name: 'Managers first',
    conditions: { amountOver: '250' },
    steps: [{ kind: 'requester_manager' }],
  });
});

it('refuses a condition with nothing chosen', async () => {
  await openEditor();
  pressButton('Add condition');
  pressButton('Vendor');
  pressButton('Save policy');
  expect(await screen.findByText('Choose at least one, or remove this condition.')).toBeOnTheScreen();
});

it('lists the routes that a tested policy would change', async () => {
  await openEditor();
  pressButton('Test this policy');
  expect(await screen.findByText('Priya Raman › An Admin')).toBeOnTheScreen();
});

it('still guards unsaved changes after a test', async () => {
  await openEditor();
  enterText('Amount over', '50');
  pressButton('Test this policy');
  await screen.findByText('Survey equipment');
  pressButton('Back to the policy');
  pressButton('Close');
  expect(await screen.findByRole('button', { name: /Discard/ })).toBeOnTheScreen();
});

it("keeps every entity's ID of an account that is shown once", () => {
  const accounts = ['account-us', 'account-de'].map(id => ({ id, code: '6510', name: 'Meals' }));
  const values = toPolicyValues({ ...POLICY, conditions: { ...POLICY.conditions, accounts } });
  expect(values.conditions[1].choices.map(choice => choice.label)).toEqual(['6510 Meals']);
  expect(toPolicyInput(values).conditions?.accountIds).toEqual(['account-us', 'account-de']);
});
