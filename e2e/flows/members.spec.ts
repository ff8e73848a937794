import { signInUser } from '../../dev/api/users';
import { createUniqueEmail, expect, expectAccessible, test, TEST_URLS } from '../support';
import { pressButton } from '../support/actions';

test('an invited person gets a custom role, then loses it on revocation', async ({
  page,
  organization,
  signIn,
  openPageAs,
}) => {
  const clerk = await signInUser(TEST_URLS, { name: 'Amara Diallo', email: createUniqueEmail() });
  await signIn(organization.admin, '/members?tab=roles');

  await test.step('create the role', async () => {
    await pressButton(page, 'New role');
    await page.getByRole('radio', { name: /^Employee/ }).click();
    await page.getByLabel('Name').fill('Chart reader');
    await page.getByRole('checkbox', { name: /^See the chart of accounts/ }).click();
    await expectAccessible(page);
    await pressButton(page, 'Save role');
  });

  await test.step('invite', async () => {
    await page.getByRole('tab', { name: /^Invitations/ }).click();
    await pressButton(page, 'Create first invitation');
    await page.getByLabel('E-mail', { exact: true }).fill(clerk.email);
    await pressButton(page, /^Role/);
    await page.getByRole('radio', { name: /^Chart reader/ }).click();
    await pressButton(page, 'Send invitation');
    await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  });

  const clerkPage = await openPageAs(clerk);
  await test.step('accept', async () => {
    await pressButton(clerkPage, 'Accept the invitation to Acme Group');
    await expect(clerkPage.getByRole('button', { name: /^Accept/ })).toBeHidden();
    await clerkPage.goto('/books/journals');
    await expect(clerkPage.getByText("You don't have access")).toBeVisible();
    await clerkPage.goto('/books/accounts');
    await expect(clerkPage.getByText('Operating account')).toBeVisible();
  });

  await test.step('revoke', async () => {
    await page.goto(`/members/${clerk.userId}`);
    await pressButton(page, 'More actions');
    await pressButton(page, 'Revoke access');
    await pressButton(page, 'Revoke');
    await expect(page.getByText('Amara Diallo no longer has access.')).toBeVisible();
    await clerkPage.reload();
    await expect(clerkPage.getByRole('heading', { name: /organization/i })).toBeVisible();
    await expect(clerkPage.getByText('Operating account')).toBeHidden();
  });
});

test("an Admin previews a member's access, read-only", async ({ page, organization, signIn }) => {
  const accountant = await organization.addMember('accountant');
  await signIn(organization.admin, `/members/${accountant.userId}`);
  await pressButton(page, 'Preview as');
  await expect(page.getByText(`Previewing as ${accountant.name}`)).toBeVisible();
  await expectAccessible(page);

  await page.goto('/entities');
  await expect(page.getByText("You don't have access")).toBeVisible();
  await page.goto('/profile');
  await pressButton(page, 'Leave Acme Group');
  await pressButton(page, 'Leave');
  await expect(page.getByText('A preview is read-only. Exit the preview to make changes.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();

  await pressButton(page, 'Exit preview');
  await expect(page.getByText(/^Previewing as/)).toBeHidden();
  await page.goto('/audit');
  await expect(page.getByText(/previewed/).first()).toBeVisible();
});
