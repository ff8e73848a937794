import { expect, test } from '../support';
import { fillLines, getButton } from '../support/journalEditor';

test('an entry dated in closed March is rejected', async ({ page, organization, signIn, isPhone }) => {
  const { admin, entity } = organization;
  await admin.api.post('/periods/2025-03/close', { entityId: entity.id });
  await signIn(await organization.addMember('accountant'), '/books/journals/new');

  await page.getByLabel('Date', { exact: true }).fill('15 Mar 2025');
  await fillLines(page, isPhone, [
    { account: '6110', side: 'Debit', amount: '100' },
    { account: '2300', side: 'Credit', amount: '100' },
  ]);
  await getButton(page, 'Post').click();

  await expect(page.getByText(/March 2025 is closed/).first()).toBeVisible();
  expect(await admin.api.listAll('/journals')).toEqual([]);
});
