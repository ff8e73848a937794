import { expect, type Page } from '@playwright/test';
import { drawReceipt } from './drawReceipt';
import { getButton } from './journalEditor';

const READ_TIMEOUT_MS = 60_000;

/** Presses "Scan receipt" and gives the drawn receipt to the real reader. The browser has no camera, so a file dialog opens. */
export async function scanDrawnReceipt(page: Page): Promise<void> {
  const picture = await drawReceipt(page);
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Scan receipt').click();
  await (await chooser).setFiles(picture);
  await expect(page.getByText(/^Read from the receipt/)).toBeVisible({ timeout: READ_TIMEOUT_MS });
}
