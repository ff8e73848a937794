import type { Job, TimeEntryPage } from '../../src/api/generated/api.schemas';
import { expect, expectAccessible, test } from '../support';
import { chooseOption, getButton } from '../support/journalEditor';

test('a time entry created offline is queued, and syncs on reconnect', async ({ page, organization, signIn }) => {
  const { admin, entity } = organization;
  const employee = await organization.addMember('employee');
  const job = await admin.api.post<Job>('/jobs', { entityId: entity.id, name: 'Lakeside civic center' });
  await admin.api.post('/cost-rates', { entityId: entity.id, userId: employee.userId, costRate: '40' });
  const listEntries = async () => (await admin.api.get<TimeEntryPage>('/time')).items;

  // A browser has the form's code once it has been opened or preloaded. A phone always has it.
  await signIn(employee, '/time/new');
  await expect(page.getByLabel('Hours', { exact: true })).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(page.getByText('No time this week')).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, 'Add time').click();
  await getButton(page, 'Job').click();
  await chooseOption(page, 'Job', 'Lakeside');
  await page.getByLabel('Hours', { exact: true }).fill('7.5');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await expectAccessible(page);
  expect(await listEntries()).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText('1 draft sent.')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText('Waiting to send')).toBeHidden();
  await expect(page.getByRole('button', { name: /^(Lakeside civic center, )?\w+day \d+ \w+, 7\.5 h$/ })).toBeVisible();
  expect(await listEntries()).toMatchObject([
    { jobId: job.id, userId: employee.userId, hours: '7.5', laborCost: '300.00' },
  ]);
});
