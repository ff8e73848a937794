import { loadDemo } from '../../dev/demo/loadDemo';
import { expect, test, TEST_URLS } from '../support';

const DEMO_TIMEOUT_MS = 300_000;

test.skip(({ isPhone }) => isPhone, 'The demo has fixed logins, so it loads once per database.');

// This fails when an API change breaks the first run of `npm run dev`.
test('the demo group loads through the public API', async ({ page, signIn }) => {
  test.setTimeout(DEMO_TIMEOUT_MS);
  const { members } = await loadDemo(TEST_URLS);

  await signIn(members.viewer);

  await expect(page.getByText('Northgate Group').first()).toBeVisible();
});
