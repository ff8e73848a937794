import { requestSignInCode } from '../../dev/mail/readSignInCode';
import { createUniqueEmail, expect, expectAccessible, test, TEST_URLS } from '../support';
import { chooseOption, getButton, getDialog } from '../support/journalEditor';

test('a new user gets from sign-in to a posted first invoice', async ({ page, isPhone }) => {
  const email = createUniqueEmail();
  await page.goto('/');
  await page.getByLabel('Work e-mail').fill(email);
  const code = await requestSignInCode(TEST_URLS.mailUrl, email, () => getButton(page, 'Send code').click());
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByLabel('Your name').fill('Lena Fischer');
  await page.getByLabel('Organization name').fill('Harbor Foods');
  await getButton(page, 'Create organization').click();
  await page.getByLabel('Legal name').fill('Harbor Foods Inc.');
  await getButton(page, 'Create entity').click();

  await expect(page.getByRole('heading', { name: 'Command center' })).toBeVisible();
  await expect(page.getByText(/^\$0(\.00)?$/).first()).toBeVisible();
  await page.getByText('Create first invoice').click();

  await getButton(page, 'Customer').click();
  await getDialog(page, 'Customer')
    .getByPlaceholder(/^Search/)
    .fill('Alder Clinics');
  await page.getByText(/^Create .Alder Clinics/).click();
  const suffix = isPhone ? '' : ', line 1';
  if (isPhone) {
    await page.getByText('Fill in this line').click();
  }
  await getButton(page, `Account${suffix}`).click();
  await chooseOption(page, 'Account', '4020');
  await page.getByLabel(`Price${suffix}`, { exact: true }).fill('1200');
  if (isPhone) {
    await getButton(page, 'Done').click();
  }
  await expectAccessible(page);
  await getButton(page, 'Post').click();

  await expect(page.getByRole('heading', { name: 'Invoice INV-0001' })).toBeVisible();
  await expect(page.getByText('$1,200.00').first()).toBeVisible();
});
