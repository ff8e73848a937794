import { expect, test } from '../support';
import { getButton, getDialog } from '../support/journalEditor';

test('the web client loads its fonts from its own origin', async ({ page }) => {
  await page.goto('/');

  const statuses = await page.evaluate(async () => {
    const faces = await Promise.all([
      document.fonts.load('500 14px Roboto', 'Ledger'),
      document.fonts.load('400 14px Roboto', 'Ł'),
      document.fonts.load('20px MaterialDesignIcons'),
    ]);
    return faces.flat().map(face => face.status);
  });

  expect(statuses).toEqual(['loaded', 'loaded', 'loaded']);
});

test('a sheet opens when the code of the bottom sheet cannot load', async ({ page, organization, signIn, isPhone }) => {
  test.skip(!isPhone, 'A wide screen has no bottom sheet.');
  await page.route('**/assets/BottomSheetPanel-*.js', route => route.abort());
  await signIn(organization.admin, '/books/accounts');

  await getButton(page, 'Type: All types').click();

  await expect(getDialog(page, 'Type').getByText('All types')).toBeVisible();
});
