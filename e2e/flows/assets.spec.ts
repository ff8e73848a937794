import { subMonths } from 'date-fns';
import type { Account, Document, DocumentInput, Party } from '../../src/api/generated/api.schemas';
import { toIsoDate } from '../../src/utils/dates';
import { expect, expectAccessible, test, type TestOrganization } from '../support';
import { getButton } from '../support/journalEditor';

/** A bill of 1,200 for equipment, dated seven months ago. */
async function postEquipmentBill({ admin: { api }, entity }: TestOrganization): Promise<void> {
  const [account] = await api.listAll<Account>('/pickers/accounts', { entity: entity.id, search: '1500' });
  const vendor = await api.post<Party>('/parties', { entityId: entity.id, kind: 'vendor', name: 'Kestrel Machines' });
  const draft = await api.post<Document, DocumentInput>('/bills', {
    entityId: entity.id,
    partyId: vendor.id,
    date: toIsoDate(subMonths(new Date().setDate(15), 7)),
    lines: [{ description: 'Laser cutter', qty: '1', unitPrice: '1200', accountId: account.id }],
  });
  await api.post(`/bills/${draft.id}/post`, {});
}

test('an asset from a bill is depreciated and sold at a loss', async ({ page, organization, signIn }) => {
  await postEquipmentBill(organization);
  await signIn(organization.admin, '/fixed-assets');
  await getButton(page, 'Review').click();
  await page.getByText('Laser cutter').click();
  await page.getByLabel('Life in months').fill('12');
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Not depreciated yet')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Preview').click();
  await expect(page.getByText('7 journal entries')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Post depreciation').click();
  await expect(page.getByText('Book value today')).toBeVisible();
  await expect(page.getByText(/Depreciation is due/)).toBeHidden();

  await page.getByText('Laser cutter').filter({ visible: true }).click();
  await getButton(page, 'Dispose').click();
  await page.getByLabel(/^Sold for/).fill('450');
  await page.getByRole('button', { name: /^Received into/ }).click();
  await page.getByText('1010 Operating account').click();
  await expect(page.getByText('$50.00', { exact: true })).toBeVisible();
  await getButton(page, 'Post disposal').click();
  await expect(page.getByText('Sold for $450.00')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);

  await page.goto('/reports/fixed-asset-roll-forward');
  await expect(page.getByText(/agree with the ledger/)).toBeVisible();
});
