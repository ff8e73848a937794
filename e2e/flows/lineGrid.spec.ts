import type { Locator, Page } from '@playwright/test';
import type { Account, JournalEntry, NewJournalEntry } from '../../src/api/generated/api.schemas';
import { expect, test } from '../support';
import { getButton } from '../support/journalEditor';

/** Several times the height of the window. */
const LINE_COUNT = 60;

test.skip(({ isPhone }) => isPhone, 'A phone edits each line in a sheet.');

function getCell(page: Page, label: string, lineNumber: number): Locator {
  return page.getByLabel(`${label}, line ${lineNumber}`, { exact: true });
}

/** Replaces the cell's text, and then clicks `button` or leaves the cell, with no frame in between. */
async function typeAndActAtOnce(cell: Locator, text: string, button?: Locator): Promise<void> {
  await cell.selectText();
  await cell.evaluate(
    (input: HTMLElement, { insertedText, target }) => {
      document.execCommand('insertText', false, insertedText);
      if (target instanceof HTMLElement) {
        target.click();
      } else {
        input.blur();
      }
    },
    { insertedText: text, target: await button?.elementHandle() },
  );
}

/** Unlike `toBeVisible`, it is false for an element that is clipped away. */
function isPainted(locator: Locator): Promise<boolean> {
  return locator.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return document.elementFromPoint(x + width / 2, y + height / 2) === element;
  });
}

test.beforeEach(async ({ organization, page, signIn }) => {
  const { admin, entity } = organization;
  const accounts = await admin.api.listAll<Account>('/accounts', { entity: entity.id });
  const accountIds = Object.fromEntries(accounts.map(account => [account.code, account.id]));
  const draft = await admin.api.post<JournalEntry, NewJournalEntry>('/journals', {
    entityId: entity.id,
    date: '2025-03-10',
    lines: Array.from({ length: LINE_COUNT }, (_, index) => ({
      accountId: accountIds['6110'],
      memo: `Memo ${index + 1}`,
      [index % 2 === 0 ? 'debit' : 'credit']: '125.00',
    })),
  });
  await signIn(admin, `/books/journals/${draft.id}/edit`);
  await getCell(page, 'Line memo', 1).waitFor();
});

test('a save includes text that has not been painted yet', async ({ page }) => {
  const update = page.waitForRequest(request => Boolean(request.postData()?.includes('"version"')));

  await typeAndActAtOnce(getCell(page, 'Line memo', 1), 'Freight', getButton(page, 'Save draft'));

  expect((await update).postDataJSON().lines[0].memo).toBe('Freight');
});

test('a removal keeps text that has not been painted yet on its own line', async ({ page }) => {
  await typeAndActAtOnce(getCell(page, 'Line memo', 2), 'Freight', getButton(page, 'Remove line 1'));

  await expect(getCell(page, 'Line memo', 1)).toHaveValue('Freight');
  await expect(getCell(page, 'Line memo', 2)).toHaveValue('Memo 3');
});

test('a cell that is left before the next frame formats its amount', async ({ page }) => {
  await typeAndActAtOnce(getCell(page, 'Debit', 1), '1200');

  await expect(getCell(page, 'Debit', 1)).toHaveValue('1,200.00');
});

test('a cell formats an amount that is typed again unchanged', async ({ page }) => {
  await typeAndActAtOnce(getCell(page, 'Debit', 1), '125');

  await expect(getCell(page, 'Debit', 1)).toHaveValue('125.00');
});

test('the totals follow a cell that keeps the focus', async ({ page }) => {
  await getCell(page, 'Debit', 1).fill('130');

  await expect(page.getByText('Out of balance by 5.00')).toBeVisible();
});

test('a cell shows a value that the form sets', async ({ page }) => {
  await getCell(page, 'Credit', 1).fill('40');

  await expect(getCell(page, 'Debit', 1)).toHaveValue('');
});

test('typing in the middle of a cell keeps the caret there', async ({ page }) => {
  const cell = getCell(page, 'Debit', 1);
  await cell.focus();
  await cell.evaluate((input: HTMLInputElement) => input.setSelectionRange(0, 0));
  await page.keyboard.press('7');
  await expect(page.getByText('Out of balance by 7,000.00')).toBeVisible();

  await page.keyboard.press('8');

  await expect(cell).toHaveValue('78125.00');
});

test('scrolling after typing shows the lines that were outside the window', async ({ page }) => {
  await getCell(page, 'Line memo', 1).fill('Freight');
  const distantCell = getCell(page, 'Line memo', 50);

  await distantCell.evaluate(element => element.scrollIntoView({ block: 'center' }));

  await expect.poll(() => isPainted(distantCell)).toBe(true);
});

test('enlarging the window after typing shows more lines', async ({ page }) => {
  await getCell(page, 'Line memo', 1).fill('Freight');

  await page.setViewportSize({ width: 1440, height: 1800 });

  await expect.poll(() => isPainted(getCell(page, 'Line memo', 25))).toBe(true);
});
