import { expect, expectAccessible, test } from '../support';
import { getButton } from '../support/journalEditor';

test('time takes a new job over budget, and correcting it clears the flag', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/jobs');
  await getButton(page, 'Create first job').click();
  await page.getByLabel('Name', { exact: true }).fill('Lakeside civic center');
  await page.getByLabel('Labor', { exact: true }).fill('300');
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(page.getByText('No transactions yet')).toBeVisible();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Add time').click();
  await page.getByLabel('8 h', { exact: true }).click();
  await page.getByLabel('Rate per hour', { exact: true }).fill('40');
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Costs are $20.00 over budget.')).toBeVisible();
  await expectAccessible(page);

  await page.getByText(/'s time$/).click();
  await expect(page.getByText('$40.00 an hour')).toBeVisible();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Hours', { exact: true }).fill('6');
  await getButton(page, 'Save').click();
  await expect(page.getByText('$40.00 an hour')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('80% of budget')).toBeVisible();
  await expect(page.getByText(/over budget/)).toBeHidden();
});
