import type { Page } from '@playwright/test';
import { createOrganization } from '../../dev/api/organizations';
import type { Entity, NewEntity } from '../../src/api/generated/api.schemas';
import { expect, expectAccessible, test, TEST_URLS } from '../support';
import { submitClaim } from '../support/spendRequests';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function buildTwoStepPolicy(page: Page, firstApproverName: string) {
  await page.getByLabel('Name', { exact: true }).fill('Large claims');
  await page.getByLabel('Amount over', { exact: true }).fill('200');
  await getButton(page, 'Step 1 members: choose members').click();
  await page.getByRole('checkbox', { name: firstApproverName }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Add step').click();
  await getButton(page, 'Step 2 asks: any one of').click();
  await page.getByRole('radio', { name: 'One member with a role' }).click();
  await getButton(page, 'Step 2 role: choose a role').click();
  await page.getByRole('radio', { name: 'Admin' }).click();
}

async function approveOpenRequest(page: Page) {
  await getButton(page, 'Approve').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Approve', exact: true }).click();
}

test('a policy routes a request through two approvers, who see it arrive', async ({
  page,
  organization,
  signIn,
  openPageAs,
}) => {
  const { admin, entity } = organization;
  const approver = await organization.addMember('approver', { name: 'Priya Raman', approvalLimit: '500' });
  const employee = await organization.addMember('employee');
  await signIn(admin, '/approval-policies/new');
  await buildTwoStepPolicy(page, 'Priya Raman');
  await expectAccessible(page);
  await getButton(page, 'Save policy').click();
  await expect(page.getByText('ask Priya Raman, then any Admin')).toBeVisible();

  const approverPage = await openPageAs(approver, '/approvals');
  await expect(approverPage.getByText("You're all caught up")).toBeVisible();
  await submitClaim(employee, entity, '300');
  await expect(approverPage.getByRole('navigation').getByLabel('Approvals', { exact: true })).toContainText('1');
  await expect(approverPage.getByText('Step 1 of 2')).toBeVisible();
  await expectAccessible(approverPage);
  await approverPage.getByText('Client dinner').click();
  await approveOpenRequest(approverPage);
  await expect(approverPage.getByText(/was signed off/)).toBeVisible();

  await page.goto('/notifications');
  await page.getByText(/waits for your approval/).click();
  await expect(page.getByText('Policy: Large claims, version 1')).toBeVisible();
  await approveOpenRequest(page);
  await expect(page.getByRole('button', { name: /^Posted/ })).toBeVisible();
});

test("an e-mail's link opens a request of the member's other organization", async ({ page, organization, signIn }) => {
  const owner = await createOrganization(TEST_URLS, 'Zenith Group', organization.admin);
  const entity = await owner.api.post<Entity, NewEntity>('/entities', {
    name: 'Zenith Inc.',
    baseCurrency: 'USD',
    fiscalStartMonth: 1,
    country: 'US',
  });
  const { id } = await submitClaim(owner, entity, '120');
  await signIn(organization.admin, `/spend/${id}?org=${owner.organizationId}`);
  await expect(page.getByText('Requested by')).toBeVisible();
  await expect(page).toHaveURL(`/spend/${id}`);
});
