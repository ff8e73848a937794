import type { Page } from '@playwright/test';
import { getDateInMonth, listDemoMonths } from '../../dev/demo/calendar';
import { loadDemo } from '../../dev/demo/loadDemo';
import { formatMonth } from '../../src/utils/dates';
import { expect, expectAccessible, test, TEST_URLS } from '../support';
import { approvePendingRequests, finishReconciliations, postDrafts } from '../support/closeWork';
import { getButton } from '../support/journalEditor';

const DEMO_TIMEOUT_MS = 600_000;

async function closeMonth(page: Page): Promise<void> {
  await getButton(page, 'Close month').click();
  await expect(page.getByRole('heading', { name: 'Closed', exact: true })).toBeVisible();
}

// This also fails when an API change breaks the first run of `npm run dev`.
test("the demo group's last month goes from failing checks to closed", async ({ page, signIn, isPhone }) => {
  test.skip(!isPhone, 'The demo has fixed logins, so it loads once per database.');
  test.setTimeout(DEMO_TIMEOUT_MS);
  const { members, entities, today } = await loadDemo(TEST_URLS);
  const [month] = listDemoMonths(today).slice(-2);
  const openChecklist = (name: string) => getButton(page, new RegExp(`^${name}, ${formatMonth(month.start)}`)).click();

  await signIn(members.admin, '/close');
  await expect(page.getByText('0 of 3', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await openChecklist(entities[0].name);
  await expect(page.getByText('Not ready to close')).toBeVisible();
  await expectAccessible(page);

  // The number of drafts depends on the day of the month, and a check first shows three.
  const showMore = getButton(page, /^Show \d+ more$/);
  while ((await showMore.count()) > 0) {
    await showMore.first().click();
  }
  await getButton(page, /^Unbilled utilities/).click();
  await getButton(page, 'Post').click();
  await getButton(page, 'Post entry').click();
  await expect(page.getByText('Reversed by')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Unbilled utilities/)).toBeHidden();

  await getButton(page, 'Run depreciation').click();
  await getButton(page, 'Post depreciation').click();
  await expect(page.getByText('Depreciation posted')).toBeVisible();

  for (const entity of entities) {
    const scope = { admin: members.admin, entityId: entity.id, lastDay: getDateInMonth(month, 31) };
    await approvePendingRequests(scope);
    await postDrafts(scope);
    await finishReconciliations(scope);
    await page.goto('/close');
    await openChecklist(entity.name);
    await expect(page.getByRole('heading', { name: 'Ready to close', exact: true })).toBeVisible();
    await getButton(page, 'Close period').click();
    await closeMonth(page);
  }

  await getButton(page, 'Back').click();
  await expect(page.getByText('3 of 3', { exact: true })).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export package').click();
  expect((await download).suggestedFilename()).toMatch(/^Close-package_Northgate-Group.*\.pdf$/);
});

test('a month with an open task and a draft closes after a confirmation', async ({ page, organization, signIn }) => {
  const { admin, entity } = organization;
  const [account] = await admin.api.listAll<{ id: string }>('/accounts', { entity: entity.id, search: '6110' });
  await admin.api.post('/journals', {
    entityId: entity.id,
    date: '2025-03-15',
    lines: [{ accountId: account.id, debit: '5' }],
  });
  await signIn(admin, `/close/${entity.id}/2025-03`);

  await getButton(page, 'Create first task').click();
  await page.getByLabel('Task', { exact: true }).fill('Review payroll');
  await getButton(page, 'Save task').click();
  await expect(page.getByText('Tasks (0 of 1)')).toBeVisible();
  await getButton(page, 'Close period').click();
  await expect(page.getByText('1 task is not signed off.')).toBeVisible();
  await page.getByRole('checkbox').click();
  await closeMonth(page);

  await expect(page.getByText(/confirmed the close although the month was not ready/)).toBeVisible();
});
