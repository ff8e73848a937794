import { expect, expectAccessible, test } from '../support';
import { submitClaim } from '../support/spendRequests';

test('the requester opens their own request in the inbox and finds no Approve', async ({
  page,
  organization,
  signIn,
}) => {
  const approver = await organization.addMember('approver', { approvalLimit: '500' });
  const { id, number, version } = await submitClaim(approver, organization.entity, '300');
  await signIn(approver, '/approvals');

  await page.getByRole('tab', { name: 'Yours (1)' }).click();
  await page.getByText('Client dinner').click();

  await expect(page.getByRole('heading', { name: `Reimbursement ${number}` })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve', exact: true })).toHaveCount(0);
  await expectAccessible(page);
  await expect(approver.api.post(`/spend/${id}/approve`, { version })).rejects.toThrow(/403/);
});
