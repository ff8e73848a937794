import { expect, test } from '../support';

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
