import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { AttachmentPage, SpendRequestDetail, SpendRequestPage } from '../../src/api/generated/api.schemas';
import { expect, expectAccessible, test } from '../support';
import { drawReceipt } from '../support/drawReceipt';
import { chooseOption, getButton, getDialog } from '../support/journalEditor';

const API_PATH_PATTERN = /^\/(orgs|auth|me|health)\b/;

/** Cuts off the API alone, because a browser cannot reload the page without a network. */
function disconnectApi(page: Page) {
  return page.route(
    url => API_PATH_PATTERN.test(url.pathname),
    route => route.abort(),
  );
}

test('an offline draft keeps its picture through a reload, and is sent once', async ({
  page,
  organization,
  signIn,
}) => {
  const employee = await organization.addMember('employee');
  await signIn(employee);
  await getButton(page, 'Expense').click();
  await expect(page.getByRole('button', { name: /^Paid with: / })).toBeVisible();
  await disconnectApi(page);
  await page.getByLabel('Vendor', { exact: true }).fill('City Taxi');
  await page.getByLabel('Total', { exact: true }).fill('42.50');
  await getButton(page, 'Category').click();
  await chooseOption(page, 'Category', '6310');
  const picture = await drawReceipt(page);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Add photo').click()]);
  await chooser.setFiles(picture);
  await expect(page.getByText(/Attached when you save/)).toBeVisible();
  await getButton(page, 'Submit').click();
  await expect(page).toHaveURL(/\/(home)?$/);

  await page.reload();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  // The server creates the request, and its response is lost.
  await page.route(/\/spend$/, route => route.fetch().then(() => route.abort()), { times: 1 });

  await expect(page.getByText('1 draft sent.')).toBeVisible({ timeout: 30_000 });
  const { items } = await employee.api.get<SpendRequestPage>('/spend', { entity: organization.entity.id });
  expect(items).toMatchObject([{ status: 'submitted', description: 'City Taxi', amount: '42.50' }]);
  const files = await employee.api.get<AttachmentPage>('/attachments', {
    recordType: 'spend_request',
    recordId: items[0].id,
  });
  expect(files.items).toMatchObject([{ byteCount: picture.buffer.length }]);
});

test('mileage is claimed at the dated rate, paid and exported', async ({ page, organization, signIn, openPageAs }) => {
  const { admin, entity } = organization;
  const employee = await organization.addMember('employee');
  await admin.api.post('/bank-accounts', { entityId: entity.id, name: 'Payroll account', currency: 'USD' });
  await signIn(admin, '/spend/settings');
  await getButton(page, 'Add mileage rate').click();
  await page.getByLabel('Rate', { exact: true }).fill('0.725');
  await getButton(page, 'Add rate').click();
  await expect(page.getByText('$0.725 per mile')).toBeVisible();

  const claim = await openPageAs(employee, '/spend/new?type=mileage');
  await claim.getByLabel('Trip', { exact: true }).fill('Site visit');
  await claim.getByLabel('Miles', { exact: true }).fill('41');
  await expect(claim.getByText('$29.73').first()).toBeVisible();
  await getButton(claim, 'Submit').click();
  await expect(claim.getByRole('heading', { name: 'Reimbursement SR-0001' })).toBeVisible();
  const { id, version } = await admin.api.get<SpendRequestDetail>(new URL(claim.url()).pathname);
  await admin.api.post(`/spend/${id}/approve`, { version });

  await page.goto('/reimbursements');
  await page.getByRole('checkbox', { name: 'Select SR-0001 Site visit' }).click();
  await expectAccessible(page);
  await getButton(page, 'Record payment').click();
  await expect(getButton(page, 'Paid from: Payroll account')).toBeVisible();
  await getButton(getDialog(page, 'Record payment'), 'Record payment').click();
  await getButton(page, 'Export list').click();
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByText('CSV', { exact: true }).click()]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(new RegExp(`${employee.name}.*29\\.73`));
});
