import { readFile } from 'node:fs/promises';
import type { Entity } from '../../src/api/generated/api.schemas';
import { expect, expectAccessible, test } from '../support';
import { postEntries } from '../support/entries';

const RENT_ENTRY = { date: '2026-03-10', memo: 'March rent', debit: '6110', credit: '1010', amount: '1200.00' };

test('an auditor finds a change in the log and follows it to the record', async ({
  page,
  organization,
  signIn,
  isPhone,
}) => {
  const { admin, entity } = organization;
  await postEntries(admin, entity, [RENT_ENTRY]);
  await admin.api.patch<Entity>(`/entities/${entity.id}`, { version: entity.version, name: 'Southgate Inc.' });
  await signIn(admin, '/audit');
  await expect(page.getByText('posted journal entry JE-0001')).toBeVisible();
  await expectAccessible(page);

  if (isPhone) {
    await page.getByRole('button', { name: 'Search' }).click();
  }
  await page.getByPlaceholder('Search names, values, reasons').fill('southg');
  await expect(page.getByText('posted journal entry JE-0001')).toBeHidden();
  await page.getByText('edited entity Southgate Inc.').click();
  await page.getByRole('button', { name: 'Open record' }).click();
  await page.getByRole('button', { name: 'History' }).click();

  const history = page.getByRole('dialog', { name: 'History' });
  await expect(history.getByLabel(`Name: from ${entity.name} to Southgate Inc.`)).toBeVisible();
  await expectAccessible(page);
});

test('an auditor verifies the trail and exports it with its chain heads', async ({ page, organization, signIn }) => {
  await postEntries(organization.admin, organization.entity, [RENT_ENTRY]);
  await signIn(organization.admin, '/audit');

  await page.getByRole('button', { name: 'Verify' }).click();
  await expect(page.getByText(/events checked .* None was altered\./)).toBeVisible();
  await expect(page.getByText('verified the audit trail')).toBeVisible();

  await page.getByRole('button', { name: 'Export', exact: true }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('dialog', { name: 'Export' }).getByText('CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/Chain head of .*: SHA-256 [0-9a-f]{64}/);
});
