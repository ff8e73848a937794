import { readFile } from 'node:fs/promises';
import { listMail } from '../../dev/mail/readSignInCode';
import { expect, expectAccessible, test, TEST_URLS } from '../support';
import { pressButton } from '../support/actions';

const BANNER_PATTERN = /^Acme Group will be deleted on \d+ \w+ \d{4}\./;

test('an Admin downloads the archive', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/settings');
  await pressButton(page, /^Export data/);
  await expect(page.getByText('What you get')).toBeVisible();
  await expectAccessible(page);

  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Export everything');
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(/^ledgerspan-export-[\d-]+\.zip$/);
  // A ZIP archive stores its file names uncompressed, and the manifest is written last.
  expect((await readFile(await download.path())).includes('manifest.json')).toBe(true);
});

test('a deletion reaches every member until an Admin cancels it', async ({
  page,
  organization,
  signIn,
  openPageAs,
}) => {
  const employeePage = await openPageAs(await organization.addMember('employee'), '/settings');
  await signIn(organization.admin, '/settings/delete-organization');

  await test.step('schedule', async () => {
    await pressButton(page, 'Delete…');
    await page.getByLabel('Type “Acme Group” to confirm').fill('Acme Group');
    await pressButton(page, 'Delete in 30 days');
    await expect(page.getByRole('heading', { name: /^Scheduled for/ })).toBeVisible();
    await expect(employeePage.getByText(BANNER_PATTERN)).toBeVisible();
    await expectAccessible(employeePage);
  });

  await test.step('mail the Admin', async () => {
    const getLatestSubject = async () => (await listMail(TEST_URLS.mailUrl, organization.admin.email))[0].subject;
    await expect.poll(getLatestSubject).toMatch(/^Acme Group will be deleted on/);
  });

  await test.step('cancel', async () => {
    await pressButton(page, 'Cancel deletion');
    await expect(page.getByRole('heading', { name: 'Delete Acme Group' })).toBeVisible();
    await expect(employeePage.getByText(BANNER_PATTERN)).toBeHidden();
  });
});

test('a member who deletes their account is signed out for good', async ({ page, organization, signIn }) => {
  const employee = await organization.addMember('employee');
  await signIn(employee, '/settings/delete-account');
  await expect(page.getByText('What happens')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Delete account…');
  await page.getByLabel(/^Type “.*” to confirm$/).fill(employee.email);
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('Your account was deleted.')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: /^Sign in/ })).toBeVisible();
});
