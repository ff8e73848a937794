import { expect, type Locator, type Page } from '@playwright/test';

export interface LineInput {
  /** Part of the account's code or name. */
  account: string;
  side: 'Debit' | 'Credit';
  amount: string;
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getDialog(page: Page, name: string): Locator {
  return page.getByRole('dialog', { name, exact: true });
}

/** Searches in the open picker or select sheet named `title`, and chooses the match. */
export async function chooseOption(page: Page, title: string, search: string): Promise<void> {
  const sheet = getDialog(page, title);
  await sheet.getByPlaceholder(/^Search/).fill(search);
  const option = sheet.getByRole('radio', { name: search }).first();
  // The results can replace the unfiltered list between the press and the release, which cancels the click.
  await expect(async () => {
    await option.click();
    await expect(option).toBeHidden({ timeout: 10_000 });
  }).toPass();
}

/** Fills the blank lines of the journal editor: through each line's sheet on a phone, and in the grid otherwise. */
export async function fillLines(page: Page, isPhone: boolean, lines: LineInput[]): Promise<void> {
  for (const [index, { account, side, amount }] of lines.entries()) {
    const suffix = isPhone ? '' : `, line ${index + 1}`;
    if (isPhone) {
      await page.getByText('Choose an account').first().click();
    }
    await getButton(page, `Account${suffix}`).click();
    await chooseOption(page, 'Account', account);
    await page.getByLabel(`${side}${suffix}`, { exact: true }).fill(amount);
    if (isPhone) {
      await getButton(page, 'Done').click();
    }
  }
}
