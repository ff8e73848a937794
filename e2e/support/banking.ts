import type { Page } from '@playwright/test';
import type { ApiMember } from '../../dev/api/organizations';
import type { Account, BankAccount, Entity, NewBankAccount } from '../../src/api/generated/api.schemas';

export const BANK_CODE = '1010';

/** A USD bank account on the ledger account `BANK_CODE`. */
export async function createBankAccount({ api }: ApiMember, entity: Entity): Promise<BankAccount> {
  const accounts = await api.listAll<Account>('/accounts', { entity: entity.id });
  return api.post<BankAccount, NewBankAccount>('/bank-accounts', {
    entityId: entity.id,
    name: 'Operating',
    currency: 'USD',
    ledgerAccountId: accounts.find(account => account.code === BANK_CODE)?.id,
  });
}

/** Takes a file from the account's screen to its preview. */
export async function chooseStatement(page: Page, name: string, content: string): Promise<void> {
  await page.getByRole('button', { name: 'Import first statement' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Imports the previewed file, and returns to the account's screen. */
export async function confirmStatement(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Import \d+ bank line/ }).click();
  await page.getByRole('button', { name: 'Import now' }).click();
  await page.getByRole('button', { name: 'Match the lines' }).click();
}
