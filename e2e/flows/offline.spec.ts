import type { Page } from '@playwright/test';
import type { Job, TimeEntryPage } from '../../src/api/generated/api.schemas';
import { expect, expectAccessible, test } from '../support';
import { postEntries } from '../support/entries';
import { chooseOption, getButton } from '../support/journalEditor';

const DAY_MS = 24 * 60 * 60 * 1000;
const REPORT_PATH = '/reports/balance-sheet';
const SALE = { date: '2026-03-04', memo: 'Sale', debit: '1010', credit: '4010', amount: '1234.50' };

function getFigure(page: Page, text: string) {
  return page.getByText(text, { exact: true }).first();
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a cached report opens after a cold start on a later day', async ({ page, context, organization, signIn }) => {
    await postEntries(organization.admin, organization.entity, [SALE]);
    await signIn(organization.admin, REPORT_PATH);
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('1234.50');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });
    await page.close();

    await context.setOffline(true);
    const newPage = await context.newPage();
    await newPage.clock.setSystemTime(Date.now() + 2 * DAY_MS);
    await newPage.goto(REPORT_PATH);

    await expect(newPage.getByText(/Showing data from \d+ \w{3}/)).toBeVisible();
    await expect(getFigure(newPage, '1,234.50')).toBeVisible();
    await expectAccessible(newPage);
  });
});

test('posting is disabled with the reason while offline', async ({ page, context, organization, signIn }) => {
  await signIn(organization.admin, '/books/journals/new');
  await expect(getButton(page, 'Save draft')).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: "You're offline." })).toBeVisible();
  await expect(page.getByText('Needs a connection').last()).toBeVisible();
  await expect(getButton(page, 'Save draft')).toBeDisabled();
  await expect(getButton(page, 'Post')).toBeDisabled();
});

test("a report follows a colleague's posts, live and after a reconnect", async ({ page, organization, signIn }) => {
  const { admin, entity } = organization;
  await postEntries(admin, entity, [SALE]);
  await signIn(await organization.addMember('viewer'), REPORT_PATH);
  await expect(getFigure(page, '1,234.50')).toBeVisible();

  await postEntries(admin, entity, [SALE]);
  await expect(getFigure(page, '2,469.00')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText("You're offline.")).toBeVisible();
  await postEntries(admin, entity, [SALE]);
  await page.context().setOffline(false);
  await expect(getFigure(page, '3,703.50')).toBeVisible();
});

test('a draft whose response is lost is recorded once', async ({ page, organization, signIn }) => {
  const { admin, entity } = organization;
  const employee = await organization.addMember('employee');
  await admin.api.post<Job>('/jobs', { entityId: entity.id, name: 'Lakeside civic center' });
  await admin.api.post('/cost-rates', { entityId: entity.id, userId: employee.userId, costRate: '40' });
  const countEntries = async () => (await admin.api.get<TimeEntryPage>('/time')).items.length;

  await signIn(employee, '/time/new');
  await getButton(page, 'Job').click();
  await chooseOption(page, 'Job', 'Lakeside');
  await page.getByLabel('Hours', { exact: true }).fill('7.5');
  await page.route(/\/orgs\/[^/]+\/time$/, async route => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Save').click();
  await expect.poll(countEntries).toBe(1);

  await page.goto('/unsent-drafts');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByText('Everything is sent')).toBeVisible({ timeout: 45_000 });
  expect(await countEntries()).toBe(1);
});
