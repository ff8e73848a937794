import { expect, expectAccessible, test } from '../support';
import { fillLines, getButton } from '../support/journalEditor';

test('debits of 100 against credits of 90 disable Post', async ({ page, organization, signIn, isPhone }) => {
  await signIn(await organization.addMember('accountant'), '/books/journals/new');

  await fillLines(page, isPhone, [
    { account: '6110', side: 'Debit', amount: '100' },
    { account: '2300', side: 'Credit', amount: '90' },
  ]);

  await expect(page.getByText('Out of balance by 10.00')).toBeVisible();
  await expect(getButton(page, 'Post')).toBeDisabled();
  await expectAccessible(page);
});
